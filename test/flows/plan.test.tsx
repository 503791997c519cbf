import { act, screen } from '@testing-library/react-native';

import { renderApp, returnToForeground, waitForIdle } from '@test/renderApp';
import type { DeviceOptions } from '@test/testDevice';

import { getControl, pressButton } from '../actions/controlActions';
import { closePaywall, purchasePlus } from '../actions/paywallActions';

function renderSettings(plan: DeviceOptions['plan']) {
  return renderApp({ plan, now: '2024-06-15T15:00', initialUrl: '/settings' });
}

describe('the plan in Settings', () => {
  it('renews at the end of a trial that has just started', async () => {
    await renderSettings('none');

    await pressButton('Get Plus');
    await purchasePlus();

    expect(screen.getByText('Renews on June 22, 2024')).toBeOnTheScreen();
  });

  it('has an end date after a cancellation', async () => {
    const { billing } = await renderSettings('yearly');

    await act(async () => billing.cancelRenewal());
    await waitForIdle();

    expect(screen.getByText('Ends on June 15, 2025')).toBeOnTheScreen();
  });

  it('has no date when the store gives none', async () => {
    const { billing } = await renderSettings('yearly');
    const entitlement = await billing.getEntitlement();
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue({ ...entitlement, expiresAt: null });

    await returnToForeground();

    expect(screen.getByText('Renews every year')).toBeOnTheScreen();
  });

  it('has no date when the cached one has passed', async () => {
    const { billing } = await renderSettings('yearly');
    billing.setOptions({ connection: 'offline' });

    await returnToForeground('2025-07-01T09:00');

    expect(screen.getByText('Renews every year')).toBeOnTheScreen();
  });

  it('is managed on the store’s page', async () => {
    const { system } = await renderSettings('yearly');

    await pressButton('Manage purchase');

    expect(system.openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  it('is confirmed by Restore', async () => {
    await renderSettings('lifetime');

    await pressButton('Restore purchase');

    expect(screen.getByText(/^Purchase restored/)).toBeOnTheScreen();
  });
});

describe('switching from Yearly to Lifetime', () => {
  it('offers Lifetime alone', async () => {
    await renderSettings('yearly');

    await pressButton('Switch to Lifetime');

    expect(getControl('radio', /^(Yearly|Lifetime), /)).toHaveAccessibleName(/^Lifetime/);
  });

  it('says after the purchase that Yearly still renews', async () => {
    await renderSettings('yearly');
    await pressButton('Switch to Lifetime');

    await pressButton('Buy Lifetime');

    expect(screen.getByRole('button', { name: 'Cancel Yearly' })).toBeOnTheScreen();
  });

  it('stops saying so once Yearly is cancelled', async () => {
    const { billing } = await renderSettings('yearly');
    await pressButton('Switch to Lifetime');
    await pressButton('Buy Lifetime');
    await closePaywall('Continue');
    expect(screen.getByText('Yearly still renews')).toBeOnTheScreen();

    await act(async () => billing.cancelRenewal());
    await waitForIdle();

    expect(screen.queryByText('Yearly still renews')).toBeNull();
  });
});
