import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import { getDurationMin } from '@Domain/Plan/block';
import { ALL_DATES } from '@Domain/Time/localDate';
import { linkHealth, unlinkHealth } from '@UseCases/Health/linkHealth';
import { readHealthLinkStatus } from '@UseCases/Health/readHealth';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { sumBy } from 'es-toolkit';

import type { FakeNight } from '../../fakes/createFakeHealthSource';
import { createTestContext, type TestContext, TODAY } from '../../support/createTestContext';
import { findDailyScore, setClock } from '../../support/dayFixtures';

const createLinkedContext = () => createTestContext({ settings: { healthLinked: true } });
const listRows = (context: TestContext) =>
  healthDailyRepository.listInRange(context.database, ALL_DATES);
const getSyncState = (context: TestContext) => context.store.getState().device.healthSync;

/** Stores 14 nights of 420 minutes. The source reports 300 minutes from then on. */
async function createSyncedContext() {
  const context = await createLinkedContext();
  await syncHealth(context);
  context.health.state.requestedDates = [];
  context.health.state.getNight = () => ({ sleepMin: 300, hrvMs: 54, steps: 9000 });
  return context;
}

afterEach(() => jest.useRealTimers());

describe('range', () => {
  test('nothing is read before Health is linked', async () => {
    const context = await createTestContext();

    await syncHealth(context);

    expect(context.health.state.requestedDates).toEqual([]);
  });

  test('the first sync stores and scores 14 days', async () => {
    const context = await createSyncedContext();

    expect(listRows(context)).toHaveLength(14);
    expect(findDailyScore(context, '2026-12-30')).toMatchObject({
      bodyBattery: 76,
      hasActivity: false,
    });
  });

  test.each([
    [TODAY, ['2027-01-12', '2027-01-11']],
    ['2027-01-15', ['2027-01-15', '2027-01-14', '2027-01-13', '2027-01-12']],
    ['2027-01-08', ['2027-01-08', '2027-01-07']],
  ])('a later sync on %s reads %j', async (date, expectedDates) => {
    const context = await createSyncedContext();
    setClock(context, '09:00', date);

    await syncHealth(context);

    expect(context.health.state.requestedDates).toEqual(expectedDates);
  });

  test('the backfill repeats when access is granted after a denial', async () => {
    const context = await createLinkedContext();
    context.health.state.scenario = 'denied';
    await syncHealth(context);
    expect(readHealthLinkStatus(context)).toBe('awaitingData');

    context.health.state.scenario = 'granted';
    await syncHealth(context);

    expect(listRows(context)).toHaveLength(14);
  });

  test('concurrent calls share one sync', async () => {
    const context = await createLinkedContext();

    await Promise.all([syncHealth(context), syncHealth(context)]);

    expect(context.health.state.requestedDates).toHaveLength(14);
  });
});

describe('failures', () => {
  test('a query that throws keeps the stored rows', async () => {
    const context = await createSyncedContext();
    const expectedRows = listRows(context);
    context.health.state.scenario = 'failing';

    await syncHealth(context);

    expect(getSyncState(context).status).toBe('failed');
    expect(listRows(context)).toEqual(expectedRows);
  });

  test('an interrupted backfill keeps what it read and is completed by the next sync', async () => {
    const context = await createLinkedContext();
    const { getDay } = context.health;
    jest
      .spyOn(context.health, 'getDay')
      .mockImplementationOnce(getDay)
      .mockRejectedValueOnce(new Error('The device is locked'));
    await syncHealth(context);
    expect(listRows(context)).toMatchObject([{ date: TODAY }]);

    await syncHealth(context);

    expect(listRows(context)).toHaveLength(14);
  });

  test('a query times out after 10 seconds', async () => {
    const context = await createSyncedContext();
    jest.useFakeTimers();
    context.health.state.scenario = 'slow';
    void syncHealth(context);

    await jest.advanceTimersByTimeAsync(9999);
    expect(getSyncState(context).status).toBe('syncing');
    await jest.advanceTimersByTimeAsync(1);
    expect(getSyncState(context).status).toBe('failed');
  });

  test('an answer after the timeout does not overwrite a newer one', async () => {
    const context = await createSyncedContext();
    jest.useFakeTimers();
    context.health.state.scenario = 'slow';
    void syncHealth(context);
    await jest.advanceTimersByTimeAsync(10_000);
    context.health.state.scenario = 'granted';
    context.health.state.getNight = () => ({ sleepMin: 450, hrvMs: 54 });
    await syncHealth(context);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(listRows(context).at(-1)?.sleepMin).toBe(450);
  });

  test('an empty metric keeps its stored value while the others are updated', async () => {
    const context = await createSyncedContext();
    context.health.state.scenario = 'partial';

    await syncHealth(context);

    expect(listRows(context).at(-1)).toMatchObject({
      sleepMin: 420,
      wakeTime: '07:00',
      hrvMs: 54,
      steps: 9000,
    });
  });
});

describe('unlinking', () => {
  test.each([
    [false, 14, 76],
    [true, 0, undefined],
  ])('shouldDeleteData %s leaves %i rows', async (shouldDeleteData, rowCount, bodyBattery) => {
    const context = await createSyncedContext();

    unlinkHealth(context, { shouldDeleteData });

    expect(listRows(context)).toHaveLength(rowCount);
    expect(findDailyScore(context)?.bodyBattery).toBe(bodyBattery);
  });

  test('a running sync stores nothing', async () => {
    const context = await createLinkedContext();
    const sync = syncHealth(context);

    unlinkHealth(context, { shouldDeleteData: true });
    await sync;

    expect(listRows(context)).toEqual([]);
    expect(context.store.getState().flags.lastHealthSyncMs).toBeNull();
  });

  test('linking again during a running sync backfills 14 days', async () => {
    const context = await createSyncedContext();
    void syncHealth(context);
    unlinkHealth(context, { shouldDeleteData: true });

    await linkHealth(context);
    await syncHealth(context);

    expect(listRows(context)).toHaveLength(14);
  });
});

test('no Health value reaches the key-value storage', async () => {
  const context = await createSyncedContext();
  await context.persistor.flush();

  expect([...context.keyValueStorage.values.values()].join()).not.toMatch(/sleep|hrv|steps/i);
});

test('a short night with low HRV gives a lighter plan', async () => {
  async function planDemandingMinutes(lastNight: FakeNight) {
    const context = await createLinkedContext();
    context.health.state.getNight = (date) =>
      date === TODAY ? lastNight : { sleepMin: 480, hrvMs: 54 };
    await syncHealth(context);
    rebuildDay(context);
    const { blocks } = readDayRecords(context);
    return sumBy(
      blocks.filter(({ demand }) => demand === 'high'),
      getDurationMin,
    );
  }

  const usualMin = await planDemandingMinutes({ sleepMin: 480, hrvMs: 54 });

  expect(await planDemandingMinutes({ sleepMin: 270, hrvMs: 35 })).toBeLessThan(usualMin);
});
