import type { Interval } from '@Domain/Time/interval';
import { MINUTE_MS } from '@Domain/Time/units';

/** Returns when a reminder that `silentInterval` deferred is delivered. */
export function getDeferredInstantMs(silentInterval: Interval): number {
  return silentInterval.end + MINUTE_MS;
}

/**
 * Silences reminders from `nowMs` to `endMs`. The result continues `previous` only while a reminder
 * deferred by `previous` can still be pending, so that it is neither lost nor delivered twice.
 */
export function extendSilentInterval(
  previous: Interval | null,
  nowMs: number,
  endMs: number,
): Interval {
  const isContinued = previous !== null && nowMs < getDeferredInstantMs(previous);
  return { start: isContinued ? Math.min(previous.start, nowMs) : nowMs, end: endMs };
}
