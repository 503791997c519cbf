import { act, screen } from '@testing-library/react-native';

import { launchApp, renderApp, waitForIdle } from '@test/renderApp';
import type { DeviceOptions, TestDevice } from '@test/testDevice';
import { createTestStore } from '@test/testStore';

import { getChildSwitcher } from '../actions/childActions';
import { enterText, pressButton } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';
import { MILA, NOAH } from '../factories/seeds';

const GIFT = { type: 'present', presentText: 'A toy car' } as const;

/** Mila is the active child, and tonight's reminder is for Noah. */
const OPTIONS: DeviceOptions = {
  plan: 'lifetime',
  children: [
    { ...MILA, teeth: { lowerLeftCanine: { lostDate: '2024-05-01' } } },
    { ...NOAH, teeth: { upperLeftCanine: { lostDate: '2024-06-15', gifts: [GIFT] } } },
  ],
};

async function pressNotification({ notifier }: TestDevice) {
  for (const { toothId } of notifier.getScheduledNotifications()) {
    await act(async () => notifier.pressNotification(toothId));
  }
  await waitForIdle();
}

it('opens the tooth', async () => {
  await pressNotification(await renderApp(OPTIONS));

  expect(screen.getByRole('heading', { name: 'Upper left canine' })).toBeOnTheScreen();
});

it('opens the tooth from a cold start', async () => {
  const device = await createTestStore(OPTIONS);
  await pressNotification(device);

  await launchApp(device);

  expect(screen.getByRole('heading', { name: 'Upper left canine' })).toBeOnTheScreen();
});

it('makes the tooth’s child active', async () => {
  await pressNotification(await renderApp(OPTIONS));

  await pressButton('Close');

  expect(getChildSwitcher()).toHaveTextContent(/Noah/);
});

it('leaves the gift section closed', async () => {
  await pressNotification(await renderApp(OPTIONS));

  expect(screen.getByRole('button', { name: 'For grown-ups' })).toBeCollapsed();
});

it('keeps the draft of another tooth that is open', async () => {
  const device = await renderApp(OPTIONS);
  await openTooth('Lower left canine');
  await enterText('How it came out', 'An apple');

  await pressNotification(device);
  await pressButton('Close');

  expect(screen.getByLabelText('How it came out')).toHaveDisplayValue('An apple');
});

it('stays on the Chart when the tooth has been deleted', async () => {
  const { notifier } = await renderApp(OPTIONS);

  await act(async () => notifier.pressNotification('deleted-tooth'));
  await waitForIdle();

  expect(getChildSwitcher()).toHaveTextContent(/Mila/);
});

it('returns to the tooth’s form when it is open beneath another screen', async () => {
  const device = await renderApp(OPTIONS);
  await pressNotification(device);
  await pressButton('Share a card');

  await pressNotification(device);
  await pressButton('Close');

  expect(getChildSwitcher()).toHaveTextContent(/Noah/);
});

it('keeps the earlier teeth that are being picked for a sibling', async () => {
  const device = await renderApp(OPTIONS);
  await pressButton('Add earlier teeth');
  await openTooth('Upper right canine');

  await pressNotification(device);
  await pressButton('Close');

  expect(screen.getByText('1 tooth picked')).toBeOnTheScreen();
});

it('names the child on the tooth', async () => {
  await pressNotification(await renderApp(OPTIONS));

  expect(screen.getByText('Noah')).toBeOnTheScreen();
});
