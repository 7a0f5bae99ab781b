import { intakeLogRepository } from '@Database/Repositories/intakeLogRepository';
import { type IntakeInput, type IntakeLog, intakeLogSchema } from '@Domain/Intake/intakeLog';
import type { ClockTime } from '@Domain/Time/clockTime';
import { getClockTimeInstantMs } from '@Domain/Time/dayFrame';
import { toTimestamp } from '@Domain/Time/timeZone';
import { type AppContext, commitChanges } from '@UseCases/context';
import { createLogFields, getDayFrame } from '@UseCases/Day/currentDay';
import { recalculateScoresOf } from '@UseCases/Scores/recalculateScores';

import { readTodayIntake } from './readTodayIntake';

export function isFutureTime(context: AppContext, time: ClockTime): boolean {
  return getClockTimeInstantMs(getDayFrame(context), time) > context.clock.getNowMs();
}

export function saveIntakeLog(context: AppContext, log: IntakeLog): void {
  commitChanges(context, () => {
    intakeLogRepository.save(context.database, log);
    recalculateScoresOf(context, [log]);
  });
}

export function deleteIntakeLog(context: AppContext, log: IntakeLog): void {
  commitChanges(context, () => {
    intakeLogRepository.deleteById(context.database, log.id);
    recalculateScoresOf(context, [log]);
  });
}

/** Logs a drink now, or at `earlierTime` today. A drink outside the caffeine budget still saves. */
export function logIntake(context: AppContext, input: IntakeInput, earlierTime?: ClockTime) {
  const fields = createLogFields(context);
  if (earlierTime !== undefined) {
    if (isFutureTime(context, earlierTime))
      throw new RangeError(`earlierTime ${earlierTime} is in the future`);
    fields.ts = toTimestamp(getClockTimeInstantMs(getDayFrame(context), earlierTime));
  }
  const log = intakeLogSchema.parse({ ...input, ...fields });
  saveIntakeLog(context, log);
  const { totals, budget, entries } = readTodayIntake(context);
  return {
    log,
    totals,
    budget,
    isLate: entries.some((entry) => entry.log.id === log.id && entry.isLate),
  };
}

export type IntakeResult = ReturnType<typeof logIntake>;
