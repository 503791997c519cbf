import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getControl, openTab, pressButton, selectOption } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';
import { INCISOR, MILA } from '../factories/seeds';
import { launchApp, openLink, renderApp } from '../renderApp';
import type { DeviceOptions } from '../testDevice';

const isAndroid = Platform.OS === 'android';

async function launchFromWidget(options: DeviceOptions): Promise<void> {
  const device = await renderApp(options);
  await launchApp(device, device.widgets.getDisplayedState()?.content.url);
}

async function openHomeScreenGuide(options: DeviceOptions) {
  const device = await renderApp(options);
  await openTab('Settings');
  await pressButton(isAndroid ? 'Home screen widget' : 'Home Screen widget');
  return device;
}

describe('a tap on the widget', () => {
  it('opens the Chart with Plus', async () => {
    await launchFromWidget({ plan: 'lifetime' });

    expect(getControl('tab', 'Chart')).toBeSelected();
  });

  it('opens the Paywall without Plus', async () => {
    await launchFromWidget({ plan: 'none' });

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('leads to the Chart when that Paywall is closed', async () => {
    await launchFromWidget({ plan: 'none' });

    await pressButton('Close');

    expect(getControl('tab', 'Chart')).toBeSelected();
  });
});

describe('the guide in Settings', () => {
  it('gives the steps for this platform', async () => {
    await openHomeScreenGuide({ plan: 'lifetime' });

    expect(screen.getByText(isAndroid ? /^Tap Widgets/ : /^Tap Edit/)).toBeOnTheScreen();
  });

  it('previews the active child’s widget without Plus', async () => {
    const teeth = { lowerLeftCentralIncisor: { lostDate: '2024-06-01' } };

    await openHomeScreenGuide({ plan: 'none', children: [{ ...MILA, teeth }] });

    expect(screen.getByRole('img', { name: 'Widget preview: 19 teeth to go' })).toBeOnTheScreen();
  });

  it('leads to the Paywall without Plus', async () => {
    await openHomeScreenGuide({ plan: 'none' });

    await pressButton('Unlock with Plus');

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('offers a Lock Screen widget on iOS only', async () => {
    await renderApp({ initialUrl: '/settings' });

    expect(screen.queryAllByRole('button', { name: 'Lock Screen widget' })).toHaveLength(
      isAndroid ? 0 : 1,
    );
  });

  if (isAndroid) {
    it('asks the launcher to add the widget', async () => {
      const { widgets } = await openHomeScreenGuide({ plan: 'lifetime' });
      const requestPin = jest.spyOn(widgets, 'requestPin');

      await pressButton('Add to Home screen');

      expect(requestPin).toHaveBeenCalledTimes(1);
    });

    it('points to the steps when the launcher cannot add it', async () => {
      const { widgets } = await openHomeScreenGuide({ plan: 'lifetime' });
      jest.spyOn(widgets, 'requestPin').mockResolvedValue(false);

      await pressButton('Add to Home screen');

      expect(screen.getByRole('alert', { name: /Follow the steps above/ })).toBeOnTheScreen();
    });
  }
});

it('asks before a tap on the widget closes a changed form', async () => {
  const { widgets } = await renderApp({ plan: 'lifetime' });
  await openTooth(INCISOR);
  await selectOption('Lost');

  await openLink(widgets.getDisplayedState()?.content.url ?? '');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows an approximate date as approximate', async () => {
  const teeth = {
    lowerLeftCentralIncisor: { lostDate: '2024-05-15', isLostDateApproximate: true },
  };

  const { widgets } = await renderApp({ plan: 'lifetime', children: [{ ...MILA, teeth }] });

  expect(JSON.stringify(widgets.getDisplayedState())).toContain('Latest: about May 2024');
});
