import { readAllTables } from '@Database/allTables';
import { type Habit } from '@Domain/Habits/habit';
import { DAY_MS } from '@Domain/Time/units';
import {
  addHabit,
  deleteHabit,
  setHabitArchived,
  setHabitStatus,
  updateHabit,
} from '@UseCases/Habits/editHabits';
import { HabitLimitError } from '@UseCases/Habits/habitAccess';
import { listHabitViews, readTodayHabitProgress } from '@UseCases/Habits/readHabits';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { replaceEntitlement } from '@UseCases/Premium/entitlementCache';

import { createTestContext, type TestContext, TODAY } from '../../support/createTestContext';
import { getBlock, HABIT_INPUT, listDayBlocks } from '../../support/dataRecords';

const addHabits = (context: TestContext, names: string[]) =>
  names.map((name) => addHabit(context, { ...HABIT_INPUT, name }));

describe('the free cap', () => {
  test('a fourth active habit is refused', async () => {
    const context = await createTestContext();
    addHabits(context, ['A', 'B', 'C']);

    expect(() => addHabits(context, ['D'])).toThrow(HabitLimitError);
  });

  test('an archived habit does not count until it is unarchived', async () => {
    const context = await createTestContext();
    const archivedHabit = setHabitArchived(context, addHabit(context, HABIT_INPUT), true);
    addHabits(context, ['A', 'B', 'C']);

    expect(() => setHabitArchived(context, archivedHabit, false)).toThrow(HabitLimitError);
  });
});

describe('after premium lapses with four habits', () => {
  let context: TestContext;
  let habits: Habit[];

  beforeEach(async () => {
    context = await createTestContext({ isPremium: true });
    habits = addHabits(context, ['A', 'B', 'C', 'D']);
    replaceEntitlement(context, { kind: 'none', expiresAt: null });
  });

  test('the newest cannot be ticked', () => {
    expect(() => setHabitStatus(context, habits[3], TODAY, 'done')).toThrow(HabitLimitError);
  });

  test('the newest cannot be edited', () => {
    expect(() => updateHabit(context, habits[3], HABIT_INPUT)).toThrow(HabitLimitError);
  });

  test('the newest can be archived', () => {
    expect(setHabitArchived(context, habits[3], true).archived).toBe(true);
  });

  test('archiving an older one makes the newest editable', () => {
    setHabitArchived(context, habits[0], true);

    expect(listHabitViews(context).map(({ isEditable }) => isEditable)).toEqual([
      false,
      true,
      true,
      true,
    ]);
  });
});

describe('a planned habit', () => {
  let context: TestContext;
  let habit: Habit;

  beforeEach(async () => {
    context = await createTestContext();
    habit = addHabit(context, HABIT_INPUT);
    rebuildDay(context);
  });

  const listHabitBlocks = () => listDayBlocks(context).filter(({ habitId }) => habitId !== null);

  test('ticks its block', () => {
    setHabitStatus(context, habit, TODAY, 'done');

    expect(listHabitBlocks()).toMatchObject([{ done: true }]);
  });

  test('is ticked by its block', () => {
    setBlockStatus(context, getBlock(context, habit.name), 'done');

    expect(readTodayHabitProgress(context)).toEqual({ doneCount: 1, dueCount: 1 });
  });

  test('renames its block', () => {
    updateHabit(context, habit, { ...HABIT_INPUT, name: 'Write' });

    expect(listHabitBlocks()).toMatchObject([{ title: 'Write' }]);
  });

  test('loses its open block when archived', () => {
    setHabitArchived(context, habit, true);

    expect(listHabitBlocks()).toEqual([]);
  });

  test('is deleted with its logs and blocks', () => {
    setHabitStatus(context, habit, TODAY, 'done');

    deleteHabit(context, habit);

    expect([...listHabitBlocks(), ...readAllTables(context.database).habitLogs]).toEqual([]);
  });

  test('no longer counts in the scores of the last week once deleted', () => {
    setHabitStatus(context, habit, TODAY, 'done');
    context.clock.advanceMs(7 * DAY_MS);

    deleteHabit(context, habit);

    expect(readAllTables(context.database).dailyScores).toMatchObject([{ integrity: 0 }]);
  });
});
