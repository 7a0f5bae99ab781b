import { getDurationMin, isWorkType, usesHighDemandBudget } from '@Domain/Plan/block';
import type { Task } from '@Domain/Tasks/task';
import { hasOverlap, type Interval, sumLengths } from '@Domain/Time/interval';
import { sumBy } from 'es-toolkit';

import { getRequestedInterval, listGaps, type PlanningDay } from './planningDay';
import { calculateHighDemandBudgetMin, calculateTaskShare } from './readiness';
import type { TaskWindows } from './taskWindows';

/** The minutes that tasks may still take. A required task can drive a value below zero. */
export type TaskCapacity = Record<Task['timeWindow'] | 'highDemand', number>;

function calculateWindowCapacityMin(day: PlanningDay, window: Interval): number {
  const ownWorkBlocks = day.movableBlocks.filter(
    (block) => isWorkType(block.type) && hasOverlap(getRequestedInterval(day.frame, block), window),
  );
  const limitMin = calculateTaskShare(day.readiness.score) * sumLengths(listGaps(day, window));
  return Math.max(0, limitMin - sumBy(ownWorkBlocks, getDurationMin));
}

export function calculateTaskCapacity(day: PlanningDay, windows: TaskWindows): TaskCapacity {
  const highDemandBlocks = [...day.fixedBlocks, ...day.movableBlocks].filter((block) =>
    usesHighDemandBudget(block, day.nowMs),
  );
  return {
    highDemand:
      calculateHighDemandBudgetMin(day.readiness.score) - sumBy(highDemandBlocks, getDurationMin),
    workHours: calculateWindowCapacityMin(day, windows.workHours ?? windows.extended),
    freeTime: calculateWindowCapacityMin(day, windows.freeTime),
  };
}
