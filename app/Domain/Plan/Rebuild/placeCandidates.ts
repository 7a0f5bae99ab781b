import { getMinuteInterval } from '@Domain/Plan/block';
import { type PlanItem, SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { solvePlan } from '@Domain/Plan/Solver/solvePlan';
import type { Interval } from '@Domain/Time/interval';
import { groupBy, omit, sumBy } from 'es-toolkit';

import type { Candidate } from './candidate';
import type { PlanningDay } from './planningDay';
import { getTaskWindows } from './taskWindows';

function toPlanItem({ horizon }: PlanningDay, candidate: Candidate, index: number): PlanItem {
  const { content, window, isRequired = false, preferredStartMin } = candidate;
  // Solving a due low-demand task as medium keeps it from being left to the last minute.
  const isUrgentChore =
    isRequired && content.demand === 'low' && Boolean(content.taskId) && !candidate.userBlock;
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

function solveCandidates(
  day: PlanningDay,
  candidates: Candidate[],
  fixedIntervals: Interval[],
  toItem = toPlanItem,
): Map<Candidate, number> {
  const items = candidates.map((candidate, index) => toItem(day, candidate, index));
  const placements = solvePlan({
    dayStartMin: day.curve.startMin,
    energyBySlot: day.curve.energyBySlot,
    // Task selection has already applied the budget, with its exception for required items.
    highDemandBudgetMin: sumBy(items, ({ durationMin }) => durationMin),
    fixedIntervals,
    items,
  });
  // The solver orders equivalent items arbitrarily. They take their starts in list order.
  const equivalentGroups = groupBy(items, (item) => JSON.stringify(omit(item, ['id'])));
  return new Map(
    Object.values(equivalentGroups).flatMap((group) =>
      placements
        .filter(({ itemId }) => group.some(({ id }) => id === itemId))
        .map(({ startMin }, index) => [candidates[Number(group[index].id)], startMin] as const),
    ),
  );
}

/** Drops the preferred start of a task, and gives a required one the rest of the day. */
function toRelaxedItem(day: PlanningDay, candidate: Candidate, index: number): PlanItem {
  const window = candidate.isRequired ? getTaskWindows(day).extended : candidate.window;
  return toPlanItem(day, { ...candidate, window, preferredStartMin: undefined }, index);
}

/**
 * Returns the start minute of each candidate that was placed. A user block that the solver leaves
 * out is fixed at its current time, and the rest is solved again. A task that it leaves out is
 * offered the remaining gaps.
 */
export function placeCandidates(
  day: PlanningDay,
  candidates: Candidate[],
  fixedIntervals: Interval[] = day.fixedIntervals,
): Map<Candidate, number> {
  const starts = solveCandidates(day, candidates, fixedIntervals);
  const omitted = candidates.filter((candidate) => !starts.has(candidate));

  const omittedIntervals = omitted.flatMap(({ userBlock }) =>
    userBlock ? getMinuteInterval(day.frame, userBlock) : [],
  );
  if (omittedIntervals.length > 0) {
    const remaining = candidates.filter(
      (candidate) => !candidate.userBlock || starts.has(candidate),
    );
    return placeCandidates(day, remaining, [...fixedIntervals, ...omittedIntervals]);
  }

  const omittedTasks = omitted.filter(({ content }) => content.taskId);
  if (omittedTasks.length === 0) return starts;
  const needsSpacing = omittedTasks.some(({ content }) => content.demand === 'high');
  const placedIntervals = [...starts].map(([{ content, durationMin }, start]) => {
    const marginMin = needsSpacing && content.demand === 'high' ? SLOT_MIN : 0;
    return { start: start - marginMin, end: start + durationMin + marginMin };
  });
  return new Map([
    ...starts,
    ...solveCandidates(day, omittedTasks, [...fixedIntervals, ...placedIntervals], toRelaxedItem),
  ]);
}
