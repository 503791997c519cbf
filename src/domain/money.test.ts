import fc from 'fast-check';

import { CURRENCIES } from './currency';
import { formatAmountInput, formatMoney, MAX_AMOUNT_MINOR, parseAmount } from './money';

const LOCALES =
  'en-US en-IN es-ES es-MX fr-FR de-DE de-CH it-IT pt-BR nl-NL sv-SE da-DK nb-NO fi-FI pl-PL'.split(
    ' ',
  );

describe('parseAmount', () => {
  it.each([
    ['2', 'EUR', 'en-US', 200],
    ['0', 'EUR', 'en-US', 0],
    ['4,6', 'EUR', 'de-DE', 460],
    ['4.6', 'EUR', 'de-DE', 460],
    ['4,50', 'USD', 'en-US', 450],
    ['19.99', 'USD', 'en-US', 1999],
    ['.5', 'USD', 'en-US', 50],
    ['$.50', 'USD', 'en-US', 50],
    ['USD .50', 'USD', 'en-US', 50],
    ['kr. 50', 'DKK', 'da-DK', 5000],
    ['2.', 'USD', 'en-US', 200],
    ['  €2.00 ', 'EUR', 'en-IE', 200],
    ['2,00\u00a0€', 'EUR', 'de-DE', 200],
    ['2 eur', 'EUR', 'de-DE', 200],
    ['$5', 'CAD', 'en-US', 500],
    ['20 kr.', 'DKK', 'da-DK', 2000],
    ['20,-', 'NOK', 'nb-NO', 2000],
    ['5 zł', 'PLN', 'pl-PL', 500],
    ['500', 'JPY', 'en-US', 500],
    ['５００', 'JPY', 'en-JP', 500],
    ['1,000', 'JPY', 'en-US', 1000],
    ['5.000', 'COP', 'es-CO', 500_000],
    ['1.234,56', 'EUR', 'en-US', 123_456],
    ['1 234,56', 'EUR', 'fr-FR', 123_456],
    ['1.250', 'KWD', 'en-US', 1250],
    ['1,250', 'KWD', 'en-US', 1250],
  ])('reads "%s" in %s and %s as %i minor units', (text, currency, locale, amountMinor) => {
    expect(parseAmount(text, currency, locale)).toEqual({ isValid: true, amountMinor });
  });

  it.each([
    ['', 'EUR', 'amountRequired'],
    ['  ', 'EUR', 'amountRequired'],
    ['-1', 'EUR', 'amountNegative'],
    ['−1', 'EUR', 'amountNegative'],
    ['€-1', 'EUR', 'amountNegative'],
    ['two', 'EUR', 'amountInvalid'],
    ['1e3', 'EUR', 'amountInvalid'],
    ['1.2.3', 'EUR', 'amountInvalid'],
    ['2 50', 'EUR', 'amountInvalid'],
    ['2.005', 'EUR', 'amountTooPrecise'],
    ['0,500', 'EUR', 'amountTooPrecise'],
    ['2.5', 'JPY', 'amountTooPrecise'],
    ['99999999999999999999', 'EUR', 'amountTooLarge'],
    ['$2', 'EUR', 'amountCurrencyMismatch'],
    ['2 USD', 'EUR', 'amountCurrencyMismatch'],
    ['50p', 'GBP', 'amountInvalid'],
  ])('rejects "%s" in %s with %s', (text, currency, errorCode) => {
    expect(parseAmount(text, currency, 'en-US')).toEqual({ isValid: false, errorCode });
  });

  it.each([formatAmountInput, formatMoney])('reads back whatever %p writes', (formatAmount) => {
    fc.assert(
      fc.property(
        fc.nat(MAX_AMOUNT_MINOR),
        fc.constantFrom(...CURRENCIES),
        fc.constantFrom(...LOCALES),
        (amountMinor, currency, locale) => {
          const text = formatAmount(amountMinor, currency, locale);
          expect(parseAmount(text, currency, locale)).toEqual({ isValid: true, amountMinor });
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
