import { readAllTables } from '@Database/allTables';
import type { TaskInput } from '@Domain/Tasks/task';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import {
  canCarryOver,
  carryOverBlocks,
  returnBlocksToTasks,
  undoCarryOver,
} from '@UseCases/Shutdown/carryOver';
import { readTaskGroups } from '@UseCases/Tasks/readTaskGroups';
import { mapValues } from 'es-toolkit';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import { setClock } from '../../support/dayFixtures';
import { addBlock, addTask, getBlock, readBlocks, sumPlannedMin } from '../../support/planFixtures';

const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const MONDAY = '2027-01-18';

async function createUnfinishedDay() {
  const context = await createTestContext();
  addTask(context, 'Report');
  rebuildDay(context);
  addBlock(context, 'Dentist', '08:00-09:00');
  addBlock(context, 'Essay', '17:00-18:00', { type: 'deep' });
  context.clock.setLocalTime(`${TODAY}T21:00`);
  return { context, blocks: readBlocks(context).filter(canCarryOver) };
}

test('tasks and own work carry over, unlike appointments and meals', async () => {
  const { blocks } = await createUnfinishedDay();

  expect(blocks.map(({ title }) => title)).toEqual(['Report', 'Essay']);
});

test('an own block carries over as a task that is planned by energy', async () => {
  const { context, blocks } = await createUnfinishedDay();

  carryOverBlocks(context, blocks);

  expect(getBlock(context, 'Essay', TOMORROW)).toMatchObject({
    taskId: expect.any(String),
    placementReason: 'peak',
  });
});

test('a block that carries over stays today as skipped', async () => {
  const { context, blocks } = await createUnfinishedDay();

  carryOverBlocks(context, blocks);

  expect(getBlock(context, 'Essay').skipped).toBe(true);
});

test.each<[Partial<TaskInput>, string]>([
  [{ timeWindow: 'workHours' }, MONDAY],
  [{ timeWindow: 'freeTime' }, SATURDAY],
  [{ dueDate: FRIDAY }, MONDAY],
  [{ dueDate: SATURDAY }, SATURDAY],
])('on Friday a task with %j carries over to %s', async (fields, expectedDate) => {
  const context = await createTestContext({ time: `${FRIDAY}T08:00` });
  addTask(context, 'Report', fields);
  rebuildDay(context);
  setClock(context, '21:00', FRIDAY);

  carryOverBlocks(context, [getBlock(context, 'Report')]);

  expect(sumPlannedMin(context, 'Report', expectedDate)).toBe(30);
});

test('the tasks that do not fit the next day are counted', async () => {
  const { context, blocks } = await createUnfinishedDay();
  addBlock(context, 'Workshop', '09:00-18:00', { date: TOMORROW });

  expect(carryOverBlocks(context, blocks)).toMatchObject({ dates: [TOMORROW], unplacedCount: 2 });
});

test('a task that tomorrow already has is not planned twice', async () => {
  const { context, blocks } = await createUnfinishedDay();
  rebuildDay(context, TOMORROW);

  carryOverBlocks(context, blocks);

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

describe('undo', () => {
  const readRowSets = ({ database }) => mapValues(readAllTables(database), (rows) => new Set(rows));

  test('restores every record after a carry-over', async () => {
    const { context, blocks } = await createUnfinishedDay();
    const expectedRows = readRowSets(context);

    undoCarryOver(context, carryOverBlocks(context, blocks).change);

    expect(readRowSets(context)).toEqual(expectedRows);
  });

  test('restores every record after a return to the task list', async () => {
    const { context, blocks } = await createUnfinishedDay();
    const expectedRows = readRowSets(context);

    undoCarryOver(context, returnBlocksToTasks(context, blocks));

    expect(readRowSets(context)).toEqual(expectedRows);
  });
});
