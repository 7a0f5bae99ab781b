import type { Database } from '@Database/database';
import { pulseReadings } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';
import { desc } from 'drizzle-orm';

export const pulseReadingRepository = {
  save: createUpsert(pulseReadings, pulseReadings.id),
  deleteById: createDelete(pulseReadings, pulseReadings.id),

  listLatest: (database: Database, limit: number) =>
    database.select().from(pulseReadings).orderBy(desc(pulseReadings.ts)).limit(limit).all(),
};
