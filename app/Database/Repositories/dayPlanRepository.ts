import { dayPlans } from '@Database/schema';
import {
  createDelete,
  createFindQuery,
  createRangeQuery,
  createUpsert,
} from '@Database/statements';

export const dayPlanRepository = {
  findByDate: createFindQuery(dayPlans, dayPlans.date),
  listInRange: createRangeQuery(dayPlans),
  save: createUpsert(dayPlans, dayPlans.date),
  deleteByDate: createDelete(dayPlans, dayPlans.date),
};
