import type { StoreEntitlement } from '@Domain/Premium/product';
import { toTimestamp } from '@Domain/Time/timeZone';
import { maxBy } from 'es-toolkit';

import { STORE_CATALOG } from './storeCatalog';

const SUBSCRIPTION_SKUS = Object.values(STORE_CATALOG)
  .filter(({ isSubscription }) => isSubscription)
  .map(({ sku }) => sku);

/** A purchase that the store lists as current. Only the App Store reports the optional fields. */
export interface StorePurchase {
  sku: string;
  token: string;
  state: 'purchased' | 'pending' | 'unverified' | 'revoked';
  isAcknowledged: boolean;
  isTrial?: boolean;
  expiresAtMs?: number;
  /** Set while the store retries a failed renewal and access continues. */
  gracePeriodEndMs?: number;
}

/** Play refunds a purchase that is not acknowledged within three days. */
export function needsAcknowledgement({ state, isAcknowledged }: StorePurchase): boolean {
  return state === 'purchased' && !isAcknowledged;
}

function getAccessEndMs({ expiresAtMs, gracePeriodEndMs }: StorePurchase): number {
  return Math.max(expiresAtMs ?? Infinity, gracePeriodEndMs ?? 0);
}

/** Lifetime takes precedence, then the subscription that lasts longest. */
export function deriveEntitlement(purchases: StorePurchase[]): StoreEntitlement {
  const validPurchases = purchases.filter(({ state }) => state === 'purchased');
  if (validPurchases.some(({ sku }) => sku === STORE_CATALOG.lifetime.sku)) {
    return { kind: 'lifetime', expiresAt: null };
  }

  const subscriptions = validPurchases.filter(({ sku }) => SUBSCRIPTION_SKUS.includes(sku));
  const subscription = maxBy(subscriptions, getAccessEndMs);
  if (!subscription) return { kind: 'none', expiresAt: null };

  const accessEndMs = getAccessEndMs(subscription);
  return {
    kind: subscription.isTrial ? 'trial' : 'subscription',
    expiresAt: Number.isFinite(accessEndMs) ? toTimestamp(accessEndMs) : null,
  };
}
