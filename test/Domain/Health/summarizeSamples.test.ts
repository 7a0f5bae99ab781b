import type { HealthSamples, SleepSample } from '@Domain/Health/healthSamples';
import { summarizeSamples } from '@Domain/Health/summarizeSamples';

import { BERLIN, getInstantMs } from '../../support/dayFixtures';

/** `text` is a day of January 2027 and a time, as `DD HH:mm`. */
function parseDayTime(text: string): number {
  const [day, time] = text.split(' ');
  return getInstantMs(time, `2027-01-${day}`);
}

function createSample(stage: SleepSample['stage'], start: string, end: string): SleepSample {
  return { stage, start: parseDayTime(start), end: parseDayTime(end) };
}

function summarizeDay(samples: Partial<HealthSamples>, date = '2027-01-12') {
  return summarizeSamples(
    {
      sleepSamples: [],
      hrvSamples: [],
      hrvMethod: 'sdnn',
      steps: 100,
      activeKcal: null,
      restingHr: null,
      ...samples,
    },
    { date, timeZone: BERLIN },
    '2027-01-12T20:00:00.000Z',
  );
}

const NIGHT = createSample('asleep', '11 23:00', '12 07:00');
const IN_BED = createSample('inBed', '11 22:30', '12 07:15');
const NAP = createSample('asleep', '12 14:00', '12 14:30');

describe('sleep', () => {
  test.each<[string, SleepSample[], number, string]>([
    [
      'consecutive stages add up',
      [
        createSample('asleep', '11 23:00', '12 01:00'),
        createSample('asleep', '12 01:00', '12 02:30'),
        createSample('asleep', '12 02:40', '12 06:00'),
      ],
      410,
      '06:00',
    ],
    [
      'a night that two devices report counts once',
      [NIGHT, createSample('asleep', '11 23:20', '12 07:10')],
      490,
      '07:10',
    ],
    [
      'time awake is subtracted',
      [NIGHT, createSample('awake', '12 03:00', '12 03:25')],
      455,
      '07:00',
    ],
    ['time in bed is ignored when sleep was recorded', [NIGHT, IN_BED], 480, '07:00'],
    ['a nap adds to the total and keeps the wake time', [NAP, NIGHT], 510, '07:00'],
    [
      'an hour awake does not end the night',
      [
        createSample('asleep', '11 23:00', '12 04:00'),
        createSample('asleep', '12 05:00', '12 07:00'),
      ],
      420,
      '07:00',
    ],
    [
      'samples are clipped at 18:00 on both dates',
      [
        createSample('asleep', '11 17:30', '11 18:20'),
        NIGHT,
        createSample('asleep', '12 17:50', '12 19:00'),
      ],
      510,
      '07:00',
    ],
    [
      'a two-hour night is not a nap',
      [createSample('asleep', '12 04:00', '12 06:00')],
      120,
      '06:00',
    ],
    [
      'daytime sleep after a night shift is not a nap',
      [createSample('asleep', '12 09:00', '12 16:00')],
      420,
      '16:00',
    ],
    [
      'the longest period gives the wake time',
      [
        createSample('asleep', '11 22:00', '12 05:00'),
        createSample('asleep', '12 07:00', '12 07:40'),
      ],
      460,
      '05:00',
    ],
    ['half a minute rounds up', [{ ...NIGHT, start: NIGHT.start - 30_000 }], 481, '07:00'],
  ])('%s', (_, sleepSamples, sleepMin, wakeTime) => {
    expect(summarizeDay({ sleepSamples })).toMatchObject({
      sleepMin,
      wakeTime,
      sleepSource: 'asleep',
    });
  });

  test.each([
    ['alone', [IN_BED]],
    ['followed by a nap', [IN_BED, NAP]],
  ])('a night in bed %s is labelled as in bed', (_, sleepSamples) => {
    expect(summarizeDay({ sleepSamples })).toMatchObject({
      sleepMin: 525,
      wakeTime: '07:15',
      sleepSource: 'inBed',
    });
  });

  test.each([
    ['in the afternoon', NAP],
    ['on the previous evening', createSample('asleep', '11 19:00', '11 19:40')],
  ])('a nap %s does not stand in for an unrecorded night', (_, nap) => {
    expect(summarizeDay({ sleepSamples: [nap] })).toMatchObject({ sleepMin: null, wakeTime: null });
  });

  test.each([
    ['2027-03-27', '2027-03-28', 420],
    ['2027-10-30', '2027-10-31', 540],
  ])('23:00 on %s to 07:00 on %s lasts %i minutes', (previousDate, date, sleepMin) => {
    const night = {
      ...NIGHT,
      start: getInstantMs('23:00', previousDate),
      end: getInstantMs('07:00', date),
    };

    expect(summarizeDay({ sleepSamples: [night] }, date)).toMatchObject({
      sleepMin,
      wakeTime: '07:00',
    });
  });
});

describe('HRV', () => {
  const daytimeSample = { timestampMs: parseDayTime('12 14:10'), hrvMs: 20 };

  test('overnight samples are averaged without the daytime ones', () => {
    const hrvSamples = [
      { timestampMs: parseDayTime('11 23:30'), hrvMs: 50 },
      { timestampMs: parseDayTime('12 04:00'), hrvMs: 61 },
      daytimeSample,
    ];

    expect(summarizeDay({ sleepSamples: [NIGHT, NAP], hrvSamples })?.hrvMs).toBe(55.5);
  });

  test('daytime samples are used when the night has none', () => {
    expect(summarizeDay({ sleepSamples: [NIGHT], hrvSamples: [daytimeSample] })?.hrvMs).toBe(20);
  });
});

test('a date without any metric gives no row', () => {
  expect(summarizeDay({ steps: null })).toBeNull();
});
