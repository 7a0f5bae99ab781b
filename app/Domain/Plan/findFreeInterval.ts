import { getLength, type Interval, subtractIntervals } from '@Domain/Time/interval';
import { ceilToStep } from '@Domain/Time/rounding';

import type { DaySchedule } from './placeBlock';
import { listOccupiedIntervals } from './Rebuild/planningDay';

export const SNAP_MIN = 5;

/**
 * Returns the first free `durationMin` from `preferredStartMin` until bedtime, otherwise the first
 * from `earliestStartMin` until the end of the day, otherwise null.
 */
export function findFreeInterval(
  schedule: DaySchedule,
  durationMin: number,
  preferredStartMin: number,
  earliestStartMin: number,
): Interval | null {
  const occupied = listOccupiedIntervals(schedule);
  const gap = [
    { start: preferredStartMin, end: schedule.frame.bedtimeMin },
    { start: earliestStartMin, end: schedule.frame.endMin },
  ]
    .flatMap((window) => subtractIntervals(window, occupied))
    .map(({ start, end }) => ({ start: ceilToStep(start, SNAP_MIN), end }))
    .find((interval) => getLength(interval) >= durationMin);
  return gap ? { start: gap.start, end: gap.start + durationMin } : null;
}
