import { readAllTables } from '@Database/allTables';
import { migrateDatabase, NewerDatabaseError } from '@Database/migrateDatabase';
import { habitLogRepository } from '@Database/Repositories/habitLogRepository';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { createTestContext, TODAY } from '../support/createTestContext';
import { createPopulatedContext, readStoredData } from '../support/dataRecords';

test('a database from a newer release is refused and keeps its records', async () => {
  const context = await createPopulatedContext();
  const expected = readStoredData(context);
  context.sqliteClient.exec(
    'insert into __drizzle_migrations (hash, created_at) select hash, max(created_at) + 1 from __drizzle_migrations',
  );

  await expect(migrateDatabase(context.database)).rejects.toThrow(NewerDatabaseError);

  expect(readStoredData(context)).toEqual(expected);
});

test('a migration that failed halfway can be repeated', async () => {
  const sqliteClient = new (await initSqlJs()).Database();
  const database = drizzle(sqliteClient);
  sqliteClient.exec('create table tasks (id)');
  await expect(migrateDatabase(database)).rejects.toThrow();
  sqliteClient.exec('drop table tasks');

  await migrateDatabase(database);

  expect(readAllTables(database).tasks).toEqual([]);
});

test('foreign keys are enforced', async () => {
  const { database } = await createTestContext();
  const log = { habitId: 'unknown', date: TODAY, done: true, skipped: false, streak: 1 };

  expect(() => habitLogRepository.save(database, log)).toThrow(/FOREIGN KEY/);
});
