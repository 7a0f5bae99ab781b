import { tzOffset } from '@date-fns/tz';
import { parseClockTime } from '@Domain/Time/clockTime';
import { floorToStep } from '@Domain/Time/rounding';
import { type TimeZone, toInstantMs } from '@Domain/Time/timeZone';
import { MINUTE_MS } from '@Domain/Time/units';
import type { Clock } from '@Services/Clock';
import { memoize } from 'es-toolkit';

import { createEmitter } from './createEmitter';

/** `name` is an IANA time zone. */
export function createTimeZone(name: string): TimeZone {
  // Offsets change on half hours at the earliest, and the Intl lookup is slow.
  const getOffsetMin = memoize((instantMs: number) => tzOffset(name, new Date(instantMs)));
  return { getOffsetMin: (instantMs) => getOffsetMin(floorToStep(instantMs, 30 * MINUTE_MS)) };
}

/** `localTime` is `YYYY-MM-DDTHH:mm`. */
export function parseLocalTime(localTime: string, timeZone: TimeZone): number {
  const [date, time] = localTime.split('T');
  return toInstantMs({ date, timeZone }, parseClockTime(time));
}

/** A clock that moves only when it is told to. */
export function createFakeClock(localTime: string, timeZoneName: string) {
  let timeZone = createTimeZone(timeZoneName);
  let nowMs = parseLocalTime(localTime, timeZone);
  const moves = createEmitter<number>();

  function setNowMs(instantMs: number) {
    const previousMs = nowMs;
    nowMs = instantMs;
    moves.emit(previousMs);
  }

  const clock: Clock = {
    getNowMs: () => nowMs,
    getTimeZone: () => timeZone,
    subscribeToTicks: (intervalMs, listener) =>
      moves.subscribe((previousMs) => {
        if (floorToStep(previousMs, intervalMs) !== floorToStep(nowMs, intervalMs)) listener();
      }),
  };
  return {
    ...clock,
    advanceMs: (durationMs: number) => setNowMs(nowMs + durationMs),
    setLocalTime: (time: string) => setNowMs(parseLocalTime(time, timeZone)),
    setTimeZone(name: string) {
      timeZone = createTimeZone(name);
    },
  };
}
