import type { Placement, PlanItem, PlanProblem } from '@Domain/Plan/Solver/planProblem';
import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { hasOverlap, type Interval } from '@Domain/Time/interval';
import { keyBy, range, sumBy } from 'es-toolkit';

const DEMAND_FACTORS = { high: 3, med: 1, low: -1 };

export interface PlacedItem extends PlanItem, Interval {}

function placeItem(item: PlanItem, start: number): PlacedItem {
  return { ...item, start, end: start + item.durationMin };
}

export function resolvePlacements(problem: PlanProblem, placements: Placement[]): PlacedItem[] {
  const itemsById = keyBy(problem.items, ({ id }) => id);
  return placements.map(({ itemId, startMin }) => placeItem(itemsById[itemId], startMin));
}

function calculateMinuteValue(problem: PlanProblem, item: PlacedItem, minute: number): number {
  if (item.preferredStartMin !== null) {
    return item.weight - Math.abs(item.start - item.preferredStartMin) / 60;
  }
  const energy = problem.energyBySlot[Math.floor((minute - problem.dayStartMin) / SLOT_MIN)];
  return item.weight + DEMAND_FACTORS[item.demand] * (energy - 0.5);
}

export function calculateItemValue(problem: PlanProblem, item: PlacedItem): number {
  const minutes = range(item.start, item.end);
  const bonus = item.isRequired ? 1000 : 0;
  return bonus + sumBy(minutes, (minute) => calculateMinuteValue(problem, item, minute));
}

function canAddItem(problem: PlanProblem, plan: PlacedItem[], item: PlacedItem): boolean {
  const dayEndMin = problem.dayStartMin + problem.energyBySlot.length * SLOT_MIN;
  if (item.start < item.earliestStartMin) return false;
  if (item.end > Math.min(item.latestEndMin, dayEndMin)) return false;
  if ([...problem.fixedIntervals, ...plan].some((other) => hasOverlap(item, other))) return false;
  if (item.demand !== 'high') return true;
  const highItems = plan.filter(({ demand }) => demand === 'high');
  const paddedInterval = { start: item.start - SLOT_MIN, end: item.end + SLOT_MIN };
  return (
    !highItems.some((other) => hasOverlap(paddedInterval, other)) &&
    sumBy([...highItems, item], ({ durationMin }) => durationMin) <= problem.highDemandBudgetMin
  );
}

/** Tries every start, and omission, for each of `items`. */
export function findOptimalValue(
  problem: PlanProblem,
  items = problem.items,
  plan: PlacedItem[] = [],
): number {
  if (items.length === 0) return 0;
  const [firstItem, ...otherItems] = items;
  const values = problem.energyBySlot
    .map((_, slot) => placeItem(firstItem, problem.dayStartMin + slot * SLOT_MIN))
    .filter((item) => canAddItem(problem, plan, item))
    .map(
      (item) =>
        calculateItemValue(problem, item) + findOptimalValue(problem, otherItems, [...plan, item]),
    );
  return Math.max(findOptimalValue(problem, otherItems, plan), ...values);
}
