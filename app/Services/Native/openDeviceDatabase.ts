import type { Database } from '@Database/database';
import { drizzle } from 'drizzle-orm/expo-sqlite';
import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';

import { backupExclusionModule } from '../../../modules/backup-exclusion';
import { createFinalizingClient } from './createFinalizingClient';

/** Opens `documents/SQLite/daycrest.db`. */
export function openDeviceDatabase(): Database {
  const connection = openDatabaseSync('daycrest.db');
  // The App Store forbids health data in iCloud. Opening has created the directory.
  backupExclusionModule?.excludeDirectory(defaultDatabaseDirectory);
  // Without a write-ahead log, the database file alone holds every committed transaction.
  connection.execSync('PRAGMA journal_mode = DELETE');
  return drizzle(createFinalizingClient(connection));
}
