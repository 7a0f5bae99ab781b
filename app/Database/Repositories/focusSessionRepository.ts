import { createRangeQuery } from '@Database/queries';
import { focusSessions } from '@Database/schema';
import { createUpsert } from '@Database/statements';

export const focusSessionRepository = {
  listInRange: createRangeQuery(focusSessions, focusSessions.start),
  save: createUpsert(focusSessions, focusSessions.id),
};
