import type { DayRecords } from '@Domain/Scores/dayRecords';
import { selectDaySignal, selectSignal, type SignalName } from '@Domain/Scores/signal';

import { createCalendarEvent } from '../../fakes/createFakeCalendar';
import { createBlock, getInstantMs } from '../../support/dayFixtures';
import { createDayRecords, createIntakeLog, createRecovery } from './createDayRecords';

type Records = Partial<DayRecords>;
type InputOverrides = Partial<Parameters<typeof selectSignal>[0]>;

const PEAK = { start: 10 * 60, end: 12.5 * 60 };
const DIP = { start: 15 * 60, end: 16 * 60 };
const WATER_GOAL_LOG = createIntakeLog('water', 2000);

function createCaffeineRecords(amount: number, time: string): Records {
  return { intakeLogs: [WATER_GOAL_LOG, createIntakeLog('caffeine', amount, time)] };
}

const LOW_HRV = { recovery: createRecovery({ hrvMs: 84, hrvMedianMs: 100 }) };
const SHORT_SLEEP = { recovery: createRecovery({ sleepMin: 359 }) };
const MISSED_BLOCK = { blocks: [createBlock('07:00', 60, { taskId: 'task' })] };
const DRAINING_BLOCK = { blocks: [createBlock('07:00', 240)] };
const DONE_BLOCK = { blocks: [createBlock('07:00', 60, { done: true })] };
const NO_WATER = { intakeLogs: [] };

function selectSignalAt(
  time: string,
  records: Records = {},
  overrides: InputOverrides = {},
): SignalName {
  const day = createDayRecords({ intakeLogs: [WATER_GOAL_LOG], ...records });
  return selectSignal({
    day,
    nowMs: getInstantMs(time),
    summary: null,
    events: [],
    isClosed: false,
    peak: PEAK,
    dip: DIP,
    ...overrides,
  });
}

test.each<[SignalName, string, string, Records]>([
  ['lateCaffeine', '17:59', '18:00', createCaffeineRecords(80, '16:00')],
  ['overCap', '08:59', '09:00', createCaffeineRecords(401, '07:00')],
  ['lowHrv', '09:59', '10:00', LOW_HRV],
  ['shortSleep', '09:59', '10:00', SHORT_SLEEP],
  ['shortSleep', '05:00', '04:59', SHORT_SLEEP],
  ['missedBlocks', '08:00', '07:59', MISSED_BLOCK],
  ['missedBlocks', '20:59', '21:00', MISSED_BLOCK],
  ['lowBattery', '10:30', '10:20', DRAINING_BLOCK],
  ['lowBattery', '20:59', '21:00', DRAINING_BLOCK],
  ['sleepTime', '23:00', '22:59', {}],
  ['sleepTime', '04:59', '05:00', {}],
  ['windDown', '21:00', '20:59', {}],
  ['peakSoon', '09:00', '08:59', {}],
  ['peakNow', '10:00', '12:30', {}],
  ['lastCoffee', '13:00', '14:00', createCaffeineRecords(80, '07:00')],
  ['behindOnWater', '13:00', '08:00', NO_WATER],
  ['dipNow', '15:00', '16:00', {}],
  ['steady', '16:00', '15:59', {}],
])('%s applies at %s and not at %s', (signal, matchingTime, otherTime, records) => {
  expect(selectSignalAt(matchingTime, records)).toBe(signal);
  expect(selectSignalAt(otherTime, records)).not.toBe(signal);
});

test('6 hours of sleep and 85% of the HRV median give no warning', () => {
  const recovery = createRecovery({ sleepMin: 360, hrvMs: 85, hrvMedianMs: 100 });

  expect(selectSignalAt('08:00', { recovery })).toBe('steady');
});

test.each([
  [880, 'behindOnWater'],
  [920, 'steady'],
])('%i of 2000 ml after three quarters of the day give %s', (amount, expected) => {
  expect(selectSignalAt('19:00', { intakeLogs: [createIntakeLog('water', amount)] })).toBe(
    expected,
  );
});

test('lastCoffee applies neither without caffeine nor at the cap', () => {
  expect(selectSignalAt('13:30')).toBe('steady');
  expect(selectSignalAt('13:30', createCaffeineRecords(400, '07:00'))).toBe('steady');
});

test('allDone applies only when no block is open', () => {
  const blocks = [...DONE_BLOCK.blocks, createBlock('18:00', 30)];

  expect(selectSignalAt('17:00', DONE_BLOCK)).toBe('allDone');
  expect(selectSignalAt('17:00', { blocks })).toBe('steady');
});

test.each<[SignalName, SignalName, string, Records]>([
  ['lateCaffeine', 'overCap', '16:00', createCaffeineRecords(500, '16:00')],
  ['lateCaffeine', 'sleepTime', '23:30', createCaffeineRecords(80, '23:00')],
  ['overCap', 'lowHrv', '08:00', { ...createCaffeineRecords(500, '07:00'), ...LOW_HRV }],
  [
    'lowHrv',
    'shortSleep',
    '08:00',
    { recovery: createRecovery({ sleepMin: 300, hrvMs: 30, hrvMedianMs: 50 }) },
  ],
  ['shortSleep', 'missedBlocks', '08:00', { ...SHORT_SLEEP, ...MISSED_BLOCK }],
  [
    'missedBlocks',
    'lowBattery',
    '11:00',
    { blocks: [createBlock('07:00', 240, { taskId: 'task' })] },
  ],
  ['missedBlocks', 'peakSoon', '09:30', MISSED_BLOCK],
  ['lowBattery', 'peakNow', '11:00', DRAINING_BLOCK],
  ['windDown', 'behindOnWater', '21:00', NO_WATER],
  ['peakNow', 'behindOnWater', '12:15', NO_WATER],
  ['lastCoffee', 'behindOnWater', '13:30', { intakeLogs: [createIntakeLog('caffeine', 80)] }],
  ['behindOnWater', 'dipNow', '15:30', NO_WATER],
  ['dipNow', 'allDone', '15:30', DONE_BLOCK],
])('%s precedes %s', (expected, _, time, records) => {
  expect(selectSignalAt(time, records)).toBe(expected);
});

test('an event over an unlocked block gives collision', () => {
  const events = [createCalendarEvent('Meeting', getInstantMs('10:00'), 60)];

  expect(selectSignalAt('10:15', { blocks: [createBlock('10:00', 60)] }, { events })).toBe(
    'collision',
  );
});

test.each(['09:30', '10:30'])('a running event suppresses the peak signal at %s', (time) => {
  const events = [createCalendarEvent('Meeting', getInstantMs('09:00'), 120)];

  expect(selectSignalAt(time, {}, { events })).toBe('steady');
});

test.each(['19:00', '21:30'])('a closed day gives dayClosed at %s', (time) => {
  expect(selectSignalAt(time, MISSED_BLOCK, { isClosed: true })).toBe('dayClosed');
});

test('a morning coffee does not repeat the warning about one after midnight', () => {
  const intakeLogs = ['00:20', '08:00'].map((time) => createIntakeLog('caffeine', 80, time));

  expect(selectSignalAt('08:00', { intakeLogs })).toBe('steady');
});

test('peakNow precedes lastCoffee', () => {
  const peak = { start: 13 * 60, end: 15.5 * 60 };

  expect(selectSignalAt('13:30', createCaffeineRecords(80, '07:00'), { peak })).toBe('peakNow');
});

test.each<[SignalName, Records]>([
  ['lateCaffeine', createCaffeineRecords(500, '16:00')],
  ['overCap', { ...createCaffeineRecords(500, '07:00'), ...LOW_HRV }],
  ['lowHrv', LOW_HRV],
  ['shortSleep', SHORT_SLEEP],
  ['steady', MISSED_BLOCK],
])('history keeps %s for a whole day', (expected, records) => {
  expect(selectDaySignal(createDayRecords(records))).toBe(expected);
});
