import { useState } from 'react';

import { DayPickerSheet } from '@/components/dates/DayPickerSheet';
import { ListRow } from '@/components/ui/List';
import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import { useFormatter } from '@/i18n/LocalizationProvider';

interface DateRowProps {
  label: string;
  value: CalendarDate;
  range: DateRange;
  onChange: (date: CalendarDate) => void;
}

export function DateRow({ label, value, range, onChange }: DateRowProps) {
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-outline"
        label={label}
        value={formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      <DayPickerSheet
        prefersWheels
        title={label}
        isOpen={isOpen}
        initialDate={value}
        range={range}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
