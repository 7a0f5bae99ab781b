import type { Database } from '@Database/database';
import { createRangeQuery } from '@Database/queries';
import { dailyScores } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';
import { min } from 'drizzle-orm';

export const dailyScoreRepository = {
  listInRange: createRangeQuery(dailyScores),
  save: createUpsert(dailyScores, dailyScores.date),
  deleteByDate: createDelete(dailyScores, dailyScores.date),

  findFirstDate: (database: Database) =>
    database
      .select({ date: min(dailyScores.date) })
      .from(dailyScores)
      .all()[0].date,
};
