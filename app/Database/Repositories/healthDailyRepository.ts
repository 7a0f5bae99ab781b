import { createFindQuery, createRangeQuery } from '@Database/queries';
import { healthDaily } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';

export const healthDailyRepository = {
  findByDate: createFindQuery(healthDaily, healthDaily.date),
  listInRange: createRangeQuery(healthDaily),
  save: createUpsert(healthDaily, healthDaily.date),
  deleteByDate: createDelete(healthDaily, healthDaily.date),
};
