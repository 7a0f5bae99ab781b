import { ALL_DATES, type LocalDate } from '@Domain/Time/localDate';
import { sortBy } from 'es-toolkit';

import { PRIORITIES, type Task } from './task';

export const TASK_GROUPS = ['overdue', 'today', 'upcoming', 'completed'] as const;
type TaskGroup = (typeof TASK_GROUPS)[number];

/** Orders by priority, then due date, then age. */
export function sortTasks(tasks: Task[]): Task[] {
  return sortBy(tasks, [
    ({ priority }) => -PRIORITIES.indexOf(priority),
    ({ dueDate }) => dueDate ?? ALL_DATES.lastDate,
    'createdAt',
  ]);
}

/** `plannedDate` is the date of the task's next block. A task with no date at all is for today. */
export function getTaskGroup(
  task: Task,
  plannedDate: LocalDate | null,
  today: LocalDate,
): TaskGroup {
  if (task.completedAt !== null) return 'completed';
  if (task.dueDate !== null && task.dueDate < today) return 'overdue';
  if (task.earliestDate !== null && task.earliestDate > today) return 'upcoming';
  return (plannedDate ?? task.dueDate ?? today) === today || task.dueDate === today
    ? 'today'
    : 'upcoming';
}
