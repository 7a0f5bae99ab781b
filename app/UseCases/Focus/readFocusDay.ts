import { MAX_FOCUS_MIN, MIN_FOCUS_MIN } from '@Domain/Focus/focusSession';
import { type Block, getIntervalMs, hasEnded, isOpen, isWorkType } from '@Domain/Plan/block';
import { sumFocusMin } from '@Domain/Scores/integrity';
import { MINUTE_MS } from '@Domain/Time/units';
import type { AppContext } from '@UseCases/context';
import { describeBlocks } from '@UseCases/Plan/describeBlocks';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { clamp } from 'es-toolkit';

export function canFocusOn(block: Block): boolean {
  return isOpen(block) && !block.replanned && (isWorkType(block.type) || block.type === 'custom');
}

/** Returns the rest of a running block, or the whole of any other, within the limits of a session. */
export function getBlockFocusMin(context: AppContext, block: Block): number {
  const nowMs = context.clock.getNowMs();
  const { start, end } = getIntervalMs(block);
  const fromMs = hasEnded(block, nowMs) ? start : Math.max(start, nowMs);
  return clamp(Math.ceil((end - fromMs) / MINUTE_MS), MIN_FOCUS_MIN, MAX_FOCUS_MIN);
}

export function readFocusDay(context: AppContext) {
  const day = readDayRecords(context);
  return {
    focusMin: sumFocusMin(day),
    targetMin: day.goals.focusTargetMin,
    blockViews: describeBlocks(context, day.frame, day.blocks).filter(
      (view) => canFocusOn(view.block) && !view.hasEnded,
    ),
    sessions: day.focusSessions.map((session) => ({
      session,
      block: day.blocks.find(({ id }) => id === session.blockId),
    })),
  };
}
