import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { mean } from 'es-toolkit';

import type { EnergyCurve } from './energyCurve';

/** A point of the drawn curve. `level` is on the 0–100 scale of Body Battery. */
export interface LevelPoint {
  minute: number;
  level: number;
}

/** `startBattery` is null for a future day, which uses `averageBattery` alone. */
export function calculatePeakHeight(startBattery: number | null, averageBattery: number): number {
  return mean([startBattery ?? averageBattery, averageBattery]);
}

export function toEnergyLevel(normalizedEnergy: number, peakHeight: number): number {
  return peakHeight * (0.35 + 0.65 * normalizedEnergy);
}

export function listLevelPoints(curve: EnergyCurve, peakHeight: number): LevelPoint[] {
  return curve.energyBySlot.map((energy, slot) => ({
    minute: curve.startMin + (slot + 0.5) * SLOT_MIN,
    level: toEnergyLevel(energy, peakHeight),
  }));
}
