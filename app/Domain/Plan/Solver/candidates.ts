import type { Demand } from '@Domain/Plan/demand';
import { intersectIntervals, type Interval, subtractIntervals } from '@Domain/Time/interval';
import { HOUR_MIN } from '@Domain/Time/units';

import { type PlanItem, type PlanProblem, SLOT_MIN } from './planProblem';

const REQUIRED_ITEM_BONUS = 1000;
const NEUTRAL_ENERGY = 0.5;
const DEMAND_FACTORS: Record<Demand, number> = { high: 3, med: 1, low: -1 };

/** An item on the slot grid. */
export interface Candidate {
  itemId: string;
  /** The number of slots that the item occupies, wholly or in part. */
  slotCount: number;
  /** The item's use of the high-demand budget: its duration, or 0. */
  highDemandMin: number;
  /** -Infinity where the item's window or a fixed interval rules the start out. */
  valueByStartSlot: number[];
}

export interface Assignment {
  candidate: Candidate;
  startSlot: number;
}

/** Returns the sum of `energy − NEUTRAL_ENERGY` over the `durationMin` minutes from `startSlot`. */
function sumExcessEnergy(energyBySlot: number[], startSlot: number, durationMin: number): number {
  let total = 0;
  for (let slot = startSlot, remainingMin = durationMin; remainingMin > 0; slot += 1) {
    total += Math.min(remainingMin, SLOT_MIN) * (energyBySlot[slot] - NEUTRAL_ENERGY);
    remainingMin -= SLOT_MIN;
  }
  return total;
}

export function getSlotStartMin({ dayStartMin }: PlanProblem, slot: number): number {
  return dayStartMin + slot * SLOT_MIN;
}

function calculateValue(problem: PlanProblem, item: PlanItem, startSlot: number): number {
  const baseValue = (item.isRequired ? REQUIRED_ITEM_BONUS : 0) + item.weight * item.durationMin;
  if (item.preferredStartMin !== null) {
    const distanceMin = Math.abs(getSlotStartMin(problem, startSlot) - item.preferredStartMin);
    return baseValue - (item.durationMin * distanceMin) / HOUR_MIN;
  }
  const excessEnergy = sumExcessEnergy(problem.energyBySlot, startSlot, item.durationMin);
  return baseValue + DEMAND_FACTORS[item.demand] * excessEnergy;
}

function createCandidate(problem: PlanProblem, item: PlanItem, gaps: Interval[]): Candidate {
  const window = { start: item.earliestStartMin, end: item.latestEndMin };
  const valueByStartSlot = new Array<number>(problem.energyBySlot.length).fill(-Infinity);
  for (const gap of gaps) {
    const { start, end } = intersectIntervals(gap, window);
    const firstSlot = Math.ceil((start - problem.dayStartMin) / SLOT_MIN);
    const lastSlot = Math.floor((end - item.durationMin - problem.dayStartMin) / SLOT_MIN);
    for (let slot = firstSlot; slot <= lastSlot; slot += 1) {
      valueByStartSlot[slot] = calculateValue(problem, item, slot);
    }
  }
  return {
    itemId: item.id,
    slotCount: Math.ceil(item.durationMin / SLOT_MIN),
    highDemandMin: item.demand === 'high' ? item.durationMin : 0,
    valueByStartSlot,
  };
}

/** Returns the items that can add value to a plan: required ones first, then by weight. */
export function listCandidates(problem: PlanProblem): Candidate[] {
  const dayEndMin = getSlotStartMin(problem, problem.energyBySlot.length);
  const day = { start: problem.dayStartMin, end: dayEndMin };
  const gaps = subtractIntervals(day, problem.fixedIntervals);
  return problem.items
    .filter((item) => item.durationMin > 0)
    .sort((a, b) => Number(b.isRequired) - Number(a.isRequired) || b.weight - a.weight)
    .map((item) => createCandidate(problem, item, gaps))
    .filter((candidate) => candidate.valueByStartSlot.some((value) => value > 0));
}
