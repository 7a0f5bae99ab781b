import type { Database } from '@Database/database';
import { createFindQuery } from '@Database/queries';
import { settings } from '@Database/schema';
import { createUpsert } from '@Database/statements';

const findById = createFindQuery(settings, settings.id);

export const settingsRepository = {
  find: (database: Database) => findById(database, 1),
  save: createUpsert(settings, settings.id),
};
