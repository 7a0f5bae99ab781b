import { DAY_MS } from '@Domain/Time/units';
import { listAutopilotRuns } from '@UseCases/Autopilot/autopilotRuns';
import { refreshInBackground } from '@UseCases/Day/refreshDay';

import { createTestContext } from '../../support/createTestContext';

test('the background task notices a refund before Autopilot runs', async () => {
  const context = await createTestContext({
    isPremium: true,
    settings: { autopilot: true, healthLinked: true },
  });
  context.billing.changeEntitlement({ kind: 'none', expiresAt: null });

  await refreshInBackground(context);

  expect(listAutopilotRuns(context, 1)).toEqual([]);
});

test('the background task keeps Autopilot running when the app stays closed for 8 days', async () => {
  const context = await createTestContext({
    isPremium: true,
    settings: { autopilot: true, healthLinked: true },
  });
  context.clock.advanceMs(8 * DAY_MS);

  await refreshInBackground(context);

  expect(listAutopilotRuns(context, 1)).toMatchObject([{ trigger: 'health' }]);
});
