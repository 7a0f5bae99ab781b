import { invalidateAllTables } from '@Database/readCache';
import { screen } from '@testing-library/react-native';
import { DATABASE_PATH } from '@UseCases/Data/filePaths';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { createTestContext } from '../support/createTestContext';
import { readFixture } from '../support/dataRecords';
import { applyChange, getControl, pressControl, renderApp } from '../support/renderApp';

describe('a corrupt database file', () => {
  const corruptBytes = readFixture('version1/daycrest.db').fill(0xff, 0, 200);

  /** Only the first attempt to open the database meets the corrupt file. */
  async function renderWithCorruptDatabase() {
    const context = await createTestContext();
    context.files.writeBytes(DATABASE_PATH, corruptBytes);
    const corruptClient = new (await initSqlJs()).Database(corruptBytes.slice());
    const openDatabase = jest.fn(context.openDatabase).mockReturnValueOnce(drizzle(corruptClient));
    await renderApp({ ...context, services: { ...context.services, openDatabase } });
    return context;
  }

  test('shows the recovery screen', async () => {
    await renderWithCorruptDatabase();

    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
  });

  test('is not reset and can be shared', async () => {
    const context = await renderWithCorruptDatabase();

    await pressControl('Save a copy of my data');

    expect(Buffer.compare(context.fileExchange.state.sharedFiles[0].bytes, corruptBytes)).toBe(0);
  });

  test('leads to Home when a retry succeeds', async () => {
    await renderWithCorruptDatabase();

    await pressControl('Try again');

    expect(getControl('Body Battery')).toBeOnTheScreen();
  });
});

test('a screen that throws shows the error boundary, and a retry returns to Home', async () => {
  const context = await createTestContext();
  await renderApp(context);
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  context.sqliteClient.exec('alter table checkIns rename to renamedCheckIns');
  invalidateAllTables(context.database);
  await applyChange(context.changes.notify);
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  context.sqliteClient.exec('alter table renamedCheckIns rename to checkIns');

  await pressControl('Try again');

  expect(getControl('Body Battery')).toBeOnTheScreen();
});
