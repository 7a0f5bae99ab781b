import type { Habit } from '@Domain/Habits/habit';
import type { BlockStatus } from '@Domain/Plan/block';
import type { LocalDate } from '@Domain/Time/localDate';
import { useRunAction } from '@Hooks/useRunAction';
import { setHabitStatus } from '@UseCases/Habits/editHabits';

export function useChangeHabitStatus(habit: Habit) {
  const runAction = useRunAction();
  return (date: LocalDate, status: BlockStatus) =>
    runAction((context) => {
      setHabitStatus(context, habit, date, status);
      context.device.playHaptic(status === 'done' ? 'success' : 'selection');
    });
}
