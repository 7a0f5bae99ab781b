import { moodLogRepository } from '@Database/Repositories/moodLogRepository';
import { calculateIntakeTotals } from '@Domain/Intake/intakeTotals';
import { isOpen } from '@Domain/Plan/block';
import { countNewlyMissed } from '@Domain/Plan/dayPlan';
import { listCollidingBlocks } from '@Domain/Plan/placeBlock';
import { calculateBodyBattery } from '@Domain/Scores/bodyBattery';
import type { DayRecords } from '@Domain/Scores/dayRecords';
import { calculateIntegrity, countsAsPlanned, sumFocusMin } from '@Domain/Scores/integrity';
import { selectSignal } from '@Domain/Scores/signal';
import { getFrameIntervalMs, isLateEvening } from '@Domain/Time/dayFrame';
import { getSingleDateRange } from '@Domain/Time/localDate';
import { floorToStep } from '@Domain/Time/rounding';
import { MINUTE_MS } from '@Domain/Time/units';
import type { AppContext } from '@UseCases/context';
import { getNowMin } from '@UseCases/Day/currentDay';
import { readEnergyForecast } from '@UseCases/Energy/readEnergyForecast';
import { readDayPlan } from '@UseCases/Plan/readSchedule';
import { listPulseReadings } from '@UseCases/Pulse/pulseReadings';
import { isDayClosed } from '@UseCases/Shutdown/closeDay';
import { countOpenTasks } from '@UseCases/Tasks/readTaskGroups';
import { sortBy } from 'es-toolkit';

import { readDayRecords } from './readDayRecords';

/** Selects the next step that Home offers. */
function readDayPhase(context: AppContext, { blocks, frame }: DayRecords) {
  if (isDayClosed(context, frame.date)) return 'closed';
  if (isLateEvening(frame, getNowMin(context))) return 'lateEvening';
  const isBuilt = blocks.length > 0 && readDayPlan(context, frame.date).summary !== null;
  if (!isBuilt && countOpenTasks(context) > 0) return 'noPlan';
  if (blocks.length === 0) return 'noTasks';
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
  const events = context.store.getState().device.calendarEvents;
  const isClosed = isDayClosed(context, frame.date);
  return {
    frame,
    nowMin,
    goals,
    recovery,
    forecast,
    missedCount: countNewlyMissed(blocks, summary, nowMs),
    collisionCount: listCollidingBlocks(blocks, events, nowMs).length,
    hasPlan: day.hasPlan,
    battery: calculateBodyBattery(recovery, blocks, floorToStep(nowMs, MINUTE_MS)),
    integrity: calculateIntegrity(day),
    focusMin: sumFocusMin(day),
    intake: calculateIntakeTotals(day.intakeLogs, goals, frame),
    signal: selectSignal({ day, nowMs, summary, events, isClosed, ...forecast.curve }),
    latestMood: readLatestMood(context, day),
    latestBpm:
      listPulseReadings(context, 1).find(
        ({ ts }) => Date.parse(ts) >= getFrameIntervalMs(frame).start,
      )?.bpm ?? null,
    phase: readDayPhase(context, day),
  } as const;
}

export type TodayOverview = ReturnType<typeof readTodayOverview>;
