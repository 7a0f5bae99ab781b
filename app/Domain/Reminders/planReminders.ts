import { type Block, isOpen } from '@Domain/Plan/block';
import type { Settings } from '@Domain/Settings/settings';
import { parseClockTime } from '@Domain/Time/clockTime';
import { type DayFrame, resolveClockTime } from '@Domain/Time/dayFrame';
import { containsPoint, type Interval } from '@Domain/Time/interval';
import { getWeekday } from '@Domain/Time/localDate';
import { roundToStep } from '@Domain/Time/rounding';
import { toInstantMs } from '@Domain/Time/timeZone';
import { DAY_MIN, HOUR_MIN, MINUTE_MS } from '@Domain/Time/units';
import { range, sortBy } from 'es-toolkit';

import { getDeferredInstantMs } from './silentInterval';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const DATED_SHUTDOWN_DAY_COUNT = 30;
const ENERGY_PROMPT_DAY_COUNT = 7;
/** Two prompts for each weekday as shares of the waking day, so that a week samples every hour. */
const ENERGY_PROMPT_SHARES = [
  [0.3, 0.65],
  [0.2, 0.5],
  [0.35, 0.7],
  [0.25, 0.55],
  [0.45, 0.8],
  [0.15, 0.6],
  [0.4, 0.75],
];

export type ReminderKind = 'shutdown' | 'blockStart' | 'focusEnd' | 'energyPrompt';

interface DatedReminder {
  kind: ReminderKind;
  block?: Block;
  trigger: { type: 'date'; instantMs: number };
}

export type Reminder =
  | DatedReminder
  | {
      kind: 'shutdown';
      block?: undefined;
      trigger: { type: 'daily'; hour: number; minute: number };
    };

interface ReminderInput {
  nowMs: number;
  today: DayFrame;
  settings: Settings;
  upcomingBlocks: Block[];
  /** The time that the current or the latest Focus session silences, in epoch milliseconds. */
  silentInterval: Interval | null;
  isFocusRunning: boolean;
  isTodayClosed: boolean;
}

function createDatedReminder(kind: ReminderKind, instantMs: number, block?: Block): DatedReminder {
  return { kind, block, trigger: { type: 'date', instantMs } };
}

/**
 * A daily trigger cannot skip a day, so dated ones stand in when today was closed early, and while
 * Focus covers an occurrence.
 */
function planShutdownReminders({
  nowMs,
  today,
  settings,
  silentInterval,
  isTodayClosed,
}: ReminderInput): Reminder[] {
  const clockMin = parseClockTime(settings.shutdownTime);
  const daily: Reminder = {
    kind: 'shutdown',
    trigger: { type: 'daily', hour: Math.floor(clockMin / HOUR_MIN), minute: clockMin % HOUR_MIN },
  };
  if (!isTodayClosed && silentInterval === null) return [daily];

  const shutdownMin = resolveClockTime(today, settings.shutdownTime);
  const todayMs = toInstantMs(today, shutdownMin);
  const occurrencesMs = range(isTodayClosed ? 1 : -1, DATED_SHUTDOWN_DAY_COUNT).map((dayOffset) =>
    toInstantMs(today, shutdownMin + dayOffset * DAY_MIN),
  );
  const listDatedReminders = (afterMs: number) =>
    occurrencesMs
      .filter((instantMs) => instantMs > afterMs)
      .map((instantMs) => createDatedReminder('shutdown', instantMs));
  if (isTodayClosed && nowMs < todayMs + MINUTE_MS) return listDatedReminders(todayMs);
  if (silentInterval === null) return [daily];

  const coveredMs = occurrencesMs.find((instantMs) => containsPoint(silentInterval, instantMs));
  const deferredMs = getDeferredInstantMs(silentInterval);
  if (coveredMs === undefined || deferredMs <= nowMs) return [daily];

  const deferred = createDatedReminder('shutdown', deferredMs);
  if (coveredMs + MINUTE_MS <= nowMs) return [deferred, daily];
  return [deferred, ...listDatedReminders(deferredMs)];
}

function planEnergyPrompts(today: DayFrame): DatedReminder[] {
  const weekday = getWeekday(today.date);
  return range(ENERGY_PROMPT_DAY_COUNT).flatMap((dayOffset) =>
    ENERGY_PROMPT_SHARES[(weekday + dayOffset) % 7].map((share) => {
      const minute = roundToStep(today.wakeMin + share * (today.bedtimeMin - today.wakeMin), 5);
      return createDatedReminder('energyPrompt', toInstantMs(today, minute + dayOffset * DAY_MIN));
    }),
  );
}

/** Returns every notification that should be pending. */
export function planReminders(input: ReminderInput): Reminder[] {
  const { nowMs, settings, silentInterval } = input;
  const blocks = settings.blockRemindersEnabled ? input.upcomingBlocks.filter(isOpen) : [];
  const optionalReminders = [
    ...blocks.map((block) => createDatedReminder('blockStart', Date.parse(block.start), block)),
    ...(settings.energyPromptsEnabled ? planEnergyPrompts(input.today) : []),
  ].filter(
    ({ trigger: { instantMs } }) =>
      instantMs > nowMs && !(silentInterval && containsPoint(silentInterval, instantMs)),
  );

  return [
    ...(input.isFocusRunning && silentInterval && silentInterval.end > nowMs
      ? [createDatedReminder('focusEnd', silentInterval.end)]
      : []),
    ...planShutdownReminders(input),
    ...sortBy(optionalReminders, [({ trigger }) => trigger.instantMs]),
  ].slice(0, MAX_REMINDER_COUNT);
}
