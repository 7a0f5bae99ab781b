import { readAllTables } from '@Database/allTables';
import { cleanupAsync } from '@testing-library/react-native';

import { createPopulatedContext, readFixture } from '../support/dataRecords';
import { parseCsv, parseDocument, unzipArchive } from '../support/dataTransfer';
import { pressControl, renderApp } from '../support/renderApp';

test('acceptance 11: Export shares a zip with JSON and CSV for every entity', async () => {
  const context = await createPopulatedContext();
  await renderApp(context);
  await pressControl('More', 'tab');
  await pressControl('Export');

  await pressControl('Export everything');

  // Unzipping needs real timers, and unmounting needs the fake ones that the app started with.
  await cleanupAsync();
  jest.useRealTimers();
  const contents = await unzipArchive(context.fileExchange.state.sharedFiles[0].bytes);
  const tables = readAllTables(context.database);
  const [{ values: sqliteTables }] = context.sqliteClient.exec(
    `select name from sqlite_schema where type = 'table' and name != '__drizzle_migrations'`,
  );
  expect(Object.keys(tables).sort()).toEqual(sqliteTables.flat().sort());
  expect(parseDocument(contents).entities).toEqual(tables);
  for (const [name, rows] of Object.entries(tables)) {
    expect(rows).not.toEqual([]);
    expect(parseCsv(contents[`csv/${name}.csv`]).map(Object.keys)).toEqual(rows.map(Object.keys));
  }
  expect(contents[`images/${tables.visionCards[0].imageUri}`]).toEqual(readFixture('photo.jpg'));
});
