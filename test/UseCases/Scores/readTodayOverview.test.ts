import type { Block } from '@Domain/Plan/block';
import { TASK_DEFAULTS } from '@Domain/Tasks/task';
import { logMood } from '@UseCases/CheckIn/logMood';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { getNowTimestamp } from '@UseCases/Day/currentDay';
import { addHabit } from '@UseCases/Habits/editHabits';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { listNextItems } from '@UseCases/Plan/listNextItems';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { replaceEntitlement } from '@UseCases/Premium/entitlementCache';
import { savePulseReading } from '@UseCases/Pulse/pulseReadings';
import { readTodayOverview } from '@UseCases/Scores/readTodayOverview';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { addTasks } from '@UseCases/Tasks/editTasks';

import {
  createTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import { CHECK_IN, createBlock, setClock, storeBlocks } from '../../support/dayFixtures';
import { addMeetings } from '../../support/planFixtures';

const DONE_BLOCK = createBlock('09:00', 60, { done: true });

function listNextTitles(context: TestContext): string[] {
  return listNextItems(context).map((item) =>
    'block' in item ? item.block.title : item.event.title,
  );
}

test.each(['08:00', '10:40', '11:50', '13:10', '15:20', '19:00'])(
  'a rebuild at %s keeps the current Body Battery',
  async (time) => {
    const context = await createTestContext();
    rebuildDay(context);
    setClock(context, time);
    const expected = readTodayOverview(context).battery.currentValue;

    rebuildDay(context);

    expect(readTodayOverview(context).battery.currentValue).toBe(expected);
  },
);

test('the next blocks are the first 3 open ones, starting with the running one', async () => {
  const context = await createTestContext({ time: `${TODAY}T08:30` });
  const blocks = ['07:00', '08:00', '10:00', '11:00', '12:00'].map((time) =>
    createBlock(time, 60, { title: time }),
  );
  storeBlocks(context, DONE_BLOCK, ...blocks);

  expect(listNextTitles(context)).toEqual(['08:00', '10:00', '11:00']);
});

test('running and upcoming events share the 3 next items with blocks', async () => {
  const context = await createTestContext({ time: `${TODAY}T08:30` });
  storeBlocks(context, createBlock('09:00', 60), createBlock('12:00', 60));
  await addMeetings(context, '07:00-08:00', '08:00-09:00', '10:00-11:00');

  expect(listNextTitles(context)).toEqual(['Meeting', 'Report', 'Meeting']);
});

test.each<[string, string, string, Block[]]>([
  ['noTasks', 'no block and no task', '17:00', []],
  ['allDone', 'every block ticked', '17:00', [DONE_BLOCK]],
  [
    'allDone',
    'only a generated meal unticked',
    '17:00',
    [DONE_BLOCK, createBlock('12:00', 45, { type: 'meal', source: 'generated' })],
  ],
  ['nothingLeft', "the user's own block unticked", '17:00', [DONE_BLOCK, createBlock('12:00', 45)]],
  ['lateEvening', 'two hours until bedtime', '21:00', []],
])('the phase is %s with %s', async (expected, _, time, blocks) => {
  const context = await createTestContext({ time: `${TODAY}T${time}` });
  storeBlocks(context, ...blocks);

  expect(readTodayOverview(context).phase).toBe(expected);
});

test('a check-in after a mood log gives the latest mood', async () => {
  const context = await createTestContext();
  logMood(context, { mood: 1, energy: null });
  setClock(context, '09:00');

  saveCheckIn(context, { ...CHECK_IN, mood: 5 });

  expect(readTodayOverview(context).latestMood).toBe(5);
});

test('a rating of energy alone keeps the latest mood', async () => {
  const context = await createTestContext();
  logMood(context, { mood: 4, energy: null });
  setClock(context, '09:00');

  logMood(context, { mood: null, energy: 2 });

  expect(readTodayOverview(context).latestMood).toBe(4);
});

test('a missed block that a rebuild found no room for no longer asks for a re-plan', async () => {
  const context = await createTestContext();
  addTasks(context, [{ ...TASK_DEFAULTS, title: 'Report' }]);
  rebuildDay(context);
  context.clock.setLocalTime(`${TODAY}T19:00`);

  rebuildDay(context);

  expect(readTodayOverview(context).missedCount).toBe(0);
});

test('a read-only habit is not due for Integrity after premium lapses', async () => {
  const context = await createTestContext({ isPremium: true });
  for (const name of ['A', 'B', 'C', 'D'])
    addHabit(context, { name, weekdays: [2], window: 'morning', durationMin: 15 });

  replaceEntitlement(context, { kind: 'none', expiresAt: null });

  expect(readTodayOverview(context).integrity.parts).toContainEqual(
    expect.objectContaining({ name: 'habits', target: 3 }),
  );
});

test('waking just before the day starts gives the same peak as waking at its start', async () => {
  const context = await createTestContext({
    time: `${TODAY}T12:00`,
    settings: { wakeTime: '11:00', sleepTime: '03:00', healthLinked: true },
  });
  await syncHealth(context);
  const expectedPeak = readTodayOverview(context).forecast.curve.peak;

  updateSettings(context, { sleepTime: '03:02' });

  expect(readTodayOverview(context).forecast.curve.peak).toEqual(expectedPeak);
});

test('the pulse of an earlier day is not shown as today’s', async () => {
  const context = await createTestContext();
  savePulseReading(context, {
    id: 'pulse',
    date: TODAY,
    ts: getNowTimestamp(context),
    bpm: 62,
    quality: 'good',
  });
  expect(readTodayOverview(context).latestBpm).toBe(62);

  setClock(context, '08:00', TOMORROW);

  expect(readTodayOverview(context).latestBpm).toBeNull();
});
