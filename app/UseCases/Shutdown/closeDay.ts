import { taskRepository } from '@Database/Repositories/taskRepository';
import { type Block, getDurationMin, isOpen, isWorkType } from '@Domain/Plan/block';
import { MAX_TASK_MIN, MIN_TASK_MIN, TASK_DEFAULTS } from '@Domain/Tasks/task';
import { type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { HOUR_MIN } from '@Domain/Time/units';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getDayFrame, getNowMin } from '@UseCases/Day/currentDay';
import { writeBlockCopy } from '@UseCases/Plan/copyBlock';
import { replaceBlocks } from '@UseCases/Plan/writeBlocks';
import { createTask } from '@UseCases/Tasks/editTasks';
import { clamp } from 'es-toolkit';

/** Returns yesterday in the small hours, when the day to close is the one that has just ended. */
export function getShutdownDate(context: AppContext): LocalDate {
  const frame = getDayFrame(context);
  return getNowMin(context) < frame.wakeMin - 3 * HOUR_MIN ? shiftDate(frame.date, -1) : frame.date;
}

/** Tasks and the user's own work carry over. Appointments, routines and suggestions do not. */
export function canCarryOver(block: Block): boolean {
  if (!isOpen(block) || block.replanned || block.routineId !== null) return false;
  return (
    block.taskId !== null ||
    (block.source === 'user' && block.titleKey === null && isWorkType(block.type))
  );
}

function skipBlocks(context: AppContext, blocks: Block[]): void {
  replaceBlocks(
    context,
    blocks,
    blocks.map((block) => ({ ...block, skipped: true })),
  );
}

/** The originals stay as skipped, so the day's Integrity is not improved by moving work away. */
export function sendBlocksToTomorrow(context: AppContext, blocks: Block[]): void {
  commitChanges(context, () => {
    skipBlocks(context, blocks);
    blocks.forEach((block) =>
      writeBlockCopy(context, { ...block, locked: false }, shiftDate(block.date, 1)),
    );
  });
}

export function returnBlocksToTasks(context: AppContext, blocks: Block[]): void {
  commitChanges(context, () => {
    skipBlocks(context, blocks);
    for (const block of blocks.filter(({ taskId }) => taskId === null)) {
      const durationMin = clamp(Math.round(getDurationMin(block)), MIN_TASK_MIN, MAX_TASK_MIN);
      const input = { ...TASK_DEFAULTS, title: block.title, demand: block.demand, durationMin };
      taskRepository.save(context.database, createTask(context, input));
    }
  });
}
