import type { Product, ProductId } from '@Domain/Premium/product';
import { SECOND_MS } from '@Domain/Time/units';
import { BillingError } from '@Services/Billing';
import type { AppContext } from '@UseCases/context';
import { rejectAfterTimeout, TimeoutError } from '@UseCases/rejectAfterTimeout';
import { noop } from 'es-toolkit';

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

type OutcomeListener = (outcome: StoreOutcome) => void;

/**
 * The request continues after a timeout, which the user's time in the store's own sheet can cause.
 * A late success still grants premium, and `onLateOutcome` gets whatever the store answers.
 */
async function awaitOutcome(
  request: Promise<StoreOutcome>,
  onLateOutcome: OutcomeListener,
): Promise<StoreOutcome> {
  try {
    return await rejectAfterTimeout(request, STORE_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof BillingError) return error.code;
    if (!(error instanceof TimeoutError)) throw error;
    request.then(onLateOutcome, (lateError) => {
      if (lateError instanceof BillingError) onLateOutcome(lateError.code);
    });
    return 'timeout';
  }
}

export function fetchProducts({ billing }: AppContext): Promise<Product[]> {
  return rejectAfterTimeout(billing.getProducts(), STORE_TIMEOUT_MS);
}

export function purchasePremium(
  context: AppContext,
  productId: ProductId,
  onLateOutcome: OutcomeListener = noop,
): Promise<StoreOutcome> {
  return awaitOutcome(
    context.billing.purchase(productId).then((result) => {
      if (result.status === 'purchased') replaceEntitlement(context, result.entitlement);
      return result.status;
    }),
    onLateOutcome,
  );
}

export function restorePremium(
  context: AppContext,
  onLateOutcome: OutcomeListener = noop,
): Promise<StoreOutcome> {
  return awaitOutcome(
    context.billing.restore().then((entitlement) => {
      replaceEntitlement(context, entitlement);
      return entitlement.kind === 'none' ? 'nothingToRestore' : 'restored';
    }),
    onLateOutcome,
  );
}
