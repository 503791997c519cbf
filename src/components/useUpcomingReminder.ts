import { getReminderInstant } from '@/domain/reminder';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';

export type ReminderFields = Parameters<typeof getReminderInstant>[0];

/** Returns when the tooth's reminder is due, or null if it has none or that time has passed. */
export function useUpcomingReminder(tooth: ReminderFields): Date | null {
  const { clock } = useServices();
  const instant = getReminderInstant(tooth, useAppSelector(selectSettings));
  return instant && instant > clock.getNow() ? instant : null;
}
