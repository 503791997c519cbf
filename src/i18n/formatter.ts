import type { TFunction } from 'i18next';

import { type Age, calculateAge } from '@/domain/age';
import type { CalendarDate, TimeOfDay } from '@/domain/calendarDate';
import { FALLBACK_CURRENCY } from '@/domain/currency';
import type { DeviceLocale } from '@/domain/deviceLocale';
import { getLanguageCode, type Language } from '@/domain/language';
import { formatMoney } from '@/domain/money';
import type { LostTooth } from '@/domain/tooth';

type LossDate = Pick<LostTooth, 'lostDate' | 'isLostDateApproximate'>;

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats in UTC, so that no time zone can shift the date. The slow constructor runs on first use. */
function createDateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  let dateTimeFormat: Intl.DateTimeFormat | undefined;
  return (date: CalendarDate, time: TimeOfDay = '12:00') => {
    dateTimeFormat ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return dateTimeFormat.format(new Date(`${date}T${time}:00Z`));
  };
}

export function createFormatter(language: Language, deviceLocale: DeviceLocale, t: TFunction) {
  const { regionCode, currencyCode, uses24HourClock } = deviceLocale;
  const locale = regionCode ? `${getLanguageCode(language)}-${regionCode}` : language;

  const formatDate = createDateFormat(locale, { year: 'numeric', month: 'long', day: 'numeric' });
  const formatMonthYear = createDateFormat(locale, { year: 'numeric', month: 'long' });
  const formatTime = createDateFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });

  const formatLostDate = ({ lostDate, isLostDateApproximate }: LossDate) =>
    isLostDateApproximate
      ? t('dates.approximate', { monthYear: formatMonthYear(lostDate) })
      : formatDate(lostDate);
  const formatAge = ({ years, months }: Age) => t('age.short', { years, months });

  return {
    locale,
    uses24HourClock,
    defaultCurrency: currencyCode ?? FALLBACK_CURRENCY,
    /** "June 15, 2024" */
    formatDate,
    /** "June 2024" */
    formatMonthYear,
    /** "June 15" */
    formatMonthDay: createDateFormat(locale, { month: 'long', day: 'numeric' }),
    /** "Jun" */
    formatShortMonth: createDateFormat(locale, { month: 'short' }),
    /** "8:00 PM". Hermes on Android writes the hour after midnight as 24. */
    formatTime: (time: TimeOfDay) => formatTime('2000-01-01', time).replace(/^24/, '00'),
    /** "June 15, 2024" or "about June 2024" */
    formatLostDate,
    /** "June 15, 2024 · 6 y 3 m" */
    formatLostDateAndAge: (tooth: LossDate, birthDate: CalendarDate) =>
      t('common.dateAndAge', {
        date: formatLostDate(tooth),
        age: formatAge(calculateAge(birthDate, tooth.lostDate)),
      }),
    /** "6 y 3 m" */
    formatAge,
    /** "6 years, 3 months" */
    formatLongAge(age: Age) {
      const years = t('age.years', { count: age.years });
      const months = t('age.months', { count: age.months });
      return age.months === 0 ? years : t('age.long', { years, months });
    },
    formatMoney: (amountMinor: number, currency: string) =>
      formatMoney(amountMinor, currency, locale),
    formatNumber: (value: number) => value.toLocaleString(locale),
  };
}
