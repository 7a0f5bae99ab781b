import type { Interval } from '@Domain/Time/interval';
import {
  type DateRange,
  getSingleDateRange,
  type LocalDate,
  padRange,
} from '@Domain/Time/localDate';
import { toDayMinute, toTimestamp, type ZonedDate } from '@Domain/Time/timeZone';
import { MINUTE_MS } from '@Domain/Time/units';
import {
  idSchema,
  localDateSchema,
  reportRule,
  timestampSchema,
  titleSchema,
} from '@Domain/Validation/fields';
import * as z from 'zod';

import { type Demand, DEMANDS } from './demand';

/** The plan covers this many days before and after today. */
export const PLAN_DAY_RADIUS = 7;

export const BLOCK_TYPES = ['deep', 'shallow', 'rest', 'move', 'meal', 'custom'] as const;
export type BlockType = (typeof BLOCK_TYPES)[number];

/** The values that a new block of each type starts with. */
export const BLOCK_TYPE_DEFAULTS: Record<BlockType, { demand: Demand; locked: boolean }> = {
  deep: { demand: 'high', locked: false },
  shallow: { demand: 'med', locked: false },
  rest: { demand: 'low', locked: false },
  move: { demand: 'med', locked: false },
  meal: { demand: 'low', locked: true },
  custom: { demand: 'med', locked: true },
};

const titleKeySchema = z.enum([
  'lunch',
  'dinner',
  'firstMeal',
  'secondMeal',
  'rest',
  'secondRest',
  'move',
  'windDown',
  'deepWork',
  'shallowWork',
]);
export type TitleKey = z.infer<typeof titleKeySchema>;

const placementReasonSchema = z.enum([
  'peak',
  'highEnergy',
  'enoughEnergy',
  'outsidePeak',
  'freeGap',
  'freeTime',
  'mealtime',
  'dip',
  'break',
  'lowReadiness',
  'movement',
  'bedtime',
  'habitWindow',
  'movedToFit',
]);
export type PlacementReason = z.infer<typeof placementReasonSchema>;

export const blockContentSchema = z.object({
  title: titleSchema,
  type: z.enum(BLOCK_TYPES),
  demand: z.enum(DEMANDS),
});

export const blockSchema = blockContentSchema
  .extend({
    id: idSchema,
    date: localDateSchema,
    start: timestampSchema,
    end: timestampSchema,
    locked: z.boolean(),
    source: z.enum(['user', 'generated']),
    done: z.boolean(),
    skipped: z.boolean(),
    /** The block was missed, and its work was planned again on the same date. */
    replanned: z.boolean(),
    taskId: idSchema.nullable(),
    habitId: idSchema.nullable(),
    routineId: idSchema.nullable(),
    /** When set, screens show its translation in place of `title`. */
    titleKey: titleKeySchema.nullable(),
    placementReason: placementReasonSchema.nullable(),
    /** The start that the user chose, kept while a rebuild has moved the block elsewhere. */
    requestedStart: timestampSchema.nullable(),
  })
  .refine(({ start, end }) => start < end, reportRule('endEqualsStart', 'end'));
export type Block = z.infer<typeof blockSchema>;
export type BlockTimes = Pick<Block, 'start' | 'end'>;
export type BlockStatus = 'open' | 'done' | 'skipped';

export const BLOCK_DEFAULTS = {
  locked: false,
  done: false,
  skipped: false,
  replanned: false,
  taskId: null,
  habitId: null,
  routineId: null,
  titleKey: null,
  placementReason: null,
  requestedStart: null,
} satisfies Partial<Block>;

export function getIntervalMs({ start, end }: BlockTimes): Interval {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function getDurationMin({ start, end }: BlockTimes): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

export function createBlockTimes(startMs: number, durationMin: number): BlockTimes {
  return { start: toTimestamp(startMs), end: toTimestamp(startMs + durationMin * MINUTE_MS) };
}

/**
 * Converts epoch milliseconds to wall-clock minutes of `day`. Across the repeated hour of a clock
 * change, where the end would not follow the start, the real length is kept.
 */
export function toMinuteInterval(day: ZonedDate, intervalMs: Interval): Interval {
  const start = toDayMinute(day, intervalMs.start);
  // The end is exclusive, so it takes the UTC offset of the last minute before it.
  const end = toDayMinute(day, intervalMs.end - MINUTE_MS) + 1;
  return {
    start,
    end: end > start ? end : start + (intervalMs.end - intervalMs.start) / MINUTE_MS,
  };
}

export function getMinuteInterval(day: ZonedDate, block: BlockTimes): Interval {
  return toMinuteInterval(day, getIntervalMs(block));
}

export function toStatusFields(status: BlockStatus) {
  return { done: status === 'done', skipped: status === 'skipped' };
}

export function isOpen(block: Block): boolean {
  return !block.done && !block.skipped;
}

export function hasEnded(block: Block, nowMs: number): boolean {
  return Date.parse(block.end) <= nowMs;
}

/** Identifies the work that a rebuild plans again when `block` is missed. Null for other blocks. */
export function getWorkKey({ taskId, titleKey }: Block): string | null {
  return taskId ?? (titleKey === 'deepWork' ? titleKey : null);
}

export function hasLaterWork(block: Block, blocks: Block[]): boolean {
  return blocks.some(
    (other) => getWorkKey(other) === getWorkKey(block) && other.start > block.start,
  );
}

/** Work that ended unticked and has not been planned again. */
export function isMissed(block: Block, nowMs: number): boolean {
  return getWorkKey(block) !== null && isOpen(block) && !block.replanned && hasEnded(block, nowMs);
}

/** A past appointment counts without a tick, because it is not planned again. */
export function usesHighDemandBudget(block: Block, nowMs: number): boolean {
  return block.demand === 'high' && !block.skipped && !block.replanned && !isMissed(block, nowMs);
}

export function isWorkType(type: BlockType): boolean {
  return type === 'deep' || type === 'shallow';
}

/** A generated block that the user edits becomes the user's own. */
export function markAsEdited(block: Block): Block {
  return {
    ...block,
    source: 'user',
    replanned: false,
    placementReason: null,
    requestedStart: null,
  };
}

/** Returns the dates that Plan offers, before and after `today`. */
export function getPlanRange(today: LocalDate): DateRange {
  return padRange(getSingleDateRange(today), PLAN_DAY_RADIUS);
}
