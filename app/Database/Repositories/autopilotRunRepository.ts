import type { Database } from '@Database/database';
import { createRangeQuery } from '@Database/queries';
import { invalidateTable } from '@Database/readCache';
import { autopilotRuns } from '@Database/schema';
import { createUpsert } from '@Database/statements';
import { isNotNull } from 'drizzle-orm';

export const autopilotRunRepository = {
  listInRange: createRangeQuery(autopilotRuns, autopilotRuns.ts),
  save: createUpsert(autopilotRuns, autopilotRuns.id),

  clearEdits(database: Database) {
    invalidateTable(database, autopilotRuns);
    database.update(autopilotRuns).set({ edit: null }).where(isNotNull(autopilotRuns.edit)).run();
  },
};
