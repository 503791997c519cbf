import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';

import { PermissionNotice } from './PermissionNotice';
import { type ReminderFields, useUpcomingReminder } from './useUpcomingReminder';

/** Shows while the tooth is due a reminder that the phone would not deliver. */
export function ReminderPermissionNotice({ tooth }: { tooth: ReminderFields }) {
  const { t } = useTranslation();
  const isDenied = useAppSelector((state) => state.runtime.isNotificationPermissionDenied);
  const reminderInstant = useUpcomingReminder(tooth);
  if (!isDenied || !reminderInstant) return null;
  return (
    <PermissionNotice
      icon="notifications-off-outline"
      message={t('toothReminder.permissionDenied')}
    />
  );
}
