import { deviceCalendar } from '@Services/Native/deviceCalendar';
import {
  AttendeeStatus,
  Availability,
  EventStatus,
  type ExpoCalendar,
  type ExpoCalendarAttendee,
  type ExpoCalendarEvent,
  getCalendars,
  listEvents,
} from 'expo-calendar';

jest.mock('expo-calendar', () => ({
  AttendeeStatus: { DECLINED: 'declined' },
  Availability: { FREE: 'free' },
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const RANGE_MS = { start: Date.parse('2027-01-12'), end: Date.parse('2027-01-13') };
const START = '2027-01-12T10:00:00.000Z';
const END = '2027-01-12T11:00:00.000Z';
const CALENDAR = {
  id: 'work',
  title: 'Work',
  source: { name: 'Company' },
  ownerAccount: 'me@example.com',
} as ExpoCalendar;

async function readEvent(
  overrides: Partial<ExpoCalendarEvent>,
  attendees: Partial<ExpoCalendarAttendee>[] = [],
) {
  const event = {
    id: 'event',
    calendarId: 'work',
    title: 'Team sync',
    startDate: START,
    endDate: END,
    allDay: false,
    getAttendees: async () => attendees,
    ...overrides,
  };
  jest.mocked(listEvents).mockResolvedValue([event as ExpoCalendarEvent]);
  return (await deviceCalendar.listEvents(['work'], RANGE_MS))[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getCalendars).mockResolvedValue([CALENDAR]);
});

it('lists calendars with their account', async () => {
  expect(await deviceCalendar.listCalendars()).toEqual([
    { id: 'work', title: 'Work', accountName: 'Company' },
  ]);
});

it('omits a calendar that Android hides', async () => {
  jest.mocked(getCalendars).mockResolvedValue([{ ...CALENDAR, isVisible: false } as ExpoCalendar]);
  expect(await deviceCalendar.listCalendars()).toEqual([]);
});

it('does not query events when every selected calendar was removed', async () => {
  expect(await deviceCalendar.listEvents(['removed'], RANGE_MS)).toEqual([]);
  expect(listEvents).not.toHaveBeenCalled();
});

it('translates an event, with an id per occurrence', async () => {
  expect(await readEvent({})).toEqual({
    id: `event:${Date.parse(START)}`,
    title: 'Team sync',
    startMs: Date.parse(START),
    endMs: Date.parse(END),
    isAllDay: false,
    isFree: false,
    isDeclined: false,
    isCancelled: false,
  });
});

it.each([
  ['isAllDay', { allDay: true }],
  ['isFree', { availability: Availability.FREE }],
  ['isCancelled', { status: EventStatus.CANCELED }],
])('sets %s', async (flag, overrides) => {
  expect(await readEvent(overrides)).toHaveProperty(flag, true);
});

it.each([
  ['the current user on iOS', true, { isCurrentUser: true }],
  ['the calendar owner on Android', true, { email: 'Me@example.com' }],
  ['another attendee', false, { email: 'other@example.com' }],
])('after a decline by %s sets isDeclined to %s', async (_description, expected, attendee) => {
  const event = await readEvent({}, [{ ...attendee, status: AttendeeStatus.DECLINED }]);
  expect(event.isDeclined).toBe(expected);
});

it('omits an event that ends at the start of the range', async () => {
  expect(
    await readEvent({ startDate: '2027-01-11T23:00:00Z', endDate: '2027-01-12T00:00:00Z' }),
  ).toBeUndefined();
});
