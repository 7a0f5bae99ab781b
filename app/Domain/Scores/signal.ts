import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { calculateIntakeTotals, isLateCaffeine } from '@Domain/Intake/intakeTotals';
import { isOpen } from '@Domain/Plan/block';
import { countNewlyMissed, type RebuildSummary } from '@Domain/Plan/dayPlan';
import { listCollidingBlocks } from '@Domain/Plan/placeBlock';
import { isLateEvening, resolveClockTime } from '@Domain/Time/dayFrame';
import { containsPoint, type Interval } from '@Domain/Time/interval';
import { toDayMinute } from '@Domain/Time/timeZone';
import { HOUR_MIN, HOUR_MS } from '@Domain/Time/units';

import { calculateBodyBattery } from './bodyBattery';
import type { DayRecords } from './dayRecords';
import { hasLowHrv, hasShortSleep } from './recovery';

const LOW_BATTERY_THRESHOLD = 30;
const WATER_SHORTFALL_SHARE = 0.3;
// A warning gives way after these periods, so that it does not hide every tip for the whole day.
const RECOVERY_WARNING_MIN = 3 * HOUR_MIN;
const CAFFEINE_WARNING_MS = 2 * HOUR_MS;

export type SignalName =
  | 'collision'
  | 'lateCaffeine'
  | 'overCap'
  | 'lowHrv'
  | 'shortSleep'
  | 'sleepTime'
  | 'dayClosed'
  | 'windDown'
  | 'missedBlocks'
  | 'lowBattery'
  | 'peakSoon'
  | 'peakNow'
  | 'lastCoffee'
  | 'behindOnWater'
  | 'dipNow'
  | 'allDone'
  | 'steady';

interface SignalInput {
  day: DayRecords;
  nowMs: number;
  summary: RebuildSummary | null;
  events: CalendarEvent[];
  isClosed: boolean;
  peak: Interval;
  dip: Interval | null;
}

function selectFirstMatch(rules: [SignalName, boolean][]): SignalName {
  return rules.find(([, applies]) => applies)?.[0] ?? 'steady';
}

/** Picks Home's line: the first rule that applies, with warnings before tips. */
export function selectSignal(input: SignalInput): SignalName {
  const { day, nowMs, summary, events, isClosed, peak, dip } = input;
  const { frame, goals, recovery, blocks, intakeLogs } = day;
  const nowMin = toDayMinute(frame, nowMs);
  const isWithinHourBefore = (minute: number) => nowMin >= minute - HOUR_MIN && nowMin < minute;
  const intake = calculateIntakeTotals(intakeLogs, goals, frame);
  const battery = calculateBodyBattery(recovery, blocks, nowMs);
  const recentCaffeineLogs = intakeLogs.filter(
    ({ kind, ts }) => kind === 'caffeine' && nowMs - Date.parse(ts) < CAFFEINE_WARNING_MS,
  );
  const isNight = nowMin >= frame.bedtimeMin || nowMin < frame.wakeMin - 2 * HOUR_MIN;
  const isDaytime = !isNight && !isClosed && !isLateEvening(frame, nowMin);
  const isMorning = !isNight && nowMin < frame.wakeMin + RECOVERY_WARNING_MIN;
  const isInEvent = events.some(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs);
  const dayShare = (nowMin - frame.wakeMin) / (frame.bedtimeMin - frame.wakeMin);

  return selectFirstMatch([
    ['collision', isDaytime && listCollidingBlocks(blocks, events, nowMs).length > 0],
    ['lateCaffeine', recentCaffeineLogs.some((log) => isLateCaffeine(log, goals, frame))],
    ['overCap', recentCaffeineLogs.length > 0 && intake.isOverCap],
    ['lowHrv', isMorning && hasLowHrv(recovery)],
    ['shortSleep', isMorning && hasShortSleep(recovery)],
    ['missedBlocks', isDaytime && countNewlyMissed(blocks, summary, nowMs) > 0],
    ['lowBattery', isDaytime && battery.currentValue < LOW_BATTERY_THRESHOLD],
    ['sleepTime', isNight],
    ['dayClosed', isClosed],
    ['windDown', isLateEvening(frame, nowMin)],
    ['peakSoon', !isInEvent && isWithinHourBefore(peak.start)],
    ['peakNow', !isInEvent && containsPoint(peak, nowMin)],
    [
      'lastCoffee',
      intake.caffeineMg > 0 &&
        intake.caffeineMg < goals.caffeineCapMg &&
        isWithinHourBefore(resolveClockTime(frame, goals.caffeineCutoff)),
    ],
    ['behindOnWater', dayShare - intake.waterMl / goals.waterGoalMl > WATER_SHORTFALL_SHARE],
    ['dipNow', dip !== null && containsPoint(dip, nowMin)],
    [
      'allDone',
      blocks.some(({ done }) => done) && !blocks.some((block) => isOpen(block) && !block.replanned),
    ],
  ]);
}

/** Picks the signal that history keeps for a whole day. */
export function selectDaySignal({ intakeLogs, goals, frame, recovery }: DayRecords): SignalName {
  const intake = calculateIntakeTotals(intakeLogs, goals, frame);
  return selectFirstMatch([
    ['lateCaffeine', intake.hasLateCaffeine],
    ['overCap', intake.isOverCap],
    ['lowHrv', hasLowHrv(recovery)],
    ['shortSleep', hasShortSleep(recovery)],
  ]);
}
