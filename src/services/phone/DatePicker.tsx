import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { useFormatter } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';

import type { DatePickerProps } from '../datePicker';

export function PhoneDatePicker({ prefersWheels, onChange, onDismiss, ...props }: DatePickerProps) {
  const { colors, colorScheme } = useTheme();
  const { locale, uses24HourClock } = useFormatter();

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...props}
        display={prefersWheels && props.mode === 'date' ? 'spinner' : 'default'}
        is24Hour={uses24HourClock ?? undefined}
        onValueChange={(_event, value) => onChange(value)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <DateTimePicker
      {...props}
      display={prefersWheels ? 'spinner' : 'inline'}
      locale={locale}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
