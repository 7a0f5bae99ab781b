import { count, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { mapValues, sortBy } from 'es-toolkit';

import type { Database } from './database';
import * as schema from './schema';
import { clearTable, createBulkInsert } from './statements';

export type TableName = keyof typeof schema;
export type TableRows = { [Name in TableName]: (typeof schema)[Name]['$inferSelect'][] };

export const TABLES: Record<TableName, SQLiteTable> = { ...schema };
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

const BULK_INSERTS = mapValues(TABLES, createBulkInsert);

export function readAllTables(database: Database): TableRows {
  return mapValues(TABLES, (table) => database.select().from(table).all()) as TableRows;
}

export function countAllTables(database: Database): Record<TableName, number> {
  return mapValues(
    TABLES,
    (table) => database.select({ rowCount: count() }).from(table).all()[0].rowCount,
  );
}

/** Skips each row whose key exists. Must run inside a transaction, which checks references on commit. */
export function insertMissingRows(database: Database, rowsByTable: Partial<TableRows>): void {
  database.run(sql`PRAGMA defer_foreign_keys = ON`);
  for (const [name, rows] of Object.entries<Record<string, unknown>[]>(rowsByTable)) {
    BULK_INSERTS[name as TableName](database, rows);
  }
}

export function clearAllTables(database: Database): void {
  // Referencing tables go first, so that SQLite runs no foreign key action for each of their rows.
  sortBy(Object.values(TABLES), [(table) => -getTableConfig(table).foreignKeys.length]).forEach(
    (table) => clearTable(database, table),
  );
}
