import { toClockTime } from '@Domain/Time/clockTime';
import { containsPoint, type Interval } from '@Domain/Time/interval';
import { type Timestamp, toDayMinute, type ZonedDate } from '@Domain/Time/timeZone';
import { isNull, meanBy, omitBy, round } from 'es-toolkit';

import { aggregateSleep } from './aggregateSleep';
import { HEALTH_METRICS, type HealthDaily } from './healthDaily';
import { getActivityWindow, type HealthSamples, type HrvSample } from './healthSamples';

function averageHrv(samples: HrvSample[], window: Interval): number | null {
  const included = samples.filter(({ timestampMs }) => containsPoint(window, timestampMs));
  return included.length > 0
    ? round(
        meanBy(included, ({ hrvMs }) => hrvMs),
        1,
      )
    : null;
}

/** Returns null when `samples` holds no metric at all. Naps alone leave the sleep unknown. */
export function summarizeSamples(
  samples: HealthSamples,
  day: ZonedDate,
  syncedAt: Timestamp,
): HealthDaily | null {
  const { asleepMin, inBedMin, mainSleep } = aggregateSleep(samples.sleepSamples, day);
  const overnightHrvMs = mainSleep && averageHrv(samples.hrvSamples, mainSleep);
  const hrvMs = overnightHrvMs ?? averageHrv(samples.hrvSamples, getActivityWindow(day));
  const row: HealthDaily = {
    date: day.date,
    sleepMin: mainSleep && (mainSleep.source === 'asleep' ? asleepMin : inBedMin),
    sleepSource: mainSleep && mainSleep.source,
    wakeTime: mainSleep && toClockTime(toDayMinute(day, mainSleep.end)),
    hrvMs,
    hrvMethod: hrvMs === null ? null : samples.hrvMethod,
    steps: samples.steps === null ? null : Math.round(samples.steps),
    activeKcal: samples.activeKcal,
    restingHr: samples.restingHr,
    syncedAt,
  };
  return HEALTH_METRICS.some((metric) => row[metric] !== null) ? row : null;
}

/** An empty metric in `incoming` never replaces a stored value. */
export function mergeHealthDaily(stored: HealthDaily | null, incoming: HealthDaily): HealthDaily {
  return { ...incoming, ...stored, ...omitBy(incoming, isNull) };
}
