import { screen } from '@testing-library/react-native';

import { listChildren } from '@/db/childRepository';
import { launchApp, renderApp } from '@test/renderApp';
import type { DeviceOptions } from '@test/testDevice';

import { fillChildForm } from '../actions/childActions';
import { openTab, pressButton, selectOption } from '../actions/controlActions';
import { readDatabase } from '../databaseQueries';
import { setTimeZone } from '../node/timeZone';

async function fillFirstChildForm(options?: DeviceOptions) {
  const device = await renderApp({ ...options, children: [] });
  await pressButton('Get started');
  await fillChildForm('  Mila ', '2018-03-10');
  return device;
}

it('requires a name and a birthday', async () => {
  await renderApp({ children: [] });
  await pressButton('Get started');

  await pressButton('Open the chart');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
});

it('previews the age before saving', async () => {
  await fillFirstChildForm();

  expect(screen.getByText('6 y 3 m today')).toBeOnTheScreen();
});

it('saves the trimmed name and the chosen colour', async () => {
  const device = await fillFirstChildForm();

  await selectOption('Mint');
  await pressButton('Open Mila’s chart');

  expect(await readDatabase(device, listChildren)).toMatchObject([
    { name: 'Mila', colour: '#BDE8D2' },
  ]);
});

it('uses the chosen numbering on the Chart', async () => {
  await fillFirstChildForm();

  await selectOption('Palmer');
  await pressButton('Open Mila’s chart');

  expect(
    screen.getByRole('button', { name: 'Lower left central incisor, LLA, Baby tooth' }),
  ).toBeOnTheScreen();
});

it.each(['America/Bogota', 'Pacific/Auckland', 'Pacific/Honolulu'])(
  'shows a birthday picked in Bogotá as the same day in %s',
  async (timeZone) => {
    const device = await fillFirstChildForm({
      timeZone: 'America/Bogota',
      now: '2024-06-15T23:30',
    });
    await pressButton('Open Mila’s chart');

    setTimeZone(timeZone);
    await launchApp(device);
    await openTab('Children');
    await pressButton(/^Edit.*Mila/);

    expect(screen.getByText('March 10, 2018')).toBeOnTheScreen();
  },
);

it('asks before Back discards what was typed', async () => {
  await fillFirstChildForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
