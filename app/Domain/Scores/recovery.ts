import type { CheckIn } from '@Domain/CheckIn/checkIn';
import type { HealthDaily } from '@Domain/Health/healthDaily';
import { clamp } from 'es-toolkit';

const SHORT_SLEEP_MIN = 360;
const LOW_HRV_RATIO = 0.85;

export const MAX_HRV_FACTOR = 20;

/** What is known about how rested the user is on one date. */
export interface Recovery {
  checkIn: CheckIn | null;
  health: HealthDaily | null;
  hrvMedianMs: number | null;
}

export function getSleepMin({
  health,
  checkIn,
}: Pick<Recovery, 'health' | 'checkIn'>): number | null {
  return health?.sleepMin ?? checkIn?.sleepMin ?? null;
}

function getHrvRatio({ health, hrvMedianMs }: Recovery): number | null {
  return health?.hrvMs && hrvMedianMs ? health.hrvMs / hrvMedianMs : null;
}

/** Returns null without an HRV value or without a median to compare it with. */
export function calculateHrvFactor(recovery: Recovery): number | null {
  const ratio = getHrvRatio(recovery);
  return ratio === null ? null : clamp(10 + 40 * (ratio - 1), 0, MAX_HRV_FACTOR);
}

export function hasShortSleep(recovery: Recovery): boolean {
  return (getSleepMin(recovery) ?? Infinity) < SHORT_SLEEP_MIN;
}

export function hasLowHrv(recovery: Recovery): boolean {
  return (getHrvRatio(recovery) ?? Infinity) < LOW_HRV_RATIO;
}

/** Maps a 1–5 rating to 0–1. */
export function normalizeRating(rating: number): number {
  return (rating - 1) / 4;
}
