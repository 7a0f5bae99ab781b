import { createRangeQuery } from '@Database/queries';
import { moodLogs } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';

export const moodLogRepository = {
  listInRange: createRangeQuery(moodLogs, moodLogs.ts),
  save: createUpsert(moodLogs, moodLogs.id),
  deleteById: createDelete(moodLogs, moodLogs.id),
};
