import { calculateAge } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

/** Returns a function that formats a birth date as "7 y 1 m today". */
export function useFormatAgeToday(): (birthDate: CalendarDate) => string {
  const { t, formatter } = useLocalization();
  const today = useAppSelector(selectToday);
  return (birthDate) =>
    t('age.today', { age: formatter.formatAge(calculateAge(birthDate, today)) });
}
