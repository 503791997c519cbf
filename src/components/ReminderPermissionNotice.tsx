import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';

import { PermissionNotice } from './PermissionNotice';
import { type ReminderFields, useUpcomingReminder } from './useUpcomingReminder';

/** Shows while one of `teeth` is due a reminder that the phone would not deliver. */
export function ReminderPermissionNotice({ teeth }: { teeth: readonly ReminderFields[] }) {
  const { t } = useTranslation();
  const isDenied = useAppSelector((state) => state.runtime.isNotificationPermissionDenied);
  const reminderInstant = useUpcomingReminder(teeth);
  if (!isDenied || !reminderInstant) return null;
  return (
    <PermissionNotice
      icon="notifications-off-outline"
      message={t('toothReminder.permissionDenied')}
    />
  );
}
