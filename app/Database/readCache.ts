import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { memoize } from 'es-toolkit';

import type { Database } from './database';

// Screens read again after every write. This keeps each result until its table changes, so only
// the tables that were written reach SQLite. Cached rows are shared and must not be mutated.

/** A larger result comes from an import or an export, and is read once. */
const MAX_CACHED_ROW_COUNT = 500;

const getTableCaches = memoize((_: Database) => new Map<SQLiteTable, Map<string, unknown[]>>());

/** `key` identifies the query and its parameters among those of `table`. */
export function readThroughCache<Row>(
  database: Database,
  table: SQLiteTable,
  key: string,
  readRows: () => Row[],
): Row[] {
  const tableCaches = getTableCaches(database);
  const tableCache = tableCaches.get(table) ?? new Map<string, unknown[]>();
  const rows = (tableCache.get(key) as Row[] | undefined) ?? readRows();
  if (rows.length <= MAX_CACHED_ROW_COUNT) tableCaches.set(table, tableCache.set(key, rows));
  return [...rows];
}

/** Every statement that changes `table` has to call this. */
export function invalidateTable(database: Database, table: SQLiteTable): void {
  getTableCaches(database).delete(table);
}

export function invalidateAllTables(database: Database): void {
  getTableCaches(database).clear();
}
