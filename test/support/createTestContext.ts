import type { Settings } from '@Domain/Settings/settings';
import { openAppContext } from '@UseCases/openAppContext';
import { purchasePremium } from '@UseCases/Premium/purchasePremium';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { createFakeServices } from '../fakes/createFakeServices';

export interface TestOptions {
  /** The local time as `YYYY-MM-DDTHH:mm`. The default is a Tuesday morning. */
  time?: string;
  timeZone?: string;
  /** Null leaves the app freshly installed. */
  settings?: Partial<Settings> | null;
  isPremium?: boolean;
  idPrefix?: string;
  databaseBytes?: Uint8Array;
  /** Called before each SQL statement. Throwing makes that statement fail. */
  onStatement?: (statement: string) => void;
}

export const TODAY = '2027-01-12';
export const TOMORROW = '2027-01-13';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Opens the app's context on real SQLite, with fake services and a fixed clock. */
export async function createTestContext({
  time = `${TODAY}T08:00`,
  timeZone = 'Europe/Berlin',
  settings = {},
  isPremium = false,
  idPrefix = 'id',
  databaseBytes,
  onStatement,
}: TestOptions = {}) {
  const sqliteClient = new (await initSqlJs()).Database(databaseBytes);
  const database = drizzle(sqliteClient, { logger: onStatement && { logQuery: onStatement } });
  const services = createFakeServices(database, { time, timeZone, idPrefix });
  const context = Object.assign(await openAppContext(services), services, {
    services,
    sqliteClient,
  });
  if (settings !== null) updateSettings(context, { onboarded: true, ...settings });
  if (isPremium) await purchasePremium(context, 'lifetime');
  return context;
}

/** Returns the context of a new launch on the same database, storage and fakes. */
export async function restartTestContext(context: TestContext): Promise<TestContext> {
  await context.persistor.flush();
  const services = { ...context.services };
  return Object.assign(await openAppContext(services), services, {
    services,
    sqliteClient: context.sqliteClient,
  });
}
