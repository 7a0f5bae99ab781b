import { getDurationMin } from '@Domain/Plan/block';
import { TASK_DEFAULTS } from '@Domain/Tasks/task';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { getToday } from '@UseCases/Day/currentDay';
import { readTimeline } from '@UseCases/Plan/readTimeline';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { closeDay } from '@UseCases/Shutdown/closeDay';
import { addTasks } from '@UseCases/Tasks/editTasks';
import { range } from 'es-toolkit';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import {
  addMeetings,
  addTask,
  getBlock,
  listTimeRanges,
  readBlocks,
  readUnplacedReasons,
  saveRatings,
  sumPlannedMin,
  SUNDAY,
} from '../../support/planFixtures';

test.each([
  { rating: 1, sleepMin: null, deepWorkMin: 60, cause: 'lowReadiness' },
  { rating: 3, sleepMin: null, deepWorkMin: 180, cause: 'steady' },
  { rating: 3, sleepMin: 300, deepWorkMin: 150, cause: 'shortNight' },
  { rating: 5, sleepMin: null, deepWorkMin: 300, cause: 'highReadiness' },
])(
  'ratings of $rating with sleepMin $sleepMin give $deepWorkMin minutes of deep work',
  async ({ rating, sleepMin, deepWorkMin, cause }) => {
    const context = await createTestContext();
    saveRatings(context, rating, sleepMin);

    rebuildDay(context);

    expect(readTimeline(context, TODAY)).toMatchObject({ deepWorkMin, summary: { cause } });
  },
);

test('check-in energy counts twice towards readiness', async () => {
  const context = await createTestContext();
  saveCheckIn(context, { energy: 5, mood: 1, sleepQuality: 1, note: '', sleepMin: null });

  rebuildDay(context);

  expect(readTimeline(context, TODAY).deepWorkMin).toBe(180);
});

test('hard work takes the peak and easy work avoids it', async () => {
  const context = await createTestContext();
  addTask(context, 'Inbox', { demand: 'low' });
  addTask(context, 'Report', { demand: 'high', durationMin: 90 });

  rebuildDay(context);

  expect(getBlock(context, 'Report')).toMatchObject({ type: 'deep', placementReason: 'peak' });
  expect(getBlock(context, 'Inbox')).toMatchObject({
    type: 'shallow',
    placementReason: 'outsidePeak',
  });
});

test('no block claims to keep the peak free once the peak has passed', async () => {
  const context = await createTestContext({ time: `${TODAY}T15:00` });
  addTask(context, 'Inbox', { demand: 'low' });

  rebuildDay(context);

  expect(getBlock(context, 'Inbox').placementReason).toBe('freeGap');
});

test('equivalent tasks are planned in the order of entry', async () => {
  const context = await createTestContext();
  const titles = range(8).map((index) => addTask(context, `Task ${index}`).title);

  rebuildDay(context);

  expect(
    readBlocks(context)
      .filter(({ taskId }) => taskId)
      .map(({ title }) => title),
  ).toEqual(titles);
});

test('of 500 tasks, the day takes its share of the work hours and lists the rest', async () => {
  const context = await createTestContext();
  addTasks(
    context,
    range(500).map((index) => ({ ...TASK_DEFAULTS, title: `Task ${index}` })),
  );

  rebuildDay(context);

  // 71% of nine hours holds 12 tasks of 30 minutes.
  expect(Object.values(readUnplacedReasons(context))).toEqual(Array(488).fill('dayFull'));
});

test('the higher priority gets the high-demand budget', async () => {
  const context = await createTestContext();
  addTask(context, 'Older', { demand: 'high', durationMin: 120 });
  addTask(context, 'Important', { demand: 'high', durationMin: 120, priority: 'high' });

  rebuildDay(context);

  expect(readUnplacedReasons(context)).toEqual({ Older: 'overBudget' });
});

test('a due task may exceed the budget, and the summary says so', async () => {
  const context = await createTestContext();
  saveRatings(context, 1);
  addTask(context, 'Report', { demand: 'high', durationMin: 120, dueDate: TODAY });

  rebuildDay(context);

  expect(readTimeline(context, TODAY)).toMatchObject({
    deepWorkMin: 120,
    summary: { isOverBudget: true },
  });
});

test('a due low-demand task is not left to the afternoon', async () => {
  const context = await createTestContext();
  addTask(context, 'Expenses', { demand: 'low', dueDate: TODAY });

  rebuildDay(context);

  expect(listTimeRanges(context, 'Expenses')[0]).toMatch(/^1[01]:/);
});

test('of two tasks that do not both fit their due date, the more important is planned today', async () => {
  const context = await createTestContext();
  saveRatings(context, 1);
  const fields = { demand: 'high', durationMin: 120, dueDate: TOMORROW } as const;
  addTask(context, 'Slides', fields);
  addTask(context, 'Report', { ...fields, priority: 'high' });

  rebuildDay(context);

  expect(readUnplacedReasons(context)).toEqual({ Slides: 'overBudget' });
});

test.each(['low', 'med'] as const)(
  'an overdue task of %s demand precedes undated ones',
  async (demand) => {
    const context = await createTestContext();
    range(6).forEach((index) => addTask(context, `Task ${index}`));
    addTask(context, 'Call', { demand, dueDate: '2027-01-11' });

    rebuildDay(context);

    expect(listTimeRanges(context, 'Call')).toEqual(['09:00-09:30']);
  },
);

test('a task over 120 minutes is split into parts, numbered in time order', async () => {
  const context = await createTestContext();
  addTask(context, 'Report', { durationMin: 180 });

  rebuildDay(context);

  const parts = readTimeline(context, TODAY).views.filter(({ part }) => part);
  expect(parts.map(({ part, block }) => [part?.number, getDurationMin(block)])).toEqual([
    [1, 90],
    [2, 90],
  ]);
});

test('overlapping meetings leave out only the task that fits no gap', async () => {
  const context = await createTestContext();
  await addMeetings(
    context,
    '09:00-11:00',
    '10:00-12:30',
    '10:15-10:45',
    '13:15-16:00',
    '17:00-18:00',
  );
  addTask(context, 'Long', { durationMin: 70 });
  addTask(context, 'Short', { durationMin: 60 });

  rebuildDay(context);

  expect(readUnplacedReasons(context)).toEqual({ Long: 'noGap' });
  expect(listTimeRanges(context, 'Short')).toEqual(['16:00-17:00']);
});

test('a due task goes to the evening rather than take the only gap for lunch', async () => {
  const context = await createTestContext();
  await addMeetings(context, '09:00-12:00', '13:30-18:00');
  addTask(context, 'Report', { demand: 'high', durationMin: 90, dueDate: TODAY });

  rebuildDay(context);

  expect(listTimeRanges(context, 'Lunch')).toEqual(['12:30-13:15']);
  expect(sumPlannedMin(context, 'Report')).toBe(90);
});

test('two due deep tasks are both planned when their gap has no room for a break', async () => {
  const context = await createTestContext();
  await addMeetings(context, '11:00-18:00');
  addTask(context, 'First', { demand: 'high', durationMin: 60, dueDate: TODAY });
  addTask(context, 'Second', { demand: 'high', durationMin: 60, dueDate: TODAY });

  rebuildDay(context);

  expect(readUnplacedReasons(context)).toEqual({});
});

test.each([
  [`${SUNDAY}T08:00`, 'dayOff'],
  [`${TODAY}T18:30`, 'afterWork'],
])(
  'at %s a work task waits with the reason %s until it is planned anyway',
  async (time, reason) => {
    const context = await createTestContext({ time });
    addTask(context, 'Report');
    rebuildDay(context);
    expect(readUnplacedReasons(context)).toEqual({ Report: reason });

    rebuildDay(context, getToday(context), { includesWorkTasks: true });

    expect(sumPlannedMin(context, 'Report')).toBe(30);
  },
);

test.each([
  [60, 0],
  [480, 480],
])('of %d minutes due on Monday, Sunday takes %d', async (durationMin, expectedMin) => {
  const context = await createTestContext({ time: `${SUNDAY}T08:00` });
  addTask(context, 'Report', { durationMin, dueDate: '2027-01-18' });

  rebuildDay(context);

  expect(sumPlannedMin(context, 'Report')).toBe(expectedMin);
});

test('on a day off a free-time task starts three hours after waking', async () => {
  const context = await createTestContext({ time: `${SUNDAY}T08:00` });
  addTask(context, 'Laundry', { timeWindow: 'freeTime' });

  rebuildDay(context);

  expect(listTimeRanges(context, 'Laundry')).toEqual(['10:00-10:30']);
});

test.each([
  [{ earliestDate: TOMORROW }, TODAY],
  [{ dueDate: TODAY }, TOMORROW],
])('a task with %j is not planned on %s', async (fields, date) => {
  const context = await createTestContext();
  addTask(context, 'Report', fields);

  rebuildDay(context, date);

  expect(sumPlannedMin(context, 'Report', date)).toBe(0);
});

test('an earlier date takes a task back from a later one', async () => {
  const context = await createTestContext();
  addTask(context, 'Report');
  rebuildDay(context, TOMORROW);

  rebuildDay(context);

  expect([TODAY, TOMORROW].map((date) => sumPlannedMin(context, 'Report', date))).toEqual([30, 0]);
});

describe('an unfinished task that is due today', () => {
  async function planTomorrowAt(time, { settings = {}, isClosed = false } = {}) {
    const context = await createTestContext({ time: `${TODAY}T${time}`, settings });
    addTask(context, 'Report', { dueDate: TODAY });
    if (isClosed) closeDay(context, TODAY);
    rebuildDay(context, TOMORROW);
    return sumPlannedMin(context, 'Report', TOMORROW);
  }

  test('stays out of tomorrow while today can still take it', async () => {
    expect(await planTomorrowAt('15:00')).toBe(0);
  });

  test('goes to tomorrow in the late evening', async () => {
    expect(await planTomorrowAt('21:00', { settings: { shutdownTime: '22:30' } })).toBe(30);
  });

  test('goes to tomorrow from an early Shutdown time', async () => {
    expect(await planTomorrowAt('18:00', { settings: { shutdownTime: '18:00' } })).toBe(30);
  });

  test('goes to tomorrow once the day is closed', async () => {
    expect(await planTomorrowAt('15:00', { isClosed: true })).toBe(30);
  });
});
