import type { Product, ProductId, StoreEntitlement } from '@Domain/Premium/product';
import { toTimestamp } from '@Domain/Time/timeZone';
import { DAY_MS, SECOND_MS } from '@Domain/Time/units';
import { type Billing, BillingError } from '@Services/Billing';
import type { Clock } from '@Services/Clock';
import { delay } from 'es-toolkit';

import { createEmitter } from '../test/fakes/createEmitter';

export type BillingScenario =
  'sandbox' | 'cancelled' | 'unreachable' | 'refused' | 'slow' | 'pending';

const UNREACHABLE_DELAY_MS = SECOND_MS;
const SLOW_DELAY_MS = 20 * SECOND_MS;
const TRIAL_DAY_COUNT = 7;

const PRODUCTS: Product[] = [
  { id: 'monthly', displayPrice: '€4.99', price: 4.99, trialDayCount: null },
  { id: 'yearly', displayPrice: '€29.99', price: 29.99, trialDayCount: TRIAL_DAY_COUNT },
  { id: 'lifetime', displayPrice: '€79.99', price: 79.99, trialDayCount: null },
];

const NO_ENTITLEMENT: StoreEntitlement = { kind: 'none', expiresAt: null };

/** A store with one sandbox buyer, whose purchases are kept in memory. */
export function createFakeBilling(clock: Clock) {
  const changes = createEmitter();
  const state = {
    scenario: 'sandbox' as BillingScenario,
    accountEntitlement: NO_ENTITLEMENT,
    /** False after a reinstall, until the buyer restores. */
    isKnownLocally: true,
    purchaseRequestCount: 0,
  };

  function recordPurchase(productId: ProductId): void {
    const getExpiry = (dayCount: number) => toTimestamp(clock.getNowMs() + dayCount * DAY_MS);
    const entitlements: Record<ProductId, StoreEntitlement> = {
      monthly: { kind: 'subscription', expiresAt: getExpiry(30) },
      yearly: { kind: 'trial', expiresAt: getExpiry(TRIAL_DAY_COUNT) },
      lifetime: { kind: 'lifetime', expiresAt: null },
    };
    state.accountEntitlement = entitlements[productId];
    state.isKnownLocally = true;
  }

  function getActiveEntitlement(): StoreEntitlement {
    const { expiresAt } = state.accountEntitlement;
    const hasExpired = expiresAt !== null && Date.parse(expiresAt) <= clock.getNowMs();
    return state.isKnownLocally && !hasExpired ? state.accountEntitlement : NO_ENTITLEMENT;
  }

  async function connectToStore(): Promise<void> {
    if (state.scenario !== 'unreachable') return;
    await delay(UNREACHABLE_DELAY_MS);
    throw new BillingError('unreachable');
  }

  const billing: Billing = {
    getProducts: () => connectToStore().then(() => PRODUCTS),
    currentEntitlement: () => connectToStore().then(getActiveEntitlement),
    onEntitlementChange: changes.subscribe,
    openSubscriptionManagement: async () => {},
    async restore() {
      await connectToStore();
      if (state.scenario === 'slow') await delay(SLOW_DELAY_MS);
      state.isKnownLocally = true;
      return getActiveEntitlement();
    },
    async purchase(productId) {
      const { scenario } = state;
      state.purchaseRequestCount += 1;
      await connectToStore();
      if (scenario === 'refused') throw new BillingError('declined');
      if (scenario === 'cancelled' || scenario === 'pending') return { status: scenario };
      if (scenario === 'slow') await delay(SLOW_DELAY_MS);
      recordPurchase(productId);
      return { status: 'purchased', entitlement: getActiveEntitlement() };
    },
  };

  return {
    ...billing,
    state,
    wipeLocalState() {
      state.isKnownLocally = false;
    },
    /** Applies a change from outside the app, such as a renewal, a refund or an approval. */
    changeEntitlement(entitlement: StoreEntitlement) {
      state.accountEntitlement = entitlement;
      changes.emit();
    },
  };
}
