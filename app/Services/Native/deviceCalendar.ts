import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { hasOverlap } from '@Domain/Time/interval';
import type { CalendarSource } from '@Services/CalendarSource';
import {
  AttendeeStatus,
  Availability,
  EntityTypes,
  EventStatus,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';

import { toPermissionStatus } from './toPermissionStatus';

/** Android returns no events for a calendar that is hidden in the calendar app. */
async function listVisibleCalendars(): Promise<ExpoCalendar[]> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.isVisible !== false);
}

/** iOS marks the user's attendee entry. On Android its email is the calendar's `ownerAccount`. */
async function isDeclinedByUser(event: ExpoCalendarEvent, ownerAccount?: string): Promise<boolean> {
  const attendees = await event.getAttendees();
  const user = attendees.find(
    ({ isCurrentUser, email }) =>
      isCurrentUser || (email && email.toLowerCase() === ownerAccount?.toLowerCase()),
  );
  return user?.status === AttendeeStatus.DECLINED;
}

async function toCalendarEvent(
  event: ExpoCalendarEvent,
  calendars: ExpoCalendar[],
): Promise<CalendarEvent> {
  const calendar = calendars.find(({ id }) => id === event.calendarId);
  const startMs = new Date(event.startDate).getTime();
  return {
    // The occurrences of a recurring event share `event.id`.
    id: `${event.id}:${startMs}`,
    title: event.title ?? '',
    startMs,
    endMs: new Date(event.endDate).getTime(),
    isAllDay: event.allDay,
    isFree: event.availability === Availability.FREE,
    isDeclined: await isDeclinedByUser(event, calendar?.ownerAccount),
    isCancelled: event.status === EventStatus.CANCELED,
  };
}

export const deviceCalendar: CalendarSource = {
  getPermission: async () => toPermissionStatus(await getCalendarPermissions()),

  requestPermission: async () => toPermissionStatus(await requestCalendarPermissions()),

  async listCalendars() {
    const calendars = await listVisibleCalendars();
    return calendars.map(({ id, title, source }) => ({
      id,
      title,
      accountName: source?.name ?? '',
    }));
  },

  async listEvents(calendarIds, rangeMs) {
    const calendars = (await listVisibleCalendars()).filter(({ id }) => calendarIds.includes(id));
    // Both platforms treat an empty list as every calendar.
    if (calendars.length === 0) return [];

    const nativeEvents = await listEvents(
      calendars,
      new Date(rangeMs.start),
      new Date(rangeMs.end),
    );
    const events = await Promise.all(
      nativeEvents.map((event) => toCalendarEvent(event, calendars)),
    );
    // Android includes events that only touch a bound of the range.
    return events.filter(({ startMs, endMs }) =>
      hasOverlap({ start: startMs, end: endMs }, rangeMs),
    );
  },
};
