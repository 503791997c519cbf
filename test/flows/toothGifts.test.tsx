import { screen } from '@testing-library/react-native';

import { renderApp, sendToBackground } from '@test/renderApp';
import type { DeviceOptions } from '@test/testDevice';

import type { ToothSeed } from '../../dev/seedChildren';
import { enterText, pressButton, pressControl, selectOption } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';
import { readToothRecord } from '../databaseQueries';
import { createChildWithIncisor, INCISOR, MILA, NOAH } from '../factories/seeds';

function createLossWithEuros(lostDate: string, amountMinor: number): ToothSeed {
  return { lostDate, gifts: [{ type: 'money', amountMinor, currency: 'EUR' }] };
}

async function openGiftSection(options?: DeviceOptions) {
  const device = await renderApp(options);
  await openTooth(INCISOR);
  await selectOption('Lost');
  await pressButton('For grown-ups');
  return device;
}

it('hides the gifts until the section is opened', async () => {
  await renderApp({ children: [createChildWithIncisor(createLossWithEuros('2024-06-01', 450))] });

  await openTooth(INCISOR);

  expect(screen.queryByText(/4\.50|Money/)).toBeNull();
});

it('saves money, a present and a letter together', async () => {
  const device = await openGiftSection();

  await pressControl('checkbox', 'Money');
  await enterText('Amount', '$1.5');
  await pressControl('checkbox', 'Present');
  await enterText('The present', ' stickers ');
  await pressControl('checkbox', 'Letter');
  await pressButton('Save and celebrate');

  expect((await readToothRecord(device)).gifts).toMatchObject([
    { type: 'money', amountMinor: 150, currency: 'USD' },
    { type: 'present', presentText: 'stickers' },
    { type: 'letter' },
  ]);
});

it.each(['4,6', '4.6'])(
  'saves 460 when "4,50" is edited to "%s" in Germany',
  async (amountText) => {
    const device = await openGiftSection({
      deviceLocale: { regionCode: 'DE', currencyCode: 'EUR' },
      children: [createChildWithIncisor(createLossWithEuros('2024-06-01', 450))],
    });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4,50');

    await enterText('Amount', amountText);
    await pressButton('Save');

    expect((await readToothRecord(device)).gifts).toMatchObject([{ amountMinor: 460 }]);
  },
);

it('finds a currency by its code', async () => {
  await openGiftSection();
  await pressControl('checkbox', 'Money');
  await enterText('Amount', '500');

  await pressButton('Currency');
  await enterText('Search by code', 'jp');
  await selectOption('JPY');

  expect(screen.getByText('¥500')).toBeOnTheScreen();
});

it('opens the section again to show an error in it', async () => {
  await openGiftSection();
  await pressControl('checkbox', 'Money');
  await pressButton('For grown-ups');

  await pressButton('Save and celebrate');

  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
});

it('says what was left last time', async () => {
  const teeth = {
    upperLeftCanine: createLossWithEuros('2024-01-01', 500),
    upperRightCanine: createLossWithEuros('2024-03-01', 150),
  };

  await openGiftSection({ children: [{ ...MILA, teeth }] });

  expect(screen.getByText('Last time: €1.50')).toBeOnTheScreen();
});

it('says what a sibling got for the same nth tooth', async () => {
  const noahTeeth = {
    upperLeftCanine: createLossWithEuros('2023-01-01', 500),
    upperRightCanine: createLossWithEuros('2023-03-01', 300),
  };

  await openGiftSection({
    children: [
      { ...MILA, teeth: { lowerLeftCanine: { lostDate: '2024-01-01' } } },
      { ...NOAH, teeth: noahTeeth },
    ],
  });

  expect(screen.getByText('Noah’s 2nd tooth: €3.00')).toBeOnTheScreen();
});

it('closes the section when the app goes to the background', async () => {
  await openGiftSection();

  await sendToBackground();

  expect(screen.getByRole('button', { name: 'For grown-ups' })).toBeCollapsed();
});
