import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '@test/renderApp';
import type { TestDevice } from '@test/testDevice';

import { enterText, pressButton } from '../actions/controlActions';
import { closePaywall, purchasePlus } from '../actions/paywallActions';
import { openTooth } from '../actions/toothActions';
import { createChildWithIncisor, INCISOR } from '../factories/seeds';

const STORY = 'In an apple';

describe('adding a second photo on the free tier', () => {
  let device: TestDevice;
  const countCameraLaunches = () => device.imagePicker.pickImages.mock.calls.length;

  beforeEach(async () => {
    const children = [createChildWithIncisor({ lostDate: '2024-06-01', photoCount: 1 })];
    device = await renderApp({ children });
    await openTooth(INCISOR);
    await enterText('How it came out', STORY);
    await pressButton('Take photo');
  });

  it('opens the Paywall instead of the camera', () => {
    expect(screen.getByText('Add more photos of this tooth with Plus')).toBeOnTheScreen();
    expect(countCameraLaunches()).toBe(0);
  });

  it('keeps the draft when the Paywall is closed', async () => {
    await closePaywall('Close');

    expect(screen.getByLabelText('How it came out')).toHaveDisplayValue(STORY);
  });

  it('opens no camera when the Paywall is closed', async () => {
    await closePaywall('Close');

    expect(countCameraLaunches()).toBe(0);
  });

  it('delays the camera on iOS until the Paywall has been dismissed', async () => {
    await pressButton('Start free trial');

    await pressButton('Continue');

    expect(countCameraLaunches()).toBe(Platform.OS === 'ios' ? 0 : 1);
  });

  it('saves the photo together with the draft after a purchase', async () => {
    await purchasePlus();
    await pressButton('Save');

    await openTooth(INCISOR);

    expect(screen.getByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
    expect(screen.getByLabelText('How it came out')).toHaveDisplayValue(STORY);
  });
});
