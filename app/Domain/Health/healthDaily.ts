import { clockTimeSchema, localDateSchema, timestampSchema } from '@Domain/Validation/fields';
import { median } from 'es-toolkit';
import * as z from 'zod';

export const BASELINE_DAY_COUNT = 14;
const MIN_BASELINE_VALUE_COUNT = 3;

export const HEALTH_METRICS = ['sleepMin', 'hrvMs', 'restingHr', 'steps', 'activeKcal'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

export const healthDailySchema = z.object({
  date: localDateSchema,
  sleepMin: z.int().min(0).nullable(),
  hrvMs: z.number().min(0).nullable(),
  steps: z.int().min(0).nullable(),
  activeKcal: z.number().min(0).nullable(),
  restingHr: z.number().min(0).nullable(),
  wakeTime: clockTimeSchema.nullable(),
  sleepSource: z.enum(['asleep', 'inBed']).nullable(),
  hrvMethod: z.enum(['sdnn', 'rmssd']).nullable(),
  syncedAt: timestampSchema,
});
export type HealthDaily = z.infer<typeof healthDailySchema>;

/** Uses only the `previousDays` measured by the method of `day`: SDNN and RMSSD do not compare. */
export function calculateHrvMedian(day: HealthDaily, previousDays: HealthDaily[]): number | null {
  const values = previousDays
    .filter(({ hrvMethod }) => hrvMethod === day.hrvMethod)
    .flatMap(({ hrvMs }) => hrvMs ?? []);
  return values.length >= MIN_BASELINE_VALUE_COUNT ? median(values) : null;
}
