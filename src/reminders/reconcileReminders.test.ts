import { createReminderDriver } from '@test/actions/reminderDriver';
import { setTimeZone } from '@test/node/timeZone';
import type { DeviceOptions } from '@test/testDevice';

const TONIGHT = '2024-06-15T20:00:00.000Z';
const LOS_ANGELES = 'America/Los_Angeles';

/** Records the loss of `driver.tooth`, by default on 2024-06-15 at 15:00 UTC. */
async function createDriverWithLoss(options?: DeviceOptions) {
  const driver = await createReminderDriver(options);
  await driver.recordLoss(driver.tooth);
  return driver;
}

describe('a new loss', () => {
  it('schedules a discreet notification for 20:00', async () => {
    const { notifier, tooth } = await createDriverWithLoss();

    expect(notifier.getScheduledNotifications()).toMatchObject([
      {
        toothId: tooth.id,
        fireAt: TONIGHT,
        title: 'Tonight is tooth night',
        body: 'Mila has a brand-new smile.',
      },
    ]);
  });

  it('fires at 2024-06-16T03:00Z when recorded at 18:00 in Los Angeles', async () => {
    const driver = await createDriverWithLoss({ now: '2024-06-15T18:00', timeZone: LOS_ANGELES });

    expect(driver.listFireTimes()).toEqual(['2024-06-16T03:00:00.000Z']);
  });

  it.each([
    ['starts', '2024-03-10T00:30', '2024-03-11T03:00:00.000Z'],
    ['ends', '2024-11-03T00:30', '2024-11-04T04:00:00.000Z'],
  ])('fires at 20:00 on the day that daylight saving %s', async (_change, now, expected) => {
    const driver = await createDriverWithLoss({ now, timeZone: LOS_ANGELES });

    expect(driver.listFireTimes()).toEqual([expected]);
  });

  it('sets no reminder at or after the reminder time', async () => {
    const driver = await createDriverWithLoss({ now: '2024-06-15T20:00' });

    expect(driver.listFireTimes()).toEqual([]);
    expect(await driver.listReminderRows()).toEqual([]);
  });

  it('shares one notification with another tooth of that day', async () => {
    const driver = await createDriverWithLoss();

    await driver.recordLoss(driver.secondTooth);

    const [notification] = driver.notifier.getScheduledNotifications();
    const expectedRow = { status: 'scheduled', osNotificationId: notification?.osNotificationId };
    expect(driver.listFireTimes()).toEqual([TONIGHT]);
    expect(await driver.listReminderRows()).toMatchObject([expectedRow, expectedRow]);
  });
});

describe('a pending reminder', () => {
  it('disappears when the lost date moves to yesterday', async () => {
    const driver = await createDriverWithLoss();

    await driver.saveTooth(driver.tooth, { lostDate: '2024-06-14' });

    expect(driver.listFireTimes()).toEqual([]);
  });

  it('appears when the lost date moves to today', async () => {
    const driver = await createReminderDriver();
    await driver.recordLoss(driver.tooth, { lostDate: '2024-06-10' });

    await driver.saveTooth(driver.tooth, { lostDate: '2024-06-15' });

    expect(driver.listFireTimes()).toEqual([TONIGHT]);
  });

  it('moves with the reminder time', async () => {
    const driver = await createDriverWithLoss();

    await driver.changeSettings({ reminderTime: '21:15' });

    expect(driver.listFireTimes()).toEqual(['2024-06-15T21:15:00.000Z']);
  });

  it('disappears when the reminder time moves into the past', async () => {
    const driver = await createDriverWithLoss();

    await driver.changeSettings({ reminderTime: '14:30' });

    expect(driver.listFireTimes()).toEqual([]);
  });

  it('disappears when reminders are switched off', async () => {
    const driver = await createDriverWithLoss();

    await driver.changeSettings({ reminderEnabled: false });

    expect(driver.listFireTimes()).toEqual([]);
  });

  it('returns when reminders are switched on again', async () => {
    const driver = await createDriverWithLoss();
    await driver.changeSettings({ reminderEnabled: false });

    await driver.changeSettings({ reminderEnabled: true });

    expect(driver.listFireTimes()).toEqual([TONIGHT]);
  });

  it('disappears with its child, while the sibling’s stays', async () => {
    const driver = await createDriverWithLoss();
    await driver.recordLoss(driver.siblingTooth);

    await driver.removeChild(driver.tooth.childId);

    expect(driver.notifier.getScheduledNotifications()).toMatchObject([
      { toothId: driver.siblingTooth.id },
    ]);
  });

  it.each([
    ['tooth', 'secondTooth'],
    ['secondTooth', 'tooth'],
  ] as const)('stays when %s is undone, and opens %s', async (undoneKey, remainingKey) => {
    const driver = await createDriverWithLoss();
    await driver.recordLoss(driver.secondTooth);

    await driver.undoLoss(driver[undoneKey]);

    expect(driver.notifier.getScheduledNotifications()).toMatchObject([
      { toothId: driver[remainingKey].id, fireAt: TONIGHT },
    ]);
  });

  it('moves to 20:00 in a new time zone', async () => {
    const driver = await createDriverWithLoss();

    setTimeZone(LOS_ANGELES);
    await driver.returnToForeground();

    expect(driver.listFireTimes()).toEqual(['2024-06-16T03:00:00.000Z']);
  });

  it('disappears when 20:00 has passed in the new time zone', async () => {
    const driver = await createDriverWithLoss();

    setTimeZone('Asia/Bangkok');
    await driver.returnToForeground();

    expect(driver.listFireTimes()).toEqual([]);
  });

  it('follows a record that moves to another child', async () => {
    const driver = await createDriverWithLoss();

    await driver.moveRecord(driver.tooth, driver.siblingTooth);

    expect(driver.notifier.getScheduledNotifications()).toMatchObject([
      { toothId: driver.siblingTooth.id, body: 'Noah has a brand-new smile.' },
    ]);
  });

  it('follows the child’s name', async () => {
    const driver = await createDriverWithLoss();

    await driver.renameChild(driver.tooth.childId, 'Emilia');

    expect(driver.notifier.getScheduledNotifications()).toMatchObject([
      { body: 'Emilia has a brand-new smile.' },
    ]);
  });

  it('keeps a reminderOverrideAt for the next night across midnight', async () => {
    const driver = await createReminderDriver({ now: '2024-06-15T21:30' });
    await driver.recordLoss(driver.tooth, { reminderOverrideAt: '2024-06-16T20:00:00.000Z' });

    await driver.returnToForeground('2024-06-16T08:00');

    expect(driver.listFireTimes()).toEqual(['2024-06-16T20:00:00.000Z']);
  });

  it('is not cancelled while the OS is late in delivering it', async () => {
    const driver = await createDriverWithLoss();
    const overdueNotifications = driver.notifier.getScheduledNotifications();
    jest.spyOn(driver.notifier, 'listPendingNotifications').mockResolvedValue(overdueNotifications);
    const cancel = jest.spyOn(driver.notifier, 'cancel');

    await driver.returnToForeground('2024-06-15T20:05');

    expect(cancel).not.toHaveBeenCalled();
  });
});
