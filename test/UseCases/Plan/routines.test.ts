import { deleteBlock } from '@UseCases/Plan/deleteBlock';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';

import {
  createTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import { addBlock, editBlock, getBlock, listTimeRanges } from '../../support/planFixtures';

const THURSDAY = '2027-01-14';
const LATER_TIMES = { startTime: '11:00', endTime: '12:00' };

/** Starts a routine at 09:00 on Tuesdays, Wednesdays and Thursdays. */
async function createRoutine() {
  const context = await createTestContext();
  addBlock(context, 'Gym', '09:00-10:00', { weekdays: [2, 3, 4] });
  return context;
}

/** Returns the routine's start times from Tuesday to Friday, with '' for a date without one. */
function listStartTimes(context: TestContext) {
  return [TODAY, TOMORROW, THURSDAY, '2027-01-15'].map((date) =>
    listTimeRanges(context, 'Gym', date)
      .map((timeRange) => timeRange.slice(0, 5))
      .join(),
  );
}

test('a routine occurs on its weekdays only', async () => {
  expect(listStartTimes(await createRoutine())).toEqual(['09:00', '09:00', '09:00', '']);
});

test.each([
  ['day', ['09:00', '11:00', '09:00', '']],
  ['future', ['09:00', '11:00', '11:00', '']],
] as const)('an edit with the scope %s gives %j', async (scope, expected) => {
  const context = await createRoutine();

  editBlock(context, getBlock(context, 'Gym', TOMORROW), LATER_TIMES, scope);

  expect(listStartTimes(context)).toEqual(expected);
});

test.each([
  ['day', ['09:00', '', '09:00', '']],
  ['future', ['09:00', '', '', '']],
] as const)('a deletion with the scope %s gives %j', async (scope, expected) => {
  const context = await createRoutine();

  deleteBlock(context, getBlock(context, 'Gym', TOMORROW), scope);

  expect(listStartTimes(context)).toEqual(expected);
});

test('an edit from an earlier date replaces an edit from a later one', async () => {
  const context = await createRoutine();
  editBlock(context, getBlock(context, 'Gym', THURSDAY), LATER_TIMES, 'future');

  editBlock(context, getBlock(context, 'Gym', TOMORROW), { startTime: '08:00' }, 'future');

  expect(listStartTimes(context)).toEqual(['09:00', '08:00', '08:00', '']);
});

test('a deletion from an earlier date includes the dates of a later edit', async () => {
  const context = await createRoutine();
  editBlock(context, getBlock(context, 'Gym', THURSDAY), LATER_TIMES, 'future');

  deleteBlock(context, getBlock(context, 'Gym', TOMORROW), 'future');

  expect(listStartTimes(context)).toEqual(['09:00', '', '', '']);
});

test('a ticked occurrence keeps its time when the routine changes', async () => {
  const context = await createRoutine();
  setBlockStatus(context, getBlock(context, 'Gym'), 'done');

  editBlock(context, getBlock(context, 'Gym'), LATER_TIMES, 'future');

  expect(listStartTimes(context)).toEqual(['09:00', '11:00', '11:00', '']);
});

test('a routine that meets another on a later date is refused', async () => {
  const context = await createRoutine();

  expect(() => addBlock(context, 'Yoga', '09:30-10:30', { weekdays: [4] })).toThrow('lockedBlock');
});
