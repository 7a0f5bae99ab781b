import { blockRepository } from '@Database/Repositories/blockRepository';
import { taskRepository } from '@Database/Repositories/taskRepository';
import { type Block, hasEnded, isOpen } from '@Domain/Plan/block';
import type { Task } from '@Domain/Tasks/task';
import { countRemainingMin } from '@Domain/Tasks/taskMinutes';
import { getTaskGroup, sortTasks, TASK_GROUPS } from '@Domain/Tasks/taskOrder';
import { ALL_DATES } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { groupBy, sortBy } from 'es-toolkit';

const COMPLETED_TASK_LIMIT = 30;

export interface TaskView {
  task: Task;
  remainingMin: number;
  nextBlock: Block | null;
}

export function countOpenTasks(context: AppContext): number {
  return taskRepository.countOpen(context.database);
}

/** Returns the non-empty groups in display order. */
export function readTaskGroups(context: AppContext) {
  const { database } = context;
  const nowMs = context.clock.getNowMs();
  const today = getToday(context);
  const blocksByTask = groupBy(blockRepository.listByOpenTasks(database), ({ taskId }) =>
    String(taskId),
  );
  const tasks = [
    ...sortTasks(taskRepository.listOpen(database)),
    ...taskRepository.listLatestCompleted(database, COMPLETED_TASK_LIMIT),
  ];
  const views = tasks.map((task): TaskView => {
    const blocks = blocksByTask[task.id] ?? [];
    const nextBlock = blocks.find((block) => isOpen(block) && !hasEnded(block, nowMs)) ?? null;
    return { task, remainingMin: countRemainingMin(task, blocks), nextBlock };
  });
  // Planned tasks come first, in the order of their blocks.
  const orderedViews = sortBy(views, [({ nextBlock }) => nextBlock?.start ?? ALL_DATES.lastDate]);
  const viewsByGroup = groupBy(orderedViews, ({ task, nextBlock }) =>
    getTaskGroup(task, nextBlock?.date ?? null, today),
  );
  return TASK_GROUPS.filter((group) => group in viewsByGroup).map((group) => ({
    group,
    data: viewsByGroup[group],
  }));
}
