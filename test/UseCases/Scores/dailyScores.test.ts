import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import type { HealthDaily } from '@Domain/Health/healthDaily';
import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { deleteIntakeLog, logIntake } from '@UseCases/Intake/logIntake';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { updateSettings } from '@UseCases/Settings/updateSettings';

import {
  createTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import {
  CHECK_IN,
  createBlock,
  findDailyScore,
  setClock,
  storeBlocks,
} from '../../support/dayFixtures';

const ONE_LITRE = { ...QUICK_LOGS.water, amount: 1000 };

function storeHrv(
  context: TestContext,
  date: string,
  hrvMs: number,
  hrvMethod: HealthDaily['hrvMethod'] = 'sdnn',
) {
  healthDailyRepository.save(context.database, {
    date,
    hrvMs,
    hrvMethod,
    sleepMin: null,
    sleepSource: null,
    wakeTime: null,
    steps: null,
    activeKcal: null,
    restingHr: null,
    syncedAt: `${date}T07:00:00.000Z`,
  });
}

test('DailyScore stores the start-of-day Body Battery, whenever it is written', async () => {
  const context = await createTestContext({ time: `${TODAY}T18:00` });
  storeBlocks(context, createBlock('09:00', 180));

  saveCheckIn(context, CHECK_IN);

  expect(findDailyScore(context)?.bodyBattery).toBe(56);
});

test('a date whose last record is deleted has no DailyScore', async () => {
  const context = await createTestContext();

  deleteIntakeLog(context, logIntake(context, QUICK_LOGS.water).log);

  expect(findDailyScore(context)).toBeUndefined();
});

test('a planned day without any tick has a DailyScore of 0', async () => {
  const context = await createTestContext();

  storeBlocks(context, createBlock('09:00', 60));

  expect(findDailyScore(context)).toMatchObject({ integrity: 0, hasActivity: true });
});

test('a day off has no focus target', async () => {
  const context = await createTestContext({ settings: { workDays: [1] } });

  logIntake(context, ONE_LITRE);

  expect(findDailyScore(context)).toMatchObject({ focusTargetMin: 0, integrity: 75 });
});

test("a changed goal applies to today's score", async () => {
  const context = await createTestContext();
  logIntake(context, ONE_LITRE);

  updateSettings(context, { waterGoalMl: 1000 });

  // Intake gives 10 of the 40 points that are due.
  expect(findDailyScore(context)).toMatchObject({ waterGoalMl: 1000, integrity: 25 });
});

test('a corrected past day is recalculated with the goals that it had', async () => {
  const context = await createTestContext({ settings: { waterGoalMl: 1000 } });
  const block = createBlock('09:00', 60);
  storeBlocks(
    context,
    block,
    createBlock('10:00', 60),
    createBlock('11:00', 60),
    createBlock('12:00', 60),
  );
  logIntake(context, ONE_LITRE);
  setClock(context, '08:00', TOMORROW);
  updateSettings(context, { waterGoalMl: 5000 });

  setBlockStatus(context, block, 'done');

  // Blocks give 10 and intake 10 of the 80 points that are due.
  expect(findDailyScore(context)).toMatchObject({ waterGoalMl: 1000, integrity: 25 });
});

test('the HRV median covers the previous 14 days', async () => {
  const context = await createTestContext();
  storeHrv(context, '2026-12-28', 99);
  storeHrv(context, '2026-12-29', 40);
  storeHrv(context, '2027-01-05', 50);
  storeHrv(context, '2027-01-11', 90);
  storeHrv(context, TODAY, 99);

  expect(readDayRecords(context).recovery.hrvMedianMs).toBe(50);
});

test('the HRV median needs 3 values of the same method', async () => {
  const context = await createTestContext();
  storeHrv(context, '2027-01-09', 40, 'rmssd');
  storeHrv(context, '2027-01-10', 50);
  storeHrv(context, '2027-01-11', 60);
  storeHrv(context, TODAY, 55);

  expect(readDayRecords(context).recovery.hrvMedianMs).toBeNull();
});
