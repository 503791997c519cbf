import { remindersTable, teethTable } from '@/db/schema';
import { getTooth } from '@/db/toothRepository';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Tooth, ToothFields } from '@/domain/tooth';
import type { ToothPosition } from '@/domain/toothPositions';
import { childrenApi } from '@/store/childrenApi';
import { celebrationEnded } from '@/store/runtimeSlice';
import { settingsApi, type SettingsChanges } from '@/store/settingsApi';
import { teethApi } from '@/store/teethApi';

import { readToothRecord } from '../databaseQueries';
import { MILA, NOAH } from '../factories/seeds';
import type { DeviceOptions } from '../testDevice';
import { activateStore, createTestStore, flushStore } from '../testStore';

export type ReminderDriver = Awaited<ReturnType<typeof createReminderDriver>>;

async function waitForMutation(request: { unwrap(): Promise<unknown> }): Promise<void> {
  await request.unwrap();
  await flushStore();
}

/** Drives a real store with Mila and Noah. Each action resolves after the listeners have run. */
export async function createReminderDriver(options?: DeviceOptions) {
  const device = await createTestStore({ plan: 'lifetime', children: [MILA, NOAH], ...options });
  const { store } = device;
  const { database } = store.context;
  const endpoints = { ...teethApi.endpoints, ...childrenApi.endpoints, ...settingsApi.endpoints };

  async function readTooth(position: ToothPosition, childName: string): Promise<Tooth> {
    return (await readToothRecord(device, position, childName)).tooth;
  }

  async function saveTooth({ id: toothId }: Tooth, changes: Partial<ToothFields>) {
    const fields = {
      ...(await database.read((session) => getTooth(session, toothId))),
      ...changes,
    };
    const input = { toothId, fields, photos: [], gifts: [] };
    await waitForMutation(store.dispatch(endpoints.saveTooth.initiate(input)));
  }

  async function endCelebration() {
    store.dispatch(celebrationEnded());
    await flushStore();
  }

  return {
    ...device,
    tooth: await readTooth('lowerLeftCentralIncisor', 'Mila'),
    secondTooth: await readTooth('lowerRightCentralIncisor', 'Mila'),
    siblingTooth: await readTooth('upperLeftCanine', 'Noah'),
    saveTooth,
    endCelebration,
    async recordLoss(tooth: Tooth, changes?: Partial<ToothFields>) {
      await saveTooth(tooth, { state: 'lost', lostDate: toCalendarDate(new Date()), ...changes });
      await endCelebration();
    },
    undoLoss: (tooth: Tooth) =>
      waitForMutation(store.dispatch(endpoints.undoTooth.initiate({ ...tooth, state: 'lost' }))),
    moveRecord(source: Tooth, target: Tooth) {
      const input = { sourceToothId: source.id, targetToothId: target.id };
      return waitForMutation(store.dispatch(endpoints.moveToothRecord.initiate(input)));
    },
    renameChild(childId: string, name: string) {
      const profile = { name, birthDate: MILA.birthDate, colour: '#F5C4DD' };
      return waitForMutation(store.dispatch(endpoints.editChild.initiate({ childId, profile })));
    },
    removeChild: (childId: string) =>
      waitForMutation(store.dispatch(endpoints.removeChild.initiate(childId))),
    changeSettings: (changes: SettingsChanges) =>
      waitForMutation(store.dispatch(endpoints.changeSettings.initiate(changes))),
    returnToForeground(now: string | number = Date.now()) {
      jest.setSystemTime(new Date(now));
      return activateStore(store);
    },
    listFireTimes: () => device.notifier.getScheduledNotifications().map(({ fireAt }) => fireAt),
    listReminderRows: () => database.read(async (session) => session.select().from(remindersTable)),
    listToothRows: () => database.read(async (session) => session.select().from(teethTable)),
  };
}
