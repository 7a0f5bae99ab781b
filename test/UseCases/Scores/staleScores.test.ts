import { readAllTables } from '@Database/allTables';
import type { Habit } from '@Domain/Habits/habit';
import { DAY_MS } from '@Domain/Time/units';
import { getToday } from '@UseCases/Day/currentDay';
import { startDayUpdates } from '@UseCases/Day/startDayUpdates';
import { addHabit, deleteHabit, setHabitStatus } from '@UseCases/Habits/editHabits';
import { unlinkHealth } from '@UseCases/Health/linkHealth';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { recalculateStaleScores } from '@UseCases/Scores/staleScores';

import {
  createTestContext,
  restartTestContext,
  type TestContext,
} from '../../support/createTestContext';
import { HABIT_INPUT } from '../../support/dataRecords';
import { exportFile, parseDocument, unzipArchive } from '../../support/dataTransfer';
import { setDatabaseReadOnly } from '../../support/dayFixtures';

async function runPendingUpdates(context: TestContext) {
  jest.useFakeTimers();
  const stopUpdates = startDayUpdates(context, (error) => {
    throw error;
  });
  await jest.runAllTimersAsync();
  stopUpdates();
  jest.useRealTimers();
}

describe('after deleting a habit that was ticked for 60 days', () => {
  let context: TestContext;
  let habit: Habit;

  function tickDays(tickedHabit: Habit, dayCount: number) {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      setHabitStatus(context, tickedHabit, getToday(context), 'done');
      context.clock.advanceMs(DAY_MS);
    }
  }

  beforeEach(async () => {
    context = await createTestContext();
    habit = addHabit(context, HABIT_INPUT);
    tickDays(habit, 60);
  });

  test('no score counts it once the pending updates have run', async () => {
    deleteHabit(context, habit);

    await runPendingUpdates(context);

    expect(readAllTables(context.database).dailyScores).toEqual([]);
  });

  test('the next launch recalculates the remaining scores', async () => {
    deleteHabit(context, habit);
    recalculateStaleScores(context);

    await runPendingUpdates(await restartTestContext(context));

    expect(readAllTables(context.database).dailyScores).toEqual([]);
  });

  test('a batch that fails is repeated', async () => {
    deleteHabit(context, habit);
    setDatabaseReadOnly(context, true);
    expect(() => recalculateStaleScores(context)).toThrow();
    setDatabaseReadOnly(context, false);

    await runPendingUpdates(context);

    expect(readAllTables(context.database).dailyScores).toEqual([]);
  });

  test('deleting a newer habit keeps the older dates queued', async () => {
    const newerHabit = addHabit(context, { ...HABIT_INPUT, name: 'Newer' });
    tickDays(newerHabit, 10);
    deleteHabit(context, habit);
    deleteHabit(context, newerHabit);

    await runPendingUpdates(context);

    expect(readAllTables(context.database).dailyScores).toEqual([]);
  });

  test('an immediate export holds no score that counts it', async () => {
    deleteHabit(context, habit);

    const { entities } = parseDocument(await unzipArchive((await exportFile(context)).bytes));

    expect(entities.dailyScores).toEqual([]);
  });
});

test('deleting the Health data removes the old scores that rested on it alone', async () => {
  const context = await createTestContext({ settings: { healthLinked: true } });
  await syncHealth(context);
  expect(readAllTables(context.database).dailyScores).not.toEqual([]);
  context.clock.advanceMs(60 * DAY_MS);

  unlinkHealth(context, { shouldDeleteData: true });
  await runPendingUpdates(context);

  expect(readAllTables(context.database).dailyScores).toEqual([]);
});
