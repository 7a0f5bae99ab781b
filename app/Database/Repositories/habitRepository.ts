import { createFindQuery, createListQuery } from '@Database/queries';
import { habits } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';

export const habitRepository = {
  listAll: createListQuery(habits, habits.createdAt),
  findById: createFindQuery(habits, habits.id),
  save: createUpsert(habits, habits.id),
  deleteById: createDelete(habits, habits.id),
};
