import {
  findAnnouncedRun,
  listAutopilotRuns,
  undoAutopilotRun,
} from '@UseCases/Autopilot/autopilotRuns';
import { runAutopilot } from '@UseCases/Autopilot/runAutopilot';
import { endFocusSession, startFocusSession } from '@UseCases/Focus/controlSession';
import { linkHealth } from '@UseCases/Health/linkHealth';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { replaceEntitlement } from '@UseCases/Premium/entitlementCache';
import { range } from 'es-toolkit';

import { createTestContext, type TestContext, TODAY } from '../../support/createTestContext';
import {
  addBlock,
  getBlock,
  listTimeRanges,
  readBlocks,
  saveRatings,
} from '../../support/planFixtures';

function createAutopilotContext(time = '08:00') {
  return createTestContext({
    time: `${TODAY}T${time}`,
    isPremium: true,
    settings: { autopilot: true },
  });
}

/** Runs Autopilot at `time` and returns the triggers of today's runs, oldest first. */
function runAutopilotAt(context: TestContext, time: string) {
  context.clock.setLocalTime(`${TODAY}T${time}`);
  runAutopilot(context);
  return listAutopilotRuns(context, 1)
    .map(({ trigger }) => trigger)
    .reverse();
}

test('Autopilot is off by default', async () => {
  const context = await createTestContext({ isPremium: true });
  saveRatings(context, 3);

  expect(runAutopilotAt(context, '08:00')).toEqual([]);
});

test('it runs once for Health data and once for the check-in', async () => {
  const context = await createAutopilotContext();
  await linkHealth(context);
  await syncHealth(context);
  runAutopilotAt(context, '08:00');
  saveRatings(context, 3);
  runAutopilotAt(context, '08:10');
  saveRatings(context, 4);

  expect(runAutopilotAt(context, '08:20')).toEqual(['health', 'checkIn']);
});

test('Health data in the middle of the night waits for the morning', async () => {
  const context = await createAutopilotContext('01:00');
  await linkHealth(context);
  await syncHealth(context);

  expect(runAutopilotAt(context, '01:00')).toEqual([]);
  expect(runAutopilotAt(context, '07:00')).toEqual(['health']);
});

test('low Integrity triggers one run, from 14:00', async () => {
  const context = await createAutopilotContext();

  expect(runAutopilotAt(context, '13:59')).toEqual([]);
  expect(runAutopilotAt(context, '14:00')).toEqual(['lowIntegrity']);
  expect(runAutopilotAt(context, '16:00')).toEqual(['lowIntegrity']);
});

test('Integrity that falls only after the 14:00 check triggers nothing', async () => {
  const context = await createAutopilotContext();
  addBlock(context, 'Call', '09:00-10:00');
  setBlockStatus(context, getBlock(context, 'Call'), 'done');
  runAutopilotAt(context, '14:00');
  setBlockStatus(context, getBlock(context, 'Call'), 'open');

  expect(runAutopilotAt(context, '15:00')).toEqual([]);
});

test('it waits for the end of a Focus session', async () => {
  const context = await createAutopilotContext();
  startFocusSession(context, 25, null);
  saveRatings(context, 3);
  expect(runAutopilotAt(context, '08:10')).toEqual([]);

  endFocusSession(context);

  expect(runAutopilotAt(context, '08:11')).toEqual(['checkIn']);
});

test('it stops when premium lapses', async () => {
  const context = await createAutopilotContext();
  saveRatings(context, 3);

  replaceEntitlement(context, { kind: 'none', expiresAt: null });

  expect(runAutopilotAt(context, '08:00')).toEqual([]);
});

test('it never moves a locked block', async () => {
  const context = await createAutopilotContext();
  addBlock(context, 'Essay', '17:00-18:00', { type: 'deep', locked: true });

  expect(runAutopilotAt(context, '14:00')).toEqual(['lowIntegrity']);
  expect(listTimeRanges(context, 'Essay')).toEqual(['17:00-18:00']);
});

test('an undone run is not repeated', async () => {
  const context = await createAutopilotContext();
  saveRatings(context, 3);
  runAutopilotAt(context, '08:00');

  undoAutopilotRun(context, listAutopilotRuns(context, 1)[0]);
  runAutopilotAt(context, '08:01');

  expect(readBlocks(context)).toEqual([]);
});

test('a run that changes nothing is not announced', async () => {
  const context = await createAutopilotContext();
  saveRatings(context, 3);
  rebuildDay(context);

  runAutopilotAt(context, '08:00');

  expect(findAnnouncedRun(context)).toBeNull();
});

test('an Integrity of exactly 50 triggers nothing', async () => {
  const context = await createAutopilotContext();
  range(10, 18).forEach((hour) => addBlock(context, 'Call', `${hour}:00-${hour}:30`));

  // Seven of eight blocks (35) and the caffeine budget (5) make half of the 80 points that are due.
  readBlocks(context)
    .slice(1)
    .forEach((block) => setBlockStatus(context, block, 'done'));

  expect(runAutopilotAt(context, '14:00')).toEqual([]);
});
