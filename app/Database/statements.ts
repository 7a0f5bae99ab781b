import type { DateRange } from '@Domain/Time/localDate';
import { between, eq, getTableColumns, sql } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk, mapValues, memoize } from 'es-toolkit';

import type { Database } from './database';
import { invalidateTable, readThroughCache } from './readCache';
import * as schema from './schema';

// Building a statement costs drizzle more than SQLite needs to run it, so each is built once per database.

const INSERT_BATCH_SIZE = 100;

type Row<Table extends SQLiteTable> = Table['$inferSelect'];

function createPlaceholders(table: SQLiteTable) {
  return mapValues(getTableColumns(table), (_, name) => sql.placeholder(name));
}

/** Rows with equal `orderColumn` stay in insertion order. */
export function createListQuery<Table extends SQLiteTable>(
  table: Table,
  orderColumn: SQLiteColumn,
) {
  const getStatement = memoize((database: Database) =>
    database
      .select()
      .from<SQLiteTable>(table)
      .orderBy(orderColumn, sql`rowid`)
      .prepare(),
  );
  return (database: Database) =>
    readThroughCache(
      database,
      table,
      `all by ${orderColumn.name}`,
      () => getStatement(database).all() as Row<Table>[],
    );
}

export function createRangeQuery<Table extends SQLiteTable & { date: SQLiteColumn }>(
  table: Table,
  orderColumn: SQLiteColumn = table.date,
) {
  const getStatement = memoize((database: Database) =>
    database
      .select()
      .from<SQLiteTable>(table)
      .where(between(table.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')))
      .orderBy(orderColumn)
      .prepare(),
  );
  return (database: Database, range: DateRange) =>
    readThroughCache(
      database,
      table,
      `${range.firstDate} to ${range.lastDate} by ${orderColumn.name}`,
      () => getStatement(database).all({ ...range }) as Row<Table>[],
    );
}

export function createFindQuery<Table extends SQLiteTable>(table: Table, keyColumn: SQLiteColumn) {
  const getStatement = memoize((database: Database) =>
    database
      .select()
      .from<SQLiteTable>(table)
      .where(eq(keyColumn, sql.placeholder('key')))
      .prepare(),
  );
  return (database: Database, key: string | number) =>
    readThroughCache(
      database,
      table,
      `${keyColumn.name} = ${key}`,
      () => getStatement(database).all({ key }) as Row<Table>[],
    ).at(0) ?? null;
}

export function createUpsert<Table extends SQLiteTable>(
  table: Table,
  ...keyColumns: SQLiteColumn[]
) {
  const getStatement = memoize((database: Database) =>
    database
      .insert<SQLiteTable>(table)
      .values(createPlaceholders(table))
      .onConflictDoUpdate({
        target: keyColumns,
        set: mapValues(
          getTableColumns<SQLiteTable>(table),
          ({ name }) => sql`excluded.${sql.identifier(name)}`,
        ),
      })
      .prepare(),
  );
  return (database: Database, row: Row<Table>) => {
    invalidateTable(database, table);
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
  const affectedTables = [table, ...listReferencingTables(table)];
  const getStatement = memoize((database: Database) =>
    database
      .delete(table)
      .where(eq(keyColumn, sql.placeholder('key')))
      .prepare(),
  );
  return (database: Database, key: string) => {
    affectedTables.forEach((affectedTable) => invalidateTable(database, affectedTable));
    getStatement(database).run({ key });
  };
}
