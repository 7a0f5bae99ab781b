import {
  type Block,
  getDurationMin,
  getMinuteInterval,
  isOpen,
  isWorkType,
  toMinuteInterval,
} from '@Domain/Plan/block';
import { type DaySchedule, hasCollision } from '@Domain/Plan/placeBlock';
import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { isWorkDay, type Settings } from '@Domain/Settings/settings';
import { countMinutesBetween } from '@Domain/Time/clockTime';
import { type DayFrame, getWakingInterval, resolveClockTime } from '@Domain/Time/dayFrame';
import {
  getLength,
  hasOverlap,
  intersectIntervals,
  type Interval,
  subtractIntervals,
} from '@Domain/Time/interval';
import { ceilToStep } from '@Domain/Time/rounding';
import { toDayMinute, toInstantMs } from '@Domain/Time/timeZone';
import { DAY_MIN, MINUTE_MS } from '@Domain/Time/units';
import { partition, range, sortBy } from 'es-toolkit';

import { assessReadiness, type Readiness } from './readiness';
import type { RebuildInput } from './rebuildInput';

/** A rebuild's input with the facts that every step needs. Intervals are minutes of the frame. */
export interface PlanningDay extends RebuildInput {
  readiness: Readiness;
  /** From now, or from waking, until bedtime. */
  horizon: Interval;
  /** Null on a day off. */
  workHours: Interval | null;
  fixedBlocks: Block[];
  fixedIntervals: Interval[];
  /** The user's unlocked blocks, which may move but are never deleted. */
  movableBlocks: Block[];
  /** The generated blocks that the rebuild replaces. */
  replacedBlocks: Block[];
}

function getWorkHours(settings: Settings, frame: DayFrame): Interval | null {
  if (!isWorkDay(settings, frame.date)) return null;
  const lengthMin = countMinutesBetween(settings.workStartTime, settings.workEndTime);
  const clipShift = (start: number) =>
    intersectIntervals({ start, end: start + lengthMin }, getWakingInterval(frame));
  const startMin = resolveClockTime(frame, settings.workStartTime);
  const [shift, previousShift] = [clipShift(startMin), clipShift(startMin - DAY_MIN)];
  return getLength(previousShift) > getLength(shift) ? previousShift : shift;
}

/** Returns the slots that a clock change skips or stretches. Nothing is planned in them. */
function listClockChangeSlots(frame: DayFrame, horizon: Interval): Interval[] {
  const hasTrueLength = ({ start, end }: Interval) =>
    toDayMinute(frame, toInstantMs(frame, start)) === start &&
    toInstantMs(frame, end) - toInstantMs(frame, start) === (end - start) * MINUTE_MS;
  if (hasTrueLength(horizon)) return [];
  return range(horizon.start, horizon.end, SLOT_MIN)
    .map((start) => ({ start, end: start + SLOT_MIN }))
    .filter((slot) => !hasTrueLength(slot));
}

export function listOccupiedIntervals({
  frame,
  blocks,
  adjacentBlocks,
  events,
}: DaySchedule): Interval[] {
  return [
    ...[...blocks, ...adjacentBlocks].map((block) => getMinuteInterval(frame, block)),
    ...events.map(({ startMs, endMs }) => toMinuteInterval(frame, { start: startMs, end: endMs })),
  ];
}

function isFixed(block: Block, { events, nowMs }: RebuildInput): boolean {
  if (hasCollision(block, events, nowMs)) return false;
  return (
    block.locked || block.routineId !== null || !isOpen(block) || Date.parse(block.start) < nowMs
  );
}

/**
 * The solver cannot leave a block outside the horizon or off the slot grid, and would move it for
 * no reason. Such a block stays unless it collides. Work inside the horizon follows energy anyway.
 */
function keepsOwnTime(
  frame: DayFrame,
  horizon: Interval,
  occupied: Interval[],
  block: Block,
): boolean {
  const interval = getMinuteInterval(frame, block);
  if (block.requestedStart !== null || occupied.some((other) => hasOverlap(other, interval)))
    return false;
  if (interval.start < horizon.start || interval.end > horizon.end) return true;
  return !isWorkType(block.type) && interval.start % SLOT_MIN !== 0;
}

export function createPlanningDay(input: RebuildInput): PlanningDay {
  const { frame, nowMs } = input;
  const [fixedBlocks, unfixedBlocks] = partition(input.blocks, (block) => isFixed(block, input));
  const [userBlocks, replacedBlocks] = partition(unfixedBlocks, ({ source }) => source === 'user');
  const horizon = {
    start: ceilToStep(Math.max(frame.wakeMin, toDayMinute(frame, nowMs)), SLOT_MIN),
    end: frame.bedtimeMin,
  };
  // During the repeated hour of a clock change, later wall-clock minutes can resolve to the past.
  while (toInstantMs(frame, horizon.start) < nowMs) horizon.start += SLOT_MIN;
  const occupied = listOccupiedIntervals({ ...input, blocks: fixedBlocks });
  const [stationaryBlocks, movableBlocks] = partition(
    userBlocks,
    (block) => input.keepsUserBlocks || keepsOwnTime(frame, horizon, occupied, block),
  );
  return {
    ...input,
    readiness: assessReadiness(input.recovery),
    horizon,
    workHours: getWorkHours(input.settings, frame),
    fixedBlocks: [...fixedBlocks, ...stationaryBlocks],
    fixedIntervals: [
      ...occupied,
      ...stationaryBlocks.map((block) => getMinuteInterval(frame, block)),
      ...listClockChangeSlots(frame, horizon),
    ],
    movableBlocks: sortBy(movableBlocks, [(block) => block.requestedStart ?? block.start, 'id']),
    replacedBlocks,
  };
}

/** Returns the time that the user chose for `block`, which no rebuild changes. */
export function getRequestedInterval(frame: DayFrame, block: Block): Interval {
  const start = toDayMinute(frame, Date.parse(block.requestedStart ?? block.start));
  return { start, end: start + getDurationMin(block) };
}

/** Returns the free parts of `window`, each starting on the slot grid. */
export function listGaps(
  day: PlanningDay,
  window: Interval,
  reserved: Interval[] = [],
): Interval[] {
  return subtractIntervals(intersectIntervals(window, day.horizon), [
    ...day.fixedIntervals,
    ...reserved,
  ])
    .map(({ start, end }) => ({ start: ceilToStep(start, SLOT_MIN), end }))
    .filter((gap) => getLength(gap) > 0);
}

export function getLongestGapMin(gaps: Interval[]): number {
  return Math.max(0, ...gaps.map(getLength));
}
