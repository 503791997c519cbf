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

import { escapeHtml } from '@/domain/escapeHtml';
import { COLORS } from '@/theme/colors';

import { createPressEmitter, type Notifier, type PendingNotification } from '../notifier';

const isAndroid = Platform.OS === 'android';

const CHANNEL_ID = 'tooth-night';

const ANDROID_OPTIONS = {
  channelId: CHANNEL_ID,
  smallIcon: 'notification_icon',
  color: COLORS.light.accent,
  // Without `pressAction`, a press does not open the app.
  pressAction: { id: 'default' },
};

async function canDisplay({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
  return !(await notifee.isChannelBlocked(CHANNEL_ID));
}

/** Notifee silently drops an exact alarm that is not permitted, which is Android 14's default. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

/** A notification's `id` is its tooth's id, so that scheduling it again replaces it. */
function parseNotification({ id = '', data }: Notification): PendingNotification {
  const fireAt = typeof data?.fireAt === 'string' ? data.fireAt : '';
  return { osNotificationId: id, toothId: id, fireAt };
}

function createPressSubscriber(): Notifier['subscribeToPresses'] {
  const { emitPress, subscribeToPresses } = createPressEmitter();
  const handledKeys = new Set<string>();

  function handlePress(notification: Notification | undefined) {
    if (!notification) return;
    const { toothId, fireAt } = parseNotification(notification);
    // Android can report one press both as an event and as the initial notification.
    const key = `${toothId}/${fireAt}`;
    if (handledKeys.has(key)) return;
    handledKeys.add(key);
    emitPress(toothId);
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    // On iOS, the press that launches the app arrives as a foreground event.
    if (isAndroid) {
      void notifee.getInitialNotification().then((initial) => handlePress(initial?.notification));
    }
    return subscribeToPresses(listener);
  };
}

/** Registers Notifee's event handlers, so an entry point must call it at its top level. */
export function createPhoneNotifier(): Notifier {
  return {
    async permission() {
      return (await canDisplay(await notifee.requestPermission())) ? 'granted' : 'denied';
    },
    async hasPermission() {
      return canDisplay(await notifee.getNotificationSettings());
    },
    async schedule(toothId, fireAt, { title, body, channelName }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      return notifee.createTriggerNotification(
        {
          id: toothId,
          title,
          // Android parses `body`, which holds the child's name, as HTML.
          body: isAndroid ? escapeHtml(body) : body,
          data: { fireAt },
          android: ANDROID_OPTIONS,
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(fireAt),
          alarmManager: isAndroid ? { type: await getAlarmType() } : undefined,
        },
      );
    },
    cancel: (osNotificationId) => notifee.cancelTriggerNotification(osNotificationId),
    async listPendingNotifications() {
      const entries = await notifee.getTriggerNotifications();
      return entries.map(({ notification }) => parseNotification(notification));
    },
    subscribeToPresses: createPressSubscriber(),
  };
}
