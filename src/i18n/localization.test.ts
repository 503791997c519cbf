import type { DeviceLocale } from '@/domain/deviceLocale';
import type { Language } from '@/domain/language';
import { EMPTY_LOCALE } from '@test/factories/deviceLocales';

import { createLocalization } from './localization';

jest.mock('../locales/sv.json', () => {
  throw new Error('sv.json was evaluated');
});

function loadLocale(
  language: Language,
  regionCode: string | null,
  changes?: Partial<DeviceLocale>,
) {
  return createLocalization(language, { ...EMPTY_LOCALE, regionCode, ...changes });
}

it('evaluates a locale file only when its language is used', () => {
  expect(() => loadLocale('de', 'SE')).not.toThrow();
  expect(() => loadLocale('sv', 'SE')).toThrow('sv.json was evaluated');
});

it.each([
  [1, '1 rok'],
  [2, '2 lata'],
  [5, '5 lat'],
  [12, '12 lat'],
  [22, '22 lata'],
])('picks the Polish plural form for %i', (years, expectedText) => {
  const text = loadLocale('pl', 'PL').formatter.formatLongAge({ years, months: 0 });

  expect(text.normalize('NFKC')).toBe(expectedText);
});

it.each([
  [1, '1st tooth'],
  [2, '2nd tooth'],
  [3, '3rd tooth'],
  [11, '11th tooth'],
])('picks the English ordinal form for %i', (count, expectedText) => {
  expect(loadLocale('en', 'US').t('teeth.nth', { count, ordinal: true })).toBe(expectedText);
});

it.each([
  ['en', 'US', 'June 15, 2024'],
  ['en', 'IE', '15 June 2024'],
  ['de', 'US', '15. Juni 2024'],
  ['pt-BR', null, '15 de junho de 2024'],
] as const)('formats a date in %s for the region %s', (language, regionCode, expectedText) => {
  expect(loadLocale(language, regionCode).formatter.formatDate('2024-06-15')).toBe(expectedText);
});

it('follows the phone’s 24-hour setting', () => {
  expect(loadLocale('en', 'US', { uses24HourClock: true }).formatter.formatTime('20:00')).toBe(
    '20:00',
  );
});

it('formats money for the region', () => {
  expect(loadLocale('de', 'DE').formatter.formatMoney(450, 'EUR')).toBe('4,50\u00a0€');
});

it.each(['$t(common.save)', '{{name}}', '$& <b>'])('shows the name %s as typed', (name) => {
  expect(loadLocale('en', 'US').t('celebration.title', { name })).toBe(`Hooray, ${name}!`);
});
