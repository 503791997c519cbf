import type { Timestamp } from './calendarDate';

export const PRODUCT_TYPES = ['yearly', 'lifetime', 'none'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

/** The result of the last successful billing query. */
export interface Entitlement {
  isPlus: boolean;
  productType: ProductType;
  expiresAt: Timestamp | null;
  /** Whether Yearly renews. It can be true with Lifetime, whose purchase does not cancel Yearly. */
  willAutoRenew: boolean;
  /** Null until a billing query has succeeded. */
  checkedAt: Timestamp | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  isPlus: false,
  productType: 'none',
  expiresAt: null,
  willAutoRenew: false,
  checkedAt: null,
};

/** A renewing subscription stays active past `expiresAt`: it can renew while the app is closed. */
export function isPlusActive(entitlement: Entitlement, now: Date): boolean {
  const { isPlus, expiresAt, willAutoRenew } = entitlement;
  const hasExpired = !willAutoRenew && expiresAt !== null && new Date(expiresAt) <= now;
  return isPlus && !hasExpired;
}
