import { focusSessionRepository } from '@Database/Repositories/focusSessionRepository';
import { getRemainingMs } from '@Domain/Focus/activeSession';
import { ALL_DATES } from '@Domain/Time/localDate';
import { MINUTE_MS } from '@Domain/Time/units';
import { refreshDay } from '@UseCases/Day/refreshDay';
import {
  endFocusSession,
  getActiveSession,
  setFocusPaused,
  settleFocusSession,
  startFocusSession,
} from '@UseCases/Focus/controlSession';
import { getBlockFocusMin } from '@UseCases/Focus/readFocusDay';
import { ZodError } from 'zod';

import {
  createTestContext,
  restartTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import {
  createBlock,
  findDailyScore,
  setClock,
  setDatabaseReadOnly,
} from '../../support/dayFixtures';

/** Starts a session of 25 minutes. */
async function startSessionAt(time: string) {
  const context = await createTestContext({ time: `${TODAY}T${time}` });
  startFocusSession(context, 25);
  return context;
}

function getRemainingMin(context: TestContext): number | null {
  const session = getActiveSession(context);
  return session && getRemainingMs(session, context.clock.getNowMs()) / MINUTE_MS;
}

const listSessions = (context: TestContext) =>
  focusSessionRepository.listInRange(context.database, ALL_DATES);

test('a session started at 10:00 has 15 minutes left after a restart at 10:10', async () => {
  const context = await startSessionAt('10:00');
  setClock(context, '10:10');

  expect(getRemainingMin(await restartTestContext(context))).toBe(15);
});

test('a session that ran out while the app was closed is completed at its planned end', async () => {
  const context = await startSessionAt('10:00');
  setClock(context, '09:00', TOMORROW);

  await refreshDay(await restartTestContext(context));

  expect(listSessions(context)).toMatchObject([
    { status: 'completed', actualMin: 25, date: TODAY, end: `${TODAY}T09:25:00.000Z` },
  ]);
});

test('actualMin is rounded down', async () => {
  const context = await startSessionAt('10:00');
  context.clock.advanceMs(11 * MINUTE_MS - 1);

  endFocusSession(context);

  expect(listSessions(context)).toMatchObject([{ status: 'abandoned', actualMin: 10 }]);
});

test('a pause of many hours neither counts nor completes the session', async () => {
  const context = await startSessionAt('10:00');
  setClock(context, '10:10');
  setFocusPaused(context, true);
  setClock(context, '19:00');
  settleFocusSession(context);

  setFocusPaused(context, false);
  setClock(context, '19:05');

  expect(getRemainingMin(context)).toBe(10);
});

test('a session still paused on the next day is abandoned at the start of its pause', async () => {
  const context = await startSessionAt('10:00');
  setClock(context, '10:10');
  setFocusPaused(context, true);
  setClock(context, '07:00', TOMORROW);

  settleFocusSession(context);

  expect(listSessions(context)).toMatchObject([
    { status: 'abandoned', actualMin: 10, date: TODAY, end: `${TODAY}T09:10:00.000Z` },
  ]);
});

test('a short pause across midnight keeps the session', async () => {
  const context = await startSessionAt('23:50');
  setFocusPaused(context, true);
  setClock(context, '00:15', TOMORROW);

  settleFocusSession(context);

  expect(getRemainingMin(context)).toBe(25);
});

test('a session across midnight counts for the date on which it started', async () => {
  const context = await startSessionAt('23:50');
  setClock(context, '00:15', TOMORROW);

  settleFocusSession(context);

  expect(findDailyScore(context, TODAY)?.focusMin).toBe(25);
  expect(findDailyScore(context, TOMORROW)).toBeUndefined();
});

test('a clock set back keeps the elapsed time and records a start before the end', async () => {
  const context = await startSessionAt('10:00');
  for (const time of ['10:10', '08:00', '08:05']) {
    setClock(context, time);
    settleFocusSession(context);
  }

  endFocusSession(context);

  expect(listSessions(context)).toMatchObject([
    { actualMin: 15, start: `${TODAY}T06:50:00.000Z`, end: `${TODAY}T07:05:00.000Z` },
  ]);
});

test('a second start keeps the running session', async () => {
  const context = await startSessionAt('10:00');

  startFocusSession(context, 90);

  expect(getRemainingMin(context)).toBe(25);
});

test('a session that cannot be stored stays active', async () => {
  const context = await startSessionAt('10:00');
  setDatabaseReadOnly(context, true);

  expect(() => endFocusSession(context)).toThrow();
  expect(getRemainingMin(context)).toBe(25);
});

test.each([14, 121])('a duration of %i minutes is rejected', async (plannedMin) => {
  const context = await createTestContext();

  expect(() => startFocusSession(context, plannedMin)).toThrow(ZodError);
});

test.each([
  ['09:00', 60, 60],
  ['07:30', 60, 30],
  ['07:05', 60, 15],
  ['09:00', 180, 120],
])(
  'at 08:00, a block from %s of %i minutes gives a session of %i',
  async (startTime, durationMin, expected) => {
    expect(getBlockFocusMin(await createTestContext(), createBlock(startTime, durationMin))).toBe(
      expected,
    );
  },
);
