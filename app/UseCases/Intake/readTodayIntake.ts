import { intakeLogRepository } from '@Database/Repositories/intakeLogRepository';
import {
  calculateIntakeTotals,
  calculateRemainingCaffeineMg,
  type IntakeBudget,
  isLateCaffeine,
} from '@Domain/Intake/intakeTotals';
import { getWakingInterval, resolveClockTime } from '@Domain/Time/dayFrame';
import { getSingleDateRange, getTrailingRange } from '@Domain/Time/localDate';
import { toInstantMs } from '@Domain/Time/timeZone';
import type { AppContext } from '@UseCases/context';
import { getDayFrame, getNowMin } from '@UseCases/Day/currentDay';
import { readSettings } from '@UseCases/Settings/readSettings';
import { range } from 'es-toolkit';

const CHART_STEP_MIN = 5;

export function readTodayIntake(context: AppContext) {
  const frame = getDayFrame(context);
  const budget: IntakeBudget = readSettings(context);
  const logs = intakeLogRepository.listInRange(context.database, getSingleDateRange(frame.date));
  return {
    budget,
    totals: calculateIntakeTotals(logs, budget, frame),
    entries: logs.map((log) => ({ log, isLate: isLateCaffeine(log, budget, frame) })).reverse(),
  };
}

/** Reads the caffeine in the body from waking to bedtime, including what is left of yesterday's. */
export function readCaffeineForecast(context: AppContext) {
  const frame = getDayFrame(context);
  const logs = intakeLogRepository.listInRange(context.database, getTrailingRange(frame.date, 2));
  const getMgAt = (minute: number) =>
    calculateRemainingCaffeineMg(logs, toInstantMs(frame, minute));
  const minutes = [...range(frame.wakeMin, frame.bedtimeMin, CHART_STEP_MIN), frame.bedtimeMin];
  return {
    waking: getWakingInterval(frame),
    points: minutes.map((minute) => ({ minute, level: getMgAt(minute) })),
    cutoffMin: resolveClockTime(frame, readSettings(context).caffeineCutoff),
    nowMin: getNowMin(context),
    nowMg: Math.round(calculateRemainingCaffeineMg(logs, context.clock.getNowMs())),
    bedtimeMg: Math.round(getMgAt(frame.bedtimeMin)),
  };
}
