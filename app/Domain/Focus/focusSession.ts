import { idSchema, localDateSchema, timestampSchema } from '@Domain/Validation/fields';
import * as z from 'zod';

export const MIN_FOCUS_MIN = 15;
export const MAX_FOCUS_MIN = 120;

export const focusSessionSchema = z.object({
  id: idSchema,
  blockId: idSchema.nullable(),
  date: localDateSchema,
  start: timestampSchema,
  end: timestampSchema,
  plannedMin: z.int().min(MIN_FOCUS_MIN).max(MAX_FOCUS_MIN),
  actualMin: z.int().min(0).max(MAX_FOCUS_MIN),
  status: z.enum(['completed', 'abandoned']),
});
export type FocusSession = z.infer<typeof focusSessionSchema>;
