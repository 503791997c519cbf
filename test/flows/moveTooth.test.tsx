import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import type { ChildSeed } from '../../dev/seedChildren';
import { getChildSwitcher } from '../actions/childActions';
import { pressButton, selectOption } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';
import { readToothRecord } from '../databaseQueries';
import { INCISOR, MILA, NOAH } from '../factories/seeds';

const TEETH: ChildSeed['teeth'] = {
  lowerLeftCentralIncisor: {
    looseDate: '2024-05-01',
    lostDate: '2024-05-20',
    story: 'An apple',
    photoCount: 1,
    gifts: [{ type: 'money', amountMinor: 200, currency: 'EUR' }],
  },
  upperLeftCanine: { looseDate: '2024-06-01' },
};

async function openMoveScreen(sibling = NOAH) {
  const device = await renderApp({
    plan: 'lifetime',
    children: [{ ...MILA, teeth: TEETH }, sibling],
  });
  await openTooth(INCISOR);
  await pressButton('Wrong tooth? Move it');
  return device;
}

it('moves the dates, story, photos and gifts to another tooth', async () => {
  const device = await openMoveScreen();

  await openTooth('Lower right central incisor');
  await pressButton('Move here');

  expect(await readToothRecord(device, 'lowerRightCentralIncisor')).toMatchObject({
    tooth: { state: 'lost', looseDate: '2024-05-01', lostDate: '2024-05-20', story: 'An apple' },
    photos: [{ order: 0 }],
    gifts: [{ amountMinor: 200 }],
  });
});

it('shows the first tooth as in again', async () => {
  await openMoveScreen();

  await openTooth('Lower right central incisor');
  await pressButton('Move here');

  expect(screen.getByRole('button', { name: `${INCISOR}, O, Baby tooth` })).toBeOnTheScreen();
});

it('shows the sibling’s Chart after a move to that child', async () => {
  await openMoveScreen();

  await selectOption('Noah');
  await openTooth(INCISOR);
  await pressButton('Move here');

  expect(getChildSwitcher()).toHaveTextContent(/Noah/);
  expect(screen.getByRole('button', { name: `${INCISOR}, O, Lost` })).toBeOnTheScreen();
});

it('refuses a tooth that has a record', async () => {
  await openMoveScreen();

  await openTooth('Upper left canine');

  expect(
    screen.getByText('That tooth already has a record. Choose another one.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move here' })).toBeDisabled();
});

it('refuses a sibling who was born after the dates', async () => {
  await openMoveScreen({ name: 'Noah', birthDate: '2024-06-01' });

  await selectOption('Noah');
  await openTooth(INCISOR);
  await pressButton('Move here');

  expect(screen.getByText('This date is before the birthday, June 1, 2024.')).toBeOnTheScreen();
});
