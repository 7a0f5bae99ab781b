import { toDayMinute, toInstantMs, toTimestamp } from '@Domain/Time/timeZone';

import { BERLIN } from '../../support/dayFixtures';

const SHORT_DAY = { date: '2027-03-28', timeZone: BERLIN };
const LONG_DAY = { date: '2027-10-31', timeZone: BERLIN };

test('an instant after a clock change maps to its wall-clock minute', () => {
  expect(toDayMinute(SHORT_DAY, Date.parse('2027-03-28T08:00Z'))).toBe(600);
  expect(toDayMinute(LONG_DAY, Date.parse('2027-10-31T09:00Z'))).toBe(600);
});

test('the skipped time 02:30 resolves to 03:30', () => {
  expect(toTimestamp(toInstantMs(SHORT_DAY, 150))).toBe('2027-03-28T01:30:00.000Z');
});

test('the repeated time 02:30 resolves to its first occurrence', () => {
  expect(toTimestamp(toInstantMs(LONG_DAY, 150))).toBe('2027-10-31T00:30:00.000Z');
});
