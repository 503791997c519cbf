import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { type CalendarDate, getDateParts, toLocalInstant } from './calendarDate';

export interface Age {
  years: number;
  months: number;
}

/**
 * Counts the calendar months completed between `birthDate` and `referenceDate`. In a month that
 * lacks the birth day, the last day completes the month. A `referenceDate` before birth gives zero.
 */
export function calculateAge(birthDate: CalendarDate, referenceDate: CalendarDate): Age {
  const birth = getDateParts(birthDate);
  const reference = getDateParts(referenceDate);
  const completionDay = Math.min(birth.day, getDaysInMonth(toLocalInstant(referenceDate)));
  const monthDifference = (reference.year - birth.year) * 12 + reference.month - birth.month;
  const monthCount = Math.max(0, monthDifference - (reference.day < completionDay ? 1 : 0));
  return { years: Math.floor(monthCount / 12), months: monthCount % 12 };
}
