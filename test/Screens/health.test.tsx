import { screen } from '@testing-library/react-native';

import type { HealthScenario } from '../fakes/createFakeHealthSource';
import { createTestContext } from '../support/createTestContext';
import { advanceTimers, getControl, pressControl, renderApp } from '../support/renderApp';

async function linkHealth(scenario: HealthScenario) {
  const context = await createTestContext();
  context.health.state.scenario = scenario;
  await renderApp(context, 'Health');
  await pressControl('Link Apple Health');
  return context;
}

test.each<[HealthScenario, RegExp]>([
  ['granted', /^Last synced: Today, 0?8:00$/],
  ['inBed', /^Last night is time in bed/],
  ['partial', /^Nothing in 14 days/],
  ['slow', /^Reading day 1 of 14$/],
])('a source that is %s shows %s', async (scenario, expectedText) => {
  await linkHealth(scenario);

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test('a denial offers help and stays "Not linked"', async () => {
  await linkHealth('denied');
  expect(getControl('Check access')).toBeOnTheScreen();

  await pressControl('Back');

  expect(getControl('Apple Health')).toHaveAccessibleName(/Not linked/);
});

test('a device without Health offers no link', async () => {
  const context = await createTestContext();
  context.health.state.scenario = 'unavailable';

  await renderApp(context, 'Health');

  expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
  expect(screen.queryByText('Link Apple Health')).toBeNull();
});

test('a sync that timed out can be retried', async () => {
  const context = await linkHealth('slow');
  await advanceTimers(10_000);
  context.health.state.scenario = 'granted';

  await pressControl('Try again');

  expect(screen.getByText(/14-day median, 54 ms/)).toBeOnTheScreen();
});

test('Home does not wait for a slow sync', async () => {
  const context = await createTestContext({ settings: { healthLinked: true } });
  context.health.state.scenario = 'slow';

  await renderApp(context);

  expect(getControl('Body Battery 50')).toBeOnTheScreen();
});

test('unlinking with deletion resets Body Battery', async () => {
  await linkHealth('granted');

  await pressControl('Unlink');
  await pressControl('Unlink and delete data');
  await pressControl('Back');

  expect(getControl('Body Battery 50')).toBeOnTheScreen();
});
