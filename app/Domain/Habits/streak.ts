import { type LocalDate, shiftDate } from '@Domain/Time/localDate';

import { type Habit, type HabitLog, isHabitDue } from './habit';

/** Returns the streak of `latestLog`, or 0 if a target day after it and before `date` has no log. */
export function getStreakOn(habit: Habit, latestLog: HabitLog | null, date: LocalDate): number {
  if (latestLog === null) return 0;
  for (let day = shiftDate(latestLog.date, 1); day < date; day = shiftDate(day, 1)) {
    if (isHabitDue(habit, day)) return 0;
  }
  return latestLog.streak;
}

function calculateStreak(habit: Habit, previousLog: HabitLog | null, log: HabitLog): number {
  const streakBefore = getStreakOn(habit, previousLog, log.date);
  if (log.skipped || !isHabitDue(habit, log.date)) return streakBefore;
  return log.done ? streakBefore + 1 : 0;
}

/** Recalculates `streak` of `logs`, which are in date order and directly follow `previousLog`. */
export function assignStreaks(
  habit: Habit,
  previousLog: HabitLog | null,
  logs: HabitLog[],
): HabitLog[] {
  const assigned: HabitLog[] = [];
  for (const log of logs) {
    assigned.push({ ...log, streak: calculateStreak(habit, assigned.at(-1) ?? previousLog, log) });
  }
  return assigned;
}
