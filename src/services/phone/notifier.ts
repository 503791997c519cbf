import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createPressEmitter, type Notifier } from '../notifier';

const CHANNEL_ID = 'tooth-night';
const SMALL_ICON = 'notification_icon';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function readData(notification: Notification | undefined, key: 'toothId' | 'fireAt'): string {
  const value = notification?.data?.[key];
  return typeof value === 'string' ? value : '';
}

export function createPhoneNotifier(): Notifier {
  const { emitPress, subscribeToPresses } = createPressEmitter();

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) emitPress(readData(detail.notification, 'toothId'));
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    permission: async () =>
      isAuthorized(await notifee.requestPermission()) ? 'granted' : 'denied',
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    async schedule(toothId, fireAt, { title, body }) {
      const { android } = await notifee.getNotificationSettings();
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: title,
        sound: 'default',
        importance: AndroidImportance.HIGH,
      });
      const type =
        android.alarm === AndroidNotificationSetting.ENABLED
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      return notifee.createTriggerNotification(
        {
          title,
          body,
          data: { toothId, fireAt },
          android: { channelId: CHANNEL_ID, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(fireAt),
          ...(Platform.OS === 'android' && { alarmManager: { type } }),
        },
      );
    },
    cancel: (osNotificationId) => notifee.cancelTriggerNotification(osNotificationId),
    async listPendingNotifications() {
      const entries = await notifee.getTriggerNotifications();
      return entries.map(({ notification }) => ({
        osNotificationId: notification.id ?? '',
        toothId: readData(notification, 'toothId'),
        fireAt: readData(notification, 'fireAt'),
        title: notification.title ?? '',
        body: notification.body ?? '',
      }));
    },
    subscribeToPresses,
  };
}
