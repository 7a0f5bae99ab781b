import { comparePeriods } from '@Domain/Insights/comparePeriods';
import { correlateSeries } from '@Domain/Insights/correlation';
import { type DailyValue, listWeeklyAverages } from '@Domain/Insights/series';
import { shiftDate } from '@Domain/Time/localDate';
import { range } from 'es-toolkit';

function toSeries(values: (number | null)[]): DailyValue[] {
  return values.map((value, index) => ({ date: shiftDate('2027-01-01', index), value }));
}

describe('correlateSeries', () => {
  const RANKS = range(1, 15);
  const correlateWithRanks = (values: (number | null)[]) =>
    correlateSeries(toSeries(RANKS), toSeries(values), 0);

  // For a permutation of 14 ranks, r = 1 − (sum of squared rank differences) / 455.
  test.each([
    [14, 'strong', [2, 1, 4, 3, 6, 5, 8, 7, 10, 9, 12, 11, 14, 13]],
    [200, 'moderate', [11, 2, 3, 4, 5, 6, 7, 8, 9, 10, 1, 12, 13, 14]],
    [242, 'none', [12, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 1, 13, 14]],
    [910, 'strong', range(14, 0, -1)],
  ])('squared rank differences of %i give the verdict %s', (squaredSum, verdict, values) => {
    expect(correlateWithRanks(values)).toMatchObject({
      verdict,
      fit: { coefficient: expect.closeTo(1 - squaredSum / 455, 10) },
    });
  });

  test('the fitted line passes through points on a line', () => {
    expect(correlateWithRanks(RANKS.map((rank) => 3 * rank + 5)).fit).toMatchObject({
      slope: 3,
      intercept: 5,
    });
  });

  test('a constant series has no coefficient', () => {
    expect(correlateWithRanks(RANKS.map(() => 0.1))).toMatchObject({
      verdict: 'noVariation',
      fit: null,
    });
  });

  test('13 paired days and a gap are too few', () => {
    expect(correlateWithRanks([null, ...range(13)])).toMatchObject({
      verdict: 'tooFewDays',
      fit: null,
    });
  });

  test('a zero is a value, not a gap', () => {
    expect(correlateWithRanks(range(14)).points).toHaveLength(14);
  });
});

describe('comparePeriods', () => {
  const BEFORE = [57, 57, 63, 63];

  // Each period has a variance of 12, so two standard errors are 2 × sqrt(12 / 4 + 12 / 4) = 4.9.
  test.each([
    [4, 'withinVariation'],
    [-4, 'withinVariation'],
    [5, 'higher'],
    [-5, 'lower'],
  ])('a difference of %i is %s', (difference, verdict) => {
    const during = BEFORE.map((value) => value + difference);

    expect(comparePeriods(toSeries(BEFORE), toSeries(during)).verdict).toBe(verdict);
  });

  test('two equal constant periods do not differ', () => {
    const series = toSeries([50, 50, 50, 50]);

    expect(comparePeriods(series, series).verdict).toBe('withinVariation');
  });

  test('three values and a gap are too little data', () => {
    expect(comparePeriods(toSeries(BEFORE), toSeries([80, null, 90, 100]))).toEqual({
      before: { average: 60, dayCount: 4 },
      during: { average: 90, dayCount: 3 },
      verdict: 'tooLittleData',
    });
  });
});

describe('listWeeklyAverages', () => {
  test('a value counts for seven days', () => {
    const averages = listWeeklyAverages(toSeries([70, 0, 0, 0, 0, 0, 0, 0]));

    expect(averages.slice(-2)).toEqual([10, 0]);
  });

  test('a gap stays a gap and does not count as zero', () => {
    expect(listWeeklyAverages(toSeries([10, null, 20]))).toEqual([10, null, 15]);
  });
});
