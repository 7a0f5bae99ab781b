import {
  idSchema,
  localDateSchema,
  ratingSchema,
  reportRule,
  timestampSchema,
} from '@Domain/Validation/fields';
import * as z from 'zod';

export const moodInputSchema = z
  .object({ mood: ratingSchema.nullable(), energy: ratingSchema.nullable() })
  .refine(
    ({ mood, energy }) => mood !== null || energy !== null,
    reportRule('ratingMissing', 'energy'),
  );
export type MoodInput = z.infer<typeof moodInputSchema>;

export const moodLogSchema = moodInputSchema.safeExtend({
  id: idSchema,
  ts: timestampSchema,
  date: localDateSchema,
});
export type MoodLog = z.infer<typeof moodLogSchema>;
