import type { Block } from '@Domain/Plan/block';
import { calculateBodyBattery, calculateStartBattery } from '@Domain/Scores/bodyBattery';

import { createBlock, getInstantMs } from '../../support/dayFixtures';
import { createRecovery } from './createDayRecords';

const REST_BLOCK = createBlock('13:00', 20, { type: 'rest', demand: 'low' });

function calculateValueAt(time: string, blocks: Block[], recovery = createRecovery()): number {
  return calculateBodyBattery(recovery, blocks, getInstantMs(time)).currentValue;
}

test.each([
  [{}, 50],
  [{ energy: 4 }, 58],
  [{ sleepMin: 420 }, 76],
  [{ sleepMin: 0 }, 50],
  [{ sleepMin: 600 }, 80],
  [{ sleepMin: 480, energy: 3 }, 86],
  [{ hrvMs: 50 }, 65],
  [{ hrvMs: 55, hrvMedianMs: 50 }, 69],
  [{ hrvMs: 20, hrvMedianMs: 50 }, 55],
  [{ hrvMs: 90, hrvMedianMs: 50 }, 75],
])('%j starts the day at %i', (values, expected) => {
  expect(calculateStartBattery(createRecovery(values))).toBe(expected);
});

test.each([
  ['high', 38],
  ['med', 44],
  ['low', 50],
] as const)('two hours of %s demand leave %i of 50', (demand, expected) => {
  expect(calculateValueAt('12:00', [createBlock('09:00', 120, { demand })])).toBe(expected);
});

test.each([
  ['08:00', 50],
  ['09:30', 47],
])('only the elapsed minutes of a block from 09:00 drain at %s', (time, expected) => {
  expect(calculateValueAt(time, [createBlock('09:00', 120)])).toBe(expected);
});

test('skipped blocks neither drain nor restore', () => {
  const blocks = [createBlock('09:00', 120), REST_BLOCK].map((block) => ({
    ...block,
    skipped: true,
  }));

  expect(calculateValueAt('15:00', blocks)).toBe(50);
});

test('a rest block adds 5 when it ends', () => {
  expect(calculateValueAt('13:19', [REST_BLOCK])).toBe(50);
  expect(calculateValueAt('13:20', [REST_BLOCK])).toBe(55);
});

test('the value is clamped to 0–100', () => {
  const fullRecovery = createRecovery({ sleepMin: 480, hrvMs: 90, hrvMedianMs: 50, energy: 5 });

  expect(calculateValueAt('20:00', [createBlock('08:00', 600)])).toBe(0);
  expect(calculateValueAt('20:00', [REST_BLOCK], fullRecovery)).toBe(100);
});
