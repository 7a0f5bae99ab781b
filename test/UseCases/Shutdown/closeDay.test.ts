import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import {
  canCarryOver,
  getShutdownDate,
  returnBlocksToTasks,
  sendBlocksToTomorrow,
} from '@UseCases/Shutdown/closeDay';
import { readTaskGroups } from '@UseCases/Tasks/readTaskGroups';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import {
  addBlock,
  addTask,
  getBlock,
  listTimeRanges,
  readBlocks,
  sumPlannedMin,
} from '../../support/planFixtures';

async function createUnfinishedDay() {
  const context = await createTestContext();
  addTask(context, 'Report');
  rebuildDay(context);
  addBlock(context, 'Dentist', '08:00-09:00');
  addBlock(context, 'Essay', '17:00-18:00', { type: 'deep' });
  context.clock.setLocalTime(`${TODAY}T21:00`);
  return { context, blocks: readBlocks(context).filter(canCarryOver) };
}

test.each([
  [`${TODAY}T21:00`, TODAY],
  [`${TOMORROW}T00:30`, TODAY],
  [`${TOMORROW}T07:00`, TOMORROW],
])('at %s the day to close is %s', async (time, expectedDate) => {
  expect(getShutdownDate(await createTestContext({ time }))).toBe(expectedDate);
});

test('tasks and own work carry over, unlike appointments and meals', async () => {
  const { blocks } = await createUnfinishedDay();

  expect(blocks.map(({ title }) => title)).toEqual(['Report', 'Essay']);
});

test('work sent to tomorrow keeps its clock time and stays today as skipped', async () => {
  const { context, blocks } = await createUnfinishedDay();

  sendBlocksToTomorrow(context, blocks);

  expect(listTimeRanges(context, 'Essay', TOMORROW)).toEqual(['17:00-18:00']);
  expect(getBlock(context, 'Essay').skipped).toBe(true);
});

test('a task that tomorrow already has is not planned twice', async () => {
  const { context, blocks } = await createUnfinishedDay();
  rebuildDay(context, TOMORROW);

  sendBlocksToTomorrow(context, blocks);

  expect(sumPlannedMin(context, 'Report', TOMORROW)).toBe(30);
});

test('work sent to the task list appears there once', async () => {
  const { context, blocks } = await createUnfinishedDay();

  returnBlocksToTasks(context, blocks);

  expect(readTaskGroups(context)[0].data.map(({ task }) => task)).toMatchObject([
    { title: 'Report' },
    { title: 'Essay', durationMin: 60, demand: 'high' },
  ]);
});
