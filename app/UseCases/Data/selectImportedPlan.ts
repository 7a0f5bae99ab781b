import { blockRepository } from '@Database/Repositories/blockRepository';
import { routineRepository } from '@Database/Repositories/routineRepository';
import type { Block } from '@Domain/Plan/block';
import { createOccurrence, occursOn, type Routine } from '@Domain/Plan/routine';
import { selectDisjointBlocks } from '@Domain/Plan/selectDisjointBlocks';
import { getEnclosingRange, listDates, padRange, shiftDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getDayFrame, getUpcomingRange } from '@UseCases/Day/currentDay';
import { listBlocks } from '@UseCases/Plan/readSchedule';
import { difference, differenceBy, union } from 'es-toolkit';

interface ImportedPlan {
  blocks: Block[];
  routines: Routine[];
}

const getId = ({ id }: { id: string }) => id;

/**
 * A ticked or edited occurrence replaces the derived one with its id. When it does not fit, the
 * derived one stays, so the other candidates are checked again.
 */
function selectFittingBlocks(candidates: Block[], planBlocks: Block[]): Block[] {
  const selected = selectDisjointBlocks(candidates, differenceBy(planBlocks, candidates, getId));
  return selected.length < candidates.length ? selectFittingBlocks(selected, planBlocks) : selected;
}

/** Returns the new blocks and routines of an import, without anything that would overlap the plan. */
export function selectImportedPlan(context: AppContext, imported: ImportedPlan) {
  const { database } = context;
  const frame = getDayFrame(context);
  const lastPlannableDate = getUpcomingRange(context).lastDate;
  const importedDates = [
    ...imported.blocks.map(({ date }) => date),
    ...imported.routines.map(({ startDate }) => startDate),
  ];
  const range = padRange(getEnclosingRange([...importedDates, shiftDate(lastPlannableDate, 7)]), 1);
  const planBlocks = listBlocks(context, range);
  const dates = planBlocks.length > 0 ? listDates(range) : [];

  const newBlocks = differenceBy(imported.blocks, blockRepository.listIds(database), getId);
  const blocks = selectFittingBlocks(newBlocks, planBlocks);
  const omittedBlocks = difference(newBlocks, blocks);

  /** A routine leaves out the dates on which it collides, and ends if it would collide every week. */
  const avoidCollisions = (routine: Routine): Routine => {
    const occurrences = dates
      .filter((date) => occursOn(routine, date))
      .map((date) => createOccurrence(routine, { ...frame, date }));
    const collidingDates = [
      ...difference(occurrences, selectDisjointBlocks(occurrences, planBlocks)),
      ...omittedBlocks.filter(({ routineId }) => routineId === routine.id),
    ].map(({ date }) => date);
    if (collidingDates.length === 0) return routine;
    const collidesWeekly = collidingDates.some((date) => date > lastPlannableDate);
    return {
      ...routine,
      excludedDates: union(routine.excludedDates, collidingDates),
      endDate: collidesWeekly ? frame.date : routine.endDate,
    };
  };

  const newRoutines = differenceBy(imported.routines, routineRepository.listAll(database), getId);
  const routines = newRoutines.map(avoidCollisions);
  const endedRoutineCount = routines.filter(
    ({ endDate }, index) => endDate !== newRoutines[index].endDate,
  ).length;
  return { blocks, routines, omittedBlockCount: omittedBlocks.length, endedRoutineCount };
}
