import { healthDaily } from '@Database/schema';
import {
  createDelete,
  createFindQuery,
  createRangeQuery,
  createUpsert,
} from '@Database/statements';

export const healthDailyRepository = {
  findByDate: createFindQuery(healthDaily, healthDaily.date),
  listInRange: createRangeQuery(healthDaily),
  save: createUpsert(healthDaily, healthDaily.date),
  deleteByDate: createDelete(healthDaily, healthDaily.date),
};
