import { HOUR_MIN } from '@Domain/Time/units';

import { type Entitlement, isPremiumActive } from './entitlement';

export const PREMIUM_FEATURES = ['energyTwin', 'autopilot', 'habits', 'analytics'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export interface FeatureAccess {
  isPremium: boolean;
  hasAutopilot: boolean;
  hasDeepAnalytics: boolean;
  maxActiveHabitCount: number;
  /** The minute of today after which the curve is blurred. Null with the full Energy Twin. */
  curveLimitMin: number | null;
}

/** The only function that decides what an entitlement allows. */
export function getFeatureAccess(entitlement: Entitlement | null, nowMs: number): FeatureAccess {
  const isPremium = isPremiumActive(entitlement, nowMs);
  return {
    isPremium,
    hasAutopilot: isPremium,
    hasDeepAnalytics: isPremium,
    maxActiveHabitCount: isPremium ? Infinity : 3,
    curveLimitMin: isPremium ? null : 12 * HOUR_MIN,
  };
}
