import type { Timestamp } from '@Domain/Time/timeZone';

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** The recurring or one-time price, formatted by the store. */
  displayPrice: string;
  /** The same price in whole currency units. */
  price: number;
  /** Null unless the buyer is eligible for a free trial. */
  trialDayCount: number | null;
}

export const ENTITLEMENT_KINDS = ['none', 'trial', 'subscription', 'lifetime'] as const;

/** What the store currently grants. */
export interface StoreEntitlement {
  kind: (typeof ENTITLEMENT_KINDS)[number];
  /** Null for `none`, for `lifetime` and where the store reports no expiry. */
  expiresAt: Timestamp | null;
}
