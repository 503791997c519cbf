import assert from 'node:assert';

import { listChildren } from '@/db/childRepository';
import { listLostToothRecords } from '@/db/toothRecordRepository';
import { listTeeth } from '@/db/toothRepository';
import { createDraftPhoto } from '@/photos/createDraftPhoto';
import { MILA, NOAH } from '@test/factories/seeds';
import { createImageFile } from '@test/fakes/images.fake';
import { createTestStore, flushStore } from '@test/testStore';

import { addEarlierTeeth } from './mutations/addEarlierTeeth';
import { addChild, editChild, removeChild } from './mutations/childMutations';
import { moveToothRecord } from './mutations/moveToothRecord';
import { removePhoto } from './mutations/removePhoto';
import { saveTooth } from './mutations/saveTooth';
import { undoTooth } from './mutations/undoTooth';
import { settingsApi } from './settingsApi';
import type { StoreContext } from './storeContext';

const TEETH = { lowerLeftCentralIncisor: { lostDate: '2024-05-01', photoCount: 2 } };
const READ_ONLY_ERROR = { details: { code: 'childReadOnly' } };
const PLUS_REQUIRED_ERROR = { details: { code: 'plusRequired' } };

type Journal = Awaited<ReturnType<typeof readJournal>>;

let device: Awaited<ReturnType<typeof createTestStore>>;
let context: StoreContext;
let mila: Journal;
let noah: Journal;

function readJournal(childName: string) {
  return context.database.read(async (session) => {
    const child = (await listChildren(session)).find(({ name }) => name === childName);
    assert(child);
    const [record] = await listLostToothRecords(session, child.id);
    const emptyTooth = (await listTeeth(session, child.id)).find(({ state }) => state === 'in');
    assert(record && emptyTooth);
    return { child, tooth: record.tooth, photos: record.photos, emptyTooth };
  });
}

function saveStory({ tooth, photos }: Journal) {
  const fields = { ...tooth, story: 'At breakfast' };
  return saveTooth(context, { toothId: tooth.id, fields, photos, gifts: [] });
}

function moveRecord(source: Journal, target: Journal) {
  return moveToothRecord(context, {
    sourceToothId: source.tooth.id,
    targetToothId: target.emptyTooth.id,
  });
}

function addEarlierTooth({ child, emptyTooth }: Journal) {
  const loss = { lostDate: '2024-01-15', isLostDateApproximate: true, isAdultErupted: false };
  return addEarlierTeeth(context, {
    childId: child.id,
    losses: [{ ...loss, toothId: emptyTooth.id }],
  });
}

function chooseFreeChild({ child }: Journal) {
  return device.store.dispatch(settingsApi.endpoints.chooseFreeChild.initiate(child.id)).unwrap();
}

async function changePlan(plan: 'yearly' | 'none') {
  device.billing.setOwnedProduct(plan);
  await flushStore();
}

beforeEach(async () => {
  const children = [MILA, NOAH].map((child) => ({ ...child, teeth: TEETH }));
  device = await createTestStore({ plan: 'yearly', children });
  context = device.store.context;
  await changePlan('none');
  mila = await readJournal('Mila');
  noah = await readJournal('Noah');
});

describe('an extra child after a lapse', () => {
  it.each<[string, () => Promise<unknown>]>([
    [
      'editing the profile',
      () => editChild(context, { childId: noah.child.id, profile: noah.child }),
    ],
    ['saving a tooth', () => saveStory(noah)],
    ['adding earlier teeth', () => addEarlierTooth(noah)],
    ['moving a record between its teeth', () => moveRecord(noah, noah)],
    ['moving a record to it', () => moveRecord(mila, noah)],
    ['moving a record from it', () => moveRecord(noah, mila)],
  ])('refuses %s', async (_description, runEdit) => {
    await expect(runEdit()).rejects.toMatchObject(READ_ONLY_ERROR);
  });

  it('keeps all its photos', () => {
    expect(noah.photos).toHaveLength(2);
  });

  it('allows deleting its photos', async () => {
    for (const photo of noah.photos) {
      await removePhoto(context, { tooth: noah.tooth, photoId: photo.id });
    }

    expect((await readJournal('Noah')).photos).toEqual([]);
  });

  it('allows deleting a record', async () => {
    await undoTooth(context, noah.tooth);

    const records = await context.database.read((session) =>
      listLostToothRecords(session, noah.child.id),
    );
    expect(records).toEqual([]);
  });

  it('can be deleted', async () => {
    await removeChild(context, noah.child.id);

    expect(await context.database.read(listChildren)).toEqual([mila.child]);
  });
});

describe('the free limits after a lapse', () => {
  it('allow editing a tooth of the first child that has several photos', async () => {
    await saveStory(mila);

    expect(await readJournal('Mila')).toMatchObject({
      tooth: { story: 'At breakfast' },
      photos: mila.photos,
    });
  });

  it('refuse a further photo', async () => {
    const input = { toothId: mila.tooth.id, sourceUri: await createImageFile(device.files) };
    const photos = [...mila.photos, await createDraftPhoto(context.database, device, input)];

    const save = saveTooth(context, {
      toothId: mila.tooth.id,
      fields: mila.tooth,
      photos,
      gifts: [],
    });

    await expect(save).rejects.toMatchObject(PLUS_REQUIRED_ERROR);
  });

  it('refuse a further child', async () => {
    const profile = { ...mila.child, name: 'Ava' };

    await expect(addChild(context, profile)).rejects.toMatchObject(PLUS_REQUIRED_ERROR);
  });
});

describe('choosing the editable child', () => {
  beforeEach(() => chooseFreeChild(noah));

  it('makes that child editable', async () => {
    await expect(saveStory(noah)).resolves.toMatchObject({ childId: noah.child.id });
  });

  it('makes the first child read-only', async () => {
    await expect(saveStory(mila)).rejects.toMatchObject(READ_ONLY_ERROR);
  });

  it('is refused a second time, also after the store repeats the lapse', async () => {
    await changePlan('none');

    await expect(chooseFreeChild(mila)).rejects.toEqual({ code: 'plusRequired' });
  });

  it('is allowed again after the next lapse', async () => {
    await changePlan('yearly');
    await changePlan('none');

    await chooseFreeChild(mila);

    expect(context.getState().settings.freeChildId).toBe(mila.child.id);
  });
});
