import type { Clock } from '@/services/clock';
import {
  createPressEmitter,
  type NotificationPermission,
  type Notifier,
  type PendingNotification,
} from '@/services/notifier';

export interface FakeNotifier extends Notifier {
  /** Returns the notifications whose `fireAt` the clock has not reached. */
  getScheduledNotifications(): PendingNotification[];
  /** Returns the notifications whose `fireAt` the clock has reached. */
  getFiredNotifications(): PendingNotification[];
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
  let notifications: PendingNotification[] = [];
  let currentPermission: NotificationPermission | null = null;
  let promptResult: NotificationPermission = 'granted';
  let scheduleError: Error | null = null;
  let permissionRequestCount = 0;
  let scheduleCount = 0;

  const isPast = (fireAt: string) => new Date(fireAt) <= clock.getNow();
  const getScheduledNotifications = () => notifications.filter(({ fireAt }) => !isPast(fireAt));

  return {
    async permission() {
      permissionRequestCount += 1;
      currentPermission ??= promptResult;
      return currentPermission;
    },
    hasPermission: async () => currentPermission === 'granted',
    async schedule(toothId, fireAt, { title, body }) {
      if (scheduleError) throw scheduleError;
      if (isPast(fireAt)) throw new Error(`fireAt ${fireAt} is not in the future`);
      scheduleCount += 1;
      const osNotificationId = `notification-${scheduleCount}`;
      notifications.push({ osNotificationId, toothId, fireAt, title, body });
      return osNotificationId;
    },
    async cancel(cancelledId) {
      notifications = notifications.filter(
        ({ osNotificationId, fireAt }) => osNotificationId !== cancelledId || isPast(fireAt),
      );
    },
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
