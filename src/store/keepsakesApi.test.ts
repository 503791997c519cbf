import assert from 'node:assert';

import type { ProductType } from '@/domain/entitlement';
import { isToothLost } from '@/domain/tooth';
import { readToothRecord } from '@test/databaseQueries';
import { createLetter } from '@test/factories/keepsakes';
import { createChildWithIncisor } from '@test/factories/seeds';
import { createTestStore } from '@test/testStore';

import { keepsakesApi } from './keepsakesApi';
import { teethApi } from './teethApi';

const { saveLetter, outputKeepsake } = keepsakesApi.endpoints;

async function createStoreWithLetter(plan: ProductType) {
  const device = await createTestStore({ plan, children: [createChildWithIncisor()] });
  const { tooth, photos, gifts } = await readToothRecord(device);
  assert(isToothLost(tooth));
  return { ...device, letter: createLetter({ record: { tooth, photos, gifts, ordinal: 1 } }) };
}

it('refuses to save a letter on the free tier', async () => {
  const { store, letter } = await createStoreWithLetter('none');

  const { error } = await store.dispatch(saveLetter.initiate(letter));

  expect(error).toEqual({ code: 'plusRequired' });
});

it('refuses to print on the free tier', async () => {
  const { store, letter } = await createStoreWithLetter('none');
  const { signal } = new AbortController();

  const { error } = await store.dispatch(
    outputKeepsake.initiate({ keepsake: letter, html: '', action: 'print', signal }),
  );

  expect(error).toEqual({ code: 'plusRequired' });
});

it('refuses to save a letter for a loss that has been undone', async () => {
  const { store, letter } = await createStoreWithLetter('lifetime');
  await store.dispatch(teethApi.endpoints.undoTooth.initiate(letter.record.tooth));

  const { error } = await store.dispatch(saveLetter.initiate(letter));

  expect(error).toEqual({ code: 'invalidToothState' });
});
