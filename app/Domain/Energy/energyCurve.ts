import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { getLength, intersectIntervals, type Interval } from '@Domain/Time/interval';
import { floorToStep } from '@Domain/Time/rounding';
import { HOUR_MIN } from '@Domain/Time/units';
import { clamp, maxBy, meanBy, minBy, range, sum } from 'es-toolkit';

import { type EnergyInput, predictEnergy } from './predictEnergy';

const PEAK_WINDOW_MIN = 150;
const DIP_WINDOW_MIN = 90;
/** A local minimum is a dip only if the curve is this much higher on both sides. */
const MIN_DIP_DEPTH = 0.02;
const HIGH_BAND_THRESHOLD = 0.85;
const MEDIUM_BAND_THRESHOLD = 0.5;

export type EnergyBand = 'high' | 'medium' | 'low';

/** Times are minutes of the day frame. */
export interface EnergyCurve {
  startMin: number;
  /** One value per `SLOT_MIN` from `startMin`, scaled to 0–1 over the waking day. */
  energyBySlot: number[];
  peak: Interval;
  dip: Interval | null;
}

function normalizeEnergy(values: number[]): number[] {
  const lowest = Math.min(...values);
  const spread = Math.max(...values) - lowest;
  return values.map((value) => (spread === 0 ? 1 : (value - lowest) / spread));
}

function findPeak(energyBySlot: number[], startMin: number): Interval {
  const slotCount = Math.min(PEAK_WINDOW_MIN / SLOT_MIN, energyBySlot.length);
  const firstSlots = range(energyBySlot.length - slotCount + 1);
  const bestSlot =
    maxBy(firstSlots, (slot) => sum(energyBySlot.slice(slot, slot + slotCount))) ?? 0;
  const start = startMin + bestSlot * SLOT_MIN;
  return { start, end: start + slotCount * SLOT_MIN };
}

function findDip(energyBySlot: number[], startMin: number): Interval | null {
  const dipSlots = range(energyBySlot.length).filter((slot) => {
    const highestBefore = Math.max(...energyBySlot.slice(0, slot + 1));
    const highestAfter = Math.max(...energyBySlot.slice(slot));
    return Math.min(highestBefore, highestAfter) - energyBySlot[slot] >= MIN_DIP_DEPTH;
  });
  const lowestSlot = minBy(dipSlots, (slot) => energyBySlot[slot]);
  if (lowestSlot === undefined) return null;
  const start = startMin + lowestSlot * SLOT_MIN - DIP_WINDOW_MIN / 2;
  return { start, end: start + DIP_WINDOW_MIN };
}

export function createEnergyCurve(input: EnergyInput, waking: Interval): EnergyCurve {
  const startMin = floorToStep(waking.start, SLOT_MIN);
  const hours = range(startMin, waking.end, SLOT_MIN).map(
    (minute) => (minute + SLOT_MIN / 2) / HOUR_MIN,
  );
  const energyBySlot = normalizeEnergy(predictEnergy(input, hours));
  return {
    startMin,
    energyBySlot,
    peak: findPeak(energyBySlot, startMin),
    dip: findDip(energyBySlot, startMin),
  };
}

/** A minute outside the waking day takes the value of the nearest slot. */
export function getEnergyAt({ startMin, energyBySlot }: EnergyCurve, minute: number): number {
  return energyBySlot[
    clamp(Math.floor((minute - startMin) / SLOT_MIN), 0, energyBySlot.length - 1)
  ];
}

export function classifyEnergy(energy: number): EnergyBand {
  if (energy >= HIGH_BAND_THRESHOLD) return 'high';
  return energy >= MEDIUM_BAND_THRESHOLD ? 'medium' : 'low';
}

export function getBandDuring(curve: EnergyCurve, { start, end }: Interval): EnergyBand {
  return classifyEnergy(
    meanBy(range(start, end, SLOT_MIN), (minute) => getEnergyAt(curve, minute)),
  );
}

export function isMostlyInPeak({ peak }: EnergyCurve, interval: Interval): boolean {
  return getLength(intersectIntervals(peak, interval)) > getLength(interval) / 2;
}

/** Returns the runs of consecutive slots that share a band. */
export function listEnergyBands({ startMin, energyBySlot }: EnergyCurve) {
  const runs: (Interval & { band: EnergyBand })[] = [];
  energyBySlot.map(classifyEnergy).forEach((band, slot) => {
    const start = startMin + slot * SLOT_MIN;
    const previous = runs.at(-1);
    if (previous?.band === band) previous.end = start + SLOT_MIN;
    else runs.push({ start, end: start + SLOT_MIN, band });
  });
  return runs;
}
