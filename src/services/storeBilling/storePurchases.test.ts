import { LIFETIME_PURCHASE, YEARLY_PURCHASE } from '@test/factories/storeRecords';

import { toEntitlement } from './storePurchases';

const NOW = new Date('2024-06-15T15:00:00.000Z');

it('grants Yearly with the expiry that the store gives', () => {
  expect(toEntitlement([YEARLY_PURCHASE], NOW)).toEqual({
    isPlus: true,
    productType: 'yearly',
    expiresAt: '2025-06-15T15:00:00.000Z',
    willAutoRenew: true,
    checkedAt: '2024-06-15T15:00:00.000Z',
  });
});

it('grants Yearly without an expiry when the store gives none', () => {
  const purchase = { ...YEARLY_PURCHASE, expiresAtMs: undefined };

  expect(toEntitlement([purchase], NOW)).toMatchObject({ isPlus: true, expiresAt: null });
});

it('assumes that Yearly renews when its renewal state is unknown', () => {
  const purchase = { ...YEARLY_PURCHASE, willAutoRenew: undefined };

  expect(toEntitlement([purchase], NOW).willAutoRenew).toBe(true);
});

it('grants Lifetime, without an expiry, to an account that owns both products', () => {
  expect(toEntitlement([YEARLY_PURCHASE, LIFETIME_PURCHASE], NOW)).toMatchObject({
    productType: 'lifetime',
    expiresAt: null,
  });
});

it.each(['pending', 'ended', 'unverified'] as const)('grants nothing in state %s', (state) => {
  expect(toEntitlement([{ ...LIFETIME_PURCHASE, state }], NOW).isPlus).toBe(false);
});

it('grants nothing for an unknown product', () => {
  expect(toEntitlement([{ ...LIFETIME_PURCHASE, productId: 'other' }], NOW).isPlus).toBe(false);
});
