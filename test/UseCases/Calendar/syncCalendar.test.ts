import { linkCalendars, selectCalendars, syncCalendar } from '@UseCases/Calendar/syncCalendar';
import { readTimeline } from '@UseCases/Plan/readTimeline';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { readSettings } from '@UseCases/Settings/readSettings';

import { createTestContext, TODAY } from '../../support/createTestContext';
import { addMeetings } from '../../support/planFixtures';

async function linkMeeting() {
  const context = await createTestContext();
  await addMeetings(context, '10:00-11:00');
  return context;
}

test.each(['isAllDay', 'isFree', 'isDeclined', 'isCancelled'])(
  'an event with %s blocks nothing',
  async (flag) => {
    const context = await linkMeeting();
    const { state } = context.calendar;
    state.events = [{ ...state.events[0], [flag]: true }];

    await syncCalendar(context);

    expect(readTimeline(context, TODAY).busyTimes).toEqual([]);
  },
);

test('the first grant selects every calendar', async () => {
  const context = await createTestContext();

  await linkCalendars(context);

  expect(readSettings(context).calendarIds).toEqual(['work', 'family']);
});

test('unlinking a calendar removes its events', async () => {
  const context = await linkMeeting();

  await selectCalendars(context, ['family']);

  expect(readTimeline(context, TODAY).busyTimes).toEqual([]);
});

test('a revoked permission removes the events', async () => {
  const context = await linkMeeting();
  context.calendar.state.permission = 'denied';

  await syncCalendar(context);

  expect(readTimeline(context, TODAY).busyTimes).toEqual([]);
});

test('a failed query keeps the loaded events', async () => {
  const context = await linkMeeting();
  context.calendar.state.isFailing = true;

  await syncCalendar(context);

  expect(readTimeline(context, TODAY).busyTimes).toMatchObject([{ start: 600, end: 660 }]);
});

test('a new event on a block is a collision until the next rebuild', async () => {
  const context = await createTestContext();
  rebuildDay(context);
  await addMeetings(context, '19:00-19:30');
  expect(readTimeline(context, TODAY).collidingIds).toHaveLength(1);

  rebuildDay(context);

  expect(readTimeline(context, TODAY).collidingIds).toHaveLength(0);
});
