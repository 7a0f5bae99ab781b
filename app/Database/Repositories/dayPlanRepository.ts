import { createFindQuery, createRangeQuery } from '@Database/queries';
import { dayPlans } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';

export const dayPlanRepository = {
  findByDate: createFindQuery(dayPlans, dayPlans.date),
  listInRange: createRangeQuery(dayPlans),
  save: createUpsert(dayPlans, dayPlans.date),
  deleteByDate: createDelete(dayPlans, dayPlans.date),
};
