import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import { pressButton, selectOption } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';
import { INCISOR } from '../factories/seeds';

async function takePhotoWithoutPermission() {
  const device = await renderApp();
  device.imagePicker.pickImages.mockResolvedValue({ status: 'denied' });
  await openTooth(INCISOR);
  await selectOption('Lost');
  await pressButton('Take photo');
  return device;
}

it('explains a denied camera permission', async () => {
  await takePhotoWithoutPermission();

  expect(screen.getByRole('alert', { name: /The camera is turned off/ })).toBeOnTheScreen();
});

it('links to the phone’s settings', async () => {
  const { system } = await takePhotoWithoutPermission();

  await pressButton('Open Settings');

  expect(system.openSettings).toHaveBeenCalledTimes(1);
});
