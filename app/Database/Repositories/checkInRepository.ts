import { createFindQuery, createRangeQuery } from '@Database/queries';
import { checkIns } from '@Database/schema';
import { createUpsert } from '@Database/statements';

export const checkInRepository = {
  findByDate: createFindQuery(checkIns, checkIns.date),
  listInRange: createRangeQuery(checkIns),
  save: createUpsert(checkIns, checkIns.id),
};
