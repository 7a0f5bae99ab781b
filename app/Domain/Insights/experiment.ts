import { type DateRange, shiftDate } from '@Domain/Time/localDate';
import { idSchema, localDateSchema } from '@Domain/Validation/fields';
import * as z from 'zod';

export const EXPERIMENT_METRICS = ['bodyBattery', 'focusMin', 'sleepMin'] as const;
const MAX_CHANGE_LENGTH = 80;
const MAX_HYPOTHESIS_LENGTH = 160;

export const experimentInputSchema = z.object({
  change: z.string().trim().min(1).max(MAX_CHANGE_LENGTH),
  hypothesis: z.string().trim().min(1).max(MAX_HYPOTHESIS_LENGTH),
  metric: z.enum(EXPERIMENT_METRICS),
  start: localDateSchema,
  days: z.int().min(7).max(28),
});
export type ExperimentInput = z.infer<typeof experimentInputSchema>;

/** The fields that determine which values are compared. */
export const comparisonSchema = experimentInputSchema.pick({
  metric: true,
  start: true,
  days: true,
});
export type Comparison = z.infer<typeof comparisonSchema>;

export const experimentSchema = experimentInputSchema.extend({
  id: idSchema,
  status: z.enum(['running', 'done', 'cancelled']),
});
export type Experiment = z.infer<typeof experimentSchema>;

/** Returns the experiment's days preceded by an equally long baseline. */
export function getComparisonRange({ start, days }: Comparison): DateRange {
  return { firstDate: shiftDate(start, -days), lastDate: shiftDate(start, days - 1) };
}
