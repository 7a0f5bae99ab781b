import { blockRepository } from '@Database/Repositories/blockRepository';
import { dayPlanRepository } from '@Database/Repositories/dayPlanRepository';
import { habitRepository } from '@Database/Repositories/habitRepository';
import { routineRepository } from '@Database/Repositories/routineRepository';
import { taskRepository } from '@Database/Repositories/taskRepository';
import type { Block } from '@Domain/Plan/block';
import type { PlanEdit, PlanState } from '@Domain/Plan/dayPlan';
import {
  type DateRange,
  getEnclosingRange,
  type LocalDate,
  padRange,
} from '@Domain/Time/localDate';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getUpcomingRange } from '@UseCases/Day/currentDay';
import { recalculateScores } from '@UseCases/Scores/recalculateScores';
import { differenceBy, isEqual } from 'es-toolkit';

import { replaceBlocks } from './writeBlocks';

export class StaleEditError extends Error {
  constructor({ firstDate, lastDate }: DateRange) {
    super(`The plan from ${firstDate} to ${lastDate} changed after the edit`);
  }
}

function readPlanState({ database }: AppContext, range: DateRange): PlanState {
  return {
    blocks: blockRepository.listInRange(database, range),
    dayPlans: dayPlanRepository.listInRange(database, range),
    routines: routineRepository.listAll(database),
  };
}

/** Runs `write` inside the caller's transaction. It may change `dates` and any later date. */
export function capturePlanEdit(
  context: AppContext,
  dates: LocalDate[],
  write: () => void,
): PlanEdit {
  const range = padRange(getEnclosingRange([...dates, getUpcomingRange(context).lastDate]), 1);
  const before = readPlanState(context, range);
  write();
  return { range, before, after: readPlanState(context, range) };
}

export function commitPlanEdit(
  context: AppContext,
  dates: LocalDate[],
  write: () => void,
): PlanEdit {
  return commitChanges(context, () => capturePlanEdit(context, dates, write));
}

export function canUndoPlanEdit(context: AppContext, edit: PlanEdit): boolean {
  return isEqual(readPlanState(context, edit.range), edit.after);
}

function hasDeletedOwner({ database }: AppContext, { taskId, habitId }: Block): boolean {
  return (
    (taskId !== null && taskRepository.findById(database, taskId) === null) ||
    (habitId !== null && habitRepository.findById(database, habitId) === null)
  );
}

/** Runs inside the caller's transaction. Throws `StaleEditError` rather than lose a later change. */
export function revertPlanEdit(context: AppContext, edit: PlanEdit): void {
  if (!canUndoPlanEdit(context, edit)) throw new StaleEditError(edit.range);
  const { database } = context;
  const { before, after } = edit;
  before.routines.forEach((routine) => routineRepository.save(database, routine));
  replaceBlocks(
    context,
    after.blocks,
    before.blocks.filter((block) => !hasDeletedOwner(context, block)),
  );
  differenceBy(after.routines, before.routines, ({ id }) => id).forEach(({ id }) =>
    routineRepository.deleteById(database, id),
  );
  after.dayPlans.forEach(({ date }) => dayPlanRepository.deleteByDate(database, date));
  before.dayPlans.forEach((dayPlan) => dayPlanRepository.save(database, dayPlan));
  if (!isEqual(before.routines, after.routines)) recalculateScores(context, edit.range);
}

export function undoPlanEdit(context: AppContext, edit: PlanEdit): void {
  commitChanges(context, () => revertPlanEdit(context, edit));
}
