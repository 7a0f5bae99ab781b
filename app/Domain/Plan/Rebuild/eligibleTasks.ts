import { type Block, hasEnded } from '@Domain/Plan/block';
import { isWorkDay } from '@Domain/Settings/settings';
import type { Task } from '@Domain/Tasks/task';
import { countUncoveredMin } from '@Domain/Tasks/taskMinutes';
import { sortTasks } from '@Domain/Tasks/taskOrder';
import { listDates, type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { groupBy, partition, sortBy } from 'es-toolkit';

import type { PlanningDay } from './planningDay';
import { calculateHighDemandBudgetMin, DEFAULT_READINESS_SCORE } from './readiness';

/** The minutes that the due tasks of one time window can expect on a later day. */
const DAILY_ALLOWANCE_MIN = calculateHighDemandBudgetMin(DEFAULT_READINESS_SCORE);
/** Even with one work day a week, the longest task fits in this many days. */
const LOOKAHEAD_DAY_COUNT = 21;

export interface EligibleTask {
  task: Task;
  /** The minutes that are neither done nor reserved by a block that stays. */
  unplannedMin: number;
  isRequired: boolean;
}

function reservesMinutes(day: PlanningDay, block: Block): boolean {
  if (block.done) return true;
  // Skipping means "not today", so the minutes return only on other dates.
  if (block.skipped) return block.date === day.frame.date;
  if (hasEnded(block, day.nowMs)) return false;
  return block.date <= day.frame.date || block.locked || block.source === 'user';
}

/** A task is planned neither before its earliest date nor after a due date that it can still meet. */
export function canPlanOnDate(
  { dueDate, earliestDate }: Task,
  date: LocalDate,
  firstOpenDate: LocalDate,
): boolean {
  if (earliestDate !== null && date < earliestDate) return false;
  if (dueDate === null || date <= dueDate) return true;
  return dueDate < firstOpenDate || (earliestDate !== null && dueDate < earliestDate);
}

/**
 * Assigns the allowance of the later days to tasks, earliest due date first, and returns those that
 * exceed it. Within a due date the least important task is deferred first.
 */
function selectRequiredTasks(
  day: PlanningDay,
  sortedTasks: Task[],
  getUnplannedMin: (task: Task) => number,
): Set<Task> {
  const lastDate = shiftDate(day.frame.date, LOOKAHEAD_DAY_COUNT);
  const laterDates = listDates({ firstDate: shiftDate(day.frame.date, 1), lastDate });
  const datesByWindow = {
    freeTime: laterDates,
    workHours: laterDates.filter((date) => isWorkDay(day.settings, date)),
  };
  const deferredMinByWindow = { freeTime: 0, workHours: 0 };
  const requiredTasks = new Set<Task>();
  const datedTasks = sortedTasks.flatMap((task) =>
    task.dueDate !== null && task.dueDate <= lastDate ? { task, dueDate: task.dueDate } : [],
  );
  for (const { task, dueDate } of sortBy(datedTasks.reverse(), ['dueDate'])) {
    const dayCount = datesByWindow[task.timeWindow].filter((date) => date <= dueDate).length;
    const dueMin = deferredMinByWindow[task.timeWindow] + getUnplannedMin(task);
    if (dueMin > dayCount * DAILY_ALLOWANCE_MIN) requiredTasks.add(task);
    else deferredMinByWindow[task.timeWindow] = dueMin;
  }
  return requiredTasks;
}

/** Returns the tasks that the day may take, required ones first. */
export function listEligibleTasks(day: PlanningDay): EligibleTask[] {
  const reservingBlocks = [...day.fixedBlocks, ...day.movableBlocks, ...day.otherTaskBlocks].filter(
    (block) => reservesMinutes(day, block),
  );
  const blocksByTask = groupBy(reservingBlocks, ({ taskId }) => taskId ?? '');
  const getUnplannedMin = (task: Task) => countUncoveredMin(task, blocksByTask[task.id] ?? []);
  const tasks = sortTasks(
    day.openTasks.filter((task) => canPlanOnDate(task, day.frame.date, day.firstOpenDate)),
  );
  const requiredTasks = selectRequiredTasks(day, tasks, getUnplannedMin);
  const eligibleTasks = tasks
    .map((task) => ({
      task,
      unplannedMin: getUnplannedMin(task),
      isRequired: requiredTasks.has(task),
    }))
    .filter(({ unplannedMin }) => unplannedMin > 0);
  return partition(eligibleTasks, ({ isRequired }) => isRequired).flat();
}
