import type { Clock } from '@/services/clock';
import {
  createPressEmitter,
  type NotificationContent,
  type NotificationPermission,
  type Notifier,
  type PendingNotification,
} from '@/services/notifier';

type FakeNotification = PendingNotification & NotificationContent;

export interface FakeNotifier extends Notifier {
  /** Returns the notifications whose `fireAt` the clock has not reached. */
  getScheduledNotifications(): FakeNotification[];
  /** Returns the notifications whose `fireAt` the clock has reached. */
  getFiredNotifications(): FakeNotification[];
  getPermissionRequestCount(): number;
  /** Sets the user's answer to the prompt. The default is `granted`. */
  setPromptResult(result: NotificationPermission): void;
  /** Changes the permission as the phone's settings do. */
  setPermission(permission: NotificationPermission): void;
  /** Makes `schedule` reject with `error` until it is called with null. */
  setScheduleError(error: Error | null): void;
  pressNotification(toothId: string): void;
}

/** Starts with an undecided permission. Advancing `clock` fires the notifications. */
export function createFakeNotifier(clock: Clock): FakeNotifier {
  const { emitPress, subscribeToPresses } = createPressEmitter();
  let notifications: FakeNotification[] = [];
  let currentPermission: NotificationPermission | null = null;
  let promptResult: NotificationPermission = 'granted';
  let scheduleError: Error | null = null;
  let permissionRequestCount = 0;

  const isPast = (fireAt: string) => new Date(fireAt) <= clock.getNow();
  const getScheduledNotifications = () => notifications.filter(({ fireAt }) => !isPast(fireAt));

  function removePendingNotification(removedId: string) {
    notifications = notifications.filter(
      ({ osNotificationId, fireAt }) => osNotificationId !== removedId || isPast(fireAt),
    );
  }

  return {
    async permission() {
      permissionRequestCount += 1;
      currentPermission ??= promptResult;
      return currentPermission;
    },
    hasPermission: async () => currentPermission === 'granted',
    async schedule(toothId, fireAt, content) {
      if (scheduleError) throw scheduleError;
      if (isPast(fireAt)) throw new Error(`fireAt ${fireAt} is not in the future`);
      const osNotificationId = `notification-${toothId}`;
      removePendingNotification(osNotificationId);
      notifications.push({ osNotificationId, toothId, fireAt, ...content });
      return osNotificationId;
    },
    cancel: async (osNotificationId) => removePendingNotification(osNotificationId),
    listPendingNotifications: async () => getScheduledNotifications(),
    subscribeToPresses,

    getScheduledNotifications,
    getFiredNotifications: () => notifications.filter(({ fireAt }) => isPast(fireAt)),
    getPermissionRequestCount: () => permissionRequestCount,
    setPromptResult(result) {
      promptResult = result;
    },
    setPermission(permission) {
      currentPermission = permission;
    },
    setScheduleError(error) {
      scheduleError = error;
    },
    pressNotification: emitPress,
  };
}
