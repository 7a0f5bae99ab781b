import { blockRepository } from '@Database/Repositories/blockRepository';
import { taskRepository } from '@Database/Repositories/taskRepository';
import { type Block, getIntervalMs } from '@Domain/Plan/block';
import type { Task } from '@Domain/Tasks/task';
import { hasOverlap } from '@Domain/Time/interval';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { readSchedule } from '@UseCases/Plan/readSchedule';
import { replaceBlocks } from '@UseCases/Plan/writeBlocks';
import { recalculateScoresOf } from '@UseCases/Scores/recalculateScores';

interface DeletedTask {
  task: Task;
  blocks: Block[];
}

/** Ticked blocks and those of past dates stay as history. Returns what `restoreTask` needs. */
export function deleteTask(context: AppContext, task: Task): DeletedTask {
  const today = getToday(context);
  const blocks = blockRepository.listByTask(context.database, task.id);
  commitChanges(context, () => {
    replaceBlocks(
      context,
      blocks.filter(({ date, done }) => date >= today && !done),
      [],
    );
    taskRepository.deleteById(context.database, task.id);
  });
  return { task, blocks };
}

function isTimeFree(context: AppContext, block: Block): boolean {
  const { blocks, adjacentBlocks } = readSchedule(context, block.date);
  return ![...blocks, ...adjacentBlocks].some(
    (other) => other.id !== block.id && hasOverlap(getIntervalMs(other), getIntervalMs(block)),
  );
}

export function restoreTask(context: AppContext, { task, blocks }: DeletedTask): void {
  const restoredBlocks = blocks.filter((block) => isTimeFree(context, block));
  commitChanges(context, () => {
    taskRepository.save(context.database, task);
    restoredBlocks.forEach((block) => blockRepository.save(context.database, block));
    recalculateScoresOf(context, restoredBlocks);
  });
}
