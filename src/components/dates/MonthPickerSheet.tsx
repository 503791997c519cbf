import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type CalendarDate,
  getApproximateDate,
  getDateParts,
  toCalendarDate,
} from '@/domain/calendarDate';
import { useFormatter } from '@/i18n/LocalizationProvider';
import { SPACING } from '@/theme/metrics';

import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { CalendarPickerProps } from './DayPickerSheet';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface MonthPickerProps extends CalendarPickerProps {
  selectedDate: CalendarDate | null;
}

/** Picks an approximate date. Neither platform has a month picker of its own. */
export function MonthPickerSheet(props: MonthPickerProps) {
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <MonthGrid {...props} />
    </Sheet>
  );
}

function MonthGrid({ initialDate, selectedDate, range, onChange, onClose }: MonthPickerProps) {
  const { t } = useTranslation();
  const { formatShortMonth, formatMonthYear } = useFormatter();
  const [year, setYear] = useState(getDateParts(initialDate).year);
  const selectedParts = selectedDate ? getDateParts(selectedDate) : null;

  function selectDate(date: CalendarDate) {
    onClose();
    onChange(date);
  }

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-back"
          label={t('dates.previousYear')}
          isDisabled={year <= getDateParts(range.minDate).year}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="title">{year}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('dates.nextYear')}
          isDisabled={year >= getDateParts(range.maxDate).year}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" style={styles.grid}>
        {MONTHS.map((month) => {
          const firstDay = toCalendarDate(new Date(year, month - 1));
          const date = getApproximateDate(year, month, range);
          return (
            <Chip
              key={month}
              label={formatShortMonth(firstDay)}
              accessibilityLabel={formatMonthYear(firstDay)}
              isSelected={selectedParts?.year === year && selectedParts.month === month}
              isDisabled={!date}
              onPress={() => date && selectDate(date)}
              style={styles.month}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: { flexGrow: 1, flexBasis: '30%' },
});
