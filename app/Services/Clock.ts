import type { TimeZone } from '@Domain/Time/timeZone';

export interface Clock {
  getNowMs(): number;
  getTimeZone(): TimeZone;
  /** Calls `listener` whenever the time passes a multiple of `intervalMs`. Returns an unsubscriber. */
  subscribeToTicks(intervalMs: number, listener: () => void): () => void;
}
