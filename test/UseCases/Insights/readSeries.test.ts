import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { DAY_MS } from '@Domain/Time/units';
import { logMood } from '@UseCases/CheckIn/logMood';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { listCorrelations, listScoreSeries } from '@UseCases/Insights/readSeries';
import { logIntake } from '@UseCases/Intake/logIntake';
import { closeDay } from '@UseCases/Shutdown/closeDay';
import { range } from 'es-toolkit';

import { createTestContext, type TestContext, TOMORROW } from '../../support/createTestContext';
import { CHECK_IN_INPUT } from '../../support/dataRecords';
import { createBlock, setClock, storeBlocks } from '../../support/dayFixtures';

const getCorrelation = (context: TestContext, pairName: string) =>
  listCorrelations(context).find(({ name }) => name === pairName)!;

function readWeekValues(context: TestContext) {
  return Object.fromEntries(
    listScoreSeries(context, 7).map(({ metric, series }) => [
      metric,
      series.map(({ value }) => value),
    ]),
  );
}

test('a day without data is a gap, and an active day without focus is a zero', async () => {
  const context = await createTestContext();
  saveCheckIn(context, { ...CHECK_IN_INPUT, energy: 5 });
  context.clock.advanceMs(2 * DAY_MS);

  expect(readWeekValues(context)).toMatchObject({
    bodyBattery: [null, null, null, null, 60, null, null],
    focusMin: [null, null, null, null, 0, null, null],
  });
});

test('a day with Health data alone has a Body Battery and no Integrity', async () => {
  const context = await createTestContext({ settings: { healthLinked: true } });

  await syncHealth(context);

  expect(readWeekValues(context)).toMatchObject({
    bodyBattery: Array(7).fill(76),
    integrity: Array(7).fill(null),
  });
});

test('caffeine is paired with the following night', async () => {
  const context = await createTestContext();
  let sleepMin = 300;
  for (const dayIndex of range(15)) {
    context.clock.advanceMs(DAY_MS);
    const amount = 50 + ((dayIndex * 70) % 200);
    saveCheckIn(context, { ...CHECK_IN_INPUT, sleepMin });
    logIntake(context, { ...QUICK_LOGS.caffeine, amount });
    sleepMin = 500 - amount / 2;
  }

  expect(getCorrelation(context, 'caffeineSleep')).toMatchObject({
    verdict: 'strong',
    fit: {
      coefficient: expect.closeTo(-1),
      slope: expect.closeTo(-0.5),
      intercept: expect.closeTo(500),
    },
  });
});

test('a day with only water has no caffeine, and a day without drinks is a gap', async () => {
  const context = await createTestContext();
  logIntake(context, QUICK_LOGS.water);
  for (const sleepMin of [480, 400]) {
    context.clock.advanceMs(DAY_MS);
    saveCheckIn(context, { ...CHECK_IN_INPUT, sleepMin });
  }

  expect(getCorrelation(context, 'caffeineSleep').points).toEqual([[0, 480]]);
});

test('the energy of a day is the mean of its ratings', async () => {
  const context = await createTestContext();
  saveCheckIn(context, { ...CHECK_IN_INPUT, energy: 5, sleepMin: 450 });
  logMood(context, { mood: null, energy: 2 });
  logMood(context, { mood: 1, energy: null });

  expect(getCorrelation(context, 'sleepEnergy').points).toEqual([[450, 3.5]]);
});

describe('the Integrity average', () => {
  /** Yesterday scored 56, and today has 0 so far. */
  async function createTwoDays() {
    const context = await createTestContext();
    storeBlocks(context, createBlock('09:00', 60, { done: true }));
    setClock(context, '08:00', TOMORROW);
    saveCheckIn(context, CHECK_IN_INPUT);
    return context;
  }

  const readAverage = (context: TestContext) =>
    listScoreSeries(context, 7).find(({ metric }) => metric === 'integrity')?.average;

  test('leaves out an unfinished day', async () => {
    expect(readAverage(await createTwoDays())).toBe(56);
  });

  test('includes today once it is closed', async () => {
    const context = await createTwoDays();

    closeDay(context, TOMORROW);

    expect(readAverage(context)).toBe(28);
  });
});
