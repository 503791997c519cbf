import { createTestDevice } from '@test/testDevice';
import { activateStore, createTestStore, flushStore, launchStore } from '@test/testStore';

import { billingApi } from './billingApi';
import type { AppStore } from './createStore';
import { selectIsPlus } from './selectors';

const AFTER_RENEWAL_DATE = new Date('2025-07-01T09:00');

function isPlus(store: AppStore): boolean {
  return selectIsPlus(store.getState());
}

function purchaseLifetime(store: AppStore) {
  return store.dispatch(billingApi.endpoints.purchaseProduct.initiate('lifetime')).unwrap();
}

it('grants on launch a purchase that completed while the app was closed', async () => {
  const device = await createTestDevice();
  device.billing.setOwnedProduct('lifetime');

  expect(isPlus(await launchStore(device))).toBe(true);
});

it('grants a pending purchase when it is approved', async () => {
  const { store, billing } = await createTestStore();
  billing.setOptions({ purchaseOutcome: 'pending' });
  await purchaseLifetime(store);

  billing.approvePendingPurchases();
  await flushStore();

  expect(isPlus(store)).toBe(true);
});

it('grants nothing on foreground while a purchase is pending', async () => {
  const { store, billing } = await createTestStore();
  billing.setOptions({ purchaseOutcome: 'pending' });
  await purchaseLifetime(store);

  await activateStore(store);

  expect(isPlus(store)).toBe(false);
});

it('keeps a purchase for the next launch without a network', async () => {
  const device = await createTestStore();
  await purchaseLifetime(device.store);
  device.billing.setOptions({ connection: 'offline' });

  expect(isPlus(await launchStore(device))).toBe(true);
});

it('grants a purchase that cannot be saved', async () => {
  const { store } = await createTestStore();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(store.context.database, 'write').mockRejectedValue(new Error('SQLITE_FULL'));

  expect(await purchaseLifetime(store)).toBe('purchased');
  expect(isPlus(store)).toBe(true);
});

it.each(['none', 'yearly'] as const)(
  'changes nothing on plan %s when a purchase is declined',
  async (plan) => {
    const { store, billing } = await createTestStore({ plan });
    const { entitlement } = store.getState();
    billing.setOptions({ purchaseOutcome: 'decline' });

    expect(await purchaseLifetime(store)).toBe('declined');
    expect(store.getState().entitlement).toBe(entitlement);
  },
);

it('removes Plus when the store announces a refund', async () => {
  const { store, billing } = await createTestStore({ plan: 'lifetime' });

  billing.setOwnedProduct('none');
  await flushStore();

  expect(isPlus(store)).toBe(false);
});

it('removes Plus on foreground after a refund that the store did not announce', async () => {
  const device = await createTestDevice({ plan: 'lifetime' });
  jest.spyOn(device.billing, 'subscribe').mockImplementation();
  const store = await launchStore(device);
  device.billing.setOwnedProduct('none');

  await activateStore(store);

  expect(isPlus(store)).toBe(false);
});

it.each(['offline', 'slow'] as const)(
  'keeps Plus past the renewal date when the store is %s',
  async (connection) => {
    const { store, billing } = await createTestStore({ plan: 'yearly' });
    billing.setOptions({ connection });
    billing.setOwnedProduct('none');
    jest.setSystemTime(AFTER_RENEWAL_DATE);

    await activateStore(store);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(isPlus(store)).toBe(true);
  },
);

it('ends a cancelled subscription at its expiry without reaching the store', async () => {
  const { store, billing } = await createTestStore({ plan: 'yearly' });
  billing.cancelRenewal();
  await flushStore();
  billing.setOptions({ connection: 'offline' });
  jest.setSystemTime(AFTER_RENEWAL_DATE);

  await activateStore(store);

  expect(isPlus(store)).toBe(false);
});
