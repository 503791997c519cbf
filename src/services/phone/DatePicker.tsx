import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useFormatter } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';

import type { DatePickerProps } from '../datePicker';

export function PhoneDatePicker({ prefersWheels, onChange, onDismiss, ...props }: DatePickerProps) {
  const { colors, colorScheme } = useTheme();
  const { locale, uses24HourClock } = useFormatter();
  // A new handler would reset Android's open dialog to `value`.
  const [dialogHandlers] = useState(() => ({
    onValueChange: (_event: unknown, value: Date) => onChange(value),
    onDismiss,
  }));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...props}
        display={prefersWheels && props.mode === 'date' ? 'spinner' : 'default'}
        is24Hour={uses24HourClock ?? undefined}
        {...dialogHandlers}
      />
    );
  }
  return (
    <DateTimePicker
      {...props}
      display={prefersWheels ? 'spinner' : 'inline'}
      // A locale would override the phone's 24-hour setting.
      locale={props.mode === 'date' ? locale : undefined}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
