import { countMinutesBetween } from '@Domain/Time/clockTime';
import { type DayFrame, resolveClockTime } from '@Domain/Time/dayFrame';
import { getLength, type Interval } from '@Domain/Time/interval';
import { toInstantMs, toTimestamp, type ZonedDate } from '@Domain/Time/timeZone';
import {
  clockTimeSchema,
  localDateSchema,
  reportRule,
  weekdaysSchema,
} from '@Domain/Validation/fields';
import * as z from 'zod';

import { blockContentSchema, type BlockTimes, createBlockTimes } from './block';

export const blockInputSchema = blockContentSchema
  .extend({
    date: localDateSchema,
    startTime: clockTimeSchema,
    /** A time before `startTime` is on the following date. */
    endTime: clockTimeSchema,
    locked: z.boolean(),
    /** The weekdays on which the block repeats. Empty for a single block. */
    weekdays: weekdaysSchema,
  })
  .refine(
    ({ startTime, endTime }) => startTime !== endTime,
    reportRule('endEqualsStart', 'endTime'),
  );
export type BlockInput = z.infer<typeof blockInputSchema>;

export function resolveInputInterval(
  frame: DayFrame,
  { startTime, endTime }: Pick<BlockInput, 'startTime' | 'endTime'>,
): Interval {
  const start = resolveClockTime(frame, startTime);
  return { start, end: start + countMinutesBetween(startTime, endTime) };
}

/** A block that starts inside the skipped hour of a clock change keeps its length. */
export function toBlockTimes(day: ZonedDate, interval: Interval): BlockTimes {
  const startMs = toInstantMs(day, interval.start);
  const endMs = toInstantMs(day, interval.end);
  return endMs > startMs
    ? { start: toTimestamp(startMs), end: toTimestamp(endMs) }
    : createBlockTimes(startMs, getLength(interval));
}
