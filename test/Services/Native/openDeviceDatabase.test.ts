import { openDeviceDatabase } from '@Services/Native/openDeviceDatabase';
import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import { backupExclusionModule } from '../../../modules/backup-exclusion';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/container/Documents/SQLite',
  openDatabaseSync: jest.fn(),
}));
jest.mock('../../../modules/backup-exclusion', () => ({
  backupExclusionModule: { excludeDirectory: jest.fn() },
}));

const notes = sqliteTable('notes', { id: integer().primaryKey(), body: text().notNull() });
const NOTE = { id: 1, body: 'Кава' };

let openStatementCount: number;

/** Implements the synchronous statement API of expo-sqlite on real SQLite. */
function createConnection(engine: Database): SQLiteDatabase {
  function prepareSync(source: string) {
    const statement = engine.prepare(source);
    openStatementCount++;

    function executeStatement(params: SqlValue[], readRow: () => unknown) {
      const rows: unknown[] = [];
      statement.bind(params);
      while (statement.step()) rows.push(readRow());
      return { getAllSync: () => rows };
    }

    return {
      executeSync: (params: SqlValue[]) => executeStatement(params, () => statement.getAsObject()),
      executeForRawResultSync: (params: SqlValue[]) =>
        executeStatement(params, () => statement.get()),
      finalizeSync() {
        statement.free();
        openStatementCount--;
      },
    };
  }

  // sql.js does not expose the autocommit flag, but `begin` fails inside a transaction.
  function isInTransactionSync() {
    try {
      engine.run('begin; rollback');
      return false;
    } catch {
      return true;
    }
  }

  const execSync = (source: string) => engine.run(source);
  return { prepareSync, isInTransactionSync, execSync } as unknown as SQLiteDatabase;
}

beforeEach(async () => {
  const engine = new (await initSqlJs()).Database();
  engine.run('create table notes (id integer primary key, body text not null)');
  openStatementCount = 0;
  jest.clearAllMocks();
  jest.mocked(openDatabaseSync).mockReturnValue(createConnection(engine));
});

it('opens daycrest.db in the default directory', () => {
  openDeviceDatabase();
  expect(openDatabaseSync).toHaveBeenCalledWith('daycrest.db');
});

it('excludes the database directory from backups', () => {
  openDeviceDatabase();
  expect(backupExclusionModule?.excludeDirectory).toHaveBeenCalledWith(
    '/container/Documents/SQLite',
  );
});

it('reads back a committed row', () => {
  const database = openDeviceDatabase();
  database.transaction((transaction) => transaction.insert(notes).values(NOTE).run());
  expect(database.select().from(notes).all()).toEqual([NOTE]);
});

it('returns the first row of a raw query', () => {
  expect(openDeviceDatabase().get(sql`select 1 as value union select 2`)).toEqual({ value: 1 });
});

it('executes a prepared query more than once', () => {
  const database = openDeviceDatabase();
  const query = database
    .insert(notes)
    .values({ body: sql.placeholder('body') })
    .prepare();
  query.run({ body: 'first' });
  query.run({ body: 'second' });
  expect(database.select().from(notes).all()).toHaveLength(2);
});

it('finalizes every statement of a transaction', () => {
  openDeviceDatabase().transaction((transaction) => {
    transaction.insert(notes).values(NOTE).returning().run();
    transaction.select().from(notes).get();
  });
  expect(openStatementCount).toBe(0);
});

it('finalizes a statement that fails', () => {
  const database = openDeviceDatabase();
  expect(() => database.insert(notes).values([NOTE, NOTE]).run()).toThrow('UNIQUE');
  expect(openStatementCount).toBe(0);
});

it('rolls back a transaction that throws', () => {
  const database = openDeviceDatabase();
  expect(() =>
    database.transaction((transaction) => {
      transaction.insert(notes).values(NOTE).run();
      throw new Error('Aborted');
    }),
  ).toThrow('Aborted');
  expect(database.select().from(notes).all()).toEqual([]);
});

it('reports a full disk as the cause of a failed transaction', () => {
  const database = openDeviceDatabase();
  const largeNote = { id: 1, body: 'x'.repeat(100_000) };
  database.run(sql`pragma max_page_count = 2`);
  expect(() =>
    database.transaction((transaction) => transaction.insert(notes).values(largeNote).run()),
  ).toThrow('disk is full');
});
