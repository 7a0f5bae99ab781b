import type { TimeZone } from '@Domain/Time/timeZone';
import type { Clock } from '@Services/Clock';

/** Hermes caches the offsets until the runtime restarts: see `reloadOnTimeZoneChange`. */
const systemTimeZone: TimeZone = {
  // Subtraction yields 0 for UTC, where negation would yield -0.
  getOffsetMin: (instantMs) => 0 - new Date(instantMs).getTimezoneOffset(),
};

export const systemClock: Clock = {
  getNowMs: () => Date.now(),

  getTimeZone: () => systemTimeZone,

  subscribeToTicks(intervalMs, listener) {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleTick() {
      timeoutId = setTimeout(handleTick, intervalMs - (Date.now() % intervalMs));
    }

    function handleTick() {
      // Scheduling first lets `listener` cancel the next tick by unsubscribing.
      scheduleTick();
      listener();
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  },
};
