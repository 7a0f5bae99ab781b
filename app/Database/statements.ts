import { eq, getTableColumns, sql } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk, mapValues, memoize, once, pick } from 'es-toolkit';

import type { Database } from './database';
import { defineStatement } from './preparedStatements';
import { invalidateRow, invalidateTable } from './readCache';
import * as schema from './schema';

// The statements that write.

const INSERT_BATCH_SIZE = 100;

type Row<Table extends SQLiteTable> = Table['$inferSelect'];

function createPlaceholders(table: SQLiteTable) {
  return mapValues(getTableColumns(table), (_, name) => sql.placeholder(name));
}

export function createUpsert<Table extends SQLiteTable>(
  table: Table,
  ...keyColumns: SQLiteColumn[]
) {
  const getStatement = defineStatement((database) =>
    database
      .insert<SQLiteTable>(table)
      .values(createPlaceholders(table))
      .onConflictDoUpdate({
        target: keyColumns,
        set: mapValues(
          getTableColumns<SQLiteTable>(table),
          ({ name }) => sql`excluded.${sql.identifier(name)}`,
        ),
      }),
  );
  const keyNames = keyColumns.map(({ name }) => name);
  return (database: Database, row: Row<Table>) => {
    invalidateRow(database, table, pick(row, keyNames), row);
    getStatement(database).run(row);
  };
}

/** Inserts many rows per statement, and skips each row whose key exists. */
export function createBulkInsert(table: SQLiteTable) {
  const columns = Object.values(getTableColumns(table));
  const createRowPlaceholders = (_: unknown, rowIndex: number) =>
    Object.fromEntries(
      columns.map(({ name }, columnIndex) => [
        name,
        sql`${sql.placeholder(String(rowIndex * columns.length + columnIndex))}`,
      ]),
    );
  const getStatements = memoize((database: Database) =>
    memoize((rowCount: number) =>
      database
        .insert(table)
        .values(Array.from({ length: rowCount }, createRowPlaceholders))
        .onConflictDoNothing()
        .prepare(),
    ),
  );
  return (database: Database, rows: Record<string, unknown>[]) => {
    invalidateTable(database, table);
    const getStatement = getStatements(database);
    for (const batch of chunk(rows, INSERT_BATCH_SIZE)) {
      const valuesByIndex: Record<number, unknown> = {};
      batch.forEach((row, rowIndex) =>
        columns.forEach((column, columnIndex) => {
          const index = rowIndex * columns.length + columnIndex;
          valuesByIndex[index] = column.mapToDriverValue(row[column.name]);
        }),
      );
      getStatement(batch.length).run(valuesByIndex);
    }
  };
}

function listReferencingTables(table: SQLiteTable): SQLiteTable[] {
  return Object.values(schema).filter((other) =>
    getTableConfig(other).foreignKeys.some((key) => key.reference().foreignTable === table),
  );
}

export function createDelete(table: SQLiteTable, keyColumn: SQLiteColumn) {
  const getReferencingTables = once(() => listReferencingTables(table));
  const getStatement = defineStatement((database) =>
    database.delete(table).where(eq(keyColumn, sql.placeholder('key'))),
  );
  return (database: Database, key: string) => {
    invalidateRow(database, table, { [keyColumn.name]: key });
    getReferencingTables().forEach((referencingTable) =>
      invalidateTable(database, referencingTable),
    );
    getStatement(database).run({ key });
  };
}

/** Leaves the cached results of referencing tables to the caller. */
export function clearTable(database: Database, table: SQLiteTable): void {
  invalidateTable(database, table);
  database.delete(table).run();
}
