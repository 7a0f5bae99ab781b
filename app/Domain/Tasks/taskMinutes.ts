import { type Block, createBlockTimes, getDurationMin, hasEnded, isOpen } from '@Domain/Plan/block';
import { partition, sortBy, sumBy } from 'es-toolkit';

import { MIN_TASK_MIN, type Task } from './task';

/** Returns the task's minutes that `blocks` do not cover. A remainder too short to plan is 0. */
export function countUncoveredMin(task: Task, blocks: Block[]): number {
  const uncoveredMin = task.durationMin - sumBy(blocks, getDurationMin);
  return uncoveredMin < MIN_TASK_MIN ? 0 : uncoveredMin;
}

export function countRemainingMin(task: Task, taskBlocks: Block[]): number {
  return countUncoveredMin(
    task,
    taskBlocks.filter(({ done }) => done),
  );
}

/**
 * Returns `taskBlocks` without the generated minutes after `fromMs` that the task no longer needs.
 * The latest blocks are shortened or dropped first.
 */
export function trimSurplusBlocks(task: Task, taskBlocks: Block[], fromMs: number): Block[] {
  const isAhead = (block: Block) => isOpen(block) && !hasEnded(block, fromMs);
  const [generated, kept] = partition(
    taskBlocks,
    (block) => isAhead(block) && block.source === 'generated' && !block.locked,
  );
  for (const block of sortBy(generated, ['start'])) {
    const neededMin = countUncoveredMin(
      task,
      kept.filter((other) => other.done || isAhead(other)),
    );
    const durationMin = Math.min(neededMin, getDurationMin(block));
    if (durationMin > 0)
      kept.push({ ...block, ...createBlockTimes(Date.parse(block.start), durationMin) });
  }
  return kept;
}
