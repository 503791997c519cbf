import { getReminderInstant } from '@/domain/reminder';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

export type ReminderFields = Parameters<typeof getReminderInstant>[0];

/** Returns when a reminder for one of `teeth` is due, or null if none is still to come. */
export function useUpcomingReminder(teeth: readonly ReminderFields[]): Date | null {
  const now = useServices().clock.getNow();
  const settings = useAppSelector(selectSettings);
  const instants = teeth.map((tooth) => getReminderInstant(tooth, settings));
  return instants.find((instant) => instant !== null && instant > now) ?? null;
}
