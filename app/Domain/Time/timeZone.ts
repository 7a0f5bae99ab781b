import type { LocalDate } from './localDate';
import { DAY_MS, MINUTE_MS } from './units';

export interface TimeZone {
  /** Returns the minutes by which local time is ahead of UTC at `instantMs`. */
  getOffsetMin(instantMs: number): number;
}

/** A date in a time zone. Its minutes count from local midnight and may exceed 1440. */
export interface ZonedDate {
  date: LocalDate;
  timeZone: TimeZone;
}

/** An instant as an ISO 8601 string in UTC. String comparison orders these chronologically. */
export type Timestamp = string;

export function toTimestamp(instantMs: number): Timestamp {
  return new Date(instantMs).toISOString();
}

/** Returns the wall-clock minutes from midnight of `date` to `instantMs`, with a fraction. */
export function toDayMinute({ date, timeZone }: ZonedDate, instantMs: number): number {
  return (instantMs - Date.parse(date)) / MINUTE_MS + timeZone.getOffsetMin(instantMs);
}

/**
 * Returns the instant at which the wall clock shows `minute` of `date`. A repeated time resolves
 * to its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function toInstantMs({ date, timeZone }: ZonedDate, minute: number): number {
  const wallClockMs = Date.parse(date) + minute * MINUTE_MS;
  const offsetBeforeMin = timeZone.getOffsetMin(wallClockMs - DAY_MS);
  const offsetAfterMin = timeZone.getOffsetMin(wallClockMs + DAY_MS);
  const validOffsetMin = [offsetBeforeMin, offsetAfterMin].find(
    (offsetMin) => timeZone.getOffsetMin(wallClockMs - offsetMin * MINUTE_MS) === offsetMin,
  );
  return wallClockMs - (validOffsetMin ?? offsetBeforeMin) * MINUTE_MS;
}
