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
import type { AppContext } from '@UseCases/context';
import { pick } from 'es-toolkit';

import { commitPlanEdit } from './planEdit';
import { readSchedule } from './readSchedule';
import { writePlacedBlock } from './saveBlock';
import { PlacementError } from './writeBlocks';

/** Stores a copy in the first gap of `date` from the block's clock time, inside the caller's transaction. */
export function writeBlockCopy(
  context: AppContext,
  block: Block,
  date: LocalDate,
  taskId: string | null,
): void {
  const schedule = readSchedule(context, date);
  const { frame } = schedule;
  const durationMin = getDurationMin(block);
  const preferredStartMin = getMinuteInterval({ ...frame, date: block.date }, block).start;
  const interval = findFreeInterval(schedule, durationMin, preferredStartMin, frame.wakeMin);
  if (interval === null) throw new PlacementError({ kind: 'endOfDay' });
  writePlacedBlock(context, null, {
    ...BLOCK_DEFAULTS,
    ...pick(block, ['title', 'titleKey', 'type', 'demand', 'locked']),
    ...createBlockTimes(toInstantMs(frame, interval.start), durationMin),
    id: context.generateId(),
    source: 'user',
    date,
    taskId,
  });
}

export function duplicateBlock(context: AppContext, block: Block): PlanEdit {
  return commitPlanEdit(context, [block.date], () =>
    writeBlockCopy(context, block, block.date, null),
  );
}
