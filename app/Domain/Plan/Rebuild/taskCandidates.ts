import type { UnplacedTask } from '@Domain/Plan/dayPlan';
import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import type { Task } from '@Domain/Tasks/task';
import { getLength, type Interval } from '@Domain/Time/interval';
import { ceilToStep, floorToStep } from '@Domain/Time/rounding';
import { clamp, minBy } from 'es-toolkit';

import type { Candidate } from './candidate';
import type { EligibleTask } from './eligibleTasks';
import { getLongestGapMin, listGaps, type PlanningDay } from './planningDay';
import { calculateTaskCapacity, type TaskCapacity } from './taskCapacity';
import { getTaskWindows, type TaskWindows } from './taskWindows';

const MAX_PART_MIN = 120;
const MIN_PART_MIN = 45;

export const WEIGHT_BY_PRIORITY: Record<Task['priority'], number> = { low: 2, normal: 3, high: 4 };

export interface TaskSelection {
  windows: TaskWindows;
  capacity: TaskCapacity;
  candidates: Candidate[];
  unplacedTasks: UnplacedTask[];
  /** Provisional times, so that two items do not count on the same gap. */
  reservations: Interval[];
}

/** Returns the length of the first of the fewest equal parts of at most `maxPartMin`. */
export function getPartMin(totalMin: number, maxPartMin: number): number {
  return Math.min(totalMin, ceilToStep(totalMin / Math.ceil(totalMin / maxPartMin), SLOT_MIN));
}

export function getTaskContent({ id, title, demand }: Task): Candidate['content'] {
  return { title, demand, type: demand === 'high' ? 'deep' : 'shallow', taskId: id };
}

/** Adds the next part of a task to `selection`. Returns its minutes, or why there is no room. */
function admitPart(
  day: PlanningDay,
  selection: TaskSelection,
  { task, unplannedMin, isRequired }: EligibleTask,
  window: Interval,
): number | UnplacedTask['reason'] {
  const { capacity, windows } = selection;
  const isHighDemand = task.demand === 'high';
  const budgetMin = isHighDemand && !isRequired ? capacity.highDemand : Infinity;
  const capacityMin = isRequired ? Infinity : capacity[task.timeWindow];
  const gaps = listGaps(day, window, selection.reservations);
  const roomMin = floorToStep(Math.min(budgetMin, capacityMin, getLongestGapMin(gaps)), SLOT_MIN);
  const durationMin =
    task.durationMin > MAX_PART_MIN
      ? getPartMin(unplannedMin, clamp(roomMin, MIN_PART_MIN, MAX_PART_MIN))
      : unplannedMin;

  const followsClock = task.timeWindow === 'freeTime' && !isHighDemand;
  const fittingGaps = gaps.filter((gap) => getLength(gap) >= durationMin);
  const chosenGap = followsClock ? fittingGaps.at(0) : minBy(fittingGaps, getLength);
  if (durationMin > budgetMin) return 'overBudget';
  if (chosenGap === undefined) return 'noGap';
  if (durationMin > capacityMin) return 'dayFull';

  const isOverdue = task.dueDate !== null && task.dueDate < day.frame.date;
  const overdueStartMin = isOverdue && !isHighDemand ? window.start : undefined;
  capacity[task.timeWindow] -= durationMin;
  if (isHighDemand) capacity.highDemand -= durationMin;
  selection.reservations.push({ start: chosenGap.start, end: chosenGap.start + durationMin });
  selection.candidates.push({
    content: getTaskContent(task),
    durationMin,
    weight: WEIGHT_BY_PRIORITY[task.priority],
    window,
    isRequired,
    preferredStartMin: followsClock
      ? Math.max(windows.freeTimeStartMin, chosenGap.start)
      : overdueStartMin,
    reason: followsClock && window === windows.freeTime ? 'freeTime' : undefined,
  });
  return durationMin;
}

/** Adds as many parts of a task as fit. Returns why the rest does not, or null. */
function admitTask(
  day: PlanningDay,
  selection: TaskSelection,
  eligible: EligibleTask,
): UnplacedTask['reason'] | null {
  const ownWindow = selection.windows[eligible.task.timeWindow];
  const windows = [ownWindow, eligible.isRequired ? selection.windows.extended : null].filter(
    (window) => window !== null,
  );
  let reason: UnplacedTask['reason'] = day.workHours === null ? 'dayOff' : 'afterWork';
  let { unplannedMin } = eligible;
  for (const window of windows) {
    while (unplannedMin > 0) {
      const outcome = admitPart(day, selection, { ...eligible, unplannedMin }, window);
      if (typeof outcome !== 'number') {
        reason = outcome;
        break;
      }
      unplannedMin -= outcome;
    }
  }
  return unplannedMin > 0 ? reason : null;
}

/** Takes `eligibleTasks` in order, passing over those that fit no gap or budget. */
export function selectTasks(
  day: PlanningDay,
  eligibleTasks: EligibleTask[],
  reservations: Interval[],
): TaskSelection {
  const windows = getTaskWindows(day);
  const capacity = calculateTaskCapacity(day, windows);
  const selection: TaskSelection = {
    windows,
    capacity,
    candidates: [],
    unplacedTasks: [],
    reservations: [...reservations],
  };
  for (const eligible of eligibleTasks) {
    const reason = admitTask(day, selection, eligible);
    if (reason !== null) selection.unplacedTasks.push({ taskId: eligible.task.id, reason });
  }
  return selection;
}
