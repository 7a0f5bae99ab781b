import { assignGreedily } from './assignGreedily';
import { getSlotStartMin, listCandidates } from './candidates';
import type { Placement, PlanProblem } from './planProblem';
import { runBeamSearch } from './runBeamSearch';

const MAX_SEARCHED_ITEM_COUNT = 20;

/**
 * Chooses items and their starts to maximise the plan's value, and returns them in time order.
 * The most important items are searched together and the others fill the remaining gaps. The
 * search is bounded by state count, not by time, so equal problems give equal plans.
 */
export function solvePlan(problem: PlanProblem): Placement[] {
  const budgetMin = Math.max(0, problem.highDemandBudgetMin);
  const candidates = listCandidates(problem).filter(
    ({ highDemandMin }) => highDemandMin <= budgetMin,
  );
  const searchedAssignments = runBeamSearch(
    candidates.slice(0, MAX_SEARCHED_ITEM_COUNT),
    problem.energyBySlot.length,
    budgetMin,
  );
  return assignGreedily(candidates.slice(MAX_SEARCHED_ITEM_COUNT), searchedAssignments, budgetMin)
    .sort((a, b) => a.startSlot - b.startSlot)
    .map(({ candidate, startSlot }) => ({
      itemId: candidate.itemId,
      startMin: getSlotStartMin(problem, startSlot),
    }));
}
