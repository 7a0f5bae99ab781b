import { taskRepository } from '@Database/Repositories/taskRepository';
import { type Block, getDurationMin, isOpen, isWorkType } from '@Domain/Plan/block';
import { getCarryOverDate } from '@Domain/Tasks/getCarryOverDate';
import {
  getTaskDefaults,
  MAX_TASK_MIN,
  MIN_TASK_MIN,
  type Task,
  type TaskInput,
} from '@Domain/Tasks/task';
import { type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { type AppContext, commitChanges } from '@UseCases/context';
import { commitPlanEdit, revertPlanEdit } from '@UseCases/Plan/planEdit';
import { listUnplacedTasks } from '@UseCases/Plan/readTimeline';
import { readFirstPlannableDate, writeRebuiltDay } from '@UseCases/Plan/rebuildDay';
import { replaceBlocks } from '@UseCases/Plan/writeBlocks';
import { readSettings } from '@UseCases/Settings/readSettings';
import { createTask, writeTask } from '@UseCases/Tasks/editTasks';
import { clamp, uniq } from 'es-toolkit';

/** Tasks and the user's own work carry over. Appointments, routines and suggestions do not. */
export function canCarryOver(block: Block): boolean {
  if (!isOpen(block) || block.replanned || block.routineId !== null) return false;
  return (
    block.taskId !== null ||
    (block.source === 'user' && block.titleKey === null && isWorkType(block.type))
  );
}

/** The blocks stay as skipped, so the day's Integrity is not improved by moving work away. */
function skipBlocks(context: AppContext, blocks: Block[]): void {
  replaceBlocks(
    context,
    blocks,
    blocks.map((block) => ({ ...block, skipped: true })),
  );
}

function findTask(context: AppContext, { taskId }: Block): Task | null {
  return taskId === null ? null : taskRepository.findById(context.database, taskId);
}

function toTaskInput(context: AppContext, block: Block): TaskInput {
  return {
    ...getTaskDefaults(readSettings(context), block.date),
    title: block.title,
    demand: block.demand,
    durationMin: clamp(Math.round(getDurationMin(block)), MIN_TASK_MIN, MAX_TASK_MIN),
  };
}

function readCarryOverDate(context: AppContext, block: Block): LocalDate {
  const firstPlannableDate = readFirstPlannableDate(context);
  return getCarryOverDate(
    findTask(context, block) ?? toTaskInput(context, block),
    readSettings(context),
    block.date < firstPlannableDate ? firstPlannableDate : shiftDate(block.date, 1),
  );
}

/** Skips `blocks`, stores `tasks` and rebuilds `rebuiltDates`. Returns what `undoCarryOver` needs. */
function commitCarryOver(
  context: AppContext,
  blocks: Block[],
  tasks: Task[],
  rebuiltDates: LocalDate[],
) {
  const taskChanges = tasks.map(({ id }) => ({
    id,
    previous: taskRepository.findById(context.database, id),
  }));
  const edit = commitPlanEdit(context, [...blocks.map(({ date }) => date), ...rebuiltDates], () => {
    skipBlocks(context, blocks);
    tasks.forEach((task) => writeTask(context, task));
    rebuiltDates.forEach((date) => writeRebuiltDay(context, date));
  });
  return { edit, taskChanges };
}

export type CarryOverChange = ReturnType<typeof commitCarryOver>;

/** Lists the dates that `carryOverBlocks` would rebuild, in order. */
export function listCarryOverDates(context: AppContext, blocks: Block[]): LocalDate[] {
  return uniq(blocks.map((block) => readCarryOverDate(context, block))).sort();
}

/** Postpones the work of `blocks` as tasks and rebuilds their dates. */
export function carryOverBlocks(context: AppContext, blocks: Block[]) {
  const dates = listCarryOverDates(context, blocks);
  const tasks = blocks.map((block) => ({
    ...(findTask(context, block) ?? createTask(context, toTaskInput(context, block))),
    earliestDate: readCarryOverDate(context, block),
  }));
  const change = commitCarryOver(context, blocks, tasks, dates);
  const unplacedTasks = dates.flatMap((date) =>
    listUnplacedTasks(context, date).filter(({ task }) =>
      tasks.some(({ id, earliestDate }) => id === task.id && earliestDate === date),
    ),
  );
  return { dates, unplacedCount: unplacedTasks.length, change };
}

export function returnBlocksToTasks(context: AppContext, blocks: Block[]): CarryOverChange {
  const tasks = blocks
    .filter(({ taskId }) => taskId === null)
    .map((block) => createTask(context, toTaskInput(context, block)));
  return commitCarryOver(context, blocks, tasks, []);
}

export function undoCarryOver(context: AppContext, { edit, taskChanges }: CarryOverChange): void {
  const { database } = context;
  commitChanges(context, () => {
    revertPlanEdit(context, edit);
    for (const { id, previous } of taskChanges) {
      const current = taskRepository.findById(database, id);
      if (previous === null) taskRepository.deleteById(database, id);
      else if (current)
        taskRepository.save(database, { ...current, earliestDate: previous.earliestDate });
    }
  });
}
