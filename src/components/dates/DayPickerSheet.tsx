import {
  type CalendarDate,
  clampDate,
  type DateRange,
  toCalendarDate,
  toLocalInstant,
} from '@/domain/calendarDate';

import { DatePickerSheet } from './DatePickerSheet';

export interface CalendarPickerProps {
  title: string;
  isOpen: boolean;
  initialDate: CalendarDate;
  range: DateRange;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

export function DayPickerSheet({
  initialDate,
  range,
  prefersWheels = false,
  onChange,
  ...sheetProps
}: CalendarPickerProps & { prefersWheels?: boolean }) {
  // The picker throws on an empty range, which a clock that was set back can cause.
  const maxDate = range.maxDate < range.minDate ? range.minDate : range.maxDate;
  return (
    <DatePickerSheet
      {...sheetProps}
      mode="date"
      prefersWheels={prefersWheels}
      value={toLocalInstant(clampDate(initialDate, { ...range, maxDate }))}
      minimumDate={toLocalInstant(range.minDate, '00:00')}
      maximumDate={toLocalInstant(maxDate, '23:59')}
      onChange={(instant) => onChange(toCalendarDate(instant))}
    />
  );
}
