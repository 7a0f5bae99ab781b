import {
  getActivityWindow,
  getSleepWindow,
  type HrvSample,
  type SleepSample,
} from '@Domain/Health/healthSamples';
import { hasOverlap, type Interval } from '@Domain/Time/interval';
import { toTimestamp } from '@Domain/Time/timeZone';
import { DAY_MS } from '@Domain/Time/units';
import type { Clock } from '@Services/Clock';
import type { HealthSource } from '@Services/HealthSource';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  type RecordType,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

const RECORD_TYPES: RecordType[] = [
  'SleepSession',
  'HeartRateVariabilityRmssd',
  'Steps',
  'ActiveCaloriesBurned',
  'RestingHeartRate',
];

/** `SleepSessionRecord.STAGE_TYPE_AWAKE_IN_BED`, which `SleepStageType` omits. */
const AWAKE_IN_BED = 7;
const AWAKE_STAGES: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];

async function isAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

async function listReadableTypes(): Promise<RecordType[]> {
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
}

function toTimeRangeFilter({ start, end }: Interval) {
  return { operator: 'between', startTime: toTimestamp(start), endTime: toTimestamp(end) } as const;
}

async function readAllRecords<Type extends RecordType>(recordType: Type, windowMs: Interval) {
  const timeRangeFilter = toTimeRangeFilter(windowMs);
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function toSleepSamples(session: RecordResult<'SleepSession'>): SleepSample[] {
  const stages = session.stages?.length
    ? session.stages
    : [{ ...session, stage: SleepStageType.SLEEPING }];
  return stages.map(({ stage, startTime, endTime }) => ({
    stage: AWAKE_STAGES.includes(stage) ? 'awake' : 'asleep',
    start: Date.parse(startTime),
    end: Date.parse(endTime),
  }));
}

async function readSleepSamples(windowMs: Interval): Promise<SleepSample[]> {
  // The filter can miss a session that starts before the range, so the query starts a day earlier.
  const queryWindowMs = { start: windowMs.start - DAY_MS, end: windowMs.end };
  const sessions = await readAllRecords('SleepSession', queryWindowMs);
  return sessions.flatMap(toSleepSamples).filter((sample) => hasOverlap(sample, windowMs));
}

async function readHrvSamples(windowMs: Interval): Promise<HrvSample[]> {
  const records = await readAllRecords('HeartRateVariabilityRmssd', windowMs);
  return records.map(({ time, heartRateVariabilityMillis }) => ({
    timestampMs: Date.parse(time),
    hrvMs: heartRateVariabilityMillis,
  }));
}

async function readActivity(windowMs: Interval, readableTypes: RecordType[]) {
  const timeRangeFilter = toTimeRangeFilter(windowMs);

  function readAggregate<Type extends 'Steps' | 'ActiveCaloriesBurned' | 'RestingHeartRate'>(
    recordType: Type,
  ) {
    return readableTypes.includes(recordType)
      ? aggregateRecord({ recordType, timeRangeFilter })
      : null;
  }

  const [steps, activeEnergy, restingHeartRate] = await Promise.all([
    readAggregate('Steps'),
    readAggregate('ActiveCaloriesBurned'),
    readAggregate('RestingHeartRate'),
  ]);
  // The library reports a metric without records as 0.
  return {
    steps: steps?.COUNT_TOTAL || null,
    activeKcal: activeEnergy?.ACTIVE_CALORIES_TOTAL.inKilocalories || null,
    restingHr: restingHeartRate?.BPM_AVG || null,
  };
}

export function createHealthConnectSource(clock: Clock): HealthSource {
  return {
    provider: 'healthConnect',

    isAvailable,

    async requestAccess() {
      await initialize();
      await requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
      );
      if ((await listReadableTypes()).length === 0) return;
      // Requested separately because older Health Connect versions lack this permission.
      await requestPermission([{ accessType: 'read', recordType: 'BackgroundAccessPermission' }]);
    },

    openAccessSettings: async () => openHealthConnectSettings(),

    async getDay(date) {
      if (!(await isAvailable())) return null;
      await initialize();
      // The user can revoke any permission at any time, and a query without it throws.
      const readableTypes = await listReadableTypes();
      if (readableTypes.length === 0) return null;

      const zonedDate = { date, timeZone: clock.getTimeZone() };
      const sleepWindow = getSleepWindow(zonedDate);
      const activityWindow = getActivityWindow(zonedDate);
      const hrvWindow = { start: sleepWindow.start, end: activityWindow.end };
      const [sleepSamples, hrvSamples, activity] = await Promise.all([
        readableTypes.includes('SleepSession') ? readSleepSamples(sleepWindow) : [],
        readableTypes.includes('HeartRateVariabilityRmssd') ? readHrvSamples(hrvWindow) : [],
        readActivity(activityWindow, readableTypes),
      ]);
      return { sleepSamples, hrvSamples, hrvMethod: 'rmssd', ...activity };
    },
  };
}
