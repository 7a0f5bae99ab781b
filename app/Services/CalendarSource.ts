import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import type { Interval } from '@Domain/Time/interval';

import type { PermissionStatus } from './PermissionStatus';

export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string;
}

export interface CalendarSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Lists the events that overlap `rangeMs`. An id of a removed calendar is ignored. */
  listEvents(calendarIds: string[], rangeMs: Interval): Promise<CalendarEvent[]>;
}
