import { invalidateAllTables } from '@Database/readCache';
import { blockRepository } from '@Database/Repositories/blockRepository';
import { habitRepository } from '@Database/Repositories/habitRepository';
import { settingsRepository } from '@Database/Repositories/settingsRepository';
import { getSingleDateRange, getTrailingRange } from '@Domain/Time/localDate';
import { commitChanges } from '@UseCases/context';
import { addHabit, setHabitStatus } from '@UseCases/Habits/editHabits';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { readSettings } from '@UseCases/Settings/readSettings';
import { attempt } from 'es-toolkit';
import * as fc from 'fast-check';

import { createTestContext, TODAY, TOMORROW } from '../support/createTestContext';
import { createBlock } from '../support/dayFixtures';
import { addTask } from '../support/planFixtures';

test('a repeated read runs no statement', async () => {
  const onStatement = jest.fn();
  const context = await createTestContext({ onStatement });
  readSettings(context);
  onStatement.mockClear();

  readSettings(context);

  expect(onStatement).not.toHaveBeenCalled();
});

test('a value read inside a failed transaction is not kept', async () => {
  const context = await createTestContext();

  attempt(() =>
    commitChanges(context, () => {
      settingsRepository.save(context.database, { ...readSettings(context), waterGoalMl: 900 });
      throw new Error(`Failed after reading waterGoalMl ${readSettings(context).waterGoalMl}`);
    }),
  );

  expect(readSettings(context).waterGoalMl).toBe(2000);
});

test('rows that a delete removes by cascade are not kept', async () => {
  const context = await createTestContext();
  const habit = addHabit(context, {
    name: 'Read',
    weekdays: [2],
    window: 'evening',
    durationMin: 15,
  });
  setHabitStatus(context, habit, TODAY, 'done');

  habitRepository.deleteById(context.database, habit.id);

  expect(readDayRecords(context).habitLogs).toEqual([]);
});

test('a write to one date leaves the other dates cached', async () => {
  const onStatement = jest.fn();
  const { database } = await createTestContext({ onStatement });
  blockRepository.listInRange(database, getTrailingRange(TOMORROW, 2));
  blockRepository.save(database, createBlock('09:00', 30, { date: TODAY }));
  onStatement.mockClear();

  blockRepository.listInRange(database, getSingleDateRange(TOMORROW));

  expect(onStatement).not.toHaveBeenCalled();
});

test('cached reads equal fresh reads after any saves and deletes', async () => {
  const context = await createTestContext();
  const { database } = context;
  const taskIds = [addTask(context, 'Report').id, addTask(context, 'Essay').id];
  const readAllQueries = () => [
    blockRepository.listInRange(database, getSingleDateRange(TODAY)),
    blockRepository.listInRange(database, getTrailingRange(TOMORROW, 3)),
    ...taskIds.map((taskId) => blockRepository.listByTask(database, taskId)),
  ];
  const writeArbitrary = fc.record({
    isDelete: fc.boolean(),
    id: fc.constantFrom('a', 'b', 'c'),
    date: fc.constantFrom(TODAY, TOMORROW, '2027-02-01'),
    taskId: fc.constantFrom(null, ...taskIds),
  });

  fc.assert(
    fc.property(writeArbitrary, ({ isDelete, ...fields }) => {
      if (isDelete) blockRepository.deleteById(database, fields.id);
      else blockRepository.save(database, createBlock('09:00', 30, fields));
      const cachedResults = readAllQueries();
      invalidateAllTables(database);

      expect(cachedResults).toEqual(readAllQueries());
    }),
    { seed: 1, numRuns: 300 },
  );
});
