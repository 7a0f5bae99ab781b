import { createListQuery } from '@Database/queries';
import { visionCards } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';

export const visionCardRepository = {
  listAll: createListQuery(visionCards, visionCards.order),
  save: createUpsert(visionCards, visionCards.id),
  deleteById: createDelete(visionCards, visionCards.id),
};
