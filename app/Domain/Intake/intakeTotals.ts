import type { Settings } from '@Domain/Settings/settings';
import { type DayFrame, getClockTimeInstantMs, isBeforeMidSleep } from '@Domain/Time/dayFrame';
import { floorToStep } from '@Domain/Time/rounding';
import { toDayMinute } from '@Domain/Time/timeZone';
import { HOUR_MS, MINUTE_MS } from '@Domain/Time/units';
import { partition, sumBy } from 'es-toolkit';

import type { IntakeLog } from './intakeLog';

const CAFFEINE_HALF_LIFE_MS = 5 * HOUR_MS;

export type IntakeBudget = Pick<Settings, 'waterGoalMl' | 'caffeineCapMg' | 'caffeineCutoff'>;

interface IntakeTotals {
  waterMl: number;
  caffeineMg: number;
  isOverCap: boolean;
  hasLateCaffeine: boolean;
}

/** Caffeine is late from the minute after the cutoff until the middle of usual sleep. */
export function isLateCaffeine(log: IntakeLog, budget: IntakeBudget, frame: DayFrame): boolean {
  if (log.kind !== 'caffeine') return false;
  const loggedMs = floorToStep(Date.parse(log.ts), MINUTE_MS);
  return (
    isBeforeMidSleep(frame, toDayMinute(frame, loggedMs)) ||
    loggedMs > getClockTimeInstantMs(frame, budget.caffeineCutoff)
  );
}

export function calculateIntakeTotals(
  logs: IntakeLog[],
  budget: IntakeBudget,
  frame: DayFrame,
): IntakeTotals {
  const [waterLogs, caffeineLogs] = partition(logs, ({ kind }) => kind === 'water');
  const caffeineMg = sumBy(caffeineLogs, ({ amount }) => amount);
  return {
    waterMl: sumBy(waterLogs, ({ amount }) => amount),
    caffeineMg,
    isOverCap: caffeineMg > budget.caffeineCapMg,
    hasLateCaffeine: caffeineLogs.some((log) => isLateCaffeine(log, budget, frame)),
  };
}

/** Returns the caffeine that remains in the body at `instantMs`. */
export function calculateRemainingCaffeineMg(logs: IntakeLog[], instantMs: number): number {
  return sumBy(logs, ({ kind, amount, ts }) => {
    if (kind !== 'caffeine') return 0;
    const elapsedMs = instantMs - Date.parse(ts);
    return elapsedMs < 0 ? 0 : amount * 0.5 ** (elapsedMs / CAFFEINE_HALF_LIFE_MS);
  });
}
