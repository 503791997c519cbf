import { toCalendarDate, toLocalInstant, toTimeOfDay } from '@/domain/calendarDate';
import type { DatePickerProps } from '@/services/datePicker';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILY } from '@/theme/typography';

export function BrowserDatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, onChange } = props;
  const { colors } = useTheme();

  function handleChange(input: HTMLInputElement) {
    if (!input.validity.valid) return;
    onChange(
      mode === 'date'
        ? toLocalInstant(input.value)
        : toLocalInstant(toCalendarDate(value), input.value),
    );
  }

  return (
    <input
      required
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={mode === 'date' ? toCalendarDate(value) : toTimeOfDay(value)}
      min={minimumDate && toCalendarDate(minimumDate)}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={(event) => handleChange(event.target)}
      style={{
        alignSelf: 'stretch',
        padding: SPACING.lg,
        border: `1.5px solid ${colors.border}`,
        borderRadius: RADIUS.control,
        background: colors.input,
        color: colors.text,
        font: `20px ${FONT_FAMILY.medium}`,
      }}
    />
  );
}
