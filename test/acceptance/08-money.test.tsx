import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import { enterText, pressButton, pressControl, selectOption } from '../actions/controlActions';
import { closeCelebration, openTooth } from '../actions/toothActions';
import { readToothRecord } from '../databaseQueries';
import { INCISOR } from '../factories/seeds';

async function saveLossWithEuros(amountText: string) {
  await openTooth(INCISOR);
  await selectOption('Lost');
  await pressButton('For grown-ups');
  await pressControl('checkbox', 'Money');
  await enterText('Amount', amountText);
  await pressButton('Currency');
  await selectOption('EUR');
  await pressButton('Save and celebrate');
}

it('shows a gift of 2.00 EUR as €2.00 when the tooth is reopened', async () => {
  await renderApp();
  await saveLossWithEuros('2.00');
  await closeCelebration();

  await openTooth(INCISOR);
  await pressButton('For grown-ups');

  expect(screen.getByText('€2.00')).toBeOnTheScreen();
});

it('rejects an amount of −1', async () => {
  const device = await renderApp();

  await saveLossWithEuros('−1');

  expect(screen.getByText('The amount can’t be negative.')).toBeOnTheScreen();
  expect((await readToothRecord(device)).gifts).toEqual([]);
});
