import { blockRepository } from '@Database/Repositories/blockRepository';
import { taskRepository } from '@Database/Repositories/taskRepository';
import { isOpen } from '@Domain/Plan/block';
import type { Task } from '@Domain/Tasks/task';
import { countRemainingMin } from '@Domain/Tasks/taskMinutes';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getNowTimestamp, getToday } from '@UseCases/Day/currentDay';
import { replaceBlocks } from '@UseCases/Plan/writeBlocks';

/** Ticks the task's blocks of today and removes those of later dates. */
export function completeTask(context: AppContext, task: Task): void {
  const today = getToday(context);
  const openBlocks = blockRepository
    .listByTask(context.database, task.id)
    .filter((block) => block.date >= today && isOpen(block) && !block.replanned);
  const tickedBlocks = openBlocks
    .filter(({ date }) => date === today)
    .map((block) => ({ ...block, done: true }));
  commitChanges(context, () => {
    replaceBlocks(context, openBlocks, tickedBlocks);
    taskRepository.save(context.database, { ...task, completedAt: getNowTimestamp(context) });
  });
}

/** Unticks today's blocks, or else the last block if no minutes would remain to plan. */
export function reopenTask(context: AppContext, task: Task): void {
  const today = getToday(context);
  const doneBlocks = blockRepository
    .listByTask(context.database, task.id)
    .filter(({ done }) => done);
  const recentBlocks = doneBlocks.filter(({ date }) => date >= today);
  const mustUntickLast = recentBlocks.length === 0 && countRemainingMin(task, doneBlocks) === 0;
  const blocks = mustUntickLast ? doneBlocks.slice(-1) : recentBlocks;
  commitChanges(context, () => {
    replaceBlocks(
      context,
      blocks,
      blocks.map((block) => ({ ...block, done: false })),
    );
    taskRepository.save(context.database, { ...task, completedAt: null });
  });
}
