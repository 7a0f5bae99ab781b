import type { Category } from '@Constants/categories';
import type { Habit } from '@Domain/Habits/habit';
import type { Formatter } from '@Locales/createFormatter';
import { describeWeekdays } from '@Locales/describeWeekdays';
import { joinDetails } from '@Locales/joinDetails';
import type { TFunction } from 'i18next';

export const WINDOW_CATEGORIES: Record<Habit['window'], Category> = {
  morning: { icon: 'partly-sunny', tone: 'amber' },
  afternoon: { icon: 'sunny', tone: 'orange' },
  evening: { icon: 'moon', tone: 'indigo' },
};

export function describeHabit(t: TFunction, formatter: Formatter, habit: Habit): string {
  return joinDetails([
    describeWeekdays(t, formatter, habit.weekdays),
    t(`habits.windows.${habit.window}`),
    formatter.formatDuration(habit.durationMin),
  ]);
}
