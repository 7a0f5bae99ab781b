import {
  createDayFrame,
  getDateOfInstant,
  getFrameIntervalMs,
  resolveClockTime,
} from '@Domain/Time/dayFrame';
import { getLength } from '@Domain/Time/interval';
import { HOUR_MS } from '@Domain/Time/units';

import { BERLIN, getInstantMs } from '../../support/dayFixtures';

test.each([
  ['23:00', '07:00', '00:00', '2027-01-12'],
  ['23:00', '07:00', '23:59', '2027-01-12'],
  ['00:00', '08:00', '00:00', '2027-01-12'],
  ['02:00', '10:00', '01:00', '2027-01-11'],
  ['02:00', '10:00', '05:59', '2027-01-11'],
  ['02:00', '10:00', '06:00', '2027-01-12'],
  ['08:00', '16:00', '11:59', '2027-01-11'],
])('with sleep %s–%s, %s on 12 January belongs to %s', (sleepTime, wakeTime, time, expected) => {
  expect(getDateOfInstant(getInstantMs(time), { sleepTime, wakeTime }, BERLIN)).toBe(expected);
});

test.each([
  ['2027-03-27', 24],
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s lasts %i hours', (date, expectedHours) => {
  const frame = createDayFrame(date, { wakeTime: '07:00', sleepTime: '23:00' }, BERLIN);

  expect(getLength(getFrameIntervalMs(frame))).toBe(expectedHours * HOUR_MS);
});

test('a clock time before the start of the day resolves past midnight', () => {
  const frame = createDayFrame('2027-01-12', { wakeTime: '10:00', sleepTime: '02:00' }, BERLIN);

  expect(resolveClockTime(frame, '01:00')).toBe(25 * 60);
});
