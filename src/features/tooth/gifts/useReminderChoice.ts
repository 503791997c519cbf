import { addHours } from 'date-fns/addHours';
import { useWatch } from 'react-hook-form';

import { useUpcomingReminder } from '@/components/useUpcomingReminder';
import { addDaysToDate, toLocalInstant } from '@/domain/calendarDate';
import { getReminderInstant } from '@/domain/reminder';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

import type { ToothFormState } from '../useToothForm';

export const REMINDER_OPTIONS = ['inAnHour', 'tomorrowNight'] as const;
type ReminderOption = (typeof REMINDER_OPTIONS)[number];

export type ReminderChoice = ReturnType<typeof useReminderChoice>;

/** Offers a later reminder from the usual time on the day of the loss until that time on the next day. */
export function useReminderChoice(form: ToothFormState) {
  const { clock } = useServices();
  const settings = useAppSelector(selectSettings);
  const [lostDate, isLostDateApproximate, reminderOverrideAt] = useWatch({
    control: form.control,
    name: ['lostDate', 'isLostDateApproximate', 'reminderOverrideAt'],
  });
  const instant = useUpcomingReminder([{ lostDate, isLostDateApproximate, reminderOverrideAt }]);
  const usualInstant = getReminderInstant(
    { lostDate, isLostDateApproximate, reminderOverrideAt: null },
    settings,
  );
  const nextNight = lostDate
    ? toLocalInstant(addDaysToDate(lostDate, 1), settings.reminderTime)
    : null;
  const now = clock.getNow();

  function getSelectedOption(): ReminderOption | null {
    if (!instant || !reminderOverrideAt) return null;
    return reminderOverrideAt === nextNight?.toISOString() ? 'tomorrowNight' : 'inAnHour';
  }

  function toggleOption(option: ReminderOption) {
    const optionInstant = option === 'inAnHour' ? addHours(clock.getNow(), 1) : nextNight;
    const nextInstant = option === getSelectedOption() ? null : optionInstant;
    form.setValue('reminderOverrideAt', nextInstant?.toISOString() ?? null);
  }

  return {
    instant,
    isOffered:
      usualInstant !== null && nextNight !== null && usualInstant <= now && now < nextNight,
    selectedOption: getSelectedOption(),
    toggleOption,
  };
}
