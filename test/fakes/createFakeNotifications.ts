import { toInstantMs, toTimestamp } from '@Domain/Time/timeZone';
import { DAY_MIN, HOUR_MIN, SECOND_MS } from '@Domain/Time/units';
import type { Clock } from '@Services/Clock';
import type { NotificationRequest, NotificationScheduler } from '@Services/NotificationScheduler';
import { minBy } from 'es-toolkit';

import { createEmitter } from './createEmitter';
import { createPermissionMethods, createPermissionState } from './fakePermission';

/** Delivers each scheduled request when the clock passes its trigger, as the system would. */
export function createFakeNotifications(clock: Clock) {
  const taps = createEmitter<string>();
  const state = {
    ...createPermissionState(),
    canScheduleExactly: true,
    scheduled: new Map<string, NotificationRequest & { dueMs: number }>(),
    delivered: [] as (NotificationRequest & { dueMs: number })[],
    launchTapKind: null as string | null,
  };

  function getDueMs({ trigger }: NotificationRequest, afterMs: number): number {
    if (trigger.type === 'date') return trigger.instantMs;
    const day = { date: toTimestamp(afterMs).slice(0, 10), timeZone: clock.getTimeZone() };
    const occurrencesMs = [-1, 0, 1, 2].map((dayOffset) =>
      toInstantMs(day, dayOffset * DAY_MIN + trigger.hour * HOUR_MIN + trigger.minute),
    );
    return Math.min(...occurrencesMs.filter((instantMs) => instantMs > afterMs));
  }

  function deliverDueRequests() {
    const request = minBy([...state.scheduled.values()], ({ dueMs }) => dueMs);
    if (request === undefined || request.dueMs > clock.getNowMs()) return;
    state.delivered.push(request);
    if (request.trigger.type === 'date') state.scheduled.delete(request.id);
    else state.scheduled.set(request.id, { ...request, dueMs: getDueMs(request, request.dueMs) });
    deliverDueRequests();
  }
  clock.subscribeToTicks(SECOND_MS, deliverDueRequests);

  const scheduler: NotificationScheduler = {
    ...createPermissionMethods(state),
    setChannelName: async () => {},
    canScheduleExactly: () => state.canScheduleExactly,
    openExactAlarmSettings: async () => {
      state.canScheduleExactly = true;
    },
    listScheduledIds: async () => [...state.scheduled.keys()],
    schedule: async (request) =>
      void state.scheduled.set(request.id, {
        ...request,
        dueMs: getDueMs(request, clock.getNowMs()),
      }),
    cancel: async (id) => void state.scheduled.delete(id),
    subscribeToTaps(listener) {
      if (state.launchTapKind !== null) listener(state.launchTapKind);
      state.launchTapKind = null;
      return taps.subscribe(listener);
    },
  };
  return { ...scheduler, state, tapNotification: taps.emit };
}
