import { readTimeline } from '@UseCases/Plan/readTimeline';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import {
  addBlock,
  addTask,
  getBlock,
  listTimeRanges,
  sumPlannedMin,
} from '../../support/planFixtures';

test('a block from 23:30 to 00:30 lasts 60 minutes', async () => {
  const context = await createTestContext();

  addBlock(context, 'Film', '23:30-00:30');

  expect(sumPlannedMin(context, 'Film')).toBe(60);
});

test('a block across midnight occupies the start of the next date', async () => {
  const context = await createTestContext();
  addBlock(context, 'Film', '23:30-00:30', { locked: false });

  expect(readTimeline(context, TOMORROW).busyTimes).toMatchObject([{ title: 'Film', end: 30 }]);
  expect(() => addBlock(context, 'Call', '00:15-01:00', { date: TOMORROW })).toThrow(
    'otherDayBlock',
  );
});

test.each([
  ['2027-03-28', '11:00'],
  ['2027-10-31', '12:00'],
])('on %s, 13:00 in Berlin is %s UTC and is drawn at 13:00', async (date, utcTime) => {
  const context = await createTestContext({ time: `${date}T00:30` });

  addBlock(context, 'Call', '13:00-14:00');

  expect(getBlock(context, 'Call').start).toBe(`${date}T${utcTime}:00.000Z`);
  expect(listTimeRanges(context, 'Call')).toEqual(['13:00-14:00']);
});

test.each([
  ['2027-03-28', 120],
  ['2027-10-31', 240],
])('on %s, 01:00 to 04:00 lasts %d minutes', async (date, expectedMin) => {
  const context = await createTestContext({ time: `${date}T00:30` });

  addBlock(context, 'Shift', '01:00-04:00');

  expect(sumPlannedMin(context, 'Shift')).toBe(expectedMin);
});

test('a block that ends as the clocks go forward is drawn at its own length', async () => {
  const context = await createTestContext({ time: '2027-03-28T00:30' });

  addBlock(context, 'Read', '01:30-02:00');

  expect(listTimeRanges(context, 'Read')).toEqual(['01:30-02:00']);
});

test('after travel a block keeps its date and instant, and a routine its clock time', async () => {
  const context = await createTestContext();
  addBlock(context, 'Call', '16:00-17:00');
  addBlock(context, 'Gym', '18:00-19:00', { weekdays: [2] });

  context.clock.setTimeZone('America/New_York');

  expect(listTimeRanges(context, 'Call', TODAY)).toEqual(['10:00-11:00']);
  expect(listTimeRanges(context, 'Gym', TODAY)).toEqual(['18:00-19:00']);
});

describe('for a night worker', () => {
  const settings = {
    wakeTime: '15:00',
    sleepTime: '07:00',
    workStartTime: '22:00',
    workEndTime: '06:00',
  };

  test('a rebuild at 01:00 plans the rest of the shift that began the evening before', async () => {
    const context = await createTestContext({ time: `${TOMORROW}T01:00`, settings });
    addTask(context, 'Rounds');

    rebuildDay(context);

    expect(listTimeRanges(context, 'Rounds', TODAY)).toEqual(['01:00-01:30']);
  });

  test('free time comes before the shift', async () => {
    const context = await createTestContext({ time: `${TODAY}T15:00`, settings });
    addTask(context, 'Groceries', { timeWindow: 'freeTime' });

    rebuildDay(context);

    expect(listTimeRanges(context, 'Groceries')).toEqual(['16:00-16:30']);
  });
});
