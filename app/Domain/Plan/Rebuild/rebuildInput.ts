import type { EnergyCurve } from '@Domain/Energy/energyCurve';
import type { Habit } from '@Domain/Habits/habit';
import type { Block, TitleKey } from '@Domain/Plan/block';
import type { DayPlan } from '@Domain/Plan/dayPlan';
import type { DaySchedule } from '@Domain/Plan/placeBlock';
import type { Recovery } from '@Domain/Scores/recovery';
import type { Settings } from '@Domain/Settings/settings';
import type { Task } from '@Domain/Tasks/task';
import type { DayFrame } from '@Domain/Time/dayFrame';
import { type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { toDayMinute } from '@Domain/Time/timeZone';
import { HOUR_MIN } from '@Domain/Time/units';

export interface RebuildInput extends DaySchedule {
  nowMs: number;
  /** The first date that is not over for work. An earlier due date can no longer be met. */
  firstOpenDate: LocalDate;
  settings: Settings;
  dayPlan: DayPlan;
  /** Fixes the user's unlocked blocks at their current times. */
  keepsUserBlocks?: boolean;
  recovery: Recovery;
  curve: EnergyCurve;
  openTasks: Task[];
  /** The blocks of `openTasks` on every date but the one that is rebuilt. */
  otherTaskBlocks: Block[];
  /** The habits that are due and neither done nor skipped. */
  openHabits: Habit[];
  translateTitle(titleKey: TitleKey): string;
  generateId(): string;
}

/** Returns tomorrow when less than an hour is left before bedtime, otherwise today. */
export function getFirstPlannableDate(today: DayFrame, nowMs: number): LocalDate {
  const remainingMin = today.bedtimeMin - toDayMinute(today, nowMs);
  return remainingMin < HOUR_MIN ? shiftDate(today.date, 1) : today.date;
}
