import { getMinuteInterval } from '@Domain/Plan/block';
import type { PlanItem } from '@Domain/Plan/Solver/planProblem';
import { solvePlan } from '@Domain/Plan/Solver/solvePlan';
import type { Interval } from '@Domain/Time/interval';
import { difference, sumBy } from 'es-toolkit';

import type { Candidate } from './candidate';
import type { PlanningDay } from './planningDay';

function toPlanItem({ horizon }: PlanningDay, candidate: Candidate, index: number): PlanItem {
  const { content, window, isRequired = false, preferredStartMin } = candidate;
  // Solving a due low-demand task as medium keeps it from being left to the last minute.
  const isUrgentChore = isRequired && content.demand === 'low' && Boolean(content.taskId);
  return {
    id: String(index),
    durationMin: candidate.durationMin,
    demand: isUrgentChore ? 'med' : content.demand,
    weight: candidate.weight,
    isRequired,
    preferredStartMin:
      preferredStartMin === undefined ? null : Math.max(preferredStartMin, horizon.start),
    earliestStartMin: Math.max(window.start, horizon.start),
    latestEndMin: Math.min(window.end, horizon.end),
  };
}

/**
 * Returns the start minute of each candidate that was placed. A user block that the solver leaves
 * out is fixed at its current time, and the rest is solved again.
 */
export function placeCandidates(
  day: PlanningDay,
  candidates: Candidate[],
  fixedIntervals: Interval[] = day.fixedIntervals,
): Map<Candidate, number> {
  const items = candidates.map((candidate, index) => toPlanItem(day, candidate, index));
  const placements = solvePlan({
    dayStartMin: day.curve.startMin,
    energyBySlot: day.curve.energyBySlot,
    // Task selection has already applied the budget, with its exception for required items.
    highDemandBudgetMin: sumBy(items, ({ durationMin }) => durationMin),
    fixedIntervals,
    items,
  });
  const starts = new Map(
    placements.map(({ itemId, startMin }) => [candidates[Number(itemId)], startMin]),
  );

  const omitted = candidates.filter((candidate) => candidate.userBlock && !starts.has(candidate));
  if (omitted.length === 0) return starts;
  const omittedIntervals = omitted.flatMap(({ userBlock }) =>
    userBlock ? getMinuteInterval(day.frame, userBlock) : [],
  );
  return placeCandidates(day, difference(candidates, omitted), [
    ...fixedIntervals,
    ...omittedIntervals,
  ]);
}
