import type { RebuildSummary } from '@Domain/Plan/dayPlan';
import {
  calculateHrvFactor,
  getSleepMin,
  hasLowHrv,
  hasShortSleep,
  MAX_HRV_FACTOR,
  normalizeRating,
  type Recovery,
} from '@Domain/Scores/recovery';
import { roundToStep } from '@Domain/Time/rounding';
import { clamp, mean } from 'es-toolkit';

export const DEFAULT_READINESS_SCORE = 0.6;
export const LOW_READINESS_SCORE = 0.5;
const HIGH_READINESS_SCORE = 0.75;

export interface Readiness {
  /** 0–1. */
  score: number;
  cause: RebuildSummary['cause'];
}

function listKnownFactors(recovery: Recovery): number[] {
  const { checkIn } = recovery;
  const sleepMin = getSleepMin(recovery);
  const hrvFactor = calculateHrvFactor(recovery);
  const ratings = checkIn
    ? [checkIn.energy, checkIn.energy, checkIn.mood, checkIn.sleepQuality]
    : [];
  const factors = ratings.map(normalizeRating);
  if (sleepMin !== null) factors.push(clamp((sleepMin - 300) / 180, 0, 1));
  if (hrvFactor !== null) factors.push(hrvFactor / MAX_HRV_FACTOR);
  return factors;
}

function findCause(score: number, recovery: Recovery): Readiness['cause'] {
  if (score >= HIGH_READINESS_SCORE) return 'highReadiness';
  if (score < DEFAULT_READINESS_SCORE && hasShortSleep(recovery)) return 'shortNight';
  if (score < DEFAULT_READINESS_SCORE && hasLowHrv(recovery)) return 'lowHrv';
  return score < LOW_READINESS_SCORE ? 'lowReadiness' : 'steady';
}

export function assessReadiness(recovery: Recovery): Readiness {
  const factors = listKnownFactors(recovery);
  if (factors.length === 0) return { score: DEFAULT_READINESS_SCORE, cause: 'unknown' };
  const score = mean(factors);
  return { score, cause: findCause(score, recovery) };
}

export function calculateHighDemandBudgetMin(readinessScore: number): number {
  return roundToStep(60 + 240 * readinessScore, 30);
}

/** Returns the share of free time that tasks may fill. */
export function calculateTaskShare(readinessScore: number): number {
  return 0.5 + 0.35 * readinessScore;
}
