import { memoize } from 'es-toolkit';

import type { Database } from './database';

type GetStatement<Statement> = (database: Database) => Statement;

const statementGetters: GetStatement<unknown>[] = [];

/** Building a statement costs drizzle more than SQLite needs to run it, so each is built once. */
export function defineStatement<Statement>(
  buildStatement: (database: Database) => { prepare(): Statement },
): GetStatement<Statement> {
  const getStatement = memoize((database: Database) => buildStatement(database).prepare());
  statementGetters.push(getStatement);
  return getStatement;
}

/** Calling a getter prepares its statement ahead of the first use. */
export function listStatementGetters(): GetStatement<unknown>[] {
  return [...statementGetters];
}
