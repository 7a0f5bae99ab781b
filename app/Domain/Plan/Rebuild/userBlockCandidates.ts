import { type Block, getDurationMin, isWorkType } from '@Domain/Plan/block';
import { HOUR_MIN } from '@Domain/Time/units';

import { type Candidate, ESSENTIAL_WEIGHT } from './candidate';
import { getRequestedInterval, type PlanningDay } from './planningDay';

const MAX_SHIFT_MIN = 2 * HOUR_MIN;

export function createUserBlockCandidate(
  { frame, workHours }: PlanningDay,
  block: Block,
): Candidate {
  const { start, end } = getRequestedInterval(frame, block);
  const isWork = isWorkType(block.type);
  const isInWorkHours = workHours !== null && workHours.start <= start && end <= workHours.end;
  return {
    content: block,
    userBlock: block,
    durationMin: getDurationMin(block),
    weight: ESSENTIAL_WEIGHT,
    isRequired: true,
    window:
      isWork && isInWorkHours
        ? workHours
        : { start: start - MAX_SHIFT_MIN, end: end + MAX_SHIFT_MIN },
    preferredStartMin: isWork ? undefined : start,
  };
}
