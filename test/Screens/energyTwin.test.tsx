import { fireEvent, screen } from '@testing-library/react-native';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';

import { createTestContext } from '../support/createTestContext';
import { CHECK_IN } from '../support/dayFixtures';
import { getControl, pressControl, renderApp } from '../support/renderApp';

const AFTERNOON_PEAK = { peakOffsetHours: 6 };
const BLURRED_SUMMARY = 'Energy curve. Peak: After 12:00.';

const getChart = () => screen.getByLabelText(/^Energy curve/);

function scrubToEnd() {
  fireEvent(getChart(), 'responderRelease', { nativeEvent: { locationX: 10_000 } });
}

test('the free tier hides an afternoon peak from text and screen readers', async () => {
  await renderApp(await createTestContext({ settings: AFTERNOON_PEAK }), 'EnergyTwin');

  expect(getChart()).toHaveAccessibleName(BLURRED_SUMMARY);
  expect(screen.queryByText(/\d\d:\d\d – \d\d:\d\d/)).toBeNull();
});

test("Home's chart hides an afternoon peak from screen readers on the free tier", async () => {
  const context = await createTestContext({ settings: AFTERNOON_PEAK });
  saveCheckIn(context, CHECK_IN);

  await renderApp(context);

  expect(getChart()).toHaveAccessibleName(BLURRED_SUMMARY);
});

test.each([
  [false, '12:00'],
  [true, '23:00'],
])('with isPremium %s, scrubbing ends at %s', async (isPremium, expectedTime) => {
  await renderApp(await createTestContext({ isPremium }), 'EnergyTwin');
  const scrubLabel = screen.getByText('Peak window');

  scrubToEnd();

  expect(scrubLabel).toHaveTextContent(expectedTime);
});

test('Tomorrow opens the Paywall with a matching headline on the free tier', async () => {
  await renderApp(await createTestContext(), 'EnergyTwin');

  await pressControl('Tomorrow', 'radio');

  expect(screen.getByRole('heading', { name: 'See your whole day coming' })).toBeOnTheScreen();
});

test("premium shows tomorrow's whole peak", async () => {
  await renderApp(
    await createTestContext({ isPremium: true, settings: AFTERNOON_PEAK }),
    'EnergyTwin',
  );

  await pressControl('Tomorrow', 'radio');

  expect(getControl('Tomorrow', 'radio')).toBeChecked();
  expect(getChart()).toHaveAccessibleName(/Peak: 1[3-9]:\d\d – \d\d:\d\d/);
});

test('the upgrade prompt can be dismissed', async () => {
  await renderApp(await createTestContext(), 'EnergyTwin');

  await pressControl('Dismiss');

  expect(screen.queryByText('See Premium')).toBeNull();
});
