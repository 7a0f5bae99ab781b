import { checkInRepository } from '@Database/Repositories/checkInRepository';
import { ALL_DATES } from '@Domain/Time/localDate';
import { logMood } from '@UseCases/CheckIn/logMood';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { readForecastBasis } from '@UseCases/Energy/readEnergyForecast';
import { readTodayOverview } from '@UseCases/Scores/readTodayOverview';
import { ZodError } from 'zod';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import { CHECK_IN, setClock } from '../../support/dayFixtures';

test('each date has one check-in, which a second save edits', async () => {
  const context = await createTestContext();
  saveCheckIn(context, CHECK_IN);
  setClock(context, '11:00');
  saveCheckIn(context, { ...CHECK_IN, energy: 5 });
  setClock(context, '08:00', TOMORROW);
  saveCheckIn(context, CHECK_IN);

  expect(checkInRepository.listInRange(context.database, ALL_DATES)).toMatchObject([
    { date: TODAY, energy: 5, createdAt: `${TODAY}T07:00:00.000Z` },
    { date: TOMORROW, energy: 3 },
  ]);
});

test.each([
  ['a rating of 0', { mood: 0 }],
  ['a rating of 6', { energy: 6 }],
  ['a note of 281 characters', { note: 'a'.repeat(281) }],
])('a check-in with %s is rejected', async (_, overrides) => {
  const context = await createTestContext();

  expect(() => saveCheckIn(context, { ...CHECK_IN, ...overrides })).toThrow(ZodError);
});

test('typed hours of sleep feed the signal and not Body Battery', async () => {
  const context = await createTestContext();

  saveCheckIn(context, { ...CHECK_IN, sleepMin: 300 });

  expect(readTodayOverview(context)).toMatchObject({
    signal: 'shortSleep',
    battery: { startValue: 56 },
  });
});

test('the energy rating of a mood log feeds the curve', async () => {
  const context = await createTestContext({ time: `${TODAY}T15:30` });

  logMood(context, { mood: null, energy: 2 });

  expect(readForecastBasis(context, TODAY).ratings).toEqual([{ hour: 15.5, energy: 2 }]);
});
