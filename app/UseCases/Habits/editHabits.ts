import { blockRepository } from '@Database/Repositories/blockRepository';
import { habitRepository } from '@Database/Repositories/habitRepository';
import {
  CORRECTION_DAY_COUNT,
  type Habit,
  type HabitInput,
  habitInputSchema,
  isHabitDue,
  recordSchedule,
} from '@Domain/Habits/habit';
import { type Block, type BlockStatus, isOpen, toStatusFields } from '@Domain/Plan/block';
import {
  countDaysBetween,
  type DateRange,
  getEnclosingRange,
  getSingleDateRange,
  type LocalDate,
  shiftDate,
} from '@Domain/Time/localDate';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getNowTimestamp, getToday, getUpcomingRange } from '@UseCases/Day/currentDay';
import { replaceBlocks } from '@UseCases/Plan/writeBlocks';
import { recalculateScores, recalculateScoresOf } from '@UseCases/Scores/recalculateScores';
import { commitHistoryChange } from '@UseCases/Scores/staleScores';

import { canActivateHabit, findEditableHabit, HabitLimitError } from './habitAccess';
import { recalculateStreaks, writeHabitLog } from './writeHabitLog';

function listHabitBlocks(context: AppContext, habit: Habit, range: DateRange): Block[] {
  return blockRepository
    .listInRange(context.database, range)
    .filter(({ habitId }) => habitId === habit.id);
}

/** Applies `changedHabit` from today, so that past streaks and scores stay as they were. */
function commitHabit(context: AppContext, changedHabit: Habit): Habit {
  const range = getUpcomingRange(context);
  const habit = recordSchedule(changedHabit, range.firstDate);
  const openBlocks = listHabitBlocks(context, habit, range).filter(isOpen);
  const keptBlocks = openBlocks
    .filter(({ date }) => isHabitDue(habit, date))
    .map((block) => ({ ...block, title: habit.name }));
  commitChanges(context, () => {
    habitRepository.save(context.database, habit);
    replaceBlocks(context, openBlocks, keptBlocks);
    recalculateStreaks(context, habit, range.firstDate);
    recalculateScores(context, range);
  });
  return habit;
}

export function addHabit(context: AppContext, input: HabitInput): Habit {
  if (!canActivateHabit(context)) throw new HabitLimitError();
  const fields = {
    id: context.generateId(),
    createdAt: getNowTimestamp(context),
    archived: false,
    schedules: [],
  };
  return commitHabit(context, { ...fields, ...habitInputSchema.parse(input) });
}

export function updateHabit(context: AppContext, habit: Habit, input: HabitInput): Habit {
  if (!findEditableHabit(context, habit.id)) throw new HabitLimitError();
  return commitHabit(context, { ...habit, ...habitInputSchema.parse(input) });
}

export function setHabitArchived(context: AppContext, habit: Habit, archived: boolean): Habit {
  if (!archived && !canActivateHabit(context)) throw new HabitLimitError();
  return commitHabit(context, { ...habit, archived });
}

/** Deletes the habit with its logs and blocks, and removes it from every score that counted it. */
export function deleteHabit(context: AppContext, habit: Habit): void {
  const { firstDate } = getEnclosingRange([
    ...habit.schedules.map(({ startDate }) => shiftDate(startDate, -CORRECTION_DAY_COUNT)),
    getToday(context),
  ]);
  commitHistoryChange(context, firstDate, () =>
    habitRepository.deleteById(context.database, habit.id),
  );
}

/** Ticks, skips or reopens the habit on `date`, together with its block. */
export function setHabitStatus(
  context: AppContext,
  habit: Habit,
  date: LocalDate,
  status: BlockStatus,
): void {
  const ageDays = countDaysBetween(date, getToday(context));
  if (ageDays < 0 || ageDays > CORRECTION_DAY_COUNT) {
    throw new RangeError(`date ${date} is outside the last ${CORRECTION_DAY_COUNT} days`);
  }
  if (!findEditableHabit(context, habit.id)) throw new HabitLimitError();
  commitChanges(context, () => {
    writeHabitLog(context, habit.id, date, status);
    for (const block of listHabitBlocks(context, habit, getSingleDateRange(date))) {
      blockRepository.save(context.database, { ...block, ...toStatusFields(status) });
    }
    recalculateScoresOf(context, [{ date }]);
  });
}
