import { routineRepository } from '@Database/Repositories/routineRepository';
import type { Block } from '@Domain/Plan/block';
import { createOccurrence, occursOn, type Routine } from '@Domain/Plan/routine';
import { selectDisjointBlocks } from '@Domain/Plan/selectDisjointBlocks';
import { getEnclosingRange, listDates, padRange, shiftDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getDayFrame, getUpcomingRange } from '@UseCases/Day/currentDay';
import { listBlocks } from '@UseCases/Plan/readSchedule';
import { difference, differenceBy } from 'es-toolkit';

interface ImportedPlan {
  blocks: Block[];
  routines: Routine[];
}

/** Returns the new blocks and routines of an import, without anything that would overlap the plan. */
export function selectImportedPlan(
  context: AppContext,
  imported: ImportedPlan,
): ImportedPlan & { overlapCount: number } {
  const frame = getDayFrame(context);
  const lastPlannableDate = getUpcomingRange(context).lastDate;
  const importedDates = [
    ...imported.blocks.map(({ date }) => date),
    ...imported.routines.map(({ startDate }) => startDate),
  ];
  const range = padRange(getEnclosingRange([...importedDates, shiftDate(lastPlannableDate, 7)]), 1);
  const existingBlocks = listBlocks(context, range);
  const dates = existingBlocks.length > 0 ? listDates(range) : [];

  /** A routine leaves out the dates on which it collides, and ends if it would collide every week. */
  const avoidCollisions = (routine: Routine): Routine => {
    const occurrences = dates
      .filter((date) => occursOn(routine, date))
      .map((date) => createOccurrence(routine, { ...frame, date }));
    const collidingDates = difference(
      occurrences,
      selectDisjointBlocks(occurrences, existingBlocks),
    ).map(({ date }) => date);
    const collidesWeekly = collidingDates.some((date) => date > lastPlannableDate);
    return {
      ...routine,
      excludedDates: [...routine.excludedDates, ...collidingDates],
      endDate: collidesWeekly ? frame.date : routine.endDate,
    };
  };

  const newBlocks = differenceBy(imported.blocks, existingBlocks, ({ id }) => id);
  const blocks = selectDisjointBlocks(newBlocks, existingBlocks);
  const newRoutines = differenceBy(
    imported.routines,
    routineRepository.listAll(context.database),
    ({ id }) => id,
  );
  const routines = newRoutines.map(avoidCollisions);
  const endedRoutineCount = routines.filter(
    ({ endDate }, index) => endDate !== newRoutines[index].endDate,
  ).length;
  return { blocks, routines, overlapCount: newBlocks.length - blocks.length + endedRoutineCount };
}
