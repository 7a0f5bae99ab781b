import {
  countDaysBetween,
  type DateRange,
  getEnclosingRange,
  indexByDate,
  listDates,
  type LocalDate,
} from '@Domain/Time/localDate';
import { between, eq, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { defineStatement } from './preparedStatements';
import { getTableCache } from './readCache';

/** A larger result or range comes from an import or an export, and is read once. */
const MAX_CACHED_ROW_COUNT = 1000;
const MAX_CACHED_DAY_COUNT = 120;

type Row<Table extends SQLiteTable> = Table['$inferSelect'];
type PlaceholderValues = Record<string, string | number>;
type BuildStatement<Result> = (database: Database) => {
  prepare(): { all(values?: PlaceholderValues): Result[] };
};

let queryCount = 0;

function createPreparedQuery<Result>(buildStatement: BuildStatement<Result>) {
  const getStatement = defineStatement(buildStatement);
  return (database: Database, values: PlaceholderValues) => getStatement(database).all(values);
}

/**
 * Returns a query whose results are cached. The statement must read no table but `table`. Set
 * `isLookup` when it selects every row whose columns equal the placeholders of the same names.
 */
export function createCachedQuery<Result extends Record<string, unknown>>(
  table: SQLiteTable,
  buildStatement: BuildStatement<Result>,
  { isLookup = false } = {},
) {
  const queryId = queryCount++;
  const readRows = createPreparedQuery(buildStatement);
  return (database: Database, values: PlaceholderValues = {}): Result[] => {
    const cache = getTableCache(database, table);
    const key = `${queryId} ${JSON.stringify(values)}`;
    const rows = (cache.get(key)?.rows as Result[] | undefined) ?? readRows(database, values);
    if (rows.length <= MAX_CACHED_ROW_COUNT)
      cache.set(key, { rows, filter: isLookup ? values : undefined });
    return [...rows];
  };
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

export function createFindQuery<Table extends SQLiteTable>(table: Table, keyColumn: SQLiteColumn) {
  const listRows = createCachedQuery(
    table,
    (database) =>
      database
        .select()
        .from<SQLiteTable>(table)
        .where(eq(keyColumn, sql.placeholder(keyColumn.name))),
    { isLookup: true },
  );
  return (database: Database, key: string | number) =>
    (listRows(database, { [keyColumn.name]: key }) as Row<Table>[]).at(0) ?? null;
}

/**
 * Returns the query of `table` by date range, ordered by date and then by `orderColumn`. Each date
 * is cached under its own key, so overlapping ranges share their rows.
 */
export function createRangeQuery<Table extends SQLiteTable & { date: SQLiteColumn }>(
  table: Table,
  orderColumn: SQLiteColumn = table.date,
) {
  const readRows = createPreparedQuery((database) =>
    database
      .select()
      .from<SQLiteTable>(table)
      .where(between(table.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')))
      .orderBy(table.date, orderColumn),
  );
  const readRange = (database: Database, { firstDate, lastDate }: DateRange) =>
    readRows(database, { firstDate, lastDate }) as (Row<Table> & { date: LocalDate })[];

  return (database: Database, range: DateRange): Row<Table>[] => {
    if (countDaysBetween(range.firstDate, range.lastDate) >= MAX_CACHED_DAY_COUNT)
      return readRange(database, range);
    const cache = getTableCache(database, table);
    const dates = listDates(range);
    const missingDates = dates.filter((date) => !cache.has(date));
    if (missingDates.length > 0) {
      const getRows = indexByDate(readRange(database, getEnclosingRange(missingDates)));
      missingDates.forEach((date) => cache.set(date, { rows: getRows(date), filter: { date } }));
    }
    return dates.flatMap((date) => cache.get(date)?.rows ?? []);
  };
}
