import type { Database } from '@Database/database';
import { createCachedQuery } from '@Database/queries';
import { pulseReadings } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';
import { desc, sql } from 'drizzle-orm';

const listLatestReadings = createCachedQuery(pulseReadings, (database) =>
  database
    .select()
    .from(pulseReadings)
    .orderBy(desc(pulseReadings.ts))
    .limit(sql.placeholder('limit')),
);

export const pulseReadingRepository = {
  save: createUpsert(pulseReadings, pulseReadings.id),
  deleteById: createDelete(pulseReadings, pulseReadings.id),

  listLatest: (database: Database, limit: number) => listLatestReadings(database, { limit }),
};
