import { visionCards } from '@Database/schema';
import { createDelete, createListQuery, createUpsert } from '@Database/statements';

export const visionCardRepository = {
  listAll: createListQuery(visionCards, visionCards.order),
  save: createUpsert(visionCards, visionCards.id),
  deleteById: createDelete(visionCards, visionCards.id),
};
