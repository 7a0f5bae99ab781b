import { createFindQuery, createRangeQuery } from '@Database/queries';
import { healthDaily } from '@Database/schema';
import { clearTable, createUpsert } from '@Database/statements';

import type { Database } from '../database';

export const healthDailyRepository = {
  findByDate: createFindQuery(healthDaily, healthDaily.date),
  listInRange: createRangeQuery(healthDaily),
  save: createUpsert(healthDaily, healthDaily.date),
  deleteAll: (database: Database) => clearTable(database, healthDaily),
};
