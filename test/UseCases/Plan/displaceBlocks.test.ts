import { undoPlanEdit } from '@UseCases/Plan/planEdit';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import {
  addBlock,
  addMeetings,
  dragBlock,
  getBlock,
  listTimeRanges,
  readBlocks,
} from '../../support/planFixtures';

/** Lunch is at 12:30 and dinner at 19:00. */
async function createBuiltDay() {
  const context = await createTestContext();
  rebuildDay(context);
  return context;
}

test.each(['19:00-23:00', '19:00-22:30'])(
  'an appointment at %s moves dinner before it',
  async (timeRange) => {
    const context = await createBuiltDay();

    addBlock(context, 'Concert', timeRange);

    expect(listTimeRanges(context, 'Dinner')).toEqual(['18:15-19:00']);
  },
);

test('a generated block that would shift onto a meeting is planned again', async () => {
  const context = await createBuiltDay();
  await addMeetings(context, '20:00-21:00');

  addBlock(context, 'Call', '19:00-20:00');

  expect(listTimeRanges(context, 'Dinner')).toEqual(['18:15-19:00']);
});

test("displacing generated blocks does not move the user's unlocked blocks", async () => {
  const context = await createBuiltDay();

  addBlock(context, 'Essay', '19:00-23:00', { type: 'deep' });

  expect(listTimeRanges(context, 'Essay')).toEqual(['19:00-23:00']);
});

test('a routine displaces generated blocks on every built date', async () => {
  const context = await createBuiltDay();
  rebuildDay(context, TOMORROW);

  addBlock(context, 'Rehearsal', '19:00-23:00', { weekdays: [2, 3] });

  expect([TODAY, TOMORROW].flatMap((date) => listTimeRanges(context, 'Dinner', date))).toEqual([
    '18:15-19:00',
    '18:15-19:00',
  ]);
});

test('Undo restores the displaced blocks', async () => {
  const context = await createBuiltDay();
  const before = readBlocks(context);

  undoPlanEdit(context, addBlock(context, 'Concert', '19:00-23:00'));

  expect(readBlocks(context)).toEqual(before);
});

test('a save onto a locked block is refused and displaces nothing', async () => {
  const context = await createBuiltDay();
  addBlock(context, 'Call', '21:00-22:00');
  const before = readBlocks(context);

  expect(() => addBlock(context, 'Concert', '19:00-23:00')).toThrow('lockedBlock');
  expect(readBlocks(context)).toEqual(before);
});

test('a drag does not displace generated blocks', async () => {
  const context = await createBuiltDay();

  expect(() => dragBlock(context, getBlock(context, 'Lunch'), '19:00-23:00')).toThrow('endOfDay');
});
