import { blockRepository } from '@Database/Repositories/blockRepository';
import { routineRepository } from '@Database/Repositories/routineRepository';
import { isOpen } from '@Domain/Plan/block';
import type { BlockInput } from '@Domain/Plan/blockInput';
import { createOccurrence, getSeriesId, occursOn, type Routine } from '@Domain/Plan/routine';
import { countMinutesBetween } from '@Domain/Time/clockTime';
import { type DateRange, listDates, type LocalDate, shiftDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getDayFrame, getUpcomingRange } from '@UseCases/Day/currentDay';
import { recalculateScores, recalculateScoresOf } from '@UseCases/Scores/recalculateScores';
import { partition, pick } from 'es-toolkit';

import { removeDisplacedBlocks, replanDisplacedBlocks } from './displaceBlocks';
import { readSchedule } from './readSchedule';
import { replaceBlocks, requireRoom } from './writeBlocks';

// The functions of this module are steps of a use case and run inside its transaction.

/** Whether a change applies to one occurrence, or to it and all later ones. */
export type RoutineScope = 'day' | 'future';

/** Extends a week past the plannable dates, so that every weekday of every other routine is met. */
function getAffectedRange(context: AppContext, firstDate: LocalDate): DateRange {
  return { firstDate, lastDate: shiftDate(getUpcomingRange(context).lastDate, 7) };
}

/** Throws `PlacementError` when an occurrence meets a block that cannot shift. */
export function startRoutine(
  context: AppContext,
  input: BlockInput,
  excludedDates: LocalDate[],
  id = context.generateId(),
): void {
  const routine: Routine = {
    ...pick(input, ['title', 'type', 'demand', 'startTime', 'weekdays']),
    id,
    durationMin: countMinutesBetween(input.startTime, input.endTime),
    startDate: input.date,
    endDate: null,
    excludedDates,
  };
  const range = getAffectedRange(context, input.date);
  const occurrences = listDates(range)
    .filter((date) => occursOn(routine, date))
    .map((date) => createOccurrence(routine, getDayFrame(context, date)));
  const displacedBlocks = occurrences.flatMap((block) => removeDisplacedBlocks(context, block));
  // One meeting on one date is no reason to refuse a whole routine.
  const shiftedBlocks = occurrences.flatMap((block) =>
    requireRoom(block, { ...readSchedule(context, block.date), events: [] }),
  );
  shiftedBlocks.forEach((block) => blockRepository.save(context.database, block));
  routineRepository.save(context.database, routine);
  replanDisplacedBlocks(context, displacedBlocks);
  recalculateScores(context, range);
}

function endRoutine(context: AppContext, routine: Routine, firstDate: LocalDate): LocalDate[] {
  const { database } = context;
  const range = getAffectedRange(context, firstDate);
  const storedOccurrences = blockRepository
    .listInRange(database, range)
    .filter((block) => block.routineId === routine.id);
  const [openOccurrences, keptOccurrences] = partition(storedOccurrences, isOpen);
  replaceBlocks(context, openOccurrences, []);
  keptOccurrences.forEach((block) => blockRepository.save(database, { ...block, routineId: null }));
  if (firstDate <= routine.startDate) routineRepository.deleteById(database, routine.id);
  else routineRepository.save(database, { ...routine, endDate: shiftDate(firstDate, -1) });
  recalculateScores(context, range);
  return [
    ...routine.excludedDates.filter((date) => date >= firstDate),
    ...keptOccurrences.map(({ date }) => date),
  ];
}

/**
 * Removes the occurrences of the routine's series from `firstDate` on, except those already ticked
 * or skipped. Returns the dates that a successor routine has to leave out.
 */
export function endSeries(
  context: AppContext,
  routineId: string,
  firstDate: LocalDate,
): LocalDate[] {
  return routineRepository
    .listAll(context.database)
    .filter(({ id }) => getSeriesId(id) === getSeriesId(routineId))
    .filter(({ endDate }) => endDate === null || endDate >= firstDate)
    .flatMap((routine) => endRoutine(context, routine, firstDate));
}

export function excludeOccurrence(context: AppContext, routineId: string, date: LocalDate): void {
  const routine = routineRepository.findById(context.database, routineId);
  if (routine === null) return;
  routineRepository.save(context.database, {
    ...routine,
    excludedDates: [...routine.excludedDates, date],
  });
  recalculateScoresOf(context, [{ date }]);
}
