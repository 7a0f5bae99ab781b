import { sumBy } from 'es-toolkit';

import type { Assignment, Candidate } from './candidates';

/** Two high-demand items need a slot between them; any other two only must not overlap. */
function hasConflict(candidate: Candidate, startSlot: number, other: Assignment): boolean {
  const margin = candidate.highDemandMin > 0 && other.candidate.highDemandMin > 0 ? 1 : 0;
  return (
    startSlot < other.startSlot + other.candidate.slotCount + margin &&
    other.startSlot < startSlot + candidate.slotCount + margin
  );
}

function findBestFreeSlot(candidate: Candidate, assignments: Assignment[]): number | null {
  let bestSlot: number | null = null;
  let bestValue = 0;
  candidate.valueByStartSlot.forEach((value, slot) => {
    if (value > bestValue && !assignments.some((other) => hasConflict(candidate, slot, other))) {
      bestSlot = slot;
      bestValue = value;
    }
  });
  return bestSlot;
}

/** Extends `initialAssignments` by giving each candidate, in order, its best free start. */
export function assignGreedily(
  candidates: Candidate[],
  initialAssignments: Assignment[],
  highDemandBudgetMin: number,
): Assignment[] {
  const assignments = [...initialAssignments];
  let remainingBudgetMin =
    highDemandBudgetMin - sumBy(assignments, ({ candidate }) => candidate.highDemandMin);
  for (const candidate of candidates) {
    if (candidate.highDemandMin > remainingBudgetMin) continue;
    const startSlot = findBestFreeSlot(candidate, assignments);
    if (startSlot === null) continue;
    assignments.push({ candidate, startSlot });
    remainingBudgetMin -= candidate.highDemandMin;
  }
  return assignments;
}
