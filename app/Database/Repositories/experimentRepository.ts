import { createListQuery } from '@Database/queries';
import { experiments } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';

export const experimentRepository = {
  listAll: createListQuery(experiments, experiments.start),
  save: createUpsert(experiments, experiments.id),
  deleteById: createDelete(experiments, experiments.id),
};
