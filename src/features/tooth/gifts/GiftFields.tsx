import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/theme/metrics';

import type { ToothFormState } from '../useToothForm';
import { MoneyFields } from './MoneyFields';

const GIFT_OPTIONS = [
  { type: 'money', fieldName: 'hasMoney', icon: 'cash-outline' },
  { type: 'present', fieldName: 'hasPresent', icon: 'gift-outline' },
  { type: 'letter', fieldName: 'hasLetter', icon: 'mail-outline' },
] as const;

export function GiftTypeChips({ form }: { form: ToothFormState }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {GIFT_OPTIONS.map(({ type, fieldName, icon }) => (
        <Controller
          key={type}
          control={form.control}
          name={fieldName}
          rules={{ deps: ['amountText', 'presentText'] }}
          render={({ field }) => (
            <Chip
              role="checkbox"
              icon={field.value ? 'checkmark' : icon}
              label={t(`gifts.types.${type}`)}
              isSelected={field.value}
              onPress={() => field.onChange(!field.value)}
              style={styles.chip}
            />
          )}
        />
      ))}
    </View>
  );
}

/** The details of the chosen gift types. */
export function GiftFields({ form }: { form: ToothFormState }) {
  const { t } = useTranslation();
  const [hasMoney, hasPresent] = useWatch({
    control: form.control,
    name: ['hasMoney', 'hasPresent'],
  });
  return (
    <>
      {hasMoney && <MoneyFields form={form} />}
      {hasPresent && (
        <Controller
          control={form.control}
          name="presentText"
          render={({ field, fieldState }) => (
            <TextField
              label={t('gifts.presentText')}
              placeholder={t('gifts.presentPlaceholder')}
              autoCapitalize="none"
              returnKeyType="done"
              value={field.value}
              onChangeText={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: { flexGrow: 1 },
});
