import { assessFit } from '@Domain/Energy/assessFit';
import { createEnergyCurve } from '@Domain/Energy/energyCurve';
import { type EnergyInput, type EnergyRating, predictEnergy } from '@Domain/Energy/predictEnergy';
import { containsPoint } from '@Domain/Time/interval';
import { range } from 'es-toolkit';

const UNKNOWN_NIGHT = { wakeHour: null, sleepMin: null };
const USUAL_INPUT: EnergyInput = {
  profile: { usualWakeHour: 7, usualSleepHour: 23, peakOffsetHours: 0 },
  night: UNKNOWN_NIGHT,
  checkIn: null,
  history: [],
};

function createCurve(ratings: EnergyRating[] = [], peakOffsetHours = 0) {
  const history = range(14).map(() => ({ night: UNKNOWN_NIGHT, ratings }));
  const profile = { ...USUAL_INPUT.profile, peakOffsetHours };
  return createEnergyCurve({ ...USUAL_INPUT, profile, history }, { start: 7 * 60, end: 23 * 60 });
}

test.each<[string, number, number, Partial<EnergyInput>]>([
  ['no input', 7, 3.296, {}],
  ['no input', 14, 3.775, {}],
  ['no input', 22, 3.277, {}],
  ['a short, early night', 14, 3.65, { night: { wakeHour: 6, sleepMin: 360 } }],
  [
    'sleep from 02:00 to 10:00',
    25,
    3.225,
    { profile: { usualWakeHour: 10, usualSleepHour: 2, peakOffsetHours: 0 } },
  ],
  [
    'a rating and a check-in',
    14,
    3.52,
    {
      checkIn: { hour: 8, energy: 5 },
      history: [{ night: UNKNOWN_NIGHT, ratings: [{ hour: 15, energy: 2 }] }],
    },
  ],
])('with %s, the energy at hour %d is %d', (_name, hour, expected, input) => {
  const [energy] = predictEnergy({ ...USUAL_INPUT, ...input }, [hour]);

  expect(energy).toBeCloseTo(expected, 3);
});

test('the curve spans 0 to 1 over the waking day', () => {
  const { energyBySlot } = createCurve();

  expect([Math.min(...energyBySlot), Math.max(...energyBySlot)]).toEqual([0, 1]);
});

test('the default curve has a 150-minute peak and no dip', () => {
  const { peak, dip } = createCurve();

  expect([peak.end - peak.start, dip]).toEqual([150, null]);
});

test('an evening preference moves the peak later', () => {
  expect(createCurve([], 6).peak.start).toBeGreaterThan(createCurve().peak.end);
});

test('low ratings at 14:00 make a dip there', () => {
  const { dip } = createCurve([
    { hour: 10, energy: 5 },
    { hour: 14, energy: 2 },
    { hour: 18, energy: 5 },
  ]);

  expect(dip && containsPoint(dip, 14 * 60)).toBe(true);
});

test('morning and bedtime ratings alone do not move the peak', () => {
  const { peak } = createCurve([
    { hour: 7.5, energy: 1 },
    { hour: 22, energy: 5 },
  ]);

  expect(peak).toEqual(createCurve().peak);
});

test.each([
  ['high', 11, 'peak'],
  ['high', 16, 'belowPeak'],
  ['high', 22, 'tooLow'],
  ['med', 16, 'good'],
  ['low', 11, 'occupiesPeak'],
  ['low', 22, 'good'],
  ['low', 3, 'asleep'],
] as const)('an hour of %s-demand work from %d:00 is rated %s', (demand, hour, expected) => {
  const interval = { start: hour * 60, end: (hour + 1) * 60 };

  expect(
    assessFit(createCurve(), { start: 7 * 60, end: 23 * 60 }, interval, {
      demand,
      type: 'shallow',
    }),
  ).toBe(expected);
});
