import type { Timestamp } from '@/domain/calendarDate';

export type NotificationPermission = 'granted' | 'denied';

export interface NotificationContent {
  title: string;
  body: string;
  /** The category that Android lists in the app's notification settings. */
  channelName: string;
}

/** A notification that the OS holds and has not delivered yet. */
export interface PendingNotification {
  osNotificationId: string;
  toothId: string;
  fireAt: Timestamp;
}

type PressListener = (toothId: string) => void;

/** Local notifications. */
export interface Notifier {
  /** Requests the permission. The OS shows its prompt only while the user has not decided. */
  permission(): Promise<NotificationPermission>;
  /** Reads the permission without a prompt. */
  hasPermission(): Promise<boolean>;
  /**
   * Replaces the pending notification of `toothId`, if any, and returns the `osNotificationId`.
   * Rejects when `fireAt` is not in the future.
   */
  schedule(toothId: string, fireAt: Timestamp, content: NotificationContent): Promise<string>;
  cancel(osNotificationId: string): Promise<void>;
  listPendingNotifications(): Promise<PendingNotification[]>;
  /** Also reports a press that had no listener, as on a cold start. Returns the unsubscriber. */
  subscribeToPresses(listener: PressListener): () => void;
}

/** Delivers presses to one listener, and buffers the latest press while there is none. */
export function createPressEmitter() {
  let activeListener: PressListener | null = null;
  let bufferedToothId: string | null = null;

  function emitPress(toothId: string) {
    bufferedToothId = activeListener ? null : toothId;
    activeListener?.(toothId);
  }

  function subscribeToPresses(listener: PressListener) {
    activeListener = listener;
    if (bufferedToothId) emitPress(bufferedToothId);
    return () => {
      if (activeListener === listener) activeListener = null;
    };
  }

  return { emitPress, subscribeToPresses };
}
