import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { memoize } from 'es-toolkit';

import type { Database } from './database';

// Screens read again after every write. This keeps each result until a write can have changed it,
// so only those results reach SQLite. Cached rows are shared and must not be mutated.

type ColumnValues = Record<string, unknown>;

interface CacheEntry {
  rows: ColumnValues[];
  /** Set when `rows` are all the rows with these values. Otherwise any write can change them. */
  filter?: ColumnValues;
}

const getTableCaches = memoize((_: Database) =>
  memoize((_table: SQLiteTable) => new Map<string, CacheEntry>()),
);

/** Returns the results of `table`, under keys that identify a query and its parameters. */
export function getTableCache(database: Database, table: SQLiteTable): Map<string, CacheEntry> {
  return getTableCaches(database)(table);
}

function createMatcher(values: ColumnValues): (row: ColumnValues) => boolean {
  const names = Object.keys(values);
  return (row) => names.every((name) => row[name] === values[name]);
}

/** Drops the results that hold the row with `primaryKey`, and those that `newRow` would join. */
export function invalidateRow(
  database: Database,
  table: SQLiteTable,
  primaryKey: ColumnValues,
  newRow?: ColumnValues,
): void {
  const cache = getTableCache(database, table);
  const hasPrimaryKey = createMatcher(primaryKey);
  cache.forEach(({ rows, filter }, key) => {
    if (!filter || (newRow && createMatcher(filter)(newRow)) || rows.some(hasPrimaryKey))
      cache.delete(key);
  });
}

/** Every statement that changes `table` has to call this or `invalidateRow`. */
export function invalidateTable(database: Database, table: SQLiteTable): void {
  getTableCache(database, table).clear();
}

export function invalidateAllTables(database: Database): void {
  getTableCaches(database).cache.clear();
}
