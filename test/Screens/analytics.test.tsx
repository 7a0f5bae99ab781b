import { navigationRef } from '@Routes/Routes';
import { screen } from '@testing-library/react-native';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';

import { createTestContext } from '../support/createTestContext';
import { CHECK_IN_INPUT } from '../support/dataRecords';
import { pressControl, renderApp } from '../support/renderApp';

test('90 days open the Paywall on the free tier', async () => {
  await renderApp(await createTestContext(), 'Analytics');

  await pressControl('90 days', 'radio');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
});

test('a correlation with too few days says how many it needs', async () => {
  const context = await createTestContext({ isPremium: true });
  saveCheckIn(context, { ...CHECK_IN_INPUT, sleepMin: 420 });
  await renderApp(context, 'Analytics');

  await pressControl('Patterns', 'radio');

  expect(
    screen.getByText('This needs 14 days with both values. You have 1 so far.'),
  ).toBeOnTheScreen();
});
