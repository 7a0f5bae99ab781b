import { toClockTime } from '@Domain/Time/clockTime';
import { toDayMinute } from '@Domain/Time/timeZone';

import {
  createTestContext,
  type TestContext,
  type TestOptions,
  TODAY,
} from '../../support/createTestContext';
import { setClock } from '../../support/dayFixtures';

export async function createReminderContext(
  settings: TestOptions['settings'] = { blockRemindersEnabled: true },
) {
  const context = await createTestContext({ settings });
  context.notifications.state.permission = 'granted';
  return context;
}

/** Moves the clock without running the app, and returns every delivery so far as `kind HH:mm`. */
export function listDeliveriesUntil(context: TestContext, time: string, date = TODAY): string[] {
  setClock(context, time, date);
  const day = { date, timeZone: context.clock.getTimeZone() };
  return context.notifications.state.delivered.map(
    ({ kind, dueMs }) => `${kind} ${toClockTime(toDayMinute(day, dueMs))}`,
  );
}
