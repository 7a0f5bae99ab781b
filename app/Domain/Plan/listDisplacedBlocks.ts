import { hasOverlap } from '@Domain/Time/interval';
import { difference } from 'es-toolkit';

import { type Block, getIntervalMs, getMinuteInterval, isOpen } from './block';
import { type DaySchedule, placeBlock } from './placeBlock';

function isReplaceable(block: Block): boolean {
  return block.source === 'generated' && isOpen(block) && !block.locked;
}

function canShiftBlocks(saved: Block, schedule: DaySchedule): boolean {
  const { frame } = schedule;
  const placement = placeBlock(saved, schedule);
  if (placement.obstacle) return false;
  return placement.shiftedBlocks
    .filter(isReplaceable)
    .every((block) => getMinuteInterval(frame, block).end <= frame.bedtimeMin);
}

/**
 * Lists the generated blocks to remove before `saved` is placed, because shifting them would be
 * refused or would pass bedtime. An obstacle that remains without them is the user's own.
 */
export function listDisplacedBlocks(saved: Block, schedule: DaySchedule): Block[] {
  if (canShiftBlocks(saved, schedule)) return [];
  const { frame, blocks, adjacentBlocks } = schedule;
  const replaceableBlocks = [...blocks, ...adjacentBlocks].filter(
    (block) => block.id !== saved.id && isReplaceable(block),
  );
  const placement = placeBlock(saved, {
    frame,
    blocks: difference(blocks, replaceableBlocks),
    adjacentBlocks: difference(adjacentBlocks, replaceableBlocks),
    events: [],
  });
  if (placement.obstacle) return replaceableBlocks;
  const occupiedIntervals = [saved, ...placement.shiftedBlocks].map(getIntervalMs);
  return replaceableBlocks.filter((block) =>
    occupiedIntervals.some((interval) => hasOverlap(interval, getIntervalMs(block))),
  );
}
