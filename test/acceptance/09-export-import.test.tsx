import { screen } from '@testing-library/react-native';

import { openDatabase } from '@/db/database';

import { chooseBackup } from '../actions/backupActions';
import { pressButton } from '../actions/controlActions';
import { readJournal } from '../backup/backupDevice';
import { MILA, NOAH } from '../factories/seeds';
import { renderApp } from '../renderApp';
import type { DeviceOptions, TestDevice } from '../testDevice';

const CHILDREN: DeviceOptions['children'] = [
  {
    ...MILA,
    teeth: {
      lowerLeftCentralIncisor: {
        lostDate: '2024-06-01',
        story: 'In an apple',
        photoCount: 2,
        gifts: [{ type: 'money', amountMinor: 200, currency: 'EUR' }],
      },
    },
  },
  {
    ...NOAH,
    teeth: {
      upperLeftCanine: {
        lostDate: '2023-01-20',
        photoCount: 1,
        gifts: [{ type: 'present', presentText: 'A kite' }],
      },
    },
  },
];

async function readStoredJournal(device: TestDevice) {
  return readJournal({ database: await openDatabase(device.databaseFile), services: device });
}

it('restores all children, teeth, photos and gifts after an export and a wipe', async () => {
  const oldDevice = await renderApp({ children: CHILDREN, initialUrl: '/settings' });
  await pressButton('Export everything');
  await pressButton('Save or send');
  await pressButton('Yes, it’s saved');

  const wipedDevice = await renderApp({ children: [] });
  await pressButton('Restore from a backup');
  await chooseBackup(wipedDevice, oldDevice.sharing.getSharedFiles());
  await pressButton('Restore this backup');
  await pressButton('Open the chart');

  expect(screen.getByText('1 lost, 19 to go')).toBeOnTheScreen();
  expect(await readStoredJournal(wipedDevice)).toEqual(await readStoredJournal(oldDevice));
});
