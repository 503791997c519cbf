import { DayPickerSheet } from '@/components/dates/DayPickerSheet';
import { SheetRow } from '@/components/ui/SheetRow';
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

  return (
    <SheetRow icon="calendar-outline" label={label} value={formatDate(value)}>
      {(sheetProps) => (
        <DayPickerSheet
          {...sheetProps}
          prefersWheels
          initialDate={value}
          range={range}
          onChange={onChange}
        />
      )}
    </SheetRow>
  );
}
