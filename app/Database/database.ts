import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { attempt } from 'es-toolkit';

import { invalidateAllTables } from './readCache';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/**
 * Runs the synchronous `write` in one transaction. On a full disk SQLite rolls back by itself, and
 * drizzle's own `transaction` would then replace the cause with the error of its failed rollback.
 */
export function runTransaction<Result>(database: Database, write: () => Result): Result {
  database.run(sql`begin`);
  try {
    const result = write();
    database.run(sql`commit`);
    return result;
  } catch (error) {
    attempt(() => database.run(sql`rollback`));
    invalidateAllTables(database);
    throw error;
  }
}
