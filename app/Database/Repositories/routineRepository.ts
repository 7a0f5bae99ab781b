import { createFindQuery, createListQuery } from '@Database/queries';
import { routines } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';

export const routineRepository = {
  listAll: createListQuery(routines, routines.id),
  findById: createFindQuery(routines, routines.id),
  save: createUpsert(routines, routines.id),
  deleteById: createDelete(routines, routines.id),
};
