import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifeeNativeModule as nativeModule,
} from '@test/fakes/notifeeNativeModule';
import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createPhoneNotifier } from './notifier';

const FIRE_AT = '2024-06-15T20:00:00.000Z';
const CONTENT = { title: 'Title', body: 'Body', channelName: 'Tooth night' };
const NOTIFICATION = { id: 'tooth-1', data: { fireAt: FIRE_AT } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

const isAndroid = Platform.OS === 'android';

function setNotificationSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  const settings = { authorizationStatus, android: { alarm }, ios: {} };
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
}

async function scheduleNotification(content = CONTENT) {
  const osNotificationId = await createPhoneNotifier().schedule('tooth-1', FIRE_AT, content);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall ?? [];
  return { osNotificationId, notification, trigger };
}

async function subscribeToPresses(notifier = createPhoneNotifier()) {
  const listener = jest.fn();
  notifier.subscribeToPresses(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2024-06-15T15:00Z') });
  setNotificationSettings({});
  nativeModule.createChannel.mockResolvedValue(undefined);
  nativeModule.createTriggerNotification.mockResolvedValue();
  nativeModule.getInitialNotification.mockResolvedValue(null);
  nativeModule.isChannelBlocked.mockResolvedValue(false);
});

describe('permission', () => {
  it.each([
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
    [AuthorizationStatus.DENIED, 'denied'],
  ])('maps authorization status %i to %s', async (authorizationStatus, expected) => {
    setNotificationSettings({ authorizationStatus });

    expect(await createPhoneNotifier().permission()).toBe(expected);
  });

  it('prompts although Android 13 reports DENIED before the first prompt', async () => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await createPhoneNotifier().permission()).toBe('granted');
  });
});

describe('hasPermission', () => {
  it('is false before the first prompt, and shows none', async () => {
    setNotificationSettings({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED });

    expect(await createPhoneNotifier().hasPermission()).toBe(false);
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  it('is false on Android when the user has blocked the channel', async () => {
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await createPhoneNotifier().hasPermission()).toBe(!isAndroid);
  });
});

describe('schedule', () => {
  it('creates a timestamp trigger for fireAt', async () => {
    const { trigger } = await scheduleNotification();

    expect(trigger).toMatchObject({ type: TriggerType.TIMESTAMP, timestamp: Date.parse(FIRE_AT) });
  });

  it('uses the tooth’s id, so that a second call replaces the notification', async () => {
    const { osNotificationId, notification } = await scheduleNotification();

    expect(osNotificationId).toBe('tooth-1');
    expect(notification).toMatchObject({ id: 'tooth-1', title: 'Title', body: 'Body' });
  });

  it('sets the sound on iOS, and the channel, icon and press action on Android', async () => {
    const android = {
      channelId: 'tooth-night',
      smallIcon: 'notification_icon',
      pressAction: { id: 'default', launchActivity: 'default' },
    };

    const { notification } = await scheduleNotification();

    expect(notification).toMatchObject(isAndroid ? { android } : { ios: { sound: 'default' } });
  });

  it('creates an audible channel on Android only', async () => {
    const channel = { name: 'Tooth night', importance: AndroidImportance.HIGH, sound: 'default' };

    await scheduleNotification();

    expect(nativeModule.createChannel.mock.calls).toMatchObject(isAndroid ? [[channel]] : []);
  });

  it('escapes the body on Android, which parses it as HTML', async () => {
    const { notification } = await scheduleNotification({ ...CONTENT, body: '<Mila> & Co' });

    expect(notification).toMatchObject({
      body: isAndroid ? '&lt;Mila&gt; &amp; Co' : '<Mila> & Co',
    });
  });

  it.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('maps Android’s alarm setting %i to alarm type %i', async (alarm, type) => {
    setNotificationSettings({ alarm });

    const { trigger } = await scheduleNotification();

    expect(trigger?.alarmManager).toEqual(isAndroid ? { type } : undefined);
  });

  it('rejects a fireAt that is not in the future', async () => {
    jest.setSystemTime(new Date(FIRE_AT));

    await expect(scheduleNotification()).rejects.toThrow('must be in the future');
  });
});

describe('pending notifications', () => {
  it('lists a scheduled notification with its tooth and instant', async () => {
    nativeModule.getTriggerNotifications.mockResolvedValue([await scheduleNotification()]);

    expect(await createPhoneNotifier().listPendingNotifications()).toEqual([
      { osNotificationId: 'tooth-1', toothId: 'tooth-1', fireAt: FIRE_AT },
    ]);
  });

  it('cancels a notification by its id', async () => {
    await createPhoneNotifier().cancel('tooth-1');

    const cancelNatively = isAndroid
      ? nativeModule.cancelAllNotificationsWithIds
      : nativeModule.cancelTriggerNotification;
    expect(cancelNatively.mock.calls.flat(2)).toContain('tooth-1');
  });
});

describe('subscribeToPresses', () => {
  it('reports a press in the foreground', async () => {
    const listener = await subscribeToPresses();

    emitForegroundEvent(PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['tooth-1']]);
  });

  it('reports a press in the background', async () => {
    const listener = await subscribeToPresses();

    await emitBackgroundEvent(PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['tooth-1']]);
  });

  it('ignores a delivery', async () => {
    const listener = await subscribeToPresses();

    emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DELIVERED });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the press that launched the app', async () => {
    const notifier = createPhoneNotifier();
    if (isAndroid) nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    else emitForegroundEvent(PRESS_EVENT);

    const listener = await subscribeToPresses(notifier);

    expect(listener.mock.calls).toEqual([['tooth-1']]);
  });

  it('reports a press once when it is also the initial notification', async () => {
    const notifier = createPhoneNotifier();
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    await emitBackgroundEvent(PRESS_EVENT);

    const listener = await subscribeToPresses(notifier);

    expect(listener.mock.calls).toEqual([['tooth-1']]);
  });
});
