import type { FocusSession } from '@Domain/Focus/focusSession';
import type { Habit, HabitLog } from '@Domain/Habits/habit';
import type { IntakeLog } from '@Domain/Intake/intakeLog';
import type { IntakeBudget } from '@Domain/Intake/intakeTotals';
import type { Block } from '@Domain/Plan/block';
import { isWorkDay, type Settings } from '@Domain/Settings/settings';
import type { DayFrame } from '@Domain/Time/dayFrame';
import type { LocalDate } from '@Domain/Time/localDate';
import { pick } from 'es-toolkit';

import type { Recovery } from './recovery';

/** `focusTargetMin` is 0 on a day off. */
type DayGoals = IntakeBudget & { focusTargetMin: number };

/** Everything that the scores of one date depend on. */
export interface DayRecords {
  frame: DayFrame;
  goals: DayGoals;
  recovery: Recovery;
  /** Includes the occurrences of routines. */
  blocks: Block[];
  /** False when `blocks` holds nothing but untouched occurrences. */
  hasPlan: boolean;
  intakeLogs: IntakeLog[];
  focusSessions: FocusSession[];
  habits: Habit[];
  habitLogs: HabitLog[];
}

export function pickGoals(source: DayGoals): DayGoals {
  return pick(source, ['waterGoalMl', 'caffeineCapMg', 'caffeineCutoff', 'focusTargetMin']);
}

export function getCurrentGoals(settings: Settings, date: LocalDate): DayGoals {
  return {
    ...pickGoals(settings),
    focusTargetMin: isWorkDay(settings, date) ? settings.focusTargetMin : 0,
  };
}
