import { habitRepository } from '@Database/Repositories/habitRepository';
import { settingsRepository } from '@Database/Repositories/settingsRepository';
import { commitChanges } from '@UseCases/context';
import { addHabit, setHabitStatus } from '@UseCases/Habits/editHabits';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { readSettings } from '@UseCases/Settings/readSettings';
import { attempt } from 'es-toolkit';

import { createTestContext, TODAY } from '../support/createTestContext';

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
