import type { Database } from '@Database/database';
import { createFindQuery } from '@Database/queries';
import { entitlement } from '@Database/schema';
import { createUpsert } from '@Database/statements';

const findById = createFindQuery(entitlement, entitlement.id);

export const entitlementRepository = {
  find: (database: Database) => findById(database, 1),
  save: createUpsert(entitlement, entitlement.id),
};
