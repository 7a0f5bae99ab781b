import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createHealthKitSource } from '@Services/Native/createHealthKitSource';

import { berlinClock } from './berlinClock';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

type CategorySample = Awaited<ReturnType<typeof HealthKit.queryCategorySamples>>[number];
type QuantitySample = Awaited<ReturnType<typeof HealthKit.queryQuantitySamples>>[number];

const DATE = '2027-01-12';
const SAMPLE_DATES = { startDate: new Date(1000), endDate: new Date(2000) };
const { AuthorizationRequestStatus, CategoryValueSleepAnalysis } = HealthKit;
const healthKit = jest.mocked(HealthKit);
const source = createHealthKitSource(berlinClock);

function mockSleepSample(value: number) {
  healthKit.queryCategorySamples.mockResolvedValue([{ ...SAMPLE_DATES, value } as CategorySample]);
}

beforeEach(() => {
  jest.clearAllMocks();
  healthKit.isHealthDataAvailableAsync.mockResolvedValue(true);
  healthKit.isProtectedDataAvailableAsync.mockResolvedValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(
    AuthorizationRequestStatus.unnecessary,
  );
  healthKit.queryCategorySamples.mockResolvedValue([]);
  healthKit.queryQuantitySamples.mockResolvedValue([]);
  healthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
});

it('requests read access to five types and no write access', async () => {
  await source.requestAccess();
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKCategoryTypeIdentifierSleepAnalysis',
      'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
      'HKQuantityTypeIdentifierStepCount',
      'HKQuantityTypeIdentifierActiveEnergyBurned',
      'HKQuantityTypeIdentifierRestingHeartRate',
    ],
  });
});

it('returns empty metrics when there are no samples, as after a revoked permission', async () => {
  expect(await source.getDay(DATE)).toEqual({
    sleepSamples: [],
    hrvSamples: [],
    hrvMethod: 'sdnn',
    steps: null,
    activeKcal: null,
    restingHr: null,
  });
});

it.each([
  ['inBed', 'inBed'],
  ['awake', 'awake'],
  ['asleepUnspecified', 'asleep'],
  ['asleepCore', 'asleep'],
  ['asleepDeep', 'asleep'],
  ['asleepREM', 'asleep'],
] as const)('maps the sleep value %s to %s', async (valueName, stage) => {
  mockSleepSample(CategoryValueSleepAnalysis[valueName]);
  expect((await source.getDay(DATE))?.sleepSamples).toEqual([{ stage, start: 1000, end: 2000 }]);
});

it('drops an unknown sleep value', async () => {
  mockSleepSample(99);
  expect((await source.getDay(DATE))?.sleepSamples).toEqual([]);
});

it('queries sleep from 18:00 to 18:00 local time across a clock change', async () => {
  await source.getDay('2027-03-28');
  const date = {
    startDate: new Date('2027-03-27T18:00+01:00'),
    endDate: new Date('2027-03-28T18:00+02:00'),
  };
  expect(healthKit.queryCategorySamples.mock.calls[0][1]).toEqual({ filter: { date }, limit: 0 });
});

it('queries HRV in milliseconds from the previous evening to midnight', async () => {
  await source.getDay(DATE);
  const date = {
    startDate: new Date('2027-01-11T18:00+01:00'),
    endDate: new Date('2027-01-13T00:00+01:00'),
  };
  expect(healthKit.queryQuantitySamples.mock.calls[0][1]).toEqual({
    filter: { date },
    limit: 0,
    unit: 'ms',
  });
});

it('returns each HRV sample at its start time', async () => {
  healthKit.queryQuantitySamples.mockResolvedValue([
    { ...SAMPLE_DATES, quantity: 48.5 } as QuantitySample,
  ]);
  expect((await source.getDay(DATE))?.hrvSamples).toEqual([{ timestampMs: 1000, hrvMs: 48.5 }]);
});

it('requests each statistic in an explicit unit', async () => {
  await source.getDay(DATE);
  const { calls } = healthKit.queryStatisticsForQuantity.mock;
  expect(calls.map(([type, statistics, options]) => [type, ...statistics, options?.unit])).toEqual([
    ['HKQuantityTypeIdentifierStepCount', 'cumulativeSum', 'count'],
    ['HKQuantityTypeIdentifierActiveEnergyBurned', 'cumulativeSum', 'kcal'],
    ['HKQuantityTypeIdentifierRestingHeartRate', 'discreteAverage', 'count/min'],
  ]);
});

it('returns the statistics, with whole steps', async () => {
  healthKit.queryStatisticsForQuantity
    .mockResolvedValueOnce({ sources: [], sumQuantity: { unit: 'count', quantity: 8200.6 } })
    .mockResolvedValueOnce({ sources: [], sumQuantity: { unit: 'kcal', quantity: 412.5 } })
    .mockResolvedValueOnce({ sources: [], averageQuantity: { unit: 'count/min', quantity: 57 } });
  expect(await source.getDay(DATE)).toMatchObject({
    steps: 8201,
    activeKcal: 412.5,
    restingHr: 57,
  });
});

it('returns steps when the other types are denied', async () => {
  healthKit.queryStatisticsForQuantity.mockResolvedValueOnce({
    sources: [],
    sumQuantity: { unit: 'count', quantity: 300 },
  });
  expect(await source.getDay(DATE)).toMatchObject({ steps: 300, activeKcal: null });
});

it('returns null before the prompt has been shown', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(
    AuthorizationRequestStatus.shouldRequest,
  );
  expect(await source.getDay(DATE)).toBeNull();
});

it('returns null on a device without HealthKit', async () => {
  healthKit.isHealthDataAvailableAsync.mockResolvedValue(false);
  expect(await source.getDay(DATE)).toBeNull();
});

it('rejects while the phone is locked', async () => {
  healthKit.isProtectedDataAvailableAsync.mockResolvedValue(false);
  await expect(source.getDay(DATE)).rejects.toThrow('locked');
});

it('rejects when one query fails', async () => {
  healthKit.queryQuantitySamples.mockRejectedValue(new Error('Query failed'));
  await expect(source.getDay(DATE)).rejects.toThrow('Query failed');
});
