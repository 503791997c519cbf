import { keepsakeDocsTable } from '@/db/schema';
import { readKeepsakeDocs, readToothRecord } from '@test/databaseQueries';
import { MILA, NOAH } from '@test/factories/seeds';
import { createTestStore } from '@test/testStore';

import { teethApi } from './teethApi';

const { addEarlierTeeth, moveToothRecord, saveTooth, undoTooth } = teethApi.endpoints;

async function createFamilyStore() {
  const teeth = {
    lowerLeftCentralIncisor: { looseDate: '2024-05-01', lostDate: '2024-05-20' },
    upperLeftCanine: { looseDate: '2024-06-01' },
  };
  const device = await createTestStore({ plan: 'lifetime', children: [{ ...MILA, teeth }, NOAH] });
  return {
    device,
    store: device.store,
    lostTooth: (await readToothRecord(device)).tooth,
    looseTooth: (await readToothRecord(device, 'upperLeftCanine')).tooth,
    emptyTooth: (await readToothRecord(device, 'upperRightCanine')).tooth,
    siblingTooth: (await readToothRecord(device, 'upperRightCanine', 'Noah')).tooth,
  };
}

function createLoss(toothId: string, lostDate: string) {
  return { toothId, lostDate, isLostDateApproximate: false, isAdultErupted: false };
}

describe('addEarlierTeeth', () => {
  it('saves no tooth when a later one is invalid', async () => {
    const { device, store, emptyTooth, looseTooth } = await createFamilyStore();
    const losses = [
      createLoss(emptyTooth.id, '2024-01-01'),
      createLoss(looseTooth.id, '2030-01-01'),
    ];

    const { error } = await store.dispatch(
      addEarlierTeeth.initiate({ childId: emptyTooth.childId, losses }),
    );

    expect(error).toMatchObject({ code: 'dateInFuture' });
    expect((await readToothRecord(device, emptyTooth.position)).tooth).toEqual(emptyTooth);
  });
});

describe('moveToothRecord', () => {
  it('never overwrites another record', async () => {
    const { store, lostTooth, looseTooth } = await createFamilyStore();

    const { error } = await store.dispatch(
      moveToothRecord.initiate({ sourceToothId: lostTooth.id, targetToothId: looseTooth.id }),
    );

    expect(error).toEqual({ code: 'targetToothOccupied' });
  });

  it('moves a letter to the other child', async () => {
    const { device, store, lostTooth, siblingTooth } = await createFamilyStore();
    const { id: toothId, childId, updatedAt: createdAt } = lostTooth;
    await store.context.database.write(async (session) =>
      session.insert(keepsakeDocsTable).values({
        id: 'letter-1',
        kind: 'letter',
        templateId: 'firstTooth',
        toothId,
        childId,
        createdAt,
      }),
    );

    await store.dispatch(
      moveToothRecord.initiate({ sourceToothId: toothId, targetToothId: siblingTooth.id }),
    );

    expect(await readKeepsakeDocs(device)).toMatchObject([
      { id: 'letter-1', toothId: siblingTooth.id, childId: siblingTooth.childId },
    ]);
  });
});

describe('saveTooth', () => {
  it('refuses a date that the form would have refused', async () => {
    const { store, lostTooth } = await createFamilyStore();
    const fields = { ...lostTooth, lostDate: '2018-03-09' };

    const { error } = await store.dispatch(
      saveTooth.initiate({ toothId: lostTooth.id, fields, photos: [], gifts: [] }),
    );

    expect(error).toMatchObject({ code: 'dateBeforeBirth' });
  });

  it('refuses to remove a loss, which needs a confirmed undo', async () => {
    const { store, lostTooth, emptyTooth } = await createFamilyStore();

    const { error } = await store.dispatch(
      saveTooth.initiate({ toothId: lostTooth.id, fields: emptyTooth, photos: [], gifts: [] }),
    );

    expect(error).toEqual({ code: 'invalidToothState' });
  });
});

it('steps back only one state when the same undo is requested twice', async () => {
  const { device, store, lostTooth } = await createFamilyStore();

  await Promise.all([
    store.dispatch(undoTooth.initiate(lostTooth)),
    store.dispatch(undoTooth.initiate(lostTooth)),
  ]);

  expect((await readToothRecord(device)).tooth.state).toBe('loose');
});
