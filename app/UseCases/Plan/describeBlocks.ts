import { taskRepository } from '@Database/Repositories/taskRepository';
import { type Block, getMinuteInterval, hasEnded, isMissed, isOpen } from '@Domain/Plan/block';
import type { DayFrame } from '@Domain/Time/dayFrame';
import type { Interval } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';

/** A block with what screens show beside it. */
export interface BlockView {
  block: Block;
  /** Minutes of the day frame. */
  interval: Interval;
  hasEnded: boolean;
  isMissed: boolean;
  /** Set when the task has several blocks on the date. `number` starts at 1. */
  part: { number: number; count: number } | null;
  /** Set when the block is open and its task is due on or before the date. */
  dueDate: LocalDate | null;
  isToday: boolean;
}

/** `blocks` are those of `frame`, in time order. */
export function describeBlocks(context: AppContext, frame: DayFrame, blocks: Block[]): BlockView[] {
  const nowMs = context.clock.getNowMs();
  const isToday = frame.date === getToday(context);
  return blocks.map((block) => {
    const dueDate =
      isOpen(block) &&
      block.taskId &&
      taskRepository.findById(context.database, block.taskId)?.dueDate;
    const parts = blocks.filter(
      ({ taskId, replanned }) => taskId !== null && taskId === block.taskId && !replanned,
    );
    return {
      block,
      interval: getMinuteInterval(frame, block),
      hasEnded: hasEnded(block, nowMs),
      isMissed: isMissed(block, nowMs),
      isToday,
      part:
        parts.length > 1 && !block.replanned
          ? { number: parts.indexOf(block) + 1, count: parts.length }
          : null,
      dueDate: dueDate && dueDate <= frame.date ? dueDate : null,
    };
  });
}
