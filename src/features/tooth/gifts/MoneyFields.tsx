import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { SelectButton } from '@/components/ui/SelectButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { formatAmountInput, parseAmount } from '@/domain/money';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { SPACING } from '@/theme/metrics';

import type { ToothFormState } from '../useToothForm';
import { CurrencySheet } from './CurrencySheet';

export function MoneyFields({ form: { control } }: { form: ToothFormState }) {
  const { t, formatter } = useLocalization();
  const { field: amountField, fieldState } = useController({ control, name: 'amountText' });
  const { field: currencyField } = useController({
    control,
    name: 'currency',
    rules: { deps: 'amountText' },
  });
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const currency = currencyField.value;
  const amount = parseAmount(amountField.value, currency, formatter.locale);

  return (
    <View style={styles.row}>
      <View style={styles.amount}>
        <TextField
          label={t('gifts.amount')}
          placeholder={formatAmountInput(0, currency, formatter.locale)}
          inputMode="decimal"
          value={amountField.value}
          onChangeText={amountField.onChange}
          errorMessage={fieldState.error?.message}
        />
        {amount.isValid && (
          <Text variant="captionBold" color="gold">
            {formatter.formatMoney(amount.amountMinor, currency)}
          </Text>
        )}
      </View>
      <Field label={t('gifts.currency')}>
        <SelectButton
          label={t('gifts.currency')}
          value={currency}
          onPress={() => setIsCurrencySheetOpen(true)}
        />
        <CurrencySheet
          isOpen={isCurrencySheetOpen}
          value={currency}
          onChange={currencyField.onChange}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  amount: { flex: 1, gap: SPACING.xs },
});
