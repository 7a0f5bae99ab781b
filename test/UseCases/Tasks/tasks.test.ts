import type { TaskInput } from '@Domain/Tasks/task';
import { deleteBlock } from '@UseCases/Plan/deleteBlock';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { completeTask, reopenTask } from '@UseCases/Tasks/completeTask';
import { deleteTask, restoreTask } from '@UseCases/Tasks/deleteTask';
import { postponeTask, updateTask } from '@UseCases/Tasks/editTasks';
import { readTaskGroups } from '@UseCases/Tasks/readTaskGroups';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import {
  addTask,
  dragBlock,
  getBlock,
  readBlocks,
  readTask,
  sumPlannedMin,
} from '../../support/planFixtures';

async function planTask(fields: Partial<TaskInput> = {}, date = TODAY) {
  const context = await createTestContext();
  const task = addTask(context, 'Report', fields);
  rebuildDay(context, date);
  return { context, task };
}

test('tasks are grouped as overdue, today, upcoming and completed', async () => {
  const context = await createTestContext();
  completeTask(context, addTask(context, 'Finished'));
  addTask(context, 'Later', { dueDate: TOMORROW });
  addTask(context, 'Undated');
  addTask(context, 'Late', { dueDate: '2027-01-11' });

  expect(readTaskGroups(context).map(({ group, data }) => [group, data[0].task.title])).toEqual([
    ['overdue', 'Late'],
    ['today', 'Undated'],
    ['upcoming', 'Later'],
    ['completed', 'Finished'],
  ]);
});

test('planned tasks are listed in the order of their blocks, before the others', async () => {
  const context = await createTestContext();
  addTask(context, 'Second', { dueDate: TODAY });
  addTask(context, 'First');
  rebuildDay(context, TODAY);
  dragBlock(context, getBlock(context, 'Second'), '21:00-21:30');
  addTask(context, 'Unplanned', { dueDate: TODAY });

  const [{ data }] = readTaskGroups(context);

  expect(data.map(({ task }) => task.title)).toEqual(['First', 'Second', 'Unplanned']);
});

test('only the minutes that are not ticked are planned on the next day', async () => {
  const { context } = await planTask({ durationMin: 180 });
  setBlockStatus(context, getBlock(context, 'Report'), 'done');
  context.clock.setLocalTime(`${TOMORROW}T08:00`);

  rebuildDay(context);

  expect(sumPlannedMin(context, 'Report')).toBe(90);
});

test('deleting a block returns its minutes to the task', async () => {
  const { context } = await planTask();
  deleteBlock(context, getBlock(context, 'Report'));

  rebuildDay(context, TOMORROW);

  expect(sumPlannedMin(context, 'Report', TOMORROW)).toBe(30);
});

test('completing a task removes its blocks of later dates', async () => {
  const { context, task } = await planTask({}, TOMORROW);

  completeTask(context, task);

  expect(sumPlannedMin(context, 'Report', TOMORROW)).toBe(0);
});

test('a task that was completed early stays complete when its block is moved', async () => {
  const { context, task } = await planTask({ demand: 'high', durationMin: 480 });
  completeTask(context, task);

  dragBlock(context, getBlock(context, 'Report'), '05:00-07:00');

  expect(readTask(context, task).completedAt).not.toBeNull();
});

test('unticking a block reopens its task', async () => {
  const { context, task } = await planTask();
  completeTask(context, task);

  setBlockStatus(context, getBlock(context, 'Report'), 'open');

  expect(readTask(context, task).completedAt).toBeNull();
});

test('reopening a task unticks its block', async () => {
  const { context, task } = await planTask();
  completeTask(context, task);

  reopenTask(context, readTask(context, task));

  expect(getBlock(context, 'Report').done).toBe(false);
});

test('a renamed and shortened task updates its block', async () => {
  const { context, task } = await planTask();

  updateTask(context, task, { ...task, title: 'Memo', durationMin: 15 });

  expect(sumPlannedMin(context, 'Memo')).toBe(15);
});

test('an earlier due date removes the blocks after it', async () => {
  const { context, task } = await planTask({}, TOMORROW);

  updateTask(context, task, { ...task, dueDate: TODAY });

  expect(sumPlannedMin(context, 'Report', TOMORROW)).toBe(0);
});

test('postponing a task removes its block of today', async () => {
  const { context, task } = await planTask();

  postponeTask(context, task, TOMORROW);

  expect(sumPlannedMin(context, 'Report')).toBe(0);
});

test('a deleted task is restored with its blocks', async () => {
  const { context, task } = await planTask();
  const before = readBlocks(context);
  const deletedTask = deleteTask(context, task);
  expect(sumPlannedMin(context, 'Report')).toBe(0);

  restoreTask(context, deletedTask);

  expect(readBlocks(context)).toEqual(before);
});

test.each([TODAY, TOMORROW])(
  'a task skipped today returns only tomorrow: %s has one block',
  async (date) => {
    const { context } = await planTask();
    setBlockStatus(context, getBlock(context, 'Report'), 'skipped');

    rebuildDay(context, date);

    expect(sumPlannedMin(context, 'Report', date)).toBe(30);
  },
);
