import * as fc from 'fast-check';

import { toCalendarDate } from '@/domain/calendarDate';
import { isErrorDetails, toErrorDetails } from '@/domain/errors';
import { createReminderDriver, type ReminderDriver } from '@test/actions/reminderDriver';
import { setTimeZone } from '@test/node/timeZone';

const HOUR_MS = 3_600_000;

const toothKey = fc.constantFrom('tooth', 'secondTooth', 'siblingTooth');

/** Returns an arbitrary action that prints its `name` and input in a counterexample. */
function defineAction<Input>(
  name: string,
  inputs: fc.Arbitrary<Input>,
  run: (driver: ReminderDriver, input: Input) => Promise<void>,
) {
  return inputs.map((input) => ({
    run: (driver: ReminderDriver) => run(driver, input),
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}

const recordLoss = defineAction(
  'recordLoss',
  fc.record({
    key: toothKey,
    daysAgo: fc.constantFrom(0, 0, 0, 1, 3),
    overrideHours: fc.constantFrom(null, null, 1, 24),
    isLostDateApproximate: fc.constantFrom(false, false, false, true),
  }),
  (driver, { key, daysAgo, overrideHours, isLostDateApproximate }) =>
    driver.recordLoss(driver[key], {
      lostDate: toCalendarDate(new Date(Date.now() - daysAgo * 24 * HOUR_MS)),
      isLostDateApproximate,
      reminderOverrideAt: overrideHours
        ? new Date(Date.now() + overrideHours * HOUR_MS).toISOString()
        : null,
    }),
);

const action = fc.oneof(
  { arbitrary: recordLoss, weight: 5 },
  defineAction('undoLoss', toothKey, (driver, key) => driver.undoLoss(driver[key])),
  defineAction('moveRecord', fc.tuple(toothKey, toothKey), (driver, [sourceKey, targetKey]) =>
    driver.moveRecord(driver[sourceKey], driver[targetKey]),
  ),
  defineAction('removeSibling', fc.constant(null), (driver) =>
    driver.removeChild(driver.siblingTooth.childId),
  ),
  defineAction('setEnabled', fc.boolean(), (driver, reminderEnabled) =>
    driver.changeSettings({ reminderEnabled }),
  ),
  defineAction('setTime', fc.constantFrom('02:30', '16:00', '23:45'), (driver, reminderTime) =>
    driver.changeSettings({ reminderTime }),
  ),
  defineAction('advanceHours', fc.constantFrom(1, 5, 12, 24), (driver, hours) =>
    driver.returnToForeground(Date.now() + hours * HOUR_MS),
  ),
  defineAction(
    'setTimeZone',
    fc.constantFrom('America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati', 'Pacific/Niue'),
    (driver, timeZone) => {
      setTimeZone(timeZone);
      return driver.returnToForeground();
    },
  ),
);

/** A generated action may break a domain rule, such as undoing a tooth that is not lost. */
function ignoreRuleViolation(error: unknown) {
  const { code } = isErrorDetails(error) ? error : toErrorDetails(error);
  if (code === 'unexpected') throw error;
}

/** Derives `childId fireAt` for each expected notification independently of `planNotifications`. */
async function listExpectedEntries(driver: ReminderDriver): Promise<string[]> {
  const { reminderEnabled, reminderTime } = driver.store.getState().settings;
  const dueReminders = (await driver.listToothRows())
    .filter((tooth) => reminderEnabled && tooth.state === 'lost' && !tooth.isLostDateApproximate)
    .map(({ childId, lostDate, reminderOverrideAt }) => ({
      childId,
      timeMs: Date.parse(reminderOverrideAt ?? `${lostDate}T${reminderTime}`),
    }))
    .filter(({ timeMs }) => timeMs > Date.now())
    .sort((first, second) => first.timeMs - second.timeMs);
  const latestEntryByNight = new Map(
    dueReminders.map(({ childId, timeMs }) => [
      `${childId} ${new Date(timeMs - 6 * HOUR_MS).toDateString()}`,
      `${childId} ${new Date(timeMs).toISOString()}`,
    ]),
  );
  return [...latestEntryByNight.values()].sort();
}

async function toEntries(driver: ReminderDriver, items: { toothId: string; fireAt: string }[]) {
  const childIds = new Map((await driver.listToothRows()).map(({ id, childId }) => [id, childId]));
  return items.map(({ toothId, fireAt }) => `${childIds.get(toothId)} ${fireAt}`).sort();
}

it('holds exactly the reminders that the database calls for, after any actions', async () => {
  const actionSequences = fc.array(action, { minLength: 1, maxLength: 25, size: 'max' });
  const property = fc.asyncProperty(actionSequences, async (actions) => {
    // Daylight saving starts in the following night.
    const options = { now: '2024-03-09T13:00', timeZone: 'America/Los_Angeles' };
    const driver = await createReminderDriver(options);

    for (const { run } of actions) {
      await run(driver).catch(ignoreRuleViolation);

      const expected = await listExpectedEntries(driver);
      const rows = (await driver.listReminderRows()).filter(({ status }) => status === 'scheduled');
      expect(await toEntries(driver, driver.notifier.getScheduledNotifications())).toEqual(
        expected,
      );
      expect([...new Set(await toEntries(driver, rows))]).toEqual(expected);
    }
  });

  await fc.assert(property, { seed: 20240615, numRuns: 40 });
});
