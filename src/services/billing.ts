import type { Entitlement } from '@/domain/entitlement';

export const PRODUCT_IDS = ['yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** The regular price, formatted by the store in the currency of the store account. */
  formattedPrice: string;
  /** Null unless the store account is eligible for a free trial. */
  trialDayCount: number | null;
}

export type BillingResult =
  | { status: 'completed'; entitlement: Entitlement }
  /** The payment awaits an approval. `subscribe` reports its completion. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** `OFFLINE`: the store is unreachable or timed out. `DECLINED`: it refused the request. */
type BillingErrorCode = 'OFFLINE' | 'DECLINED';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing request failed with ${code}`, options);
    this.code = code;
  }
}

/** Every asynchronous method rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<BillingResult>;
  /** May show the store's sign-in sheet. */
  restore(): Promise<BillingResult>;
  /** Shows no sheet. */
  getEntitlement(): Promise<Entitlement>;
  /** Calls `onPurchasesUpdated` on each approval, renewal or refund that the store announces. */
  subscribe(onPurchasesUpdated: () => void): void;
  /** Returns the URL of the store's page where the buyer manages `productId`. */
  getManagementUrl(productId: ProductId): string;
}
