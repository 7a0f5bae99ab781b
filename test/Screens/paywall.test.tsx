import { fireEvent, screen } from '@testing-library/react-native';
import { isAutopilotActive } from '@UseCases/Autopilot/runAutopilot';
import { delay } from 'es-toolkit';

import type { BillingScenario } from '../../dev/billing.fake';
import { createTestContext } from '../support/createTestContext';
import {
  advanceTimers,
  applyChange,
  getControl,
  pressControl,
  renderApp,
} from '../support/renderApp';

/** `scenario` applies once the prices have loaded. */
async function openPaywall(scenario: BillingScenario) {
  const context = await createTestContext();
  await renderApp(context, 'Paywall');
  context.billing.state.scenario = scenario;
  return context;
}

test('a double tap on the purchase button makes one request', async () => {
  const context = await openPaywall('sandbox');
  const button = getControl('Start free trial');

  await applyChange(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(context.billing.state.purchaseRequestCount).toBe(1);
});

test.each<[BillingScenario, string]>([
  ['refused', 'The purchase was declined'],
  ['unreachable', 'The store cannot be reached'],
])('a purchase that is %s shows "%s"', async (scenario, expectedText) => {
  await openPaywall(scenario);

  await pressControl('Start free trial');
  await advanceTimers(1000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the controls are disabled during a purchase', async () => {
  await openPaywall('slow');

  await pressControl('Start free trial');
  await advanceTimers(14_000);

  expect(getControl('Start free trial')).toBeBusy();
  expect(getControl('Restore purchases')).toBeDisabled();
  expect(getControl('Monthly', 'radio')).toBeDisabled();
});

test('a success after the timeout replaces Try again', async () => {
  await openPaywall('slow');
  await pressControl('Start free trial');
  await advanceTimers(15_000);
  expect(getControl('Try again')).toBeEnabled();

  await advanceTimers(5000);

  expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
});

test('a pending purchase says so until it is approved', async () => {
  const context = await openPaywall('pending');
  await pressControl('Start free trial');
  expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();

  await applyChange(() => context.billing.changeEntitlement({ kind: 'trial', expiresAt: null }));

  expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
});

test('a pending purchase is not offered again', async () => {
  await openPaywall('pending');

  await pressControl('Start free trial');

  expect(screen.queryByText('Start free trial')).toBeNull();
});

test('a restore without a purchase says so', async () => {
  await openPaywall('sandbox');

  await pressControl('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('prices that failed to load can be requested again', async () => {
  const context = await createTestContext();
  context.billing.state.scenario = 'unreachable';
  await renderApp(context, 'Paywall');
  expect(screen.getByText('Getting prices from the store')).toBeOnTheScreen();
  await advanceTimers(1000);
  context.billing.state.scenario = 'sandbox';

  await pressControl('Try again');

  expect(screen.getByText(/^7 days free, then €29.99 a year/)).toBeOnTheScreen();
});

test('a premium user is offered no purchase', async () => {
  await renderApp(await createTestContext({ isPremium: true }), 'Paywall');

  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  expect(screen.queryByText('Start free trial')).toBeNull();
});

test('Autopilot is on after a purchase from its switch', async () => {
  const context = await createTestContext();
  await renderApp(context, 'Autopilot');
  await pressControl('Keep my day planned', 'switch');

  await pressControl('Start free trial');

  expect(isAutopilotActive(context)).toBe(true);
});

test('an answer that arrives after the timeout replaces the timeout notice', async () => {
  const context = await createTestContext();
  jest
    .spyOn(context.billing, 'purchase')
    .mockImplementation(() => delay(20_000).then(() => ({ status: 'pending' })));
  await renderApp(context, 'Paywall');
  await pressControl('Start free trial');

  await advanceTimers(20_000);

  expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();
});
