import { type LocalDate, shiftDate } from '@Domain/Time/localDate';

import { type Habit, type HabitLog, isHabitDue } from './habit';

/** `endDate` is exclusive. */
function isDueBetween(habit: Habit, firstDate: LocalDate, endDate: LocalDate): boolean {
  const laterStartDates = habit.schedules
    .map(({ startDate }) => startDate)
    .filter((startDate) => startDate > firstDate);
  // A schedule repeats weekly, so it has a target day within its first week or never.
  for (let date of [firstDate, ...laterStartDates]) {
    for (let dayCount = 0; dayCount < 7 && date < endDate; dayCount += 1) {
      if (isHabitDue(habit, date)) return true;
      date = shiftDate(date, 1);
    }
  }
  return false;
}

/** Returns the streak of `latestLog`, or 0 if a target day after it and before `date` has no log. */
export function getStreakOn(habit: Habit, latestLog: HabitLog | null, date: LocalDate): number {
  if (latestLog === null) return 0;
  return isDueBetween(habit, shiftDate(latestLog.date, 1), date) ? 0 : latestLog.streak;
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
