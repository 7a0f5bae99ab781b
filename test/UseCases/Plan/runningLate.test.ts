import { readTimeline } from '@UseCases/Plan/readTimeline';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { postponeTask } from '@UseCases/Tasks/editTasks';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import {
  addMeetings,
  addTask,
  getBlock,
  listTimeRanges,
  readBlocks,
  readTask,
  saveRatings,
} from '../../support/planFixtures';

/** Plans one task into the late morning and lets the clock run on to `time`. */
async function missTask(time: string) {
  const context = await createTestContext();
  const task = addTask(context, 'Report');
  rebuildDay(context);
  context.clock.setLocalTime(`${TODAY}T${time}`);
  return { context, task };
}

test('a task block that ended unticked counts as missed', async () => {
  const { context } = await missTask('14:00');

  expect(readTimeline(context, TODAY).missedCount).toBe(1);
});

test('a rebuild keeps the missed block as a record and plans its task again', async () => {
  const { context } = await missTask('14:00');

  rebuildDay(context);

  expect(readBlocks(context).filter(({ taskId }) => taskId)).toMatchObject([
    { replanned: true },
    { replanned: false, start: '2027-01-12T13:00:00.000Z' },
  ]);
});

test('ticking the missed block removes its replacement and completes the task', async () => {
  const { context, task } = await missTask('14:00');
  rebuildDay(context);

  setBlockStatus(context, getBlock(context, 'Report'), 'done');

  expect(listTimeRanges(context, 'Report')).toHaveLength(1);
  expect(readTask(context, task).completedAt).not.toBeNull();
});

test('a missed block that a rebuild found no room for stops asking for a rebuild', async () => {
  const { context } = await missTask('19:00');

  rebuildDay(context);

  expect(readTimeline(context, TODAY).missedCount).toBe(0);
});

test('missed generic deep work is planned again', async () => {
  const context = await createTestContext();
  saveRatings(context, 1);
  rebuildDay(context);
  context.clock.setLocalTime(`${TODAY}T14:00`);

  rebuildDay(context);

  expect(listTimeRanges(context, 'Deep work').at(-1)).toBe('14:00-15:00');
  expect(readTimeline(context, TODAY).deepWorkMin).toBe(60);
});

test('a running block keeps its time', async () => {
  const context = await createTestContext();
  rebuildDay(context);
  context.clock.setLocalTime(`${TODAY}T12:40`);

  rebuildDay(context);

  expect(listTimeRanges(context, 'Lunch')).toEqual(['12:30-13:15']);
});

test.each([
  ['12:30-13:30', '13:30-14:15'],
  ['12:00-12:35', '12:30-13:15'],
])('at 12:40 a meeting at %s leaves the running lunch at %s', async (meeting, expected) => {
  const context = await createTestContext();
  rebuildDay(context);
  context.clock.setLocalTime(`${TODAY}T12:40`);
  await addMeetings(context, meeting);

  rebuildDay(context);

  expect(listTimeRanges(context, 'Lunch')).toEqual([expected]);
});

test('missed blocks do not count as deep work', async () => {
  const context = await createTestContext();
  rebuildDay(context);

  context.clock.setLocalTime(`${TODAY}T19:00`);

  expect(readTimeline(context, TODAY).deepWorkMin).toBe(0);
});

test('the block count leaves out unticked suggestions', async () => {
  const { context } = await missTask('23:00');

  expect(readTimeline(context, TODAY)).toMatchObject({ doneCount: 0, blockCount: 1 });
});

test('a missed block counts as missed again when its replacement is removed', async () => {
  const { context, task } = await missTask('14:00');
  rebuildDay(context);

  postponeTask(context, task, TOMORROW);

  expect(getBlock(context, 'Report').replanned).toBe(false);
});
