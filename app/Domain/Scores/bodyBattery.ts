import { type Block, getIntervalMs, hasEnded } from '@Domain/Plan/block';
import type { Demand } from '@Domain/Plan/demand';
import { getLength } from '@Domain/Time/interval';
import { HOUR_MS } from '@Domain/Time/units';
import { clamp, sumBy } from 'es-toolkit';

import { calculateHrvFactor, MAX_HRV_FACTOR, type Recovery } from './recovery';

export const BASE_WITHOUT_HEALTH = 50;
export const FULL_SLEEP_MIN = 480;
const BASE_WITH_HEALTH = 40;
const MAX_SLEEP_FACTOR = 30;
const POINTS_PER_ENERGY_RATING = 2;
const POINTS_PER_REST = 5;
const DRAIN_PER_HOUR: Record<Demand, number> = { high: 6, med: 3, low: 0 };

interface BodyBattery {
  startValue: number;
  currentValue: number;
  /** `sleep` and `hrv` are null when the day has no Health sleep or HRV. */
  parts: {
    base: number;
    sleep: number | null;
    hrv: number | null;
    checkIn: number;
    drain: number;
    rest: number;
  };
}

function calculateHealthParts(recovery: Recovery) {
  const { health } = recovery;
  if (health === null || (health.sleepMin === null && health.hrvMs === null)) {
    return { base: BASE_WITHOUT_HEALTH, sleep: null, hrv: null };
  }
  const sleepRatio = health.sleepMin === null ? 0.5 : Math.min(1, health.sleepMin / FULL_SLEEP_MIN);
  return {
    base: BASE_WITH_HEALTH,
    sleep: MAX_SLEEP_FACTOR * sleepRatio,
    hrv: calculateHrvFactor(recovery) ?? MAX_HRV_FACTOR / 2,
  };
}

function calculateDrain(block: Block, nowMs: number): number {
  const { start, end } = getIntervalMs(block);
  return (DRAIN_PER_HOUR[block.demand] * getLength({ start, end: Math.min(end, nowMs) })) / HOUR_MS;
}

export function calculateBodyBattery(
  recovery: Recovery,
  blocks: Block[],
  nowMs: number,
): BodyBattery {
  const counted = blocks.filter(({ skipped }) => !skipped);
  const parts = {
    ...calculateHealthParts(recovery),
    checkIn: POINTS_PER_ENERGY_RATING * (recovery.checkIn?.energy ?? 0),
    drain: sumBy(counted, (block) => calculateDrain(block, nowMs)),
    rest:
      POINTS_PER_REST *
      counted.filter((block) => block.type === 'rest' && hasEnded(block, nowMs)).length,
  };
  const start = parts.base + (parts.sleep ?? 0) + (parts.hrv ?? 0) + parts.checkIn;
  return {
    startValue: Math.round(start),
    currentValue: Math.round(clamp(start - parts.drain + parts.rest, 0, 100)),
    parts,
  };
}

export function calculateStartBattery(recovery: Recovery): number {
  return calculateBodyBattery(recovery, [], 0).startValue;
}
