import { createReminderDriver } from '@test/actions/reminderDriver';

async function createDriverWithFailedSchedule() {
  const driver = await createReminderDriver();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  driver.notifier.setScheduleError(new Error('AlarmManager is unavailable'));
  await driver.recordLoss(driver.tooth);
  return driver;
}

describe('the reminder row', () => {
  it('is unchanged by a second reconciliation', async () => {
    const driver = await createReminderDriver();
    await driver.recordLoss(driver.tooth);
    const expectedRows = await driver.listReminderRows();

    await driver.returnToForeground();

    expect(await driver.listReminderRows()).toEqual(expectedRows);
  });

  it('becomes fired once its time has passed', async () => {
    const driver = await createReminderDriver();
    await driver.recordLoss(driver.tooth);

    await driver.returnToForeground('2024-09-01T09:00');

    expect(await driver.listReminderRows()).toMatchObject([{ status: 'fired' }]);
  });

  it('becomes cancelled when the loss is undone', async () => {
    const driver = await createReminderDriver();
    await driver.recordLoss(driver.tooth);

    await driver.undoLoss(driver.tooth);

    expect(await driver.listReminderRows()).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('a failed schedule', () => {
  it('keeps the saved loss', async () => {
    const driver = await createDriverWithFailedSchedule();

    expect(await driver.listToothRows()).toContainEqual(
      expect.objectContaining({ id: driver.tooth.id, state: 'lost' }),
    );
  });

  it('marks the row cancelled', async () => {
    const driver = await createDriverWithFailedSchedule();

    expect(await driver.listReminderRows()).toMatchObject([
      { status: 'cancelled', osNotificationId: null },
    ]);
  });

  it('is retried on foreground', async () => {
    const driver = await createDriverWithFailedSchedule();

    driver.notifier.setScheduleError(null);
    await driver.returnToForeground();

    expect(driver.listFireTimes()).toEqual(['2024-06-15T20:00:00.000Z']);
    expect(await driver.listReminderRows()).toMatchObject([{ status: 'scheduled' }]);
  });
});
