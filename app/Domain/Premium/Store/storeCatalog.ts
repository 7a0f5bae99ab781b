import type { ProductId } from '@Domain/Premium/product';

/** `sku` is the product identifier in both App Store Connect and Play Console. */
export const STORE_CATALOG: Record<ProductId, { sku: string; isSubscription: boolean }> = {
  monthly: { sku: 'app.daycrest.premium.monthly', isSubscription: true },
  yearly: { sku: 'app.daycrest.premium.yearly', isSubscription: true },
  lifetime: { sku: 'app.daycrest.premium.lifetime', isSubscription: false },
};
