import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { parseClockTime } from '@Domain/Time/clockTime';
import { getSingleDateRange, getWeekday, listDates, padRange } from '@Domain/Time/localDate';
import { toInstantMs, toTimestamp } from '@Domain/Time/timeZone';
import type { Clock } from '@Services/Clock';

import { createCalendarEvent } from '../../test/fakes/createFakeCalendar';

/** A meeting on every weekday near today. */
export function createSampleEvents(clock: Clock): CalendarEvent[] {
  const today = toTimestamp(clock.getNowMs()).slice(0, 10);
  return listDates(padRange(getSingleDateRange(today), 30))
    .filter((date) => getWeekday(date) % 6 !== 0)
    .map((date) =>
      createCalendarEvent(
        'Team sync',
        toInstantMs({ date, timeZone: clock.getTimeZone() }, parseClockTime('15:30')),
        30,
      ),
    );
}
