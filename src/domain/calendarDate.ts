import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day without a time zone, as `YYYY-MM-DD`. String comparison orders it chronologically. */
export type CalendarDate = string;

/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;

/** An instant, as returned by `Date.toISOString`. */
export type Timestamp = string;

export interface DateRange {
  minDate: CalendarDate;
  maxDate: CalendarDate;
}

/** Returns the local calendar date of `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the local wall-clock time of `instant`. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return formatISO(instant, { representation: 'time' }).slice(0, 'HH:mm'.length);
}

/** Returns the local instant of `time` on `date`. No daylight-saving change skips the default. */
export function toLocalInstant(date: CalendarDate, time: TimeOfDay = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

/** Splits `date` into numbers. `month` is 1 for January. */
export function getDateParts(date: CalendarDate) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalInstant(endDate), toLocalInstant(startDate));
}

export function addDaysToDate(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalInstant(date), dayCount));
}

export function addYearsToDate(date: CalendarDate, yearCount: number): CalendarDate {
  return toCalendarDate(addYears(toLocalInstant(date), yearCount));
}

export function clampDate(date: CalendarDate, { minDate, maxDate }: DateRange): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/**
 * Returns the date that is stored for a loss known only by its month: the day of that month in
 * `range` that is nearest to the 15th. Returns null when no day of the month is in `range`.
 */
export function getApproximateDate(
  year: number,
  month: number,
  range: DateRange,
): CalendarDate | null {
  const date = clampDate(toCalendarDate(new Date(year, month - 1, 15)), range);
  const parts = getDateParts(date);
  return parts.year === year && parts.month === month ? date : null;
}
