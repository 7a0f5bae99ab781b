import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { type DayFrame, getFrameIntervalMs } from '@Domain/Time/dayFrame';
import { containsPoint, hasOverlap } from '@Domain/Time/interval';
import { sortBy } from 'es-toolkit';

import {
  type Block,
  createBlockTimes,
  getDurationMin,
  getIntervalMs,
  hasEnded,
  isOpen,
} from './block';

export type Obstacle =
  | { kind: 'lockedBlock' | 'doneBlock' | 'otherDayBlock'; block: Block }
  | { kind: 'calendarEvent'; event: CalendarEvent }
  | { kind: 'endOfDay' };

type BlockPlacement = { obstacle: Obstacle } | { obstacle: null; shiftedBlocks: Block[] };

/** Everything that occupies time in and around one day. */
export interface DaySchedule {
  frame: DayFrame;
  blocks: Block[];
  /** The blocks of the previous and the next date, since a block may cross the day boundary. */
  adjacentBlocks: Block[];
  events: CalendarEvent[];
}

function findCollidingEvent(block: Block, events: CalendarEvent[]): CalendarEvent | undefined {
  const interval = getIntervalMs(block);
  return events.find(({ startMs, endMs }) => hasOverlap(interval, { start: startMs, end: endMs }));
}

/** Whether a rebuild should move `block`, even while it runs, away from an unfinished event. */
export function hasCollision(block: Block, events: CalendarEvent[], nowMs: number): boolean {
  if (block.locked || block.routineId !== null || !isOpen(block) || hasEnded(block, nowMs))
    return false;
  const remainingEvents = events.filter(({ endMs }) => endMs > nowMs);
  return findCollidingEvent(block, remainingEvents) !== undefined;
}

export function listCollidingBlocks(
  blocks: Block[],
  events: CalendarEvent[],
  nowMs: number,
): Block[] {
  return blocks.filter((block) => hasCollision(block, events, nowMs));
}

function findShiftObstacle(block: Block, frame: DayFrame): Obstacle | null {
  if (block.locked) return { kind: 'lockedBlock', block };
  if (block.done) return { kind: 'doneBlock', block };
  return block.date === frame.date ? null : { kind: 'otherDayBlock', block };
}

/** Makes room for `placed`: the blocks that it overlaps shift later, in a chain, by the least amount. */
export function placeBlock(
  placed: Block,
  { frame, blocks, adjacentBlocks, events }: DaySchedule,
): BlockPlacement {
  const dayMs = getFrameIntervalMs(frame);
  const occupiedMs = getIntervalMs(placed);
  if (!containsPoint(dayMs, occupiedMs.start)) return { obstacle: { kind: 'endOfDay' } };

  const shiftedBlocks: Block[] = [];
  for (const block of sortBy([...blocks, ...adjacentBlocks], ['start'])) {
    if (block.id === placed.id || !hasOverlap(getIntervalMs(block), occupiedMs)) continue;
    const obstacle = findShiftObstacle(block, frame);
    if (obstacle) return { obstacle };
    const times = createBlockTimes(occupiedMs.end, getDurationMin(block));
    occupiedMs.end = Date.parse(times.end);
    if (occupiedMs.end > dayMs.end) return { obstacle: { kind: 'endOfDay' } };
    shiftedBlocks.push({ ...block, ...times, placementReason: 'movedToFit', requestedStart: null });
  }

  for (const block of [placed, ...shiftedBlocks]) {
    const event = findCollidingEvent(block, events);
    if (event) return { obstacle: { kind: 'calendarEvent', event } };
  }
  return { obstacle: null, shiftedBlocks };
}
