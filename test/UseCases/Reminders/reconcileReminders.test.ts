import { shiftDate } from '@Domain/Time/localDate';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { deleteBlock } from '@UseCases/Plan/deleteBlock';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { reconcileReminders } from '@UseCases/Reminders/reconcileReminders';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { closeDay } from '@UseCases/Shutdown/closeDay';
import { range, uniq } from 'es-toolkit';

import {
  restartTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import { CHECK_IN, createBlock, setClock, storeBlocks } from '../../support/dayFixtures';
import { createReminderContext, listDeliveriesUntil } from './reminderContext';

const BLOCK = createBlock('10:00', 60);

const listScheduled = (context: TestContext) => [...context.notifications.state.scheduled.values()];

test('by default only the Shutdown reminder fires, every day', async () => {
  const context = await createReminderContext({});
  storeBlocks(context, BLOCK);

  await reconcileReminders(context);

  expect(listDeliveriesUntil(context, '23:00', TOMORROW)).toEqual([
    'shutdown 21:00',
    'shutdown 21:00',
  ]);
});

test('a day that is closed early has no Shutdown reminder, and the next day has one', async () => {
  const context = await createReminderContext({});
  await reconcileReminders(context);
  closeDay(context, TODAY);

  await reconcileReminders(context);

  expect(listDeliveriesUntil(context, '23:00')).toEqual([]);
  expect(listDeliveriesUntil(context, '23:00', TOMORROW)).toEqual(['shutdown 21:00']);
});

test('the daily Shutdown reminder returns after a day that was closed early', async () => {
  const context = await createReminderContext({});
  closeDay(context, TODAY);
  await reconcileReminders(context);
  setClock(context, '08:00', TOMORROW);

  await reconcileReminders(context);

  expect(listScheduled(context)).toMatchObject([{ trigger: { type: 'daily', hour: 21 } }]);
});

test('nothing is scheduled before Onboarding is finished', async () => {
  const context = await createReminderContext(null);

  await reconcileReminders(context);

  expect(listScheduled(context)).toEqual([]);
});

test('nothing is scheduled without permission', async () => {
  const context = await createReminderContext();
  context.notifications.state.permission = 'denied';

  await reconcileReminders(context);

  expect(listScheduled(context)).toEqual([]);
});

test.each<[string, (context: TestContext) => unknown]>([
  ['deleted', (context) => deleteBlock(context, BLOCK)],
  ['ticked', (context) => setBlockStatus(context, BLOCK, 'done')],
  ['skipped', (context) => setBlockStatus(context, BLOCK, 'skipped')],
])('a %s block loses its reminder', async (_, changeBlock) => {
  const context = await createReminderContext();
  storeBlocks(context, BLOCK, createBlock('11:00', 30));
  await reconcileReminders(context);

  changeBlock(context);
  await reconcileReminders(context);

  expect(listDeliveriesUntil(context, '12:00')).toEqual(['blockStart 11:00']);
});

test('after a rebuild, the block reminders match the new plan', async () => {
  const context = await createReminderContext();
  const listReminderInstants = () =>
    listScheduled(context)
      .filter(({ kind }) => kind === 'blockStart')
      .map(({ dueMs }) => dueMs)
      .sort();
  rebuildDay(context);
  await reconcileReminders(context);
  const previousInstants = listReminderInstants();

  saveCheckIn(context, { ...CHECK_IN, mood: 1, energy: 1, sleepQuality: 1 });
  rebuildDay(context);
  await reconcileReminders(context);

  const expected = readDayRecords(context)
    .blocks.map(({ start }) => Date.parse(start))
    .filter((startMs) => startMs > context.clock.getNowMs());
  expect(expected).not.toEqual(previousInstants);
  expect(listReminderInstants()).toEqual(expected);
});

test('a change of language replaces the text', async () => {
  const context = await createReminderContext();
  await reconcileReminders(context);

  updateSettings(context, { locale: 'uk' });
  await reconcileReminders(context);

  expect(listScheduled(context)).toMatchObject([{ title: expect.stringMatching(/^[А-Я]/) }]);
});

test('reminders follow the local clock after travel', async () => {
  const context = await createReminderContext();
  await reconcileReminders(context);

  context.clock.setTimeZone('America/New_York');
  await reconcileReminders(await restartTestContext(context));

  expect(listDeliveriesUntil(context, '23:00')).toEqual(['shutdown 21:00']);
});

test('a week of 70 blocks stays under the iOS limit and keeps the earliest reminders', async () => {
  const context = await createReminderContext();
  const blocks = range(7).flatMap((dayOffset) =>
    range(10, 20).map((hour) =>
      createBlock(`${hour}:00`, 30, { date: shiftDate(TODAY, dayOffset) }),
    ),
  );
  storeBlocks(context, ...blocks);

  await reconcileReminders(context);

  expect(listScheduled(context).length).toBeLessThanOrEqual(64);
  expect(listDeliveriesUntil(context, '23:00')).toEqual([
    ...range(10, 20).map((hour) => `blockStart ${hour}:00`),
    'shutdown 21:00',
  ]);
});

test('energy prompts come twice a day at varied waking hours', async () => {
  const context = await createReminderContext({ energyPromptsEnabled: true });

  await reconcileReminders(context);

  const hours = listDeliveriesUntil(context, '23:00', '2027-01-18')
    .filter((delivery) => delivery.startsWith('energyPrompt'))
    .map((delivery) => Number(delivery.slice(-5, -3)));
  expect(hours).toHaveLength(14);
  expect(uniq(hours).length).toBeGreaterThanOrEqual(10);
  expect(hours.filter((hour) => hour < 8 || hour > 21)).toEqual([]);
});

test('an unchanged reminder is not scheduled again', async () => {
  const context = await createReminderContext();
  const schedule = jest.spyOn(context.notifications, 'schedule');

  await Promise.all([reconcileReminders(context), reconcileReminders(context)]);

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a failed run does not block the next one', async () => {
  const context = await createReminderContext();
  jest
    .spyOn(context.notifications, 'schedule')
    .mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(reconcileReminders(context)).rejects.toThrow('Scheduling failed');

  await reconcileReminders(context);

  expect(listScheduled(context)).toMatchObject([{ kind: 'shutdown' }]);
});
