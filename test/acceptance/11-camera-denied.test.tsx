import { screen } from '@testing-library/react-native';

import { openTooth, pressButton, selectOption } from '@test/actions';
import { renderApp } from '@test/renderApp';
import { INCISOR } from '@test/toothFixtures';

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
