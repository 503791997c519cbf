import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionList } from '@/components/ui/OptionList';
import { Sheet, SHEET_KEYBOARD_MARGIN } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { CURRENCIES } from '@/domain/currency';
import { useLocalization } from '@/i18n/LocalizationProvider';

/** Listed before a search: the currencies of the countries that speak the app's languages. */
const SUGGESTED_CURRENCIES = 'EUR USD GBP AUD BRL CAD CHF DKK MXN NOK NZD PLN SEK'.split(' ');

interface CurrencyListProps {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencySheet({
  isOpen,
  value,
  onChange,
  onClose,
}: CurrencyListProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();

  function selectCurrency(currency: string) {
    onClose();
    onChange(currency);
  }

  return (
    <Sheet title={t('gifts.currency')} isOpen={isOpen} onClose={onClose}>
      <CurrencyList value={value} onChange={selectCurrency} />
    </Sheet>
  );
}

function CurrencyList({ value, onChange }: CurrencyListProps) {
  const { t, formatter } = useLocalization();
  const [searchText, setSearchText] = useState('');
  const codePrefix = searchText.trim().toUpperCase();
  const currencies = codePrefix
    ? CURRENCIES.filter((currency) => currency.startsWith(codePrefix))
    : [...new Set([value, formatter.defaultCurrency, ...SUGGESTED_CURRENCIES])];

  const options = currencies.map((currency) => ({
    value: currency,
    label: currency,
    // Hermes has no Intl.DisplayNames, so an example amount gives the currency's name.
    description: (2).toLocaleString(formatter.locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
    }),
  }));

  return (
    <>
      <TextField
        isInSheet
        label={t('gifts.searchCurrency')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={{ marginBottom: SHEET_KEYBOARD_MARGIN }}>
        <OptionList options={options} value={value} onChange={onChange} />
        {options.length === 0 && <Text color="textSecondary">{t('gifts.noCurrency')}</Text>}
      </View>
    </>
  );
}
