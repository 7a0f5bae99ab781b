import { getWeekday, type LocalDate } from '@Domain/Time/localDate';
import {
  idSchema,
  localDateSchema,
  timestampSchema,
  weekdaysSchema,
} from '@Domain/Validation/fields';
import * as z from 'zod';

const MAX_HABIT_NAME_LENGTH = 40;
export const HABIT_WINDOWS = ['morning', 'afternoon', 'evening'] as const;
/** A log can be corrected on today's date and this many earlier dates. */
export const CORRECTION_DAY_COUNT = 7;

export const habitInputSchema = z.object({
  name: z.string().trim().min(1).max(MAX_HABIT_NAME_LENGTH),
  weekdays: weekdaysSchema.min(1),
  window: z.enum(HABIT_WINDOWS),
  durationMin: z.int().min(5).max(180),
});
export type HabitInput = z.infer<typeof habitInputSchema>;

export const habitSchema = habitInputSchema.extend({
  id: idSchema,
  archived: z.boolean(),
  createdAt: timestampSchema,
  /** Every weekday schedule that the habit has had, newest first. An archived period has no weekdays. */
  schedules: z.array(z.object({ startDate: localDateSchema, weekdays: weekdaysSchema })).min(1),
});
export type Habit = z.infer<typeof habitSchema>;

export const habitLogSchema = z.object({
  habitId: idSchema,
  date: localDateSchema,
  done: z.boolean(),
  skipped: z.boolean(),
  /** The streak at the end of `date`, stored so that no screen has to read the whole history. */
  streak: z.int().min(0),
});
export type HabitLog = z.infer<typeof habitLogSchema>;

/** `weekday` may be passed when checking many habits against one date. */
export function isHabitDue(habit: Habit, date: LocalDate, weekday = getWeekday(date)): boolean {
  const schedule = habit.schedules.find(({ startDate }) => startDate <= date);
  return schedule !== undefined && schedule.weekdays.includes(weekday);
}

export function listDueHabits(habits: Habit[], date: LocalDate): Habit[] {
  const weekday = getWeekday(date);
  return habits.filter((habit) => isHabitDue(habit, date, weekday));
}

/** Applies the habit's weekdays and archived state from `startDate`, leaving earlier dates alone. */
export function recordSchedule(habit: Habit, startDate: LocalDate): Habit {
  const earlierSchedules = habit.schedules.filter((schedule) => schedule.startDate < startDate);
  const weekdays = habit.archived ? [] : habit.weekdays;
  return { ...habit, schedules: [{ startDate, weekdays }, ...earlierSchedules] };
}
