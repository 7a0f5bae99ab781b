import { DEMANDS } from '@Domain/Plan/demand';
import { type PlanItem, type PlanProblem, SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { solvePlan } from '@Domain/Plan/Solver/solvePlan';
import { hasOverlap, sumLengths } from '@Domain/Time/interval';
import { cloneDeep, range, sumBy, windowed } from 'es-toolkit';
import * as fc from 'fast-check';

import {
  calculateItemValue,
  findOptimalValue,
  type PlacedItem,
  resolvePlacements,
} from './referenceSolver';

const DAY_START_MIN = 480;
const PEAK_START_MIN = 510;
const DIP_START_MIN = 570;
const DAY_END_MIN = 630;

function createItem(overrides: Partial<PlanItem> = {}): PlanItem {
  return {
    id: 'task',
    durationMin: 30,
    demand: 'med',
    weight: 3,
    isRequired: false,
    preferredStartMin: null,
    earliestStartMin: DAY_START_MIN,
    latestEndMin: DAY_END_MIN,
    ...overrides,
  };
}

function createProblem(items: PlanItem[], overrides: Partial<PlanProblem> = {}): PlanProblem {
  return {
    dayStartMin: DAY_START_MIN,
    energyBySlot: [0.5, 0.7, 1, 1, 0.6, 0.3, 0, 0, 0.3, 0.4],
    highDemandBudgetMin: 120,
    fixedIntervals: [],
    items,
    ...overrides,
  };
}

function listPlacedIds(problem: PlanProblem): string[] {
  return solvePlan(problem).map(({ itemId }) => itemId);
}

describe('solvePlan', () => {
  it('returns no placements for no items', () => {
    expect(solvePlan(createProblem([]))).toEqual([]);
  });

  it('places high-demand work at the energy peak', () => {
    const problem = createProblem([createItem({ demand: 'high' })]);
    expect(solvePlan(problem)).toEqual([{ itemId: 'task', startMin: PEAK_START_MIN }]);
  });

  it('places low-demand work in the energy dip', () => {
    const problem = createProblem([createItem({ demand: 'low' })]);
    expect(solvePlan(problem)).toEqual([{ itemId: 'task', startMin: DIP_START_MIN }]);
  });

  it('uses the free start nearest to an occupied preferred start', () => {
    const problem = createProblem([createItem({ preferredStartMin: 540 })], {
      fixedIntervals: [{ start: 530, end: 550 }],
    });
    expect(solvePlan(problem)[0].startMin).toBe(555);
  });

  it('prefers a required item to one of higher weight', () => {
    const problem = createProblem([
      createItem({ id: 'optional', durationMin: 90, weight: 8 }),
      createItem({ id: 'required', durationMin: 90, weight: 2, isRequired: true }),
    ]);
    expect(listPlacedIds(problem)).toEqual(['required']);
  });

  it('clips a window to the day', () => {
    const problem = createProblem([createItem({ preferredStartMin: 660, latestEndMin: 900 })]);
    expect(solvePlan(problem)[0].startMin).toBe(DAY_END_MIN - 30);
  });

  it('omits an item whose window is empty', () => {
    const problem = createProblem([createItem({ earliestStartMin: 600, latestEndMin: 500 })]);
    expect(solvePlan(problem)).toEqual([]);
  });

  it('omits only high-demand items when the budget is negative', () => {
    const items = [createItem({ id: 'high', demand: 'high' }), createItem({ id: 'med' })];
    expect(listPlacedIds(createProblem(items, { highDemandBudgetMin: -30 }))).toEqual(['med']);
  });

  it('places more than 20 items when they fit', () => {
    const items = range(30).map((index) => createItem({ id: `${index}`, latestEndMin: 1440 }));
    const energyBySlot = range(64).map(() => 0.5);
    expect(solvePlan(createProblem(items, { energyBySlot }))).toHaveLength(30);
  });

  it('places a required item that is listed after 500 others', () => {
    const items = range(500).map((index) => createItem({ id: `${index}` }));
    const requiredItem = createItem({ id: 'required', weight: 2, isRequired: true });
    expect(listPlacedIds(createProblem([...items, requiredItem]))).toContain('required');
  });
});

/** The generated days cross midnight, and their windows and durations are off the grid. */
function generateProblems(maxItemCount: number, slotCount: number): fc.Arbitrary<PlanProblem> {
  const dayStartMin = 1380;
  const dayEndMin = dayStartMin + slotCount * SLOT_MIN;
  const middleMin = (dayStartMin + dayEndMin) / 2;
  const minute = fc.integer({ min: dayStartMin, max: dayEndMin });
  const durationMin = fc.integer({ min: 5, max: 70 });
  const item = fc.record({
    durationMin,
    demand: fc.constantFrom(...DEMANDS),
    weight: fc.constantFrom(2, 3, 4, 8),
    isRequired: fc.boolean(),
    preferredStartMin: fc.oneof(fc.constant(null), minute),
    earliestStartMin: fc.integer({ min: dayStartMin - 60, max: middleMin + 10 }),
    latestEndMin: fc.integer({ min: middleMin - 10, max: dayEndMin + 60 }),
  });
  const interval = fc
    .tuple(minute, durationMin)
    .map(([start, length]) => ({ start, end: start + length }));
  const energy = fc.nat(100).map((percent) => percent / 100);
  return fc.record({
    dayStartMin: fc.constant(dayStartMin),
    energyBySlot: fc.array(energy, { minLength: slotCount, maxLength: slotCount }),
    highDemandBudgetMin: fc.nat(240),
    fixedIntervals: fc.array(interval, { maxLength: 2 }),
    items: fc
      .array(item, { maxLength: maxItemCount, size: 'max' })
      .map((items) => items.map((fields, index) => ({ ...fields, id: `${index}` }))),
  });
}

function assertForAllPlans(
  assertPlan: (plan: PlacedItem[], problem: PlanProblem) => void,
  problems = generateProblems(30, 48),
): void {
  const property = fc.property(problems, (problem) => {
    assertPlan(resolvePlacements(problem, solvePlan(problem)), problem);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
}

describe('solvePlan on generated problems', () => {
  it('places each item at most once', () => {
    assertForAllPlans((plan) => expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length));
  });

  it('starts items on the grid', () => {
    assertForAllPlans((plan) => plan.forEach(({ start }) => expect(start % SLOT_MIN).toBe(0)));
  });

  it('keeps items inside their windows', () => {
    assertForAllPlans((plan) => {
      for (const item of plan) {
        expect(item.start).toBeGreaterThanOrEqual(item.earliestStartMin);
        expect(item.end).toBeLessThanOrEqual(item.latestEndMin);
      }
    });
  });

  it('starts each item after the previous one ends', () => {
    assertForAllPlans((plan) => {
      for (const [previous, next] of windowed(plan, 2)) {
        expect(next.start).toBeGreaterThanOrEqual(previous.end);
      }
    });
  });

  it('avoids fixed intervals', () => {
    assertForAllPlans((plan, { fixedIntervals }) => {
      for (const interval of fixedIntervals) {
        expect(plan.filter((item) => hasOverlap(item, interval))).toEqual([]);
      }
    });
  });

  it('separates high-demand items by 15 minutes', () => {
    assertForAllPlans((plan) => {
      const highItems = plan.filter(({ demand }) => demand === 'high');
      for (const [previous, next] of windowed(highItems, 2)) {
        expect(next.start - previous.end).toBeGreaterThanOrEqual(15);
      }
    });
  });

  it('stays within the high-demand budget', () => {
    assertForAllPlans((plan, { highDemandBudgetMin }) => {
      const highItems = plan.filter(({ demand }) => demand === 'high');
      expect(sumLengths(highItems)).toBeLessThanOrEqual(highDemandBudgetMin);
    });
  });

  it('returns the same plan for an equal problem', () => {
    assertForAllPlans((plan, problem) => {
      expect(resolvePlacements(problem, solvePlan(cloneDeep(problem)))).toEqual(plan);
    });
  });

  it('matches the brute-force optimum of small problems', () => {
    assertForAllPlans(
      (plan, problem) => {
        const value = sumBy(plan, (item) => calculateItemValue(problem, item));
        expect(value).toBeCloseTo(findOptimalValue(problem), 6);
      },
      generateProblems(6, 14),
    );
  });
});
