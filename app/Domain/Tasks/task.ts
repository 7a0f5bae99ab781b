import { DEMANDS } from '@Domain/Plan/demand';
import { isWorkDay, type Settings } from '@Domain/Settings/settings';
import type { LocalDate } from '@Domain/Time/localDate';
import {
  idSchema,
  localDateSchema,
  reportRule,
  timestampSchema,
  titleSchema,
} from '@Domain/Validation/fields';
import * as z from 'zod';

export const MIN_TASK_MIN = 5;
export const MAX_TASK_MIN = 480;
export const PRIORITIES = ['low', 'normal', 'high'] as const;
export const TIME_WINDOWS = ['workHours', 'freeTime'] as const;

const taskFieldsSchema = z.object({
  title: titleSchema,
  durationMin: z.int().min(MIN_TASK_MIN).max(MAX_TASK_MIN),
  demand: z.enum(DEMANDS),
  priority: z.enum(PRIORITIES),
  dueDate: localDateSchema.nullable(),
  earliestDate: localDateSchema.nullable(),
  timeWindow: z.enum(TIME_WINDOWS),
});

export const taskInputSchema = taskFieldsSchema.refine(
  ({ dueDate, earliestDate }) =>
    dueDate === null || earliestDate === null || earliestDate <= dueDate,
  reportRule('earliestAfterDue', 'earliestDate'),
);
export type TaskInput = z.infer<typeof taskInputSchema>;

/** Unlike the input, a stored task may have been postponed past its due date. */
export const taskSchema = taskFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const TASK_DEFAULTS: Omit<TaskInput, 'title'> = {
  durationMin: 30,
  demand: 'med',
  priority: 'normal',
  dueDate: null,
  earliestDate: null,
  timeWindow: 'workHours',
};

/** A task that is added on a day off is for free time. */
export function getTaskDefaults(settings: Settings, date: LocalDate): typeof TASK_DEFAULTS {
  return { ...TASK_DEFAULTS, timeWindow: isWorkDay(settings, date) ? 'workHours' : 'freeTime' };
}
