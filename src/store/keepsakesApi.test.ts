import type { ProductType } from '@/domain/entitlement';
import { readFirstRecord } from '@test/databaseQueries';
import { createLetter } from '@test/factories/keepsakes';
import { createChildWithTooth } from '@test/factories/seeds';
import { createTestStore } from '@test/testStore';

import { keepsakesApi } from './keepsakesApi';
import { teethApi } from './teethApi';

const { saveLetter, outputKeepsake } = keepsakesApi.endpoints;

async function createStoreWithLetter(plan: ProductType) {
  const device = await createTestStore({ plan, children: [createChildWithTooth()] });
  return { ...device, letter: createLetter({ record: await readFirstRecord(device) }) };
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
