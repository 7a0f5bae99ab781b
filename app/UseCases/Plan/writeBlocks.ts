import { blockRepository } from '@Database/Repositories/blockRepository';
import { taskRepository } from '@Database/Repositories/taskRepository';
import { type Block, getDurationMin, hasLaterWork } from '@Domain/Plan/block';
import { type DaySchedule, type Obstacle, placeBlock } from '@Domain/Plan/placeBlock';
import { countRemainingMin, trimSurplusBlocks } from '@Domain/Tasks/taskMinutes';
import { getSingleDateRange, type LocalDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getNowTimestamp } from '@UseCases/Day/currentDay';
import { recalculateScoresOf } from '@UseCases/Scores/recalculateScores';
import { differenceBy, differenceWith, isEqual, sumBy, uniq } from 'es-toolkit';

// The functions of this module are steps of a use case and run inside its transaction.

export class PlacementError extends Error {
  constructor(readonly obstacle: Obstacle) {
    super(`Block placement was refused by an obstacle of kind ${obstacle.kind}`);
  }
}

export function listTaskIds(blocks: Block[]): string[] {
  return uniq(blocks.flatMap(({ taskId }) => taskId ?? []));
}

function sumDoneMin(blocks: Block[], taskId: string): number {
  return sumBy(
    blocks.filter((block) => block.done && block.taskId === taskId),
    getDurationMin,
  );
}

/**
 * A task is complete when its ticked blocks cover its minutes. One that the user completed with
 * fewer minutes stays complete unless `canReopen` is set.
 */
export function syncTaskCompletion(context: AppContext, taskId: string, canReopen = false): void {
  const task = taskRepository.findById(context.database, taskId);
  if (task === null || (task.completedAt !== null && !canReopen)) return;
  const isComplete =
    countRemainingMin(task, blockRepository.listByTask(context.database, taskId)) === 0;
  const completedAt = isComplete ? (task.completedAt ?? getNowTimestamp(context)) : null;
  if (completedAt !== task.completedAt)
    taskRepository.save(context.database, { ...task, completedAt });
}

/** A missed block whose replacement is gone counts as missed again. */
function clearStaleReplannedFlags({ database }: AppContext, date: LocalDate): void {
  const blocks = blockRepository.listInRange(database, getSingleDateRange(date));
  blocks
    .filter((block) => block.replanned && !hasLaterWork(block, blocks))
    .forEach((block) => blockRepository.save(database, { ...block, replanned: false }));
}

/** Replaces `before` with `after`, and updates the task completion and the scores that depend on them. */
export function replaceBlocks(context: AppContext, before: Block[], after: Block[]): void {
  const isUnchanged = (first: Block, second: Block) =>
    first.id === second.id && isEqual(first, second);
  const removed = differenceWith(before, after, isUnchanged);
  const added = differenceWith(after, before, isUnchanged);
  differenceBy(removed, added, ({ id }) => id).forEach(({ id }) =>
    blockRepository.deleteById(context.database, id),
  );
  added.forEach((block) => blockRepository.save(context.database, block));
  uniq(removed.map(({ date }) => date)).forEach((date) => clearStaleReplannedFlags(context, date));

  const changed = [...removed, ...added];
  for (const taskId of listTaskIds(changed.filter(({ done }) => done))) {
    const canReopen = sumDoneMin(added, taskId) < sumDoneMin(removed, taskId);
    syncTaskCompletion(context, taskId, canReopen);
  }
  recalculateScoresOf(context, changed);
}

/** Removes the task's generated minutes after `fromMs` that it no longer needs. */
export function trimTaskBlocks(
  context: AppContext,
  taskId: string | null,
  fromMs = context.clock.getNowMs(),
): void {
  const task = taskId === null ? null : taskRepository.findById(context.database, taskId);
  if (task === null) return;
  const blocks = blockRepository.listByTask(context.database, task.id);
  replaceBlocks(context, blocks, trimSurplusBlocks(task, blocks, fromMs));
}

/** Returns the blocks that shift to make room for `block`. Throws `PlacementError` when refused. */
export function requireRoom(block: Block, schedule: DaySchedule): Block[] {
  const placement = placeBlock(block, schedule);
  if (placement.obstacle) throw new PlacementError(placement.obstacle);
  return placement.shiftedBlocks;
}
