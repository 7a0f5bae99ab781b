import { habitRepository } from '@Database/Repositories/habitRepository';
import type { Habit } from '@Domain/Habits/habit';
import type { AppContext } from '@UseCases/context';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';

export class HabitLimitError extends Error {
  constructor() {
    super('The action exceeds maxActiveHabitCount');
  }
}

function listActiveHabits(context: AppContext): Habit[] {
  return habitRepository.listAll(context.database).filter(({ archived }) => !archived);
}

/** After premium lapses, the oldest active habits stay editable and the others are read-only. */
export function listEditableHabits(context: AppContext): Habit[] {
  return listActiveHabits(context).slice(0, readFeatureAccess(context).maxActiveHabitCount);
}

export function listReadOnlyHabits(
  context: AppContext,
  habits = habitRepository.listAll(context.database),
): Habit[] {
  return habits
    .filter(({ archived }) => !archived)
    .slice(readFeatureAccess(context).maxActiveHabitCount);
}

export function canActivateHabit(context: AppContext): boolean {
  return listActiveHabits(context).length < readFeatureAccess(context).maxActiveHabitCount;
}

export function findEditableHabit(context: AppContext, habitId: string): Habit | null {
  return listEditableHabits(context).find(({ id }) => id === habitId) ?? null;
}
