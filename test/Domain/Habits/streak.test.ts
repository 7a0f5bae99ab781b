import { type Habit, type HabitLog, recordSchedule } from '@Domain/Habits/habit';
import { assignStreaks, getStreakOn } from '@Domain/Habits/streak';
import { toStatusFields } from '@Domain/Plan/block';
import { listDates } from '@Domain/Time/localDate';
import * as fc from 'fast-check';

/** 2027-01-03 is a Sunday, so the index of a date modulo 7 is its weekday. */
const DATES = listDates({ firstDate: '2027-01-03', lastDate: '2027-03-31' });

const dayArbitrary = fc.record({
  newWeekdays: fc.oneof(
    { arbitrary: fc.constant(null), weight: 9 },
    fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  ),
  status: fc.constantFrom('done', 'done', 'done', 'skipped', 'open', null, null),
});

test('stored streaks equal a day-by-day count through any changes of schedule', () => {
  const property = fc.property(fc.array(dayArbitrary, { maxLength: 80, size: 'max' }), (days) => {
    let habit: Habit = {
      id: 'habit',
      name: 'Read',
      window: 'evening',
      durationMin: 15,
      weekdays: [],
      schedules: [],
      archived: false,
      createdAt: '2027-01-03T00:00:00.000Z',
    };
    const logs: HabitLog[] = [];
    let expectedStreak = 0;

    days.forEach(({ newWeekdays, status }, index) => {
      const date = DATES[index];
      if (newWeekdays) habit = recordSchedule({ ...habit, weekdays: newWeekdays }, date);
      if (status) logs.push({ habitId: habit.id, date, streak: 0, ...toStatusFields(status) });
      if (habit.weekdays.includes(index % 7) && status !== 'skipped')
        expectedStreak = status === 'done' ? expectedStreak + 1 : 0;
    });

    const latestLog = assignStreaks(habit, null, logs).at(-1) ?? null;
    expect(getStreakOn(habit, latestLog, DATES[days.length])).toBe(expectedStreak);
  });
  fc.assert(property, { seed: 20270112, numRuns: 500 });
});
