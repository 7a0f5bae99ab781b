import { createFindQuery, createRangeQuery } from '@Database/queries';
import { healthDaily } from '@Database/schema';
import { createUpsert } from '@Database/statements';

import type { Database } from '../database';
import { invalidateTable } from '../readCache';

export const healthDailyRepository = {
  findByDate: createFindQuery(healthDaily, healthDaily.date),
  listInRange: createRangeQuery(healthDaily),
  save: createUpsert(healthDaily, healthDaily.date),
  deleteAll(database: Database) {
    invalidateTable(database, healthDaily);
    database.delete(healthDaily).run();
  },
};
