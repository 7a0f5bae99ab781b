import { startDayUpdates } from '@UseCases/Day/startDayUpdates';
import { startFocusSession } from '@UseCases/Focus/controlSession';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { updateSettings } from '@UseCases/Settings/updateSettings';

import { createTestContext, type TestContext } from '../../support/createTestContext';
import { findDailyScore, setClock, setDatabaseReadOnly } from '../../support/dayFixtures';

const onError = jest.fn();
let context: TestContext;
let stopUpdates: () => void;

const listTriggers = () =>
  [...context.notifications.state.scheduled.values()].map(({ trigger }) => trigger);

beforeEach(async () => {
  context = await createTestContext({ isPremium: true, settings: { healthLinked: true } });
  context.notifications.state.permission = 'granted';
  jest.useFakeTimers();
  stopUpdates = startDayUpdates(context, onError);
  await jest.runAllTimersAsync();
});

afterEach(() => {
  stopUpdates();
  onError.mockClear();
  jest.useRealTimers();
});

test('a return to the foreground syncs Health', async () => {
  context.health.state.getNight = () => ({ sleepMin: 480, hrvMs: 54 });

  context.device.setForeground(true);
  await jest.runAllTimersAsync();

  expect(findDailyScore(context)?.bodyBattery).toBe(80);
});

test('a return to the foreground refreshes the entitlement', async () => {
  context.billing.wipeLocalState();

  context.device.setForeground(true);
  await jest.runAllTimersAsync();

  expect(readFeatureAccess(context).isPremium).toBe(false);
});

test('a refund reported by the store ends premium', async () => {
  context.billing.changeEntitlement({ kind: 'none', expiresAt: null });
  await jest.runAllTimersAsync();

  expect(readFeatureAccess(context).isPremium).toBe(false);
});

test('a write reconciles the reminders', async () => {
  updateSettings(context, { shutdownTime: '20:30' });
  await jest.runAllTimersAsync();

  expect(listTriggers()).toEqual([{ type: 'daily', hour: 20, minute: 30 }]);
});

test('a move to the background reconciles without waiting for a timer', async () => {
  updateSettings(context, { shutdownTime: '20:30' });

  context.device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(listTriggers()).toEqual([{ type: 'daily', hour: 20, minute: 30 }]);
});

test('the minute tick records a session that has run out', async () => {
  startFocusSession(context, 25);

  setClock(context, '08:25');
  await jest.runAllTimersAsync();

  expect(findDailyScore(context)?.focusMin).toBe(25);
});

test('a failed update is passed to onError', async () => {
  startFocusSession(context, 25);
  setDatabaseReadOnly(context, true);

  setClock(context, '08:25');
  await jest.runAllTimersAsync();

  expect(onError).toHaveBeenCalledTimes(1);
});
