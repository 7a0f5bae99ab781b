import { type CalendarEvent, isBlockingEvent } from '@Domain/Calendar/calendarEvent';
import { PLAN_DAY_RADIUS } from '@Domain/Plan/block';
import { DAY_MS } from '@Domain/Time/units';
import { deviceSlice } from '@Store/deviceSlice';
import type { AppContext } from '@UseCases/context';
import { readSettings } from '@UseCases/Settings/readSettings';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { isEqual } from 'es-toolkit';

const SYNC_RADIUS_MS = (PLAN_DAY_RADIUS + 2) * DAY_MS;

async function fetchBlockingEvents(
  { calendar, clock }: AppContext,
  calendarIds: string[],
): Promise<CalendarEvent[]> {
  if (calendarIds.length === 0 || (await calendar.getPermission()) !== 'granted') return [];
  const nowMs = clock.getNowMs();
  const events = await calendar.listEvents(calendarIds, {
    start: nowMs - SYNC_RADIUS_MS,
    end: nowMs + SYNC_RADIUS_MS,
  });
  return events.filter(isBlockingEvent);
}

/** Loads the linked calendars into memory. A failure keeps the events that were loaded before. */
export async function syncCalendar(context: AppContext): Promise<void> {
  const { store } = context;
  const { calendarIds } = readSettings(context);
  try {
    const events = await fetchBlockingEvents(context, calendarIds);
    const { calendarEvents, hasCalendarFailed } = store.getState().device;
    const isSelectionCurrent = isEqual(calendarIds, readSettings(context).calendarIds);
    if (isSelectionCurrent && (hasCalendarFailed || !isEqual(events, calendarEvents))) {
      store.dispatch(deviceSlice.actions.setCalendarEvents(events));
    }
  } catch {
    store.dispatch(deviceSlice.actions.reportCalendarFailure());
  }
}

export async function selectCalendars(context: AppContext, calendarIds: string[]): Promise<void> {
  updateSettings(context, { calendarIds });
  await syncCalendar(context);
}

/** Requests calendar access, and selects every calendar when it is granted. */
export async function linkCalendars(context: AppContext): Promise<void> {
  await context.calendar.requestPermission();
  const { permission, calendars } = await fetchCalendarChoices(context);
  const calendarIds = calendars.map(({ id }) => id);
  if (permission === 'granted') await selectCalendars(context, calendarIds);
}

export async function fetchCalendarChoices({ calendar }: AppContext) {
  const permission = await calendar.getPermission();
  return { permission, calendars: permission === 'granted' ? await calendar.listCalendars() : [] };
}
