import { getDurationMin } from '@Domain/Plan/block';
import type { PlanEdit } from '@Domain/Plan/dayPlan';
import type { Task } from '@Domain/Tasks/task';
import { getSingleDateRange, padRange, shiftDate } from '@Domain/Time/localDate';
import { MINUTE_MS } from '@Domain/Time/units';
import { getToday } from '@UseCases/Day/currentDay';
import { duplicateBlock } from '@UseCases/Plan/copyBlock';
import { deleteBlock } from '@UseCases/Plan/deleteBlock';
import { undoPlanEdit } from '@UseCases/Plan/planEdit';
import { listBlocks } from '@UseCases/Plan/readSchedule';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createTestContext, type TestContext } from '../../support/createTestContext';
import {
  blockFieldsArbitrary,
  contextOptionsArbitrary,
  ignoreRefusal,
  PROPERTY_OPTIONS,
  taskFieldsArbitrary,
  timeRangeArbitrary,
} from '../../support/planArbitraries';
import {
  addBlock,
  addTask,
  dragBlock,
  editBlock,
  listOverlappingBlocks,
  readTask,
} from '../../support/planFixtures';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'add',
    'addRoutine',
    'rebuild',
    'undo',
    'wait',
    'drag',
    'tick',
    'skip',
    'edit',
    'duplicate',
    'delete',
  ),
  blockIndex: fc.nat(12),
  dayOffset: fc.constantFrom(0, 0, 1),
  timeRange: timeRangeArbitrary,
  fields: blockFieldsArbitrary,
  scope: fc.constantFrom('day', 'future'),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listNearbyBlocks(context: TestContext) {
  return listBlocks(context, padRange(getSingleDateRange(getToday(context)), 4));
}

function applyStep(context: TestContext, step: Step, edits: PlanEdit[]): PlanEdit | void {
  const { action, timeRange, fields, scope } = step;
  const date = shiftDate(getToday(context), step.dayOffset);
  if (action === 'add') return addBlock(context, 'Own', timeRange, { ...fields, date });
  if (action === 'addRoutine')
    return addBlock(context, 'Routine', timeRange, { date, weekdays: [0, 1, 2, 3, 6] });
  if (action === 'rebuild') return rebuildDay(context, date).edit;
  if (action === 'wait') return context.clock.advanceMs(127 * MINUTE_MS);
  if (action === 'undo') return edits.splice(-1).forEach((edit) => undoPlanEdit(context, edit));

  const blocks = listNearbyBlocks(context);
  if (blocks.length === 0) return;
  const block = blocks[step.blockIndex % blocks.length];
  const [startTime, endTime] = timeRange.split('-');
  if (action === 'drag') return dragBlock(context, block, timeRange);
  if (action === 'edit') return editBlock(context, block, { date, startTime, endTime }, scope);
  if (action === 'duplicate') return duplicateBlock(context, block);
  if (action === 'delete') return deleteBlock(context, block, scope);
  return setBlockStatus(context, block, action === 'tick' ? 'done' : 'skipped');
}

/** Calls `check` after a random sequence of edits to a planned day. */
function assertSequences(check: (context: TestContext, tasks: Task[]) => void) {
  const property = fc.asyncProperty(
    contextOptionsArbitrary,
    fc.array(taskFieldsArbitrary, { maxLength: 4 }),
    fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
    async (options, taskFields, steps) => {
      const context = await createTestContext(options);
      const tasks = taskFields.map((fields) => addTask(context, 'Task', fields));
      const edits = [rebuildDay(context).edit];
      for (const step of steps) {
        const edit = ignoreRefusal(() => applyStep(context, step, edits));
        if (edit) edits.push(edit);
      }
      check(context, tasks);
      context.sqliteClient.close();
    },
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

test('no sequence of edits makes blocks overlap', () =>
  assertSequences((context) => {
    expect(listOverlappingBlocks(listNearbyBlocks(context))).toEqual([]);
  }));

test('after any sequence of edits, a task is open unless its minutes are ticked', () =>
  assertSequences((context, tasks) => {
    const doneBlocks = listNearbyBlocks(context).filter(({ done }) => done);
    for (const task of tasks) {
      const doneMin = sumBy(
        doneBlocks.filter(({ taskId }) => taskId === task.id),
        getDurationMin,
      );

      expect(readTask(context, task).completedAt === null).toBe(doneMin < task.durationMin);
    }
  }));

test('after any sequence of edits, a second rebuild changes nothing', () =>
  assertSequences((context) => {
    rebuildDay(context);

    const { edit } = rebuildDay(context);

    expect(edit.after).toEqual(edit.before);
  }));
