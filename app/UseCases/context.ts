import { type Database, runTransaction } from '@Database/database';
import type { Services } from '@Services/Services';
import type { PersistedStore } from '@Store/store';
import type { i18n } from 'i18next';

import type { ChangeNotifier } from './changeNotifier';

/** The first parameter of every use case. */
export interface AppContext extends Services, PersistedStore {
  database: Database;
  i18n: i18n;
  changes: ChangeNotifier;
}

/** Runs `write` in one transaction and notifies readers once it has committed. */
export function commitChanges<Result>(context: AppContext, write: () => Result): Result {
  const result = runTransaction(context.database, write);
  context.changes.notify();
  return result;
}
