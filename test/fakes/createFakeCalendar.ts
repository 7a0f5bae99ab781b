import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { hasOverlap } from '@Domain/Time/interval';
import { MINUTE_MS } from '@Domain/Time/units';
import type { CalendarSource } from '@Services/CalendarSource';

import { createPermissionMethods, createPermissionState } from './fakePermission';

export function createCalendarEvent(
  title: string,
  startMs: number,
  durationMin: number,
  overrides: Partial<CalendarEvent> = {},
): CalendarEvent {
  return {
    id: `${title}-${startMs}`,
    title,
    startMs,
    endMs: startMs + durationMin * MINUTE_MS,
    isAllDay: false,
    isFree: false,
    isDeclined: false,
    isCancelled: false,
    ...overrides,
  };
}

/** `state.events` belong to the calendar with the id `work`. */
export function createFakeCalendar() {
  const state = { ...createPermissionState(), events: [] as CalendarEvent[], isFailing: false };
  const source: CalendarSource = {
    ...createPermissionMethods(state),
    listCalendars: async () => [
      { id: 'work', title: 'Work', accountName: 'Exchange' },
      { id: 'family', title: 'Family', accountName: 'iCloud' },
    ],
    async listEvents(calendarIds, rangeMs) {
      if (state.isFailing) throw new Error('The calendar query failed');
      const events = calendarIds.includes('work') ? state.events : [];
      return events.filter(({ startMs, endMs }) =>
        hasOverlap(rangeMs, { start: startMs, end: endMs }),
      );
    },
  };
  return { ...source, state };
}
