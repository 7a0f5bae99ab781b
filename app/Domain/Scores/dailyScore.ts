import { clockTimeSchema, localDateSchema } from '@Domain/Validation/fields';
import * as z from 'zod';

import { calculateStartBattery } from './bodyBattery';
import type { DayRecords } from './dayRecords';
import { calculateIntegrity, hasLogOrTick, sumFocusMin } from './integrity';
import { selectDaySignal } from './signal';

const scoreSchema = z.int().min(0).max(100);

export const dailyScoreSchema = z.object({
  date: localDateSchema,
  /** The start-of-day value. */
  bodyBattery: scoreSchema,
  integrity: scoreSchema,
  signal: z.string(),
  focusMin: z.int().min(0),
  hasPlan: z.boolean(),
  /** False for a day with Health data alone, whose `integrity` and `focusMin` are gaps in charts. */
  hasActivity: z.boolean(),
  waterGoalMl: z.int().min(1),
  caffeineCapMg: z.int().min(0),
  caffeineCutoff: clockTimeSchema,
  focusTargetMin: z.int().min(0),
});
export type DailyScore = z.infer<typeof dailyScoreSchema>;

/** Returns null for a day without records. The result does not depend on the current time. */
export function calculateDailyScore(day: DayRecords): DailyScore | null {
  const hasActivity = day.hasPlan || day.recovery.checkIn !== null || hasLogOrTick(day);
  if (!hasActivity && day.recovery.health === null) return null;
  return {
    date: day.frame.date,
    bodyBattery: calculateStartBattery(day.recovery),
    integrity: calculateIntegrity(day).score,
    signal: selectDaySignal(day),
    focusMin: sumFocusMin(day),
    hasPlan: day.hasPlan,
    hasActivity,
    ...day.goals,
  };
}
