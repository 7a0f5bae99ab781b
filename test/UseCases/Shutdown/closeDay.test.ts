import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { closeDay, getShutdownDate, isDayClosed } from '@UseCases/Shutdown/closeDay';

import {
  createTestContext,
  restartTestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import { setClock } from '../../support/dayFixtures';

test.each([
  [`${TODAY}T21:00`, TODAY],
  [`${TOMORROW}T00:30`, TODAY],
  [`${TOMORROW}T07:00`, TOMORROW],
])('without a plan, at %s the day to close is %s', async (time, expectedDate) => {
  expect(getShutdownDate(await createTestContext({ time }))).toBe(expectedDate);
});

test.each([
  ['11:59', TODAY],
  ['12:00', TOMORROW],
])('at %s after a planned day the day to close is %s', async (time, expectedDate) => {
  const context = await createTestContext();
  rebuildDay(context);

  setClock(context, time, TOMORROW);

  expect(getShutdownDate(context)).toBe(expectedDate);
});

test('a closed day is not reviewed again in the morning', async () => {
  const context = await createTestContext();
  rebuildDay(context);
  closeDay(context, TODAY);

  setClock(context, '08:00', TOMORROW);

  expect(getShutdownDate(context)).toBe(TOMORROW);
});

test('a day stays closed after a restart', async () => {
  const context = await createTestContext();

  closeDay(context, TODAY);

  expect(isDayClosed(await restartTestContext(context), TODAY)).toBe(true);
});
