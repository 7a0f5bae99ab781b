import {
  getActivityWindow,
  getSleepWindow,
  type HrvSample,
  type SleepSample,
} from '@Domain/Health/healthSamples';
import type { Interval } from '@Domain/Time/interval';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  isProtectedDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import type { Clock } from '@Services/Clock';
import type { HealthSource } from '@Services/HealthSource';
import { Linking } from 'react-native';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const PERMISSIONS = { toRead: [SLEEP, HRV, STEPS, ACTIVE_ENERGY, RESTING_HEART_RATE] } as const;

const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

const SLEEP_STAGES: Partial<Record<number, SleepSample['stage']>> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.asleepCore]: 'asleep',
  [CategoryValueSleepAnalysis.asleepDeep]: 'asleep',
  [CategoryValueSleepAnalysis.asleepREM]: 'asleep',
};

function toDateFilter({ start, end }: Interval) {
  return { startDate: new Date(start), endDate: new Date(end) };
}

async function readSleepSamples(windowMs: Interval): Promise<SleepSample[]> {
  const filter = { date: toDateFilter(windowMs) };
  const samples = await queryCategorySamples(SLEEP, { filter, limit: NO_LIMIT });
  return samples.flatMap(({ value, startDate, endDate }) => {
    const stage = SLEEP_STAGES[value];
    return stage ? [{ stage, start: startDate.getTime(), end: endDate.getTime() }] : [];
  });
}

async function readHrvSamples(windowMs: Interval): Promise<HrvSample[]> {
  const filter = { date: toDateFilter(windowMs) };
  const samples = await queryQuantitySamples(HRV, { filter, limit: NO_LIMIT, unit: 'ms' });
  return samples.map(({ startDate, quantity }) => ({
    timestampMs: startDate.getTime(),
    hrvMs: quantity,
  }));
}

/** Statistics merge the phone's and the watch's samples, which a plain sum would count twice. */
async function readActivity(windowMs: Interval) {
  // `strictStartDate` assigns a sample that crosses midnight to one date only.
  const filter = { date: { ...toDateFilter(windowMs), strictStartDate: true } };
  const [steps, activeEnergy, restingHeartRate] = await Promise.all([
    queryStatisticsForQuantity(STEPS, ['cumulativeSum'], { filter, unit: 'count' }),
    queryStatisticsForQuantity(ACTIVE_ENERGY, ['cumulativeSum'], { filter, unit: 'kcal' }),
    queryStatisticsForQuantity(RESTING_HEART_RATE, ['discreteAverage'], {
      filter,
      unit: 'count/min',
    }),
  ]);
  return {
    // Merging sources prorates samples, so the sum can be fractional.
    steps: steps.sumQuantity ? Math.round(steps.sumQuantity.quantity) : null,
    activeKcal: activeEnergy.sumQuantity?.quantity ?? null,
    restingHr: restingHeartRate.averageQuantity?.quantity ?? null,
  };
}

export function createHealthKitSource(clock: Clock): HealthSource {
  return {
    provider: 'appleHealth',

    isAvailable: () => isHealthDataAvailableAsync(),

    async requestAccess() {
      await requestAuthorization(PERMISSIONS);
    },

    openAccessSettings: () => Linking.openURL(HEALTH_APP_URL),

    async getDay(date) {
      if (!(await isHealthDataAvailableAsync())) return null;
      if (!(await isProtectedDataAvailableAsync())) {
        throw new Error(`Cannot read HealthKit data for date ${date}: the device is locked`);
      }
      // A query throws until the prompt has been shown. After a denial it returns no samples.
      const requestStatus = await getRequestStatusForAuthorization(PERMISSIONS);
      if (requestStatus === AuthorizationRequestStatus.shouldRequest) return null;

      const zonedDate = { date, timeZone: clock.getTimeZone() };
      const sleepWindow = getSleepWindow(zonedDate);
      const activityWindow = getActivityWindow(zonedDate);
      const [sleepSamples, hrvSamples, activity] = await Promise.all([
        readSleepSamples(sleepWindow),
        readHrvSamples({ start: sleepWindow.start, end: activityWindow.end }),
        readActivity(activityWindow),
      ]);
      return { sleepSamples, hrvSamples, hrvMethod: 'sdnn', ...activity };
    },
  };
}
