import { dayPlanRepository } from '@Database/Repositories/dayPlanRepository';
import type { Block } from '@Domain/Plan/block';
import type { PlanEdit } from '@Domain/Plan/dayPlan';
import type { AppContext } from '@UseCases/context';

import { commitPlanEdit } from './planEdit';
import { readDayPlan } from './readSchedule';
import { replaceBlocks } from './writeBlocks';
import { endSeries, excludeOccurrence, type RoutineScope } from './writeRoutines';

/** Keeps a routine or a later rebuild from bringing `block` back to its date. */
export function recordRemoval(context: AppContext, block: Block): void {
  if (block.routineId !== null) excludeOccurrence(context, block.routineId, block.date);
  const key = block.habitId ?? block.titleKey;
  if (key === null) return;
  const dayPlan = readDayPlan(context, block.date);
  dayPlanRepository.save(context.database, {
    ...dayPlan,
    deletedKeys: [...dayPlan.deletedKeys, key],
  });
}

export function deleteBlock(
  context: AppContext,
  block: Block,
  scope: RoutineScope = 'day',
): PlanEdit {
  return commitPlanEdit(context, [block.date], () => {
    replaceBlocks(context, [block], []);
    if (block.routineId !== null && scope === 'future')
      endSeries(context, block.routineId, block.date);
    else recordRemoval(context, block);
  });
}
