import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconText } from '@/components/ui/IconText';
import { toCalendarDate, toTimeOfDay } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { REMINDER_OPTIONS, type ReminderChoice } from './useReminderChoice';

export function ReminderField({ choice }: { choice: ReminderChoice }) {
  const { t, formatter } = useLocalization();
  const today = useAppSelector(selectToday);
  const { instant, isOffered, selectedOption, toggleOption } = choice;

  return (
    <>
      {isOffered && (
        <Field label={t('toothReminder.title')}>
          <View role="radiogroup" aria-label={t('toothReminder.title')} style={styles.row}>
            {REMINDER_OPTIONS.map((option) => (
              <Chip
                key={option}
                label={t(`toothReminder.${option}`)}
                isSelected={option === selectedOption}
                onPress={() => toggleOption(option)}
                style={styles.chip}
              />
            ))}
          </View>
        </Field>
      )}
      {instant && (
        <IconText
          icon="moon-outline"
          text={t(
            toCalendarDate(instant) === today
              ? 'toothReminder.dueToday'
              : 'toothReminder.dueTomorrow',
            {
              time: formatter.formatTime(toTimeOfDay(instant)),
            },
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: { flexGrow: 1 },
});
