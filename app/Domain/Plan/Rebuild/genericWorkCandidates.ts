import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { floorToStep } from '@Domain/Time/rounding';

import type { Candidate } from './candidate';
import { getLongestGapMin, listGaps, type PlanningDay } from './planningDay';
import { getPartMin, type TaskSelection, WEIGHT_BY_PRIORITY } from './taskCandidates';

const MAX_DEEP_BLOCK_MIN = 90;
const MIN_DEEP_BLOCK_MIN = 30;
const SHALLOW_BLOCK_MIN = 45;

/** Gives a work day without tasks its structure: deep blocks up to the budget and one shallow block. */
export function listGenericWorkCandidates(
  day: PlanningDay,
  { windows, capacity }: TaskSelection,
): Candidate[] {
  const window = windows.workHours;
  if (window === null || day.dayPlan.includesWorkTasks) return [];
  const timing = { window, weight: WEIGHT_BY_PRIORITY.normal };
  const maxBlockMin = Math.min(
    MAX_DEEP_BLOCK_MIN,
    floorToStep(getLongestGapMin(listGaps(day, window)), SLOT_MIN),
  );
  const candidates: Candidate[] = [];

  let remainingMin = floorToStep(Math.min(capacity.highDemand, capacity.workHours), SLOT_MIN);
  while (Math.min(remainingMin, maxBlockMin) >= MIN_DEEP_BLOCK_MIN) {
    const durationMin = getPartMin(remainingMin, maxBlockMin);
    const title = day.translateTitle('deepWork');
    candidates.push({
      ...timing,
      durationMin,
      content: { title, titleKey: 'deepWork', type: 'deep', demand: 'high' },
    });
    remainingMin -= durationMin;
  }

  if (![...day.fixedBlocks, ...day.movableBlocks].some(({ type }) => type === 'shallow')) {
    const title = day.translateTitle('shallowWork');
    candidates.push({
      ...timing,
      durationMin: SHALLOW_BLOCK_MIN,
      content: { title, titleKey: 'shallowWork', type: 'shallow', demand: 'low' },
    });
  }
  return candidates;
}
