import {
  endFocusSession,
  setFocusPaused,
  settleFocusSession,
  startFocusSession,
} from '@UseCases/Focus/controlSession';
import { reconcileReminders } from '@UseCases/Reminders/reconcileReminders';
import { noop } from 'es-toolkit';

import {
  restartTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import { createBlock, setClock, storeBlocks } from '../../support/dayFixtures';
import { createReminderContext, listDeliveriesUntil } from './reminderContext';

let context: TestContext;

beforeEach(async () => {
  context = await createReminderContext();
});

const startSession = () => startFocusSession(context, 25);
const pauseSession = () => setFocusPaused(context, true);
const resumeSession = () => setFocusPaused(context, false);

async function runActionAt(time: string, action: (context: TestContext) => void, date = TODAY) {
  setClock(context, time, date);
  action(context);
  await reconcileReminders(context);
}

test('a block reminder inside a session is dropped, and the end alert fires', async () => {
  storeBlocks(context, createBlock('10:15', 15), createBlock('10:30', 30));

  await runActionAt('10:00', startSession);

  expect(listDeliveriesUntil(context, '12:00')).toEqual(['focusEnd 10:25', 'blockStart 10:30']);
});

test('abandoning a session restores reminders and cancels the end alert', async () => {
  storeBlocks(context, createBlock('10:15', 15));
  await runActionAt('10:00', startSession);

  await runActionAt('10:05', endFocusSession);

  expect(listDeliveriesUntil(context, '12:00')).toEqual(['blockStart 10:15']);
});

test('a pause moves the end alert', async () => {
  await runActionAt('10:00', startSession);
  await runActionAt('10:10', pauseSession);

  await runActionAt('11:00', resumeSession);

  expect(listDeliveriesUntil(context, '12:00')).toEqual(['focusEnd 11:15']);
});

test('the end alert is not repeated for a session that has run out unrecorded', async () => {
  await runActionAt('10:00', startSession);

  await runActionAt('10:26', noop);

  expect(listDeliveriesUntil(context, '12:00')).toEqual(['focusEnd 10:25']);
});

describe('a Shutdown reminder inside a session', () => {
  beforeEach(() => runActionAt('20:50', startSession));

  test('fires after it, and on the following days without the app being opened', () => {
    expect(listDeliveriesUntil(context, '23:00', '2027-01-26')).toEqual([
      'focusEnd 21:15',
      'shutdown 21:16',
      ...Array<string>(14).fill('shutdown 21:00'),
    ]);
  });

  test('repeats without limit again once its time has passed', async () => {
    await runActionAt('21:05', settleFocusSession);

    // The end alert, the deferred reminder and 60 daily ones.
    expect(listDeliveriesUntil(context, '23:00', '2027-03-13')).toHaveLength(62);
  });

  test('stays deferred after a restart', async () => {
    context = await restartTestContext(context);

    await runActionAt('21:05', settleFocusSession);

    expect(listDeliveriesUntil(context, '23:00', TOMORROW)).toEqual([
      'focusEnd 21:15',
      'shutdown 21:16',
      'shutdown 21:00',
    ]);
  });

  test.each([
    ['20:55', 'shutdown 21:00'],
    ['21:05', 'shutdown 21:06'],
  ])('abandoned at %s gives %s', async (time, expected) => {
    await runActionAt(time, endFocusSession);

    expect(listDeliveriesUntil(context, '23:00')).toEqual([expected]);
  });

  test('is deferred again by a session that follows at once', async () => {
    await runActionAt('21:15', settleFocusSession);

    await runActionAt('21:15', startSession);

    expect(listDeliveriesUntil(context, '23:00')).toEqual([
      'focusEnd 21:15',
      'focusEnd 21:40',
      'shutdown 21:41',
    ]);
  });

  test('is not repeated by a later session', async () => {
    await runActionAt('21:15', settleFocusSession);

    await runActionAt('21:16', startSession);

    expect(listDeliveriesUntil(context, '23:00')).toEqual([
      'focusEnd 21:15',
      'shutdown 21:16',
      'focusEnd 21:41',
    ]);
  });
});

describe('a Shutdown reminder during a pause of many hours', () => {
  beforeEach(async () => {
    await runActionAt('15:00', startSession);
    await runActionAt('15:10', pauseSession);
  });

  test('is not repeated when the session resumes', async () => {
    await runActionAt('22:00', resumeSession);

    expect(listDeliveriesUntil(context, '23:00')).toEqual(['shutdown 21:00', 'focusEnd 22:15']);
  });

  test('is not repeated when the session is abandoned the next morning', async () => {
    await runActionAt('08:00', endFocusSession, TOMORROW);

    expect(listDeliveriesUntil(context, '12:00', TOMORROW)).toEqual(['shutdown 21:00']);
  });
});
