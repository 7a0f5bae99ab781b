import { moodLogRepository } from '@Database/Repositories/moodLogRepository';
import { calculateIntakeTotals } from '@Domain/Intake/intakeTotals';
import { hasEnded, isOpen } from '@Domain/Plan/block';
import { countNewlyMissed } from '@Domain/Plan/dayPlan';
import { calculateBodyBattery } from '@Domain/Scores/bodyBattery';
import type { DayRecords } from '@Domain/Scores/dayRecords';
import { calculateIntegrity, countsAsPlanned, sumFocusMin } from '@Domain/Scores/integrity';
import { selectSignal } from '@Domain/Scores/signal';
import { isLateEvening } from '@Domain/Time/dayFrame';
import { getSingleDateRange } from '@Domain/Time/localDate';
import { floorToStep } from '@Domain/Time/rounding';
import { MINUTE_MS } from '@Domain/Time/units';
import type { AppContext } from '@UseCases/context';
import { getNowMin } from '@UseCases/Day/currentDay';
import { readEnergyForecast } from '@UseCases/Energy/readEnergyForecast';
import { describeBlocks } from '@UseCases/Plan/describeBlocks';
import { readDayPlan } from '@UseCases/Plan/readSchedule';
import { listPulseReadings } from '@UseCases/Pulse/pulseReadings';
import { sortBy } from 'es-toolkit';

import { readDayRecords } from './readDayRecords';

const NEXT_BLOCK_COUNT = 3;

/** Says why no block is left, for Home's empty state. */
function getDayPhase({ blocks, frame }: DayRecords, nowMin: number) {
  if (isLateEvening(frame, nowMin)) return 'lateEvening';
  if (blocks.length === 0) return 'noPlan';
  const dueBlocks = blocks.filter((block) => countsAsPlanned(block) || block.habitId !== null);
  return dueBlocks.some(({ done }) => done) && !dueBlocks.some(isOpen) ? 'allDone' : 'nothingLeft';
}

function readLatestMood(context: AppContext, { frame, recovery: { checkIn } }: DayRecords) {
  const ratings = [
    ...(checkIn ? [{ ts: checkIn.createdAt, mood: checkIn.mood }] : []),
    ...moodLogRepository.listInRange(context.database, getSingleDateRange(frame.date)),
  ];
  return (
    sortBy(ratings, ['ts'])
      .flatMap(({ mood }) => mood ?? [])
      .at(-1) ?? null
  );
}

/** Reads everything that Home shows about today. */
export function readTodayOverview(context: AppContext) {
  const nowMs = context.clock.getNowMs();
  const day = readDayRecords(context);
  const { frame, blocks, recovery, goals } = day;
  const nowMin = getNowMin(context);
  const forecast = readEnergyForecast(context, frame.date);
  const { summary } = readDayPlan(context, frame.date);
  return {
    frame,
    nowMin,
    goals,
    recovery,
    forecast,
    missedCount: countNewlyMissed(blocks, summary, nowMs),
    hasPlan: day.hasPlan,
    battery: calculateBodyBattery(recovery, blocks, floorToStep(nowMs, MINUTE_MS)),
    integrity: calculateIntegrity(day),
    focusMin: sumFocusMin(day),
    intake: calculateIntakeTotals(day.intakeLogs, goals, frame),
    signal: selectSignal({ day, nowMs, summary, ...forecast.curve }),
    latestMood: readLatestMood(context, day),
    latestBpm: listPulseReadings(context, 1).at(0)?.bpm ?? null,
    phase: getDayPhase(day, nowMin),
    nextBlocks: describeBlocks(context, frame, blocks)
      .filter(({ block }) => isOpen(block) && !hasEnded(block, nowMs))
      .slice(0, NEXT_BLOCK_COUNT),
  } as const;
}

export type TodayOverview = ReturnType<typeof readTodayOverview>;
