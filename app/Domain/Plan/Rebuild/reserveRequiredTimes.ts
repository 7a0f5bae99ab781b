import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { getLength, type Interval } from '@Domain/Time/interval';
import { floorToStep } from '@Domain/Time/rounding';
import { maxBy, sumBy } from 'es-toolkit';

import type { Candidate } from './candidate';
import { listGaps, type PlanningDay } from './planningDay';
import { getTaskWindows } from './taskWindows';

/**
 * Returns a provisional time for each required member of `candidates`, so that task selection does
 * not count on that time. Each takes the end of a gap that leaves the longest gaps for tasks.
 */
export function reserveRequiredTimes(day: PlanningDay, candidates: Candidate[]): Interval[] {
  const { workHours, freeTime } = getTaskWindows(day);
  const taskWindows = workHours === null ? [freeTime] : [workHours, freeTime];
  const reservations: Interval[] = [];
  const scoreReservation = (reservation: Interval) =>
    sumBy(
      taskWindows.flatMap((window) => listGaps(day, window, [...reservations, reservation])),
      (gap) => getLength(gap) ** 2,
    );

  for (const { window, durationMin } of candidates.filter(({ isRequired }) => isRequired)) {
    const options = listGaps(day, window, reservations)
      .filter((gap) => getLength(gap) >= durationMin)
      .flatMap((gap) => [gap.start, floorToStep(gap.end - durationMin, SLOT_MIN)])
      .map((start) => ({ start, end: start + durationMin }));
    const reservation = maxBy(options, scoreReservation);
    if (reservation) reservations.push(reservation);
  }
  return reservations;
}
