import type { Settings } from '@Domain/Settings/settings';
import { type DayFrame, getClockTimeInstantMs } from '@Domain/Time/dayFrame';
import { floorToStep } from '@Domain/Time/rounding';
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

/** The whole minute of the cutoff is still on time. */
export function isLateCaffeine(log: IntakeLog, budget: IntakeBudget, frame: DayFrame): boolean {
  return (
    log.kind === 'caffeine' &&
    floorToStep(Date.parse(log.ts), MINUTE_MS) > getClockTimeInstantMs(frame, budget.caffeineCutoff)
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
