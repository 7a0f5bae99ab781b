import { blockRepository } from '@Database/Repositories/blockRepository';
import { dayPlanRepository } from '@Database/Repositories/dayPlanRepository';
import { routineRepository } from '@Database/Repositories/routineRepository';
import type { Block } from '@Domain/Plan/block';
import type { DayPlan } from '@Domain/Plan/dayPlan';
import type { DaySchedule } from '@Domain/Plan/placeBlock';
import { addOccurrences } from '@Domain/Plan/routine';
import {
  type DateRange,
  getSingleDateRange,
  indexByDate,
  listDates,
  type LocalDate,
  padRange,
} from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getDayFrame } from '@UseCases/Day/currentDay';
import { partition } from 'es-toolkit';

/** Lists the stored blocks and the occurrences of routines in time order. */
export function listBlocks(context: AppContext, range: DateRange): Block[] {
  const frame = getDayFrame(context);
  const routines = routineRepository.listAll(context.database);
  const getStoredBlocks = indexByDate(blockRepository.listInRange(context.database, range));
  return listDates(range).flatMap((date) =>
    addOccurrences(getStoredBlocks(date), routines, { ...frame, date }),
  );
}

export function findBlock(
  context: AppContext,
  date: LocalDate,
  blockId: string | null,
): Block | null {
  return listBlocks(context, getSingleDateRange(date)).find(({ id }) => id === blockId) ?? null;
}

export function readSchedule(context: AppContext, date: LocalDate): DaySchedule {
  const surroundingBlocks = listBlocks(context, padRange(getSingleDateRange(date), 1));
  const [blocks, adjacentBlocks] = partition(surroundingBlocks, (block) => block.date === date);
  return {
    frame: getDayFrame(context, date),
    blocks,
    adjacentBlocks,
    events: context.store.getState().device.calendarEvents,
  };
}

export function readDayPlan(context: AppContext, date: LocalDate): DayPlan {
  return (
    dayPlanRepository.findByDate(context.database, date) ?? {
      date,
      deletedKeys: [],
      includesWorkTasks: false,
      summary: null,
    }
  );
}
