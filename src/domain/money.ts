import { getMinorDigitCount } from './currency';
import type { AmountErrorCode } from './errors';

export const MAX_AMOUNT_MINOR = 999_999_999;

export type AmountResult =
  { isValid: true; amountMinor: number } | { isValid: false; errorCode: AmountErrorCode };

const MINUS_SIGN_PATTERN = /[-−–—]/;
/** "2,-" and "20:-" are how much of Europe writes a whole amount. */
const WHOLE_AMOUNT_SUFFIX_PATTERN = /(\d)[.,:][-–—]+/;
/** Captures the text before the number, the number, and the text after it. */
const AMOUNT_PATTERN = /^([^\d.,]\D*?)??([.,]?\d[\d.,]*)(\D*)$/;
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

/**
 * Parses an amount as a person types it: with either decimal separator, digit grouping, spaces and
 * the symbol or code of `currency`. `locale` decides only whether "1,000" is a grouped integer.
 */
export function parseAmount(text: string, currency: string, locale: string): AmountResult {
  // The period of an abbreviation such as "kr." is no decimal separator.
  const compactText = removeSpacing(text.replace(/([a-z])\./g, '$1')).replace(
    WHOLE_AMOUNT_SUFFIX_PATTERN,
    '$1',
  );
  if (compactText === '') return { isValid: false, errorCode: 'amountRequired' };

  const match = AMOUNT_PATTERN.exec(compactText);
  if (!match) return { isValid: false, errorCode: 'amountInvalid' };
  if (MINUS_SIGN_PATTERN.test(compactText)) return { isValid: false, errorCode: 'amountNegative' };

  const [, prefix = '', numberText = '', suffix = ''] = match;
  if (![prefix, suffix].every((symbol) => isCurrencySymbol(symbol, currency, locale))) {
    const isWord = /[a-z]/.test(prefix + suffix);
    return { isValid: false, errorCode: isWord ? 'amountInvalid' : 'amountCurrencyMismatch' };
  }
  return parseNumber(numberText, getMinorDigitCount(currency), locale);
}

function parseNumber(numberText: string, minorDigitCount: number, locale: string): AmountResult {
  const decimalIndex = findDecimalIndex(numberText, minorDigitCount, locale);
  const integerText = numberText.slice(0, decimalIndex);
  const fractionText = numberText.slice(decimalIndex + 1);
  const groupSeparator = GROUPED_DIGITS_PATTERN.exec(integerText)?.[1];
  const isGrouped = groupSeparator !== undefined && groupSeparator !== numberText[decimalIndex];

  if (!isGrouped && /\D/.test(integerText)) return { isValid: false, errorCode: 'amountInvalid' };
  if (fractionText.length > minorDigitCount) {
    return { isValid: false, errorCode: 'amountTooPrecise' };
  }
  const digits = integerText.replace(/\D/g, '') + fractionText.padEnd(minorDigitCount, '0');
  const amountMinor = Number(digits);
  if (amountMinor > MAX_AMOUNT_MINOR) return { isValid: false, errorCode: 'amountTooLarge' };
  return { isValid: true, amountMinor };
}

/** Returns the index of the decimal separator, or the length of `numberText` if it has none. */
function findDecimalIndex(numberText: string, minorDigitCount: number, locale: string): number {
  const lastIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (lastIndex === -1) return numberText.length;
  if (!GROUPED_DIGITS_PATTERN.test(numberText)) return lastIndex;

  const hasOneSeparator = numberText.search(/[.,]/) === lastIndex;
  const isDecimal = minorDigitCount === 3 || numberText[lastIndex] !== getGroupSeparator(locale);
  return hasOneSeparator && isDecimal ? lastIndex : numberText.length;
}

function getGroupSeparator(locale: string): string | undefined {
  return /\D/.exec(new Intl.NumberFormat(locale).format(1_000_000))?.[0];
}

/** Accepts the code and the symbols of `currency`, and the sign alone, such as "$" for "CA$". */
function isCurrencySymbol(text: string, currency: string, locale: string): boolean {
  if (text === '') return true;
  const symbols = (['code', 'symbol', 'narrowSymbol'] as const).map((currencyDisplay) => {
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay });
    return removeSpacing(format.format(0)).replace(/[\d.,]/g, '');
  });
  const signs = symbols.map((symbol) => symbol.replace(/^[A-Z]+/, ''));
  return [...symbols, ...signs].some((symbol) => symbol.toUpperCase() === text.toUpperCase());
}

/**
 * Maps full-width characters to ASCII and removes spaces. Between digits, a space or an apostrophe
 * is removed only before a group of three, so that "2 50" is not read as 250.
 */
function removeSpacing(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1')
    .replace(/\s*([^\d\s])\s*/g, '$1')
    .trim();
}

export function formatMoney(amountMinor: number, currency: string, locale: string): string {
  return formatMinorUnits(amountMinor, currency, locale, { style: 'currency', currency });
}

/** Formats an amount for a text field. `parseAmount` reads the result back unchanged. */
export function formatAmountInput(amountMinor: number, currency: string, locale: string): string {
  return formatMinorUnits(amountMinor, currency, locale, { useGrouping: false });
}

function formatMinorUnits(
  amountMinor: number,
  currency: string,
  locale: string,
  options: Intl.NumberFormatOptions,
): string {
  const digitCount = getMinorDigitCount(currency);
  return new Intl.NumberFormat(locale, {
    ...options,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(amountMinor / 10 ** digitCount);
}
