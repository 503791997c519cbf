import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import { useFormatter } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { SelectButton } from '../ui/SelectButton';
import { DayPickerSheet } from './DayPickerSheet';
import { MonthPickerSheet } from './MonthPickerSheet';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  range: DateRange;
  onChange: (date: CalendarDate) => void;
  /** Where the picker opens while `value` is null. The default is the end of `range`. */
  initialDate?: CalendarDate;
  picker?: 'calendar' | 'wheels' | 'month';
  errorMessage?: string;
  isDisabled?: boolean;
  trailing?: ReactNode;
}

export function DateField({
  label,
  value,
  range,
  onChange,
  initialDate = range.maxDate,
  picker = 'calendar',
  errorMessage,
  isDisabled,
  trailing,
}: DateFieldProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);

  function formatValue() {
    if (!value) return t('dates.choose');
    if (picker === 'month') {
      return formatter.formatLostDate({ lostDate: value, isLostDateApproximate: true });
    }
    if (value === today) return t('dates.today', { monthDay: formatter.formatMonthDay(value) });
    return formatter.formatDate(value);
  }

  const pickerProps = {
    title: label,
    isOpen,
    initialDate: value ?? initialDate,
    range,
    onChange,
    onClose: () => setIsOpen(false),
  };

  return (
    <Field label={label} errorMessage={errorMessage}>
      <SelectButton
        label={label}
        value={formatValue()}
        isPlaceholder={!value}
        isInvalid={errorMessage !== undefined}
        isDisabled={isDisabled}
        leading={<Icon name="calendar-outline" size={20} />}
        trailing={trailing}
        onPress={() => setIsOpen(true)}
      />
      {picker === 'month' ? (
        <MonthPickerSheet {...pickerProps} selectedDate={value} />
      ) : (
        <DayPickerSheet {...pickerProps} prefersWheels={picker === 'wheels'} />
      )}
    </Field>
  );
}
