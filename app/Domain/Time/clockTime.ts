import { DAY_MIN, HOUR_MIN } from './units';

/** A wall-clock time as `HH:mm`. */
export type ClockTime = string;

/** Returns the minutes since midnight. */
export function parseClockTime(time: ClockTime): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * HOUR_MIN + minutes;
}

/** Maps any minute count into 0–1439. */
export function wrapMinute(minute: number): number {
  return ((minute % DAY_MIN) + DAY_MIN) % DAY_MIN;
}

export function toClockTime(minute: number): ClockTime {
  const wrappedMinute = wrapMinute(Math.floor(minute));
  return [Math.floor(wrappedMinute / HOUR_MIN), wrappedMinute % HOUR_MIN]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function shiftClockTime(time: ClockTime, offsetMin: number): ClockTime {
  return toClockTime(parseClockTime(time) + offsetMin);
}

/** Returns the minutes from `startTime` to the next occurrence of `endTime`, 0 when equal. */
export function countMinutesBetween(startTime: ClockTime, endTime: ClockTime): number {
  return wrapMinute(parseClockTime(endTime) - parseClockTime(startTime));
}
