import { idSchema, localDateSchema, timestampSchema } from '@Domain/Validation/fields';
import * as z from 'zod';

export const pulseReadingSchema = z.object({
  id: idSchema,
  ts: timestampSchema,
  date: localDateSchema,
  bpm: z.int().min(35).max(220),
  quality: z.enum(['good', 'fair', 'poor']),
});
export type PulseReading = z.infer<typeof pulseReadingSchema>;
