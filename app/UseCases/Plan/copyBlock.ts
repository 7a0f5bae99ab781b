import {
  type Block,
  BLOCK_DEFAULTS,
  createBlockTimes,
  getDurationMin,
  getMinuteInterval,
} from '@Domain/Plan/block';
import type { PlanEdit } from '@Domain/Plan/dayPlan';
import { findFreeInterval } from '@Domain/Plan/findFreeInterval';
import type { LocalDate } from '@Domain/Time/localDate';
import { toInstantMs } from '@Domain/Time/timeZone';
import { getBlockTitle } from '@Locales/blockText';
import type { AppContext } from '@UseCases/context';
import { getNowMin, getToday } from '@UseCases/Day/currentDay';
import { pick } from 'es-toolkit';

import { commitPlanEdit } from './planEdit';
import { readSchedule } from './readSchedule';
import { writePlacedBlock } from './saveBlock';
import { PlacementError } from './writeBlocks';

/** Stores a copy in the first gap of `date` from the block's clock time, inside the caller's transaction. */
export function writeBlockCopy(context: AppContext, block: Block, date: LocalDate): void {
  const schedule = readSchedule(context, date);
  const { frame } = schedule;
  const durationMin = getDurationMin(block);
  const earliestStartMin =
    date === getToday(context) ? Math.max(frame.wakeMin, getNowMin(context)) : frame.wakeMin;
  const { start } = getMinuteInterval({ ...frame, date: block.date }, block);
  const interval = findFreeInterval(
    schedule,
    durationMin,
    Math.max(start, earliestStartMin),
    earliestStartMin,
  );
  if (interval === null) throw new PlacementError({ kind: 'endOfDay' });
  writePlacedBlock(context, null, {
    ...BLOCK_DEFAULTS,
    ...pick(block, ['title', 'titleKey', 'type', 'demand', 'locked', 'taskId']),
    ...createBlockTimes(toInstantMs(frame, interval.start), durationMin),
    id: context.generateId(),
    source: 'user',
    date,
  });
}

/** The copy has no title key, so deleting it does not count as deleting the generated original. */
export function duplicateBlock(context: AppContext, block: Block): PlanEdit {
  const copy = {
    ...block,
    title: getBlockTitle(context.i18n.t, block),
    titleKey: null,
    taskId: null,
  };
  return commitPlanEdit(context, [block.date], () => writeBlockCopy(context, copy, block.date));
}
