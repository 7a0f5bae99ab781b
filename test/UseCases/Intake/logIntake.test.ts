import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { logIntake } from '@UseCases/Intake/logIntake';
import { readCaffeineForecast, readTodayIntake } from '@UseCases/Intake/readTodayIntake';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { ZodError } from 'zod';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import { setClock } from '../../support/dayFixtures';

const COFFEE = QUICK_LOGS.caffeine;

test.each([
  [0, false],
  [59, false],
  [60, true],
])('a coffee %i seconds after the cutoff is late: %s', async (seconds, expected) => {
  const context = await createTestContext({ time: `${TODAY}T14:00` });
  context.clock.advanceMs(seconds * 1000);

  expect(logIntake(context, COFFEE).isLate).toBe(expected);
});

test.each([
  ['00:20', true],
  ['02:59', true],
  ['03:00', false],
])('with sleep 23:00–07:00, a coffee at %s is late: %s', async (time, expected) => {
  const context = await createTestContext({ time: `${TODAY}T${time}` });

  expect(logIntake(context, COFFEE).isLate).toBe(expected);
});

test('water is never late', async () => {
  const context = await createTestContext({ time: `${TODAY}T20:00` });

  expect(logIntake(context, QUICK_LOGS.water).isLate).toBe(false);
});

test.each([
  [400, false],
  [401, true],
])('%i mg are stored and exceed a cap of 400: %s', async (amount, isOverCap) => {
  const { totals } = logIntake(await createTestContext(), { ...COFFEE, amount });

  expect(totals).toMatchObject({ caffeineMg: amount, isOverCap });
});

test('with sleep 02:00–10:00, a coffee at 01:00 is late on the previous date', async () => {
  const context = await createTestContext({
    time: `${TOMORROW}T01:00`,
    settings: { wakeTime: '10:00', sleepTime: '02:00', caffeineCutoff: '17:00' },
  });

  expect(logIntake(context, COFFEE)).toMatchObject({ log: { date: TODAY }, isLate: true });
});

test('a coffee logged for an earlier time is compared with the cutoff at that time', async () => {
  const context = await createTestContext({ time: `${TODAY}T16:00` });

  expect(logIntake(context, COFFEE, '09:30')).toMatchObject({
    log: { ts: `${TODAY}T08:30:00.000Z` },
    isLate: false,
  });
});

test('a time in the future is rejected', async () => {
  const context = await createTestContext();

  expect(() => logIntake(context, COFFEE, '08:01')).toThrow(RangeError);
});

test.each([0, -80, 1.5, NaN, 1001])('%d mg of caffeine are rejected', async (amount) => {
  const context = await createTestContext();

  expect(() => logIntake(context, { ...COFFEE, amount })).toThrow(ZodError);
});

test('a log is rolled back when its score cannot be written', async () => {
  const context = await createTestContext({
    onStatement(statement) {
      if (/^insert into "daily_?scores"/i.test(statement)) throw new Error('disk I/O error');
    },
  });

  expect(() => logIntake(context, COFFEE)).toThrow('disk I/O error');
  expect(readTodayIntake(context).entries).toEqual([]);
});

test('travel keeps the date of a stored log', async () => {
  const context = await createTestContext({ time: `${TODAY}T20:00` });
  const { log } = logIntake(context, QUICK_LOGS.water);

  context.clock.setTimeZone('Asia/Tokyo');

  expect(readTodayIntake(context).entries).toEqual([]);
  expect(readDayRecords(context, TODAY).intakeLogs).toEqual([log]);
});

test('caffeine halves every 5 hours', async () => {
  const context = await createTestContext();
  logIntake(context, COFFEE);
  setClock(context, '13:00');

  expect(readCaffeineForecast(context)).toMatchObject({ nowMg: 40, bedtimeMg: 10 });
});

test("the forecast starts with the rest of yesterday's caffeine, without later drinks", async () => {
  const context = await createTestContext({ time: `${TODAY}T21:00` });
  logIntake(context, COFFEE);
  setClock(context, '09:00', TOMORROW);
  logIntake(context, COFFEE);

  expect(readCaffeineForecast(context).points[0]).toEqual({ minute: 420, level: 20 });
});
