import type { Product, ProductId } from '@Domain/Premium/product';
import { SECOND_MS } from '@Domain/Time/units';
import { BillingError } from '@Services/Billing';
import type { AppContext } from '@UseCases/context';
import { rejectAfterTimeout, TimeoutError } from '@UseCases/rejectAfterTimeout';

import { replaceEntitlement } from './entitlementCache';

const STORE_TIMEOUT_MS = 15 * SECOND_MS;

export type StoreOutcome =
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'restored'
  | 'nothingToRestore'
  | 'timeout'
  | BillingError['code'];

/** The request continues after a timeout, so a late success still grants premium. */
async function awaitOutcome(request: Promise<StoreOutcome>): Promise<StoreOutcome> {
  try {
    return await rejectAfterTimeout(request, STORE_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof TimeoutError) return 'timeout';
    if (error instanceof BillingError) return error.code;
    throw error;
  }
}

export function fetchProducts({ billing }: AppContext): Promise<Product[]> {
  return rejectAfterTimeout(billing.getProducts(), STORE_TIMEOUT_MS);
}

export function purchasePremium(context: AppContext, productId: ProductId): Promise<StoreOutcome> {
  return awaitOutcome(
    context.billing.purchase(productId).then((result) => {
      if (result.status === 'purchased') replaceEntitlement(context, result.entitlement);
      return result.status;
    }),
  );
}

export function restorePremium(context: AppContext): Promise<StoreOutcome> {
  return awaitOutcome(
    context.billing.restore().then((entitlement) => {
      replaceEntitlement(context, entitlement);
      return entitlement.kind === 'none' ? 'nothingToRestore' : 'restored';
    }),
  );
}
