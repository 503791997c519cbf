import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, launchApp, renderApp, waitForIdle } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';

import type { FakeBillingOptions } from '../../dev/billing.fake';
import {
  doublePressButton,
  isOptionSelected,
  pressButton,
  queryControl,
  selectOption,
} from '../actions/controlActions';

async function renderPaywall(options: Partial<FakeBillingOptions> = {}) {
  const device = await createTestDevice();
  device.billing.setOptions(options);
  await launchApp(device, '/paywall');
  return device;
}

function querySuccessHeading() {
  return screen.queryByRole('heading', { name: 'Plus is yours' });
}

describe('the offer', () => {
  it('has both products at the store’s prices, with Yearly selected', async () => {
    await renderPaywall();

    expect(isOptionSelected(/^Yearly, \$9\.99 \/ year, 7 days free/)).toBe(true);
    expect(isOptionSelected(/^Lifetime, \$24\.99/)).toBe(false);
  });

  it('has no trial for an account that is not eligible', async () => {
    await renderPaywall({ isTrialEligible: false });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/free/)).toBeNull();
  });

  it('promises a Lock Screen widget on iOS only', async () => {
    await renderPaywall();

    expect(screen.queryAllByText(/Lock Screen/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  it.each(['Terms', 'Privacy'])('links to the %s page', async (name) => {
    await renderPaywall();

    await pressButton(name);

    expect(screen.getByRole('heading', { name: new RegExp(`^${name}`) })).toBeOnTheScreen();
  });
});

describe('a link on a cold start', () => {
  it('names the locked widget', async () => {
    await renderApp({ initialUrl: '/paywall?feature=widget' });

    expect(screen.getByText('Put that smile on your Home Screen with Plus')).toBeOnTheScreen();
  });

  it('ignores an unknown feature', async () => {
    await renderApp({ initialUrl: '/paywall?feature=unknown' });

    expect(screen.getByText('Make the most of your journal with Plus')).toBeOnTheScreen();
  });

  it('closes to the Chart', async () => {
    await renderApp({ initialUrl: '/paywall?feature=widget' });

    await pressButton('Close');

    expect(screen.getByText('0 lost, 20 to go')).toBeOnTheScreen();
  });

  it('sells nothing to a subscriber', async () => {
    await renderApp({ plan: 'yearly', initialUrl: '/paywall?feature=widget' });

    expect(querySuccessHeading()).toBeOnTheScreen();
  });
});

describe('an unreachable store', () => {
  it('shows as loading at first', async () => {
    await renderPaywall({ connection: 'slow' });

    await advanceTime(9000);

    expect(screen.getByText('Getting prices from the store…')).toBeOnTheScreen();
  });

  it('shows as offline after 10 s', async () => {
    await renderPaywall({ connection: 'slow' });

    await advanceTime(10_000);

    expect(screen.getByText('Connect to buy')).toBeOnTheScreen();
  });

  it('is asked again on Retry', async () => {
    const { billing } = await renderPaywall({ connection: 'offline' });
    billing.setOptions({ connection: 'online' });

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  });

  it('is reported when the connection drops before the purchase', async () => {
    const { billing } = await renderPaywall();
    billing.setOptions({ connection: 'offline' });

    await pressButton('Start free trial');

    expect(screen.getByText('Connect to buy')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('buys the selected product', async () => {
    const { billing } = await renderPaywall();

    await selectOption(/^Lifetime/);
    await pressButton('Buy Lifetime');

    expect(await billing.getEntitlement()).toMatchObject({ productType: 'lifetime' });
  });

  it('shows progress while the payment sheet is open', async () => {
    await renderPaywall({ sheetDurationMs: 60_000 });

    await pressButton('Start free trial');
    await advanceTime(59_000);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
  });

  it('succeeds after a minute in the payment sheet', async () => {
    await renderPaywall({ sheetDurationMs: 60_000 });

    await pressButton('Start free trial');
    await advanceTime(60_000);

    expect(querySuccessHeading()).toBeOnTheScreen();
  });

  it('is made once on a double tap', async () => {
    const { billing } = await renderPaywall();

    await doublePressButton('Start free trial');

    expect(billing.getPaymentSheetCount()).toBe(1);
  });

  it('shows no error when it is cancelled', async () => {
    await renderPaywall({ purchaseOutcome: 'cancel' });

    await pressButton('Start free trial');

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says when it is declined', async () => {
    await renderPaywall({ purchaseOutcome: 'decline' });

    await pressButton('Start free trial');

    expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();
  });

  it('replaces the products while it awaits approval', async () => {
    await renderPaywall({ purchaseOutcome: 'pending' });

    await pressButton('Start free trial');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(queryControl('radio', /^(Yearly|Lifetime), /)).toBeNull();
  });

  it('succeeds without a further tap when it is approved', async () => {
    const { billing } = await renderPaywall({ purchaseOutcome: 'pending' });
    await pressButton('Start free trial');

    await act(async () => billing.approvePendingPurchases());
    await waitForIdle();

    expect(querySuccessHeading()).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('grants a purchase that the store had not announced', async () => {
    const device = await createTestDevice();
    jest.spyOn(device.billing, 'subscribe').mockImplementation();
    await launchApp(device, '/paywall');
    device.billing.setOwnedProduct('lifetime');

    await pressButton('Restore');

    expect(querySuccessHeading()).toBeOnTheScreen();
  });
});
