import * as translations from '@/i18n/translations';
import { createReminderDriver } from '@test/actions/reminderDriver';

const TONIGHT = '2024-06-15T20:00:00.000Z';
const LOSS_FIELDS = { state: 'lost', lostDate: '2024-06-15' } as const;

async function createDriverWithDenial() {
  const driver = await createReminderDriver();
  driver.notifier.setPromptResult('denied');
  await driver.recordLoss(driver.tooth);
  return driver;
}

describe('the permission request', () => {
  it('is not made while no reminder is needed', async () => {
    const driver = await createReminderDriver();

    await driver.recordLoss(driver.tooth, { lostDate: '2024-06-14' });

    expect(driver.notifier.getPermissionRequestCount()).toBe(0);
  });

  it('waits for the end of the celebration', async () => {
    const driver = await createReminderDriver();

    await driver.saveTooth(driver.tooth, LOSS_FIELDS);
    expect(driver.notifier.getPermissionRequestCount()).toBe(0);

    await driver.endCelebration();
    expect(driver.notifier.getPermissionRequestCount()).toBe(1);
  });

  it('is not repeated after a denial', async () => {
    const driver = await createDriverWithDenial();

    await driver.returnToForeground();

    expect(driver.notifier.getPermissionRequestCount()).toBe(1);
  });

  it('schedules nothing when the reminder time passes during the prompt', async () => {
    const driver = await createReminderDriver({ now: '2024-06-15T19:59' });
    const schedule = jest.spyOn(driver.notifier, 'schedule');
    jest.spyOn(driver.notifier, 'permission').mockImplementation(async () => {
      jest.setSystemTime(new Date('2024-06-15T20:01'));
      return 'granted';
    });

    await driver.recordLoss(driver.tooth);

    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('a denial', () => {
  it('is reported in the runtime state', async () => {
    const { store } = await createDriverWithDenial();

    expect(store.getState().runtime.isNotificationPermissionDenied).toBe(true);
  });

  it('is cleared by a later grant, even when no reminder is due', async () => {
    const driver = await createDriverWithDenial();

    driver.notifier.setPermission('granted');
    await driver.returnToForeground('2024-06-20T09:00');

    expect(driver.store.getState().runtime.isNotificationPermissionDenied).toBe(false);
  });
});

describe('tonight’s reminder', () => {
  it('is scheduled during the celebration when the permission is already granted', async () => {
    const driver = await createReminderDriver();
    driver.notifier.setPermission('granted');

    await driver.saveTooth(driver.tooth, LOSS_FIELDS);

    expect(driver.listFireTimes()).toEqual([TONIGHT]);
  });

  it('is scheduled on return from granting the permission in the phone’s settings', async () => {
    const driver = await createDriverWithDenial();

    driver.notifier.setPermission('granted');
    await driver.returnToForeground();

    expect(driver.listFireTimes()).toEqual([TONIGHT]);
  });

  it('follows the language', async () => {
    const driver = await createReminderDriver();
    await driver.recordLoss(driver.tooth);
    const notification = { title: 'Heute ist Zahnnacht' };
    const loadTranslations = jest.spyOn(translations, 'loadTranslations');
    loadTranslations.mockReturnValue({ notification });

    await driver.changeSettings({ language: 'de' });
    loadTranslations.mockRestore();

    expect(driver.notifier.getScheduledNotifications()).toMatchObject([notification]);
  });
});
