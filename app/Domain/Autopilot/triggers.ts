import type { DayRecords } from '@Domain/Scores/dayRecords';
import { calculateIntegrity } from '@Domain/Scores/integrity';
import type { DayFrame } from '@Domain/Time/dayFrame';
import { toDayMinute } from '@Domain/Time/timeZone';
import { HOUR_MIN } from '@Domain/Time/units';

import { AUTOPILOT_TRIGGERS, type AutopilotTrigger } from './autopilotRun';

const LOW_INTEGRITY_SCORE = 50;
/** Health data that arrives longer than this before the wake time describes an unfinished night. */
const MAX_HEALTH_LEAD_MIN = 2 * HOUR_MIN;

/** Integrity is checked at 14:00, or four hours after waking for a person who wakes after 10:00. */
export function getIntegrityCheckMin(frame: DayFrame): number {
  return Math.max(14 * HOUR_MIN, frame.wakeMin + 4 * HOUR_MIN);
}

export function isIntegrityCheckDue(frame: DayFrame, nowMs: number): boolean {
  return toDayMinute(frame, nowMs) >= getIntegrityCheckMin(frame);
}

/** Returns the triggers whose condition holds at `nowMs`, whether or not they have run. */
export function listActiveTriggers(
  day: DayRecords,
  nowMs: number,
  wasIntegrityChecked: boolean,
): AutopilotTrigger[] {
  const { health, checkIn } = day.recovery;
  const isAfternoon = isIntegrityCheckDue(day.frame, nowMs);
  const isMorning =
    !isAfternoon && toDayMinute(day.frame, nowMs) >= day.frame.wakeMin - MAX_HEALTH_LEAD_MIN;
  const conditions: Record<AutopilotTrigger, boolean> = {
    health: isMorning && health !== null && (health.sleepMin !== null || health.hrvMs !== null),
    checkIn: checkIn !== null,
    lowIntegrity:
      isAfternoon && !wasIntegrityChecked && calculateIntegrity(day).score < LOW_INTEGRITY_SCORE,
  };
  return AUTOPILOT_TRIGGERS.filter((trigger) => conditions[trigger]);
}
