import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import type { ToothSeed } from '../../dev/seedChildren';
import { enterText, pressButton } from '../actions/controlActions';
import { openTooth, undoToothLoss } from '../actions/toothActions';
import { readToothRecord } from '../databaseQueries';
import { createChildWithIncisor, INCISOR } from '../factories/seeds';
import { listFiles } from '../node/nodeFiles';

const FULL_RECORD: ToothSeed = {
  lostDate: '2024-06-01',
  story: 'An apple',
  photoCount: 2,
  gifts: [{ type: 'money', amountMinor: 200, currency: 'EUR' }],
};

it('lists what undoing a loss will delete', async () => {
  await renderApp({ children: [createChildWithIncisor(FULL_RECORD)] });
  await openTooth(INCISOR);

  await pressButton('Delete this record');

  expect(screen.getAllByText(/^(2 photos|The story|Everything in “For grown-ups”)$/)).toHaveLength(
    3,
  );
});

it('deletes the story, photos and gifts with the loss', async () => {
  const device = await renderApp({ children: [createChildWithIncisor(FULL_RECORD)] });

  await undoToothLoss(INCISOR);

  expect(await readToothRecord(device)).toMatchObject({
    tooth: { state: 'in', lostDate: null, story: null },
    photos: [],
    gifts: [],
  });
});

it('deletes the photo files with the loss', async () => {
  const { files } = await renderApp({ children: [createChildWithIncisor(FULL_RECORD)] });

  await undoToothLoss(INCISOR);

  expect(listFiles(files.documentDirectory)).toEqual([]);
});

it('shows a tooth that had been loose as loose again', async () => {
  await renderApp({
    children: [createChildWithIncisor({ ...FULL_RECORD, looseDate: '2024-05-20' })],
  });

  await undoToothLoss(INCISOR);

  expect(screen.getByRole('button', { name: `${INCISOR}, O, Wiggly` })).toBeOnTheScreen();
});

it('undoes a loose tooth', async () => {
  const device = await renderApp({
    children: [createChildWithIncisor({ looseDate: '2024-05-20' })],
  });
  await openTooth(INCISOR);

  await pressButton('Not wiggly after all');
  await pressButton('Undo');

  expect((await readToothRecord(device)).tooth).toMatchObject({ state: 'in', looseDate: null });
});

it('undoes an adult tooth without losing an unsaved story', async () => {
  const device = await renderApp({
    children: [createChildWithIncisor({ ...FULL_RECORD, adultEruptedDate: '2024-06-10' })],
  });
  await openTooth(INCISOR);
  await enterText('How it came out', 'A pear');

  await pressButton('Undo the adult tooth');
  await pressButton('Undo');
  await pressButton('Save');

  expect((await readToothRecord(device)).tooth).toMatchObject({
    state: 'lost',
    adultEruptedDate: null,
    story: 'A pear',
  });
});
