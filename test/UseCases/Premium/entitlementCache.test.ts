import type { StoreEntitlement } from '@Domain/Premium/product';
import { DAY_MS } from '@Domain/Time/units';
import {
  readEntitlement,
  readFeatureAccess,
  refreshEntitlement,
} from '@UseCases/Premium/entitlementCache';
import { purchasePremium } from '@UseCases/Premium/purchasePremium';
import { delay } from 'es-toolkit';

import { createTestContext, type TestContext } from '../../support/createTestContext';

const NO_ENTITLEMENT: StoreEntitlement = { kind: 'none', expiresAt: null };
const LIFETIME: StoreEntitlement = { kind: 'lifetime', expiresAt: null };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const isPremium = () => readFeatureAccess(context).isPremium;

async function refreshAfterDays(dayCount: number) {
  context.clock.advanceMs(dayCount * DAY_MS);
  await Promise.all([refreshEntitlement(context), jest.runAllTimersAsync()]);
}

function startSlowRefresh(answer: StoreEntitlement) {
  jest
    .spyOn(context.billing, 'currentEntitlement')
    .mockReturnValueOnce(delay(5000).then(() => answer));
  void refreshEntitlement(context);
}

test('a trial that is not renewed ends after 7 days', async () => {
  await purchasePremium(context, 'yearly');

  await refreshAfterDays(6);
  expect(isPremium()).toBe(true);
  await refreshAfterDays(1);
  expect(isPremium()).toBe(false);
});

test('a renewal turns a trial into a subscription', async () => {
  const renewal = { kind: 'subscription', expiresAt: '2028-01-19T07:00:00.000Z' } as const;
  await purchasePremium(context, 'yearly');
  context.billing.changeEntitlement(renewal);

  await refreshAfterDays(8);

  expect(readEntitlement(context)).toMatchObject(renewal);
  expect(isPremium()).toBe(true);
});

describe('offline', () => {
  beforeEach(async () => {
    await purchasePremium(context, 'lifetime');
    context.billing.state.scenario = 'unreachable';
  });

  test('the cache is honoured through day 7 and not on day 8', async () => {
    await refreshAfterDays(7);
    expect(isPremium()).toBe(true);

    context.clock.advanceMs(1);
    expect(isPremium()).toBe(false);
  });

  test('a clock set back does not extend the 7 days', async () => {
    await refreshAfterDays(6);
    await refreshAfterDays(-6);
    expect(isPremium()).toBe(true);

    await refreshAfterDays(2);
    expect(isPremium()).toBe(false);
  });

  test('a clock set back does not reactivate an expired cache', async () => {
    await refreshAfterDays(8);

    await refreshAfterDays(-8);

    expect(isPremium()).toBe(false);
  });

  test('premium returns once the store answers', async () => {
    await refreshAfterDays(8);
    context.billing.state.scenario = 'sandbox';

    await refreshAfterDays(0);

    expect(isPremium()).toBe(true);
  });
});

describe('a stale answer', () => {
  test('does not revoke a purchase made after a lapse', async () => {
    await purchasePremium(context, 'monthly');
    context.clock.advanceMs(40 * DAY_MS);
    startSlowRefresh(NO_ENTITLEMENT);

    await purchasePremium(context, 'lifetime');
    await jest.runAllTimersAsync();

    expect(isPremium()).toBe(true);
  });

  test('does not undo a refund', async () => {
    await purchasePremium(context, 'lifetime');
    startSlowRefresh(LIFETIME);
    context.billing.changeEntitlement(NO_ENTITLEMENT);

    await refreshAfterDays(0);

    expect(isPremium()).toBe(false);
  });
});
