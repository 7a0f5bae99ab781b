import { screen } from '@testing-library/react-native';

import { createTestContext } from '../support/createTestContext';
import { getControl, pressControl, renderApp } from '../support/renderApp';

test('acceptance 1: a fresh install without Health shows Body Battery 50, no blocks and the check-in card', async () => {
  await renderApp(await createTestContext({ settings: null }));

  while (screen.queryByRole('button', { name: 'Continue' })) await pressControl('Continue');
  await pressControl('Start my day');

  expect(getControl('Body Battery 50')).toBeOnTheScreen();
  expect(screen.getByText('No blocks yet')).toBeOnTheScreen();
  expect(getControl('Check in')).toBeOnTheScreen();
});
