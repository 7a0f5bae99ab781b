import type { Block } from '@Domain/Plan/block';
import { addHabit } from '@UseCases/Habits/editHabits';
import { deleteBlock } from '@UseCases/Plan/deleteBlock';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';

import {
  createTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import {
  addBlock,
  addMeetings,
  addTask,
  dragBlock,
  getBlock,
  listTimeRanges,
  readBlocks,
  saveRatings,
  sumPlannedMin,
  SUNDAY,
} from '../../support/planFixtures';

test.each([
  ['Short break', '11:00-11:15'],
  ['Lunch', '12:30-13:15'],
  ['Walk or stretch', '18:00-18:30'],
  ['Dinner', '19:00-19:45'],
  ['Wind down', '22:30-23:00'],
])('a free day with low readiness has "%s" at %s', async (title, timeRange) => {
  const context = await createTestContext({ time: `${SUNDAY}T08:00` });
  saveRatings(context, 1);

  rebuildDay(context);

  expect(listTimeRanges(context, title)).toEqual([timeRange]);
});

test('a readiness of 0.5 adds no second rest', async () => {
  const context = await createTestContext();
  saveRatings(context, 3);

  rebuildDay(context);

  expect(listTimeRanges(context, 'Short break')).toEqual([]);
});

test.each([
  ['morning', '07:30-07:50'],
  ['afternoon', '13:30-13:50'],
  ['evening', '20:30-20:50'],
] as const)('a habit for the %s is planned at %s', async (window, timeRange) => {
  const context = await createTestContext({ time: `${SUNDAY}T07:00` });
  addHabit(context, { name: 'Read', weekdays: [0], window, durationMin: 20 });

  rebuildDay(context);

  expect(listTimeRanges(context, 'Read')).toEqual([timeRange]);
});

test.each<[string, number, (context: TestContext, block: Block) => unknown]>([
  ['ticked', 1, (context, block) => setBlockStatus(context, block, 'done')],
  ['skipped', 1, (context, block) => setBlockStatus(context, block, 'skipped')],
  ['dragged', 1, (context, block) => dragBlock(context, block, '16:00-16:45')],
  ['deleted', 0, (context, block) => deleteBlock(context, block)],
])('a lunch that was %s is not generated again', async (_name, expectedCount, changeBlock) => {
  const context = await createTestContext();
  rebuildDay(context);
  changeBlock(context, getBlock(context, 'Lunch'));

  rebuildDay(context);

  expect(listTimeRanges(context, 'Lunch')).toHaveLength(expectedCount);
});

test('an own meal replaces only the generated meal near it', async () => {
  const context = await createTestContext();
  addBlock(context, 'Brunch', '11:00-12:00', { type: 'meal' });

  rebuildDay(context);

  expect(
    readBlocks(context)
      .filter(({ type }) => type === 'meal')
      .map(({ title }) => title),
  ).toEqual(['Brunch', 'Dinner']);
});

test('a locked high-demand block uses the budget', async () => {
  const context = await createTestContext();
  addBlock(context, 'Exam', '15:00-17:00', { demand: 'high' });

  rebuildDay(context);

  expect(sumPlannedMin(context, 'Deep work')).toBe(210 - 120);
});

test('an unlocked deep block within work hours moves to the peak', async () => {
  const context = await createTestContext();
  addBlock(context, 'Essay', '17:00-18:00', { type: 'deep' });
  addTask(context, 'Inbox', { demand: 'low' });

  rebuildDay(context);

  expect(getBlock(context, 'Essay')).toMatchObject({ source: 'user', placementReason: 'peak' });
});

test.each(['06:00-06:45', '16:10-16:55', '20:00-21:00', '23:30-00:30'])(
  'an unlocked run at %s stays when nothing is in its way',
  async (timeRange) => {
    const context = await createTestContext({ time: `${TODAY}T05:00` });
    addBlock(context, 'Run', timeRange, { type: 'move' });

    rebuildDay(context);

    expect(listTimeRanges(context, 'Run')).toEqual([timeRange]);
  },
);

test('an unlocked block moves off a new meeting', async () => {
  const context = await createTestContext({ time: `${SUNDAY}T08:00` });
  addBlock(context, 'Run', '10:10-10:40', { type: 'move' });
  await addMeetings(context, '09:00-10:30');

  rebuildDay(context);

  expect(listTimeRanges(context, 'Run')).toEqual(['10:30-11:00']);
});

test('an unlocked block with no room within two hours keeps its time', async () => {
  const context = await createTestContext();
  addBlock(context, 'Run', '12:00-13:00', { type: 'move' });
  await addMeetings(context, '10:00-15:00');

  rebuildDay(context);

  expect(listTimeRanges(context, 'Run')).toEqual(['12:00-13:00']);
});

test.each([
  ['22:00', TODAY],
  ['22:01', TOMORROW],
])('at %s a rebuild plans %s', async (time, expectedDate) => {
  const context = await createTestContext({ time: `${TODAY}T${time}` });

  expect(rebuildDay(context).date).toBe(expectedDate);
});

test('a past date cannot be rebuilt', async () => {
  const context = await createTestContext();

  expect(() => rebuildDay(context, '2027-01-11')).toThrow(RangeError);
});

test('a rebuild whose last write fails stores no block', async () => {
  const context = await createTestContext({
    onStatement(statement) {
      if (/^insert into "dayPlans"/.test(statement)) throw new Error('disk full');
    },
  });

  expect(() => rebuildDay(context)).toThrow('disk full');
  expect(readBlocks(context)).toEqual([]);
});

test('lunch is shortened to 30 minutes when meetings leave no more', async () => {
  const context = await createTestContext();
  await addMeetings(context, '11:00-13:00', '13:30-15:00');

  rebuildDay(context);

  expect(listTimeRanges(context, 'Lunch')).toEqual(['13:00-13:30']);
});
