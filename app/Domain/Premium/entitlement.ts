import { toTimestamp } from '@Domain/Time/timeZone';
import { DAY_MS } from '@Domain/Time/units';
import { timestampSchema } from '@Domain/Validation/fields';
import * as z from 'zod';

import { ENTITLEMENT_KINDS, type StoreEntitlement } from './product';

const MAX_OFFLINE_MS = 7 * DAY_MS;

export const entitlementSchema = z.object({
  id: z.literal(1),
  premium: z.boolean(),
  kind: z.enum(ENTITLEMENT_KINDS),
  expiresAt: timestampSchema.nullable(),
  checkedAt: timestampSchema,
  observedAt: timestampSchema,
  /** The forward movement of the clock from `checkedAt` to `observedAt`. It never decreases. */
  offlineMs: z.int().min(0),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function createEntitlement(
  { kind, expiresAt }: StoreEntitlement,
  nowMs: number,
): Entitlement {
  const now = toTimestamp(nowMs);
  return {
    id: 1,
    premium: kind !== 'none',
    kind,
    expiresAt,
    checkedAt: now,
    observedAt: now,
    offlineMs: 0,
  };
}

function getOfflineMs({ offlineMs, observedAt }: Entitlement, nowMs: number): number {
  return offlineMs + Math.max(0, nowMs - Date.parse(observedAt));
}

/** Banks the time spent offline, so that setting the clock back does not extend the cache. */
export function recordOfflineTime(entitlement: Entitlement, nowMs: number): Entitlement {
  return {
    ...entitlement,
    observedAt: toTimestamp(nowMs),
    offlineMs: getOfflineMs(entitlement, nowMs),
  };
}

/** `expiresAt` is not checked: while offline, a renewal cannot be told from a lapse. */
export function isPremiumActive(entitlement: Entitlement | null, nowMs: number): boolean {
  return (
    entitlement !== null &&
    entitlement.premium &&
    getOfflineMs(entitlement, nowMs) <= MAX_OFFLINE_MS
  );
}
