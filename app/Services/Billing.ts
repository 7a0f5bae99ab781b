import type { Product, ProductId, StoreEntitlement } from '@Domain/Premium/product';

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

export class BillingError extends Error {
  constructor(readonly code: 'unreachable' | 'declined') {
    super(`Billing request failed with code ${code}`);
  }
}

/** Each store request rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  currentEntitlement(): Promise<StoreEntitlement>;
  /** Reports renewals, refunds and approved pending purchases. Returns an unsubscriber. */
  onEntitlementChange(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
