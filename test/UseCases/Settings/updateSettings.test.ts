import { readSettings } from '@UseCases/Settings/readSettings';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { ZodError } from 'zod';

import { createTestContext, restartTestContext } from '../../support/createTestContext';

test('a change survives a restart', async () => {
  const context = await createTestContext();

  updateSettings(context, { locale: 'uk', caffeineCapMg: 0 });

  expect(readSettings(await restartTestContext(context))).toMatchObject({
    locale: 'uk',
    caffeineCapMg: 0,
  });
});

test.each([
  { waterGoalMl: 499 },
  { waterGoalMl: 5001 },
  { caffeineCapMg: -1 },
  { caffeineCapMg: 801 },
  { sleepTime: '07:00' },
  { workEndTime: '09:00' },
  { shutdownTime: '24:00' },
])('%j is rejected', async (changes) => {
  const context = await createTestContext();

  expect(() => updateSettings(context, changes)).toThrow(ZodError);
});
