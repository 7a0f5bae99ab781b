import { type Block, hasEnded } from '@Domain/Plan/block';
import { isWorkDay } from '@Domain/Settings/settings';
import type { Task } from '@Domain/Tasks/task';
import { countUncoveredMin } from '@Domain/Tasks/taskMinutes';
import { sortTasks } from '@Domain/Tasks/taskOrder';
import { listDates, type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { groupBy, partition } from 'es-toolkit';

import type { PlanningDay } from './planningDay';
import { calculateHighDemandBudgetMin, DEFAULT_READINESS_SCORE } from './readiness';

/** The minutes that one task can expect on a later day. */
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
  firstPlannableDate: LocalDate,
): boolean {
  if (earliestDate !== null && date < earliestDate) return false;
  if (dueDate === null || date <= dueDate) return true;
  return dueDate < firstPlannableDate || (earliestDate !== null && dueDate < earliestDate);
}

function mustStartNow(
  { dueDate }: Task,
  unplannedMin: number,
  laterDates: LocalDate[],
  lastDate: LocalDate,
): boolean {
  if (dueDate === null || dueDate > lastDate) return false;
  return unplannedMin > laterDates.filter((date) => date <= dueDate).length * DAILY_ALLOWANCE_MIN;
}

/** Returns the tasks that the day may take, required ones first. */
export function listEligibleTasks(day: PlanningDay): EligibleTask[] {
  const reservingBlocks = [...day.fixedBlocks, ...day.movableBlocks, ...day.otherTaskBlocks].filter(
    (block) => reservesMinutes(day, block),
  );
  const blocksByTask = groupBy(reservingBlocks, ({ taskId }) => taskId ?? '');
  const lastDate = shiftDate(day.frame.date, LOOKAHEAD_DAY_COUNT);
  const laterDates = listDates({ firstDate: shiftDate(day.frame.date, 1), lastDate });
  const datesByWindow = {
    freeTime: laterDates,
    workHours: laterDates.filter((date) => isWorkDay(day.settings, date)),
  };

  const eligibleTasks = sortTasks(
    day.openTasks.filter((task) => canPlanOnDate(task, day.frame.date, day.firstPlannableDate)),
  )
    .map((task) => {
      const unplannedMin = countUncoveredMin(task, blocksByTask[task.id] ?? []);
      return {
        task,
        unplannedMin,
        isRequired: mustStartNow(task, unplannedMin, datesByWindow[task.timeWindow], lastDate),
      };
    })
    .filter(({ unplannedMin }) => unplannedMin > 0);
  return partition(eligibleTasks, ({ isRequired }) => isRequired).flat();
}
