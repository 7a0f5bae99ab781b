import { explainUnchangedPlan } from '@UseCases/Plan/explainUnchangedPlan';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';

import { createTestContext, type TestContext, TODAY } from '../../support/createTestContext';
import { createBlock, storeBlocks } from '../../support/dayFixtures';
import { addBlock, addMeetings, addTask } from '../../support/planFixtures';

function addMissedTask(context: TestContext) {
  storeBlocks(context, createBlock('10:00', 30, { taskId: addTask(context, 'Report').id }));
}

function addUnresolvableCollision(context: TestContext) {
  addBlock(context, 'Call', '20:00-21:00', { locked: false });
  return addMeetings(context, '19:00-23:00');
}

test.each<[string, (context: TestContext) => unknown]>([
  ['unchanged', () => undefined],
  ['stillUnplaced', (context) => addTask(context, 'Report')],
  ['stillMissed', addMissedTask],
  ['stillColliding', addUnresolvableCollision],
])('a rebuild after work hours is explained as %s', async (expected, prepareDay) => {
  const context = await createTestContext({ time: `${TODAY}T19:00` });
  await prepareDay(context);

  rebuildDay(context);

  expect(explainUnchangedPlan(context, TODAY)).toBe(expected);
});
