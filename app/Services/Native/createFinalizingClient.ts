import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from 'expo-sqlite';

type ExecuteStatement = (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>;

function createBufferedResult(rows: unknown[], changes = 0, lastInsertRowId = 0) {
  return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
}

/**
 * Drizzle's Expo driver prepares a statement per query and never finalizes it, which leaks memory
 * and keeps a lock when rows remain unread. This client prepares, reads and finalizes within each
 * execution. It implements only the methods that the driver calls.
 */
export function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  function runQuery(sql: string, execute: ExecuteStatement) {
    // SQLite rolls back by itself on a full disk. A second rollback would throw and hide that cause.
    if (sql === 'rollback' && !connection.isInTransactionSync()) return createBufferedResult([]);

    const statement = connection.prepareSync(sql);
    try {
      const result = execute(statement);
      return createBufferedResult(result.getAllSync(), result.changes, result.lastInsertRowId);
    } finally {
      statement.finalizeSync();
    }
  }

  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        runQuery(sql, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        runQuery(sql, (statement) => statement.executeForRawResultSync(params)),
    }),
  };
  return client as SQLiteDatabase;
}
