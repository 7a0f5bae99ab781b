import { readEntitlement, readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { purchasePremium, restorePremium } from '@UseCases/Premium/purchasePremium';

import { createTestContext, type TestContext } from '../../support/createTestContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('the free tier has 3 habits, the curve until 12:00 and no premium feature', () => {
  expect(readFeatureAccess(context)).toEqual({
    isPremium: false,
    hasAutopilot: false,
    hasDeepAnalytics: false,
    maxActiveHabitCount: 3,
    curveLimitMin: 720,
  });
});

test.each([
  ['monthly', 'subscription'],
  ['yearly', 'trial'],
  ['lifetime', 'lifetime'],
] as const)('buying %s unlocks every feature as %s', async (productId, kind) => {
  expect(await purchasePremium(context, productId)).toBe('purchased');

  expect(readEntitlement(context)?.kind).toBe(kind);
  expect(readFeatureAccess(context)).toEqual({
    isPremium: true,
    hasAutopilot: true,
    hasDeepAnalytics: true,
    maxActiveHabitCount: Infinity,
    curveLimitMin: null,
  });
});

test.each([
  ['cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['refused', 'declined'],
  ['unreachable', 'unreachable'],
  ['slow', 'timeout'],
] as const)(
  'a purchase that is %s reports %s and keeps the entitlement',
  async (scenario, expectedOutcome) => {
    await purchasePremium(context, 'monthly');
    const expectedEntitlement = readEntitlement(context);
    context.billing.state.scenario = scenario;

    const outcome = purchasePremium(context, 'lifetime');
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcome).toBe(expectedOutcome);
    expect(readEntitlement(context)).toEqual(expectedEntitlement);
  },
);

test('a purchase that succeeds after the timeout grants premium', async () => {
  context.billing.state.scenario = 'slow';

  const outcome = purchasePremium(context, 'lifetime');
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBe('timeout');
  expect(readFeatureAccess(context).isPremium).toBe(true);
});

test.each([
  ['unreachable', 'unreachable'],
  ['slow', 'timeout'],
] as const)(
  'a restore that is %s reports %s and keeps the cache',
  async (scenario, expectedOutcome) => {
    await purchasePremium(context, 'monthly');
    context.billing.state.scenario = scenario;

    const outcome = restorePremium(context);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcome).toBe(expectedOutcome);
    expect(readFeatureAccess(context).isPremium).toBe(true);
  },
);

test('a restore that finds no purchase replaces the cache', async () => {
  await purchasePremium(context, 'monthly');
  context.billing.changeEntitlement({ kind: 'none', expiresAt: null });

  expect(await restorePremium(context)).toBe('nothingToRestore');
  expect(readFeatureAccess(context).isPremium).toBe(false);
});
