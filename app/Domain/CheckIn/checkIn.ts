import { DAY_MIN } from '@Domain/Time/units';
import {
  idSchema,
  localDateSchema,
  ratingSchema,
  timestampSchema,
} from '@Domain/Validation/fields';
import * as z from 'zod';

export const MAX_NOTE_LENGTH = 280;

export const checkInInputSchema = z.object({
  mood: ratingSchema,
  energy: ratingSchema,
  sleepQuality: ratingSchema,
  note: z.string().trim().max(MAX_NOTE_LENGTH),
  sleepMin: z.int().min(0).max(DAY_MIN).nullable(),
});
export type CheckInInput = z.infer<typeof checkInInputSchema>;

export const checkInSchema = checkInInputSchema.extend({
  id: idSchema,
  date: localDateSchema,
  createdAt: timestampSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;
