import { type Entitlement, FREE_ENTITLEMENT, isPlusActive } from './entitlement';

const EXPIRES_AT = '2025-06-15T15:00:00.000Z';

const CANCELLED_YEARLY: Entitlement = {
  isPlus: true,
  productType: 'yearly',
  expiresAt: EXPIRES_AT,
  willAutoRenew: false,
  checkedAt: '2024-06-15T15:00:00.000Z',
};

describe('isPlusActive', () => {
  it('is false on the free tier', () => {
    expect(isPlusActive(FREE_ENTITLEMENT, new Date(EXPIRES_AT))).toBe(false);
  });

  it('is true for a cancelled subscription until it expires', () => {
    expect(isPlusActive(CANCELLED_YEARLY, new Date('2025-06-15T14:59:59.999Z'))).toBe(true);
  });

  it('is false for a cancelled subscription from its expiry on', () => {
    expect(isPlusActive(CANCELLED_YEARLY, new Date(EXPIRES_AT))).toBe(false);
  });

  it('is true for a renewing subscription past its renewal date', () => {
    const entitlement = { ...CANCELLED_YEARLY, willAutoRenew: true };

    expect(isPlusActive(entitlement, new Date('2026-01-01'))).toBe(true);
  });

  it('is true for a cancelled subscription whose expiry is unknown', () => {
    const entitlement = { ...CANCELLED_YEARLY, expiresAt: null };

    expect(isPlusActive(entitlement, new Date('2026-01-01'))).toBe(true);
  });
});
