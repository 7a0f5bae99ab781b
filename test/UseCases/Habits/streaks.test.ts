import { type Habit } from '@Domain/Habits/habit';
import { type BlockStatus } from '@Domain/Plan/block';
import { getToday } from '@UseCases/Day/currentDay';
import {
  addHabit,
  setHabitArchived,
  setHabitStatus,
  updateHabit,
} from '@UseCases/Habits/editHabits';
import { listHabitViews, readHabitHistory } from '@UseCases/Habits/readHabits';

import { createTestContext, type TestContext } from '../../support/createTestContext';
import { HABIT_INPUT } from '../../support/dataRecords';

describe('a Monday, Wednesday and Friday habit that starts on Monday 4 January', () => {
  let context: TestContext;
  let habit: Habit;

  beforeEach(async () => {
    context = await createTestContext({ time: '2027-01-04T08:00' });
    habit = addHabit(context, { ...HABIT_INPUT, weekdays: [1, 3, 5] });
  });

  const toDate = (dayOfMonth: number) => `2027-01-${String(dayOfMonth).padStart(2, '0')}`;
  const setDay = (dayOfMonth: number) => context.clock.setLocalTime(`${toDate(dayOfMonth)}T20:00`);

  function logDays(daysOfMonth: number[], status: BlockStatus = 'done') {
    for (const dayOfMonth of daysOfMonth) {
      setDay(dayOfMonth);
      setHabitStatus(context, habit, toDate(dayOfMonth), status);
    }
  }

  function readHistoryOn(dayOfMonth: number) {
    setDay(dayOfMonth);
    return readHabitHistory(context, habit.id);
  }

  test('keeps its streak over the weekend and while today is open', () => {
    logDays([4, 6, 8]);

    expect(readHistoryOn(11)).toMatchObject({ streak: 3, completionPercent: 100 });
  });

  test('counts today once ticked', () => {
    logDays([4, 6, 8, 11]);

    expect(readHistoryOn(11)).toMatchObject({ streak: 4, bestStreak: 4 });
  });

  test('returns to the earlier streak when today is unticked', () => {
    logDays([4, 6, 8]);
    logDays([8], 'open');

    expect(readHistoryOn(8)).toMatchObject({ streak: 2, bestStreak: 2 });
  });

  test('loses its streak after a missed target day, and keeps the best one', () => {
    logDays([4, 6, 8]);

    expect(readHistoryOn(12)).toMatchObject({ streak: 0, bestStreak: 3, completionPercent: 75 });
  });

  test('does not count a tick on Tuesday', () => {
    logDays([4, 5, 6]);

    expect(readHistoryOn(7)).toMatchObject({ streak: 2, completionPercent: 100 });
  });

  test('neither counts nor breaks on a skipped day', () => {
    logDays([4]);
    logDays([6], 'skipped');
    logDays([8]);

    expect(readHistoryOn(9)).toMatchObject({ streak: 2, completionPercent: 100 });
  });

  test('joins two streaks when the day seven days ago is corrected', () => {
    logDays([4, 8, 11, 13]);

    setHabitStatus(context, habit, toDate(6), 'done');

    expect(readHistoryOn(13)).toMatchObject({ streak: 5, bestStreak: 5 });
  });

  test.each([6, 15])('refuses on 14 January to correct %i January', (dayOfMonth) => {
    setDay(14);

    expect(() => setHabitStatus(context, habit, toDate(dayOfMonth), 'done')).toThrow(RangeError);
  });

  test('keeps its past streak and percentage when it becomes daily', () => {
    logDays([4, 6, 8]);
    setDay(10);

    updateHabit(context, habit, HABIT_INPUT);

    expect(readHistoryOn(10)).toMatchObject({ streak: 3, completionPercent: 100 });
  });

  test('misses no day while it is archived', () => {
    logDays([4, 6]);
    setDay(7);
    const archivedHabit = setHabitArchived(context, habit, true);
    setDay(25);

    setHabitArchived(context, archivedHabit, false);

    expect(readHistoryOn(25)).toMatchObject({ streak: 2, completionPercent: 100 });
  });

  test('shows the state of each of the last seven days', () => {
    logDays([5]);
    logDays([6], 'skipped');
    setDay(11);

    const states = listHabitViews(context)[0].days.map(({ state }) => state);

    expect(states).toEqual(['done', 'skipped', 'notDue', 'missed', 'notDue', 'notDue', 'due']);
  });
});

test('a tick late on Monday evening west of UTC counts for Monday', async () => {
  const context = await createTestContext({
    time: '2027-01-04T23:30',
    timeZone: 'America/Los_Angeles',
  });
  const habit = addHabit(context, { ...HABIT_INPUT, weekdays: [1] });

  setHabitStatus(context, habit, getToday(context), 'done');

  const [{ streak, days }] = listHabitViews(context);
  expect([streak, days.at(-1)]).toEqual([1, { date: '2027-01-04', state: 'done' }]);
});
