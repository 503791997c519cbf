import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';

import { launchApp, renderApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';

import { pressButton, selectOption } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';
import { INCISOR } from '../factories/seeds';

it('leaves a database that fails to open as it is', async () => {
  const device = await createTestDevice();
  writeFileSync(device.databasePath, 'Not a database. '.repeat(100));

  await launchApp(device);

  expect(screen.getByText('Your journal didn’t open')).toBeOnTheScreen();
  expect(readFileSync(device.databasePath, 'utf8')).toBe('Not a database. '.repeat(100));
});

it('leaves a database from a newer app as it is', async () => {
  const device = await createTestDevice();
  new Sqlite(device.databasePath).exec('PRAGMA user_version = 999').close();
  const originalBytes = readFileSync(device.databasePath);

  await launchApp(device);

  expect(screen.getByText('Please update the app')).toBeOnTheScreen();
  expect(readFileSync(device.databasePath).equals(originalBytes)).toBe(true);
});

it('opens the Chart when Retry succeeds', async () => {
  const device = await createTestDevice();
  jest
    .spyOn(device.databaseFile, 'openConnection')
    .mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(device);

  await pressButton('Retry');

  expect(screen.getByText('0 lost, 20 to go')).toBeOnTheScreen();
});

it('shows the error screen when a screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const FailingPicker = () => {
    throw new Error('Injected render failure');
  };
  await launchApp({ ...(await createTestDevice()), DatePicker: FailingPicker });
  await openTooth(INCISOR);
  await selectOption('Lost');

  await pressButton('Came out on');

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('leads from an unknown route back to the Chart', async () => {
  await renderApp({ initialUrl: '/no-such-page' });

  await pressButton('Back to the start');

  expect(screen.getByText('0 lost, 20 to go')).toBeOnTheScreen();
});

it('explains a link to a tooth that does not exist', async () => {
  await renderApp({ initialUrl: '/tooth/unknown-id' });

  expect(screen.getByText('This is no longer in your journal.')).toBeOnTheScreen();
});

it('opens Welcome for any link while there is no child', async () => {
  await renderApp({ children: [], initialUrl: '/paywall?feature=widget' });

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
