import { navigationRef } from '@Routes/Routes';
import { screen } from '@testing-library/react-native';
import { startFocusSession } from '@UseCases/Focus/controlSession';

import {
  createTestContext,
  restartTestContext,
  type TestContext,
} from '../support/createTestContext';
import { setClock } from '../support/dayFixtures';
import { applyChange, getControl, renderApp } from '../support/renderApp';

async function launchFromTap(context: TestContext, kind: string) {
  context.notifications.state.launchTapKind = kind;
  await renderApp(await restartTestContext(context));
}

afterEach(() => jest.useRealTimers());

test.each([
  ['shutdown', 'Shutdown'],
  ['blockStart', 'Plan'],
  ['unknownKind', 'Home'],
])('a cold start from a %s tap opens %s', async (kind, expectedRoute) => {
  await launchFromTap(await createTestContext(), kind);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
});

test('a cold start from an energyPrompt tap opens the rating sheet', async () => {
  await launchFromTap(await createTestContext(), 'energyPrompt');

  expect(getControl('Energy 3', 'radio')).toBeOnTheScreen();
});

test('a cold start from a focusEnd tap opens the summary of the session', async () => {
  const context = await createTestContext();
  startFocusSession(context, 25);
  setClock(context, '08:26');

  await launchFromTap(context, 'focusEnd');

  expect(screen.getByText('Session complete')).toBeOnTheScreen();
});

test('a tap while another screen is open returns to the tab', async () => {
  const context = await createTestContext();
  await renderApp(context, 'About');

  await applyChange(() => context.notifications.tapNotification('focusEnd'));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Focus');
});
