import { insertMissingRows, readAllTables } from '@Database/allTables';
import { dayPlanRepository } from '@Database/Repositories/dayPlanRepository';
import { TASK_DEFAULTS } from '@Domain/Tasks/task';
import { commitChanges } from '@UseCases/context';
import { readDayPlan } from '@UseCases/Plan/readSchedule';
import { createTask } from '@UseCases/Tasks/editTasks';
import { range } from 'es-toolkit';

import { createTestContext, TODAY } from '../support/createTestContext';

test('rows that fill several insert batches are all stored, in order', async () => {
  const context = await createTestContext();
  const tasks = range(251).map((index) =>
    createTask(context, { ...TASK_DEFAULTS, title: `Task ${index}` }),
  );

  commitChanges(context, () => insertMissingRows(context.database, { tasks }));

  expect(readAllTables(context.database).tasks).toEqual(tasks);
});

test('a null in a JSON column is stored as SQL NULL', async () => {
  const context = await createTestContext();

  dayPlanRepository.save(context.database, { ...readDayPlan(context, TODAY), summary: null });

  expect(context.sqliteClient.exec('select summary from dayPlans')[0].values).toEqual([[null]]);
});
