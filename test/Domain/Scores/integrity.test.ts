import type { FocusSession } from '@Domain/Focus/focusSession';
import type { Habit } from '@Domain/Habits/habit';
import type { Block } from '@Domain/Plan/block';
import type { DayRecords } from '@Domain/Scores/dayRecords';
import { calculateIntegrity } from '@Domain/Scores/integrity';

import { TODAY } from '../../support/createTestContext';
import { createBlock } from '../../support/dayFixtures';
import { createDayRecords, createIntakeLog, MORNING_TIMESTAMP } from './createDayRecords';

function createHabit(id: string): Habit {
  return {
    id,
    name: id,
    weekdays: [2],
    window: 'morning',
    durationMin: 10,
    archived: false,
    createdAt: MORNING_TIMESTAMP,
    schedules: [{ startDate: TODAY, weekdays: [2] }],
  };
}

function createSession(
  actualMin: number,
  status: FocusSession['status'] = 'completed',
): FocusSession {
  return {
    id: 'session',
    blockId: null,
    date: TODAY,
    start: MORNING_TIMESTAMP,
    end: MORNING_TIMESTAMP,
    plannedMin: 120,
    actualMin,
    status,
  };
}

const WATER_GOAL_LOG = createIntakeLog('water', 2000);

/** Blocks give 20 points, focus 15, habits 10 and intake 10. */
const HALF_DONE_DAY = createDayRecords({
  blocks: [
    createBlock('09:00', 60, { done: true }),
    createBlock('10:00', 60, { done: true }),
    createBlock('11:00', 60),
    createBlock('12:00', 60),
  ],
  focusSessions: [createSession(60)],
  habits: [createHabit('read'), createHabit('stretch')],
  habitLogs: [{ habitId: 'read', date: TODAY, done: true, skipped: false, streak: 1 }],
  intakeLogs: [WATER_GOAL_LOG],
});

function calculateScore(overrides: Partial<DayRecords> = {}): number {
  return calculateIntegrity({ ...HALF_DONE_DAY, ...overrides }).score;
}

test('2 of 4 blocks, 60 of 120 minutes, 1 of 2 habits and intake met give 55', () => {
  expect(calculateScore()).toBe(55);
});

test.each([
  ['habits', { habits: [], habitLogs: [] }, 56],
  ['blocks', { blocks: [] }, 58],
  ['focus', { goals: { ...HALF_DONE_DAY.goals, focusTargetMin: 0 } }, 57],
])('with no %s due, the other weights are scaled up', (_, overrides, expected) => {
  expect(calculateScore(overrides)).toBe(expected);
});

test('the score is 0 before the first log or tick', () => {
  expect(calculateIntegrity(createDayRecords({ blocks: [createBlock('09:00', 60)] })).score).toBe(
    0,
  );
});

test.each(['blocks', 'focusSessions', 'habitLogs', 'intakeLogs'] as const)(
  '%s alone start the caffeine part',
  (name) => {
    const { parts } = calculateIntegrity(createDayRecords({ [name]: HALF_DONE_DAY[name] }));

    expect(parts).toContainEqual(expect.objectContaining({ name: 'caffeine', achieved: 1 }));
  },
);

test('a part is capped at its weight', () => {
  expect(calculateScore({ focusSessions: [createSession(120), createSession(120)] })).toBe(70);
});

test('the minutes of an abandoned session count', () => {
  expect(calculateScore({ focusSessions: [createSession(60, 'abandoned')] })).toBe(55);
});

test.each<[string, Partial<Block>, number]>([
  ['a skipped block counts as not done', { skipped: true }, 51],
  ['a generated work block counts', { source: 'generated' }, 51],
  ["the user's own meal counts", { type: 'meal' }, 51],
  ['a replanned block does not count', { replanned: true }, 55],
  ['a habit block does not count as a block', { habitId: 'read', done: true }, 55],
  ['an unticked generated meal does not count', { source: 'generated', type: 'meal' }, 55],
  ['an unticked generated rest does not count', { source: 'generated', type: 'rest' }, 55],
  ['an unticked generated move does not count', { source: 'generated', type: 'move' }, 55],
  ['a ticked generated rest counts', { source: 'generated', type: 'rest', done: true }, 59],
])('%s', (_, overrides, expected) => {
  const blocks = [...HALF_DONE_DAY.blocks, createBlock('15:00', 30, overrides)];

  expect(calculateScore({ blocks })).toBe(expected);
});

test('water gives its 5 points in proportion', () => {
  expect(calculateScore({ intakeLogs: [createIntakeLog('water', 800)] })).toBe(52);
});

test.each([
  [400, '14:00', 55],
  [401, '09:00', 50],
  [80, '14:01', 50],
])('%i mg of caffeine at %s give %i', (amount, time, expected) => {
  const intakeLogs = [WATER_GOAL_LOG, createIntakeLog('caffeine', amount, time)];

  expect(calculateScore({ intakeLogs })).toBe(expected);
});
