import { clamp } from 'date-fns/clamp';
import { TextInput } from 'react-native';

import { toCalendarDate, toLocalInstant, toTimeOfDay } from '@/domain/calendarDate';
import type { DatePickerProps } from '@/services/datePicker';

export const DATE_PICKER_LABEL = 'System date picker';

/** Takes `YYYY-MM-DD` or `HH:mm` as text. Like a phone's picker, it stops at its limits. */
export function FakeDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    throw new Error('minimumDate is after maximumDate');
  }

  function handleChangeText(text: string) {
    const instant =
      mode === 'date'
        ? toLocalInstant(text, toTimeOfDay(value))
        : toLocalInstant(toCalendarDate(value), text);
    onChange(clamp(instant, { start: minimumDate ?? instant, end: maximumDate ?? instant }));
  }

  return <TextInput aria-label={DATE_PICKER_LABEL} onChangeText={handleChangeText} />;
}
