import {
  type Block,
  BLOCK_DEFAULTS,
  createBlockTimes,
  getDurationMin,
  getMinuteInterval,
} from '@Domain/Plan/block';
import type { PlanEdit } from '@Domain/Plan/dayPlan';
import { findFreeInterval } from '@Domain/Plan/findFreeInterval';
import { toInstantMs } from '@Domain/Time/timeZone';
import { getBlockTitle } from '@Locales/blockText';
import type { AppContext } from '@UseCases/context';
import { getNowMin, getToday } from '@UseCases/Day/currentDay';
import { pick } from 'es-toolkit';

import { commitPlanEdit } from './planEdit';
import { readSchedule } from './readSchedule';
import { writePlacedBlock } from './saveBlock';
import { PlacementError } from './writeBlocks';

/** Stores a copy in the first gap from the block's time, inside the caller's transaction. */
function writeBlockCopy(context: AppContext, block: Block): void {
  const { date } = block;
  const schedule = readSchedule(context, date);
  const { frame } = schedule;
  const durationMin = getDurationMin(block);
  const earliestStartMin =
    date === getToday(context) ? Math.max(frame.wakeMin, getNowMin(context)) : frame.wakeMin;
  const { start } = getMinuteInterval(frame, block);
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
  return commitPlanEdit(context, [block.date], () => writeBlockCopy(context, copy));
}
