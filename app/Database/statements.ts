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
type PlaceholderValues = Record<string, string | number>;

let queryCount = 0;

function createPlaceholders(table: SQLiteTable) {
  return mapValues(getTableColumns(table), (_, name) => sql.placeholder(name));
}

/** Returns a query whose results are cached. The statement must read no table but `table`. */
export function createCachedQuery<Result>(
  table: SQLiteTable,
  buildStatement: (database: Database) => {
    prepare(): { all(values?: PlaceholderValues): Result[] };
  },
) {
  const queryId = queryCount++;
  const getStatement = memoize((database: Database) => buildStatement(database).prepare());
  return (database: Database, values: PlaceholderValues = {}) =>
    readThroughCache(database, table, `${queryId} ${JSON.stringify(values)}`, () =>
      getStatement(database).all(values),
    );
}

/** Rows with equal `orderColumn` stay in insertion order. */
export function createListQuery<Table extends SQLiteTable>(
  table: Table,
  orderColumn: SQLiteColumn,
) {
  const listRows = createCachedQuery(table, (database) =>
    database
      .select()
      .from<SQLiteTable>(table)
      .orderBy(orderColumn, sql`rowid`),
  );
  return (database: Database) => listRows(database) as Row<Table>[];
}

export function createRangeQuery<Table extends SQLiteTable & { date: SQLiteColumn }>(
  table: Table,
  orderColumn: SQLiteColumn = table.date,
) {
  const listRows = createCachedQuery(table, (database) =>
    database
      .select()
      .from<SQLiteTable>(table)
      .where(between(table.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')))
      .orderBy(orderColumn),
  );
  return (database: Database, { firstDate, lastDate }: DateRange) =>
    listRows(database, { firstDate, lastDate }) as Row<Table>[];
}

export function createFindQuery<Table extends SQLiteTable>(table: Table, keyColumn: SQLiteColumn) {
  const listRows = createCachedQuery(table, (database) =>
    database
      .select()
      .from<SQLiteTable>(table)
      .where(eq(keyColumn, sql.placeholder('key'))),
  );
  return (database: Database, key: string | number) =>
    (listRows(database, { key }) as Row<Table>[]).at(0) ?? null;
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
