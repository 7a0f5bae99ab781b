import { MINUTE_MS } from '@Domain/Time/units';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { endFocusSession, startFocusSession } from '@UseCases/Focus/controlSession';
import { addHabit, setHabitStatus } from '@UseCases/Habits/editHabits';
import { getInitialWeeksAgo, readWeeklyReview } from '@UseCases/Insights/readWeeklyReview';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { replaceEntitlement } from '@UseCases/Premium/entitlementCache';
import { closeDay } from '@UseCases/Shutdown/closeDay';

import {
  createTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import { addBlock, CHECK_IN_INPUT, HABIT_INPUT } from '../../support/dataRecords';

function recordFocus(context: TestContext, date: string, durationMin: number) {
  context.clock.setLocalTime(`${date}T08:00`);
  startFocusSession(context, durationMin);
  context.clock.advanceMs(durationMin * MINUTE_MS);
  endFocusSession(context);
}

test('a week that spans New Year sums the days of both years', async () => {
  const context = await createTestContext();
  recordFocus(context, '2026-12-27', 15);
  const habit = addHabit(context, { ...HABIT_INPUT, weekdays: [1, 3, 5] });
  for (const [date, energy, focusMin] of [
    ['2026-12-28', 1, 60],
    ['2027-01-01', 4, 120],
  ] as const) {
    recordFocus(context, date, focusMin);
    saveCheckIn(context, { ...CHECK_IN_INPUT, energy });
    setHabitStatus(context, habit, date, 'done');
  }
  recordFocus(context, '2027-01-04', 30);

  expect(readWeeklyReview(context, 1).week).toMatchObject({
    range: { firstDate: '2026-12-28', lastDate: '2027-01-03' },
    focusMin: 180,
    bodyBattery: (52 + 58) / 2,
    // Of 60 weight points, Monday earns 15 + 20 + 5 (67) and Friday 30 + 20 + 5 (92).
    integrity: 80,
    habitPercent: 67,
  });
});

test('the week starts on the first weekday of the device', async () => {
  const context = await createTestContext();
  context.device.state.preferences.firstWeekday = 0;

  expect(readWeeklyReview(context, 0).week.range).toEqual({
    firstDate: '2027-01-10',
    lastDate: '2027-01-16',
  });
});

test('the best day has the highest Integrity among the days with a plan', async () => {
  const context = await createTestContext();
  recordFocus(context, '2027-01-11', 120);
  for (const [date, focusMin] of [
    ['2027-01-12', 30],
    ['2027-01-13', 90],
    ['2027-01-14', 60],
  ] as const) {
    recordFocus(context, date, focusMin);
    addBlock(context, 'Call');
  }

  expect(readWeeklyReview(context, 0).week.bestDay?.date).toBe('2027-01-13');
});

test('a habit that is read-only after a lapse does not count as missed', async () => {
  const context = await createTestContext({ isPremium: true });
  const habits = ['A', 'B', 'C', 'D'].map((name) => addHabit(context, { ...HABIT_INPUT, name }));
  replaceEntitlement(context, { kind: 'none', expiresAt: null });
  habits.slice(0, 3).forEach((habit) => setHabitStatus(context, habit, TODAY, 'done'));

  context.clock.setLocalTime(`${TOMORROW}T08:00`);

  expect(readWeeklyReview(context, 0).week.habitPercent).toBe(100);
});

test('a plan for tomorrow does not count yet', async () => {
  const context = await createTestContext();

  rebuildDay(context, TOMORROW);

  expect(readWeeklyReview(context, 0).week).toMatchObject({
    hasData: false,
    integrity: null,
    bestDay: null,
  });
});

test('the current week is compared with the same weekdays of the week before', async () => {
  const context = await createTestContext();
  recordFocus(context, '2027-01-05', 30);
  recordFocus(context, '2027-01-06', 120);
  recordFocus(context, TODAY, 60);
  closeDay(context, TODAY);

  expect(readWeeklyReview(context, 0).previousWeek.focusMin).toBe(30);
});

test('an unfinished today is left out of the comparison in both weeks', async () => {
  const context = await createTestContext();
  for (const date of ['2027-01-04', '2027-01-05', '2027-01-11']) recordFocus(context, date, 60);
  recordFocus(context, TODAY, 15);

  expect(readWeeklyReview(context, 0)).toMatchObject({
    finishedDays: { focusMin: 60 },
    previousWeek: { focusMin: 60 },
  });
});

test('an unfinished today does not lower the Integrity average', async () => {
  const context = await createTestContext();
  recordFocus(context, '2027-01-11', 120);
  recordFocus(context, TODAY, 15);

  const { week } = readWeeklyReview(context, 0);

  expect(week.integrity).toBe(week.integrityByDay[0].value);
});

test.each([
  ['2027-01-18', 1],
  ['2027-01-19', 0],
  ['2027-01-25', 0],
])('with a record on 12 January, the review on %s opens %i weeks ago', async (date, expected) => {
  const context = await createTestContext();
  recordFocus(context, TODAY, 30);

  context.clock.setLocalTime(`${date}T08:00`);

  expect(getInitialWeeksAgo(context)).toBe(expected);
});

test('earlier weeks are offered back to the first record', async () => {
  const context = await createTestContext();
  recordFocus(context, '2026-12-28', 30);
  recordFocus(context, TODAY, 30);

  expect([0, 1, 2].map((weeksAgo) => readWeeklyReview(context, weeksAgo).hasEarlierWeek)).toEqual([
    true,
    true,
    false,
  ]);
});
