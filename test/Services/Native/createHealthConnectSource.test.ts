import { createHealthConnectSource } from '@Services/Native/createHealthConnectSource';
import * as HealthConnect from 'react-native-health-connect';

import { berlinClock } from './berlinClock';

jest.mock('react-native-health-connect');

type RecordType = HealthConnect.RecordType;

const DATE = '2027-01-12';
const NIGHT = { startTime: '2027-01-11T22:00:00Z', endTime: '2027-01-12T06:00:00Z' };
const NIGHT_MS = { start: Date.parse(NIGHT.startTime), end: Date.parse(NIGHT.endTime) };
const ALL_TYPES: RecordType[] = [
  'SleepSession',
  'HeartRateVariabilityRmssd',
  'Steps',
  'ActiveCaloriesBurned',
  'RestingHeartRate',
];
const { SdkAvailabilityStatus } = HealthConnect;
const healthConnect = jest.mocked(HealthConnect);
const source = createHealthConnectSource(berlinClock);

function grantReadAccess(recordTypes: RecordType[]) {
  healthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function mockSleepSession(session: HealthConnect.RecordResult<'SleepSession'>) {
  grantReadAccess(['SleepSession']);
  healthConnect.readRecords.mockResolvedValue({ records: [session] });
}

function mockAggregates({ steps = 0, kcal = 0, bpm = 0 }) {
  const energy = {
    inKilocalories: kcal,
    inCalories: kcal * 1000,
    inKilojoules: kcal * 4.184,
    inJoules: kcal * 4184,
  };
  healthConnect.aggregateRecord.mockImplementation(async ({ recordType }) => {
    if (recordType === 'Steps') return { dataOrigins: [], COUNT_TOTAL: steps };
    if (recordType === 'RestingHeartRate') return { dataOrigins: [], BPM_AVG: bpm };
    return { dataOrigins: [], ACTIVE_CALORIES_TOTAL: energy };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  healthConnect.readRecords.mockResolvedValue({ records: [] });
  grantReadAccess(ALL_TYPES);
  mockAggregates({});
});

describe('requestAccess', () => {
  it('requests read access to five types, then background access', async () => {
    await source.requestAccess();
    expect(healthConnect.requestPermission.mock.calls).toEqual([
      [ALL_TYPES.map((recordType) => ({ accessType: 'read', recordType }))],
      [[{ accessType: 'read', recordType: 'BackgroundAccessPermission' }]],
    ]);
  });

  it('does not request background access after a denial', async () => {
    grantReadAccess([]);
    await source.requestAccess();
    expect(healthConnect.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('getDay', () => {
  it('returns empty metrics when there are no records', async () => {
    expect(await source.getDay(DATE)).toEqual({
      sleepSamples: [],
      hrvSamples: [],
      hrvMethod: 'rmssd',
      steps: null,
      activeKcal: null,
      restingHr: null,
    });
  });

  it('returns the aggregates, with energy in kilocalories', async () => {
    mockAggregates({ steps: 8200, kcal: 412, bpm: 57 });
    expect(await source.getDay(DATE)).toMatchObject({
      steps: 8200,
      activeKcal: 412,
      restingHr: 57,
    });
  });

  it('aggregates from local midnight to local midnight', async () => {
    await source.getDay(DATE);
    expect(healthConnect.aggregateRecord.mock.calls[0][0].timeRangeFilter).toEqual({
      operator: 'between',
      startTime: '2027-01-11T23:00:00.000Z',
      endTime: '2027-01-12T23:00:00.000Z',
    });
  });

  it.each([
    [0, 'asleep'],
    [1, 'awake'],
    [2, 'asleep'],
    [3, 'awake'],
    [4, 'asleep'],
    [5, 'asleep'],
    [6, 'asleep'],
    [7, 'awake'],
  ])('maps the sleep stage %i to %s', async (stage, expected) => {
    mockSleepSession({ ...NIGHT, stages: [{ ...NIGHT, stage }] });
    expect((await source.getDay(DATE))?.sleepSamples).toEqual([{ ...NIGHT_MS, stage: expected }]);
  });

  it('treats a session without stages as asleep', async () => {
    mockSleepSession({ ...NIGHT, stages: [] });
    expect((await source.getDay(DATE))?.sleepSamples).toEqual([{ ...NIGHT_MS, stage: 'asleep' }]);
  });

  it('omits the previous night', async () => {
    mockSleepSession(NIGHT);
    expect((await source.getDay('2027-01-13'))?.sleepSamples).toEqual([]);
  });

  it('reads every page', async () => {
    const time = NIGHT.startTime;
    grantReadAccess(['HeartRateVariabilityRmssd']);
    healthConnect.readRecords
      .mockResolvedValueOnce({
        records: [{ time, heartRateVariabilityMillis: 41 }],
        pageToken: 'next',
      } as HealthConnect.ReadRecordsResult<'HeartRateVariabilityRmssd'>)
      .mockResolvedValueOnce({
        records: [{ time, heartRateVariabilityMillis: 52 }],
      } as HealthConnect.ReadRecordsResult<'HeartRateVariabilityRmssd'>);
    expect((await source.getDay(DATE))?.hrvSamples).toEqual([
      { timestampMs: NIGHT_MS.start, hrvMs: 41 },
      { timestampMs: NIGHT_MS.start, hrvMs: 52 },
    ]);
    expect(healthConnect.readRecords.mock.lastCall?.[1].pageToken).toBe('next');
  });

  it('queries only the granted types', async () => {
    grantReadAccess(['Steps']);
    await source.getDay(DATE);
    expect(healthConnect.readRecords).not.toHaveBeenCalled();
    expect(healthConnect.aggregateRecord).toHaveBeenCalledTimes(1);
  });

  it('returns null after every permission is revoked', async () => {
    await source.getDay(DATE);
    grantReadAccess([]);
    expect(await source.getDay(DATE)).toBeNull();
  });

  it('returns null while Health Connect needs an update', async () => {
    healthConnect.getSdkStatus.mockResolvedValue(
      SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    );
    expect(await source.getDay(DATE)).toBeNull();
  });

  it('rejects when one query fails', async () => {
    healthConnect.readRecords.mockRejectedValue(new Error('SecurityException'));
    await expect(source.getDay(DATE)).rejects.toThrow('SecurityException');
  });
});
