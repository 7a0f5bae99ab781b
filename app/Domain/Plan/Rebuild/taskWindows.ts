import { getLength, intersectIntervals, type Interval } from '@Domain/Time/interval';
import { HOUR_MIN } from '@Domain/Time/units';

import type { PlanningDay } from './planningDay';

export interface TaskWindows {
  /** Null when work tasks wait: on a day off or after work hours. */
  workHours: Interval | null;
  freeTime: Interval;
  freeTimeStartMin: number;
  /** The window of a required task that its own window cannot hold. */
  extended: Interval;
}

function getFreeTime({
  frame,
  workHours,
}: PlanningDay): Pick<TaskWindows, 'freeTime' | 'freeTimeStartMin'> {
  const end = frame.bedtimeMin - 2 * HOUR_MIN;
  if (workHours === null || getLength(workHours) === 0) {
    const start = frame.wakeMin + 2 * HOUR_MIN;
    return { freeTime: { start, end }, freeTimeStartMin: start + HOUR_MIN };
  }
  // A late or night shift leaves its free time before work.
  const beforeWork = { start: frame.wakeMin + HOUR_MIN, end: workHours.start };
  const afterWork = { start: workHours.end, end };
  const freeTime = getLength(beforeWork) > getLength(afterWork) ? beforeWork : afterWork;
  return { freeTime, freeTimeStartMin: freeTime.start };
}

export function getTaskWindows(day: PlanningDay): TaskWindows {
  const { frame, workHours, horizon, dayPlan } = day;
  const extended = { start: frame.wakeMin + 2 * HOUR_MIN, end: frame.bedtimeMin - HOUR_MIN };
  const hasWorkTime = workHours !== null && getLength(intersectIntervals(workHours, horizon)) > 0;
  const regularWindow = hasWorkTime ? workHours : null;
  return {
    ...getFreeTime(day),
    extended,
    workHours: dayPlan.includesWorkTasks ? extended : regularWindow,
  };
}
