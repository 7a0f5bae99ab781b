import { type ClockTime, countMinutesBetween, parseClockTime, wrapMinute } from './clockTime';
import type { Interval } from './interval';
import type { LocalDate } from './localDate';
import { type TimeZone, toInstantMs, toTimestamp, type ZonedDate } from './timeZone';
import { DAY_MIN, HOUR_MIN, MINUTE_MS } from './units';

const LATE_EVENING_MIN = 2 * HOUR_MIN;

export interface SleepSchedule {
  wakeTime: ClockTime;
  sleepTime: ClockTime;
}

/** One day of the user. Minutes count from local midnight of `date` and may exceed 1440. */
export interface DayFrame extends ZonedDate {
  startMin: number;
  wakeMin: number;
  bedtimeMin: number;
  endMin: number;
}

/** A day starts at midnight, or in the middle of usual sleep when bedtime is after midnight. */
function getDayStartMin({ wakeTime, sleepTime }: SleepSchedule): number {
  const wakeMin = parseClockTime(wakeTime);
  const bedtimeMin = parseClockTime(sleepTime);
  return bedtimeMin > 0 && bedtimeMin < wakeMin ? Math.floor((bedtimeMin + wakeMin) / 2) : 0;
}

export function createDayFrame(
  date: LocalDate,
  schedule: SleepSchedule,
  timeZone: TimeZone,
): DayFrame {
  const startMin = getDayStartMin(schedule);
  const wakeMin = parseClockTime(schedule.wakeTime);
  const bedtimeMin = wakeMin + countMinutesBetween(schedule.wakeTime, schedule.sleepTime);
  return { date, timeZone, startMin, wakeMin, bedtimeMin, endMin: startMin + DAY_MIN };
}

export function getDateOfInstant(
  instantMs: number,
  schedule: SleepSchedule,
  timeZone: TimeZone,
): LocalDate {
  const shiftMin = timeZone.getOffsetMin(instantMs) - getDayStartMin(schedule);
  return toTimestamp(instantMs + shiftMin * MINUTE_MS).slice(0, 10);
}

/** Returns the minute at which the clock shows `time` within the frame. */
export function resolveClockTime(frame: DayFrame, time: ClockTime): number {
  return frame.startMin + wrapMinute(parseClockTime(time) - frame.startMin);
}

export function getClockTimeInstantMs(frame: DayFrame, time: ClockTime): number {
  return toInstantMs(frame, resolveClockTime(frame, time));
}

export function getWakingInterval(frame: DayFrame): Interval {
  return { start: frame.wakeMin, end: frame.bedtimeMin };
}

export function isLateEvening(frame: DayFrame, minute: number): boolean {
  return minute >= frame.bedtimeMin - LATE_EVENING_MIN;
}

/** Whether `minute` lies between the start of the day and the middle of usual sleep. */
export function isBeforeMidSleep(frame: DayFrame, minute: number): boolean {
  const midSleepMin = Math.floor((frame.bedtimeMin - DAY_MIN + frame.wakeMin) / 2);
  return frame.startMin <= minute && minute < midSleepMin;
}

export function getFrameIntervalMs(frame: DayFrame): Interval {
  return { start: toInstantMs(frame, frame.startMin), end: toInstantMs(frame, frame.endMin) };
}
