import { type DayFrame, getClockTimeInstantMs } from '@Domain/Time/dayFrame';
import { getWeekday, type LocalDate } from '@Domain/Time/localDate';
import { DAY_MIN } from '@Domain/Time/units';
import {
  clockTimeSchema,
  idSchema,
  localDateSchema,
  weekdaysSchema,
} from '@Domain/Validation/fields';
import { sortBy } from 'es-toolkit';
import * as z from 'zod';

import { type Block, BLOCK_DEFAULTS, blockContentSchema, createBlockTimes } from './block';

export const routineSchema = blockContentSchema.extend({
  id: idSchema,
  startTime: clockTimeSchema,
  durationMin: z.int().min(1).max(DAY_MIN),
  weekdays: weekdaysSchema.min(1),
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  excludedDates: z.array(localDateSchema),
});
export type Routine = z.infer<typeof routineSchema>;

/**
 * An edit from some date on ends a routine and starts a successor, whose id is the first routine's
 * id, a dot and a new id. Routines with the same first part are one series.
 */
export function getSeriesId(routineId: string): string {
  return routineId.split('.')[0];
}

export function createSuccessorId(routineId: string, newId: string): string {
  return `${getSeriesId(routineId)}.${newId}`;
}

export function occursOn(routine: Routine, date: LocalDate): boolean {
  return (
    routine.startDate <= date &&
    (routine.endDate === null || date <= routine.endDate) &&
    routine.weekdays.includes(getWeekday(date)) &&
    !routine.excludedDates.includes(date)
  );
}

export function createOccurrence(routine: Routine, frame: DayFrame): Block {
  return {
    ...BLOCK_DEFAULTS,
    ...createBlockTimes(getClockTimeInstantMs(frame, routine.startTime), routine.durationMin),
    id: `${routine.id}_${frame.date}`,
    date: frame.date,
    title: routine.title,
    type: routine.type,
    demand: routine.demand,
    locked: true,
    source: 'user',
    routineId: routine.id,
  };
}

/**
 * Returns the day's blocks in time order. An occurrence is derived from its routine, and so follows
 * the local clock, until a tick or an edit stores it.
 */
export function addOccurrences(
  storedBlocks: Block[],
  routines: Routine[],
  frame: DayFrame,
): Block[] {
  const occurrences = routines
    .filter((routine) => occursOn(routine, frame.date))
    .filter(({ id }) => !storedBlocks.some(({ routineId }) => routineId === id))
    .map((routine) => createOccurrence(routine, frame));
  return sortBy([...storedBlocks, ...occurrences], ['start']);
}
