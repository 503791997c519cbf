import type { Event, Notification, TimestampTrigger } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

/** Replaces only the native side, so that Notifee's own validation and platform code run. */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn<Promise<void>, [Notification, TimestampTrigger]>(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  getTriggerNotifications: jest.fn(),
  isChannelBlocked: jest.fn(),
  requestPermission: jest.fn(),
};

// Notifee reads the module and registers its headless task on import, so import this file first.
NativeModules.NotifeeApiModule = notifeeNativeModule;
const headlessTasks = new Map<string, (event: Event) => Promise<void>>();
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((taskKey, createTask) => {
  if (taskKey === EVENT_NAME) headlessTasks.set(taskKey, createTask());
});

export function emitForegroundEvent(event: Event): void {
  DeviceEventEmitter.emit(EVENT_NAME, event);
}

export async function emitBackgroundEvent(event: Event): Promise<void> {
  if (Platform.OS === 'android') await headlessTasks.get(EVENT_NAME)?.(event);
  else DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
}
