import { logMood } from '@UseCases/CheckIn/logMood';
import { readEnergyForecast, readForecastBasis } from '@UseCases/Energy/readEnergyForecast';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import { saveRatings } from '../../support/planFixtures';

test('the drawn curve runs from 35% to 100% of the Body Battery', async () => {
  const context = await createTestContext();
  saveRatings(context, 5);

  const levels = readEnergyForecast(context, TODAY).points.map(({ level }) => level);

  expect([Math.min(...levels), Math.max(...levels)]).toEqual([21, 60]);
});

test('the peak height averages today with its history, and is the history alone for tomorrow', async () => {
  const context = await createTestContext({ time: '2027-01-11T08:00' });
  saveRatings(context, 1);
  context.clock.setLocalTime(`${TODAY}T08:00`);
  saveRatings(context, 5);

  // Body Battery was 52 and then 60, which average 56.
  expect(readEnergyForecast(context, TODAY).peakHeight).toBe(58);
  expect(readEnergyForecast(context, TOMORROW).peakHeight).toBe(56);
});

test.each([
  ['2027-01-26', 1],
  ['2027-01-27', 0],
])('a rating counts for 14 days: %s rests on %d', async (date, expectedCount) => {
  const context = await createTestContext();
  logMood(context, { mood: null, energy: 2 });

  expect(readForecastBasis(context, date).ratingCount).toBe(expectedCount);
});
