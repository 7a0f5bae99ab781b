import { PRODUCT_IDS, type ProductId, type StoreEntitlement } from '@Domain/Premium/product';
import { STORE_CATALOG } from '@Domain/Premium/Store/storeCatalog';
import { selectOffer, toProduct } from '@Domain/Premium/Store/storeOffer';
import {
  deriveEntitlement,
  needsAcknowledgement,
  type StorePurchase,
} from '@Domain/Premium/Store/storePurchase';
import { type Billing, BillingError, type PurchaseResult } from '@Services/Billing';
import { compact, noop, uniqBy } from 'es-toolkit';
import { Linking, Platform } from 'react-native';

import { storeBillingModule } from '../../../modules/store-billing';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function throwUnreachable(): never {
  throw new BillingError('unreachable');
}

async function findOffer(productId: ProductId) {
  const { sku, isSubscription } = STORE_CATALOG[productId];
  const offers = await storeBillingModule.getOffers(sku, isSubscription).catch(throwUnreachable);
  return selectOffer(offers);
}

async function findProduct(productId: ProductId) {
  const offer = await findOffer(productId);
  return offer && toProduct(productId, offer);
}

/** A failure must not withhold a paid entitlement. The next read of the purchases retries. */
function acknowledgePurchases(purchases: StorePurchase[]): void {
  for (const { token } of purchases.filter(needsAcknowledgement)) {
    storeBillingModule.acknowledgePurchase?.(token).catch(noop);
  }
}

async function readEntitlement(): Promise<StoreEntitlement> {
  const purchases = await storeBillingModule.getPurchases().catch(throwUnreachable);
  acknowledgePurchases(purchases);
  return deriveEntitlement(purchases);
}

async function completePurchase(
  sku: string,
  newPurchases: StorePurchase[],
): Promise<PurchaseResult> {
  // The store's list can fail or lag behind the purchase flow, so `newPurchases` grant on their own.
  const listedPurchases = await storeBillingModule.getPurchases().catch(() => []);
  const purchases = uniqBy([...newPurchases, ...listedPurchases], ({ token }) => token);
  acknowledgePurchases(purchases);

  const state = purchases.find((purchase) => purchase.sku === sku)?.state;
  if (state === 'pending') return { status: 'pending' };
  const entitlement = deriveEntitlement(purchases);
  if (state === 'unverified' || entitlement.kind === 'none') throw new BillingError('declined');
  return { status: 'purchased', entitlement };
}

export function createStoreBilling(): Billing {
  return {
    async getProducts() {
      const products = compact(await Promise.all(PRODUCT_IDS.map(findProduct)));
      if (products.length === 0) throwUnreachable();
      return products;
    },

    async purchase(productId) {
      const { sku, isSubscription } = STORE_CATALOG[productId];
      const offer = await findOffer(productId);
      if (!offer) throwUnreachable();

      const outcome = await storeBillingModule
        .purchaseProduct(sku, isSubscription, offer.token ?? null)
        .catch(throwUnreachable);
      if (outcome.status === 'completed') return completePurchase(sku, outcome.purchases);
      if (outcome.status === 'declined') throw new BillingError('declined');
      return { status: outcome.status };
    },

    async restore() {
      await storeBillingModule.syncPurchases?.().catch(throwUnreachable);
      return readEntitlement();
    },

    currentEntitlement: readEntitlement,

    onEntitlementChange(listener) {
      const subscription = storeBillingModule.addListener('onPurchasesChange', () => listener());
      return () => subscription.remove();
    },

    openSubscriptionManagement: () =>
      Linking.openURL(Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_SUBSCRIPTIONS_URL),
  };
}
