import { entitlementRepository } from '@Database/Repositories/entitlementRepository';
import {
  createEntitlement,
  type Entitlement,
  recordOfflineTime,
} from '@Domain/Premium/entitlement';
import { type FeatureAccess, getFeatureAccess } from '@Domain/Premium/featureAccess';
import type { StoreEntitlement } from '@Domain/Premium/product';
import { type AppContext, commitChanges } from '@UseCases/context';
import { attemptAsync } from 'es-toolkit';

/** The refresh whose answer may replace the cache. A later refresh, purchase or restore supersedes it. */
const currentRefreshes = new WeakMap<AppContext, Promise<unknown>>();

export function readEntitlement(context: AppContext): Entitlement | null {
  return entitlementRepository.find(context.database);
}

export function readFeatureAccess(context: AppContext): FeatureAccess {
  return getFeatureAccess(readEntitlement(context), context.clock.getNowMs());
}

function saveEntitlement(context: AppContext, entitlement: Entitlement): void {
  commitChanges(context, () => entitlementRepository.save(context.database, entitlement));
}

export function replaceEntitlement(context: AppContext, storeEntitlement: StoreEntitlement): void {
  currentRefreshes.delete(context);
  saveEntitlement(context, createEntitlement(storeEntitlement, context.clock.getNowMs()));
}

/** Asks the store. When it cannot be reached, the cache stays and only its age grows. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  const cached = readEntitlement(context);
  if (cached?.premium)
    saveEntitlement(context, recordOfflineTime(cached, context.clock.getNowMs()));
  const refresh = attemptAsync(() => context.billing.currentEntitlement());
  currentRefreshes.set(context, refresh);
  const [, storeEntitlement] = await refresh;
  if (storeEntitlement && currentRefreshes.get(context) === refresh)
    replaceEntitlement(context, storeEntitlement);
}
