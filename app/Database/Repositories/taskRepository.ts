import type { Database } from '@Database/database';
import { createCachedQuery, createFindQuery } from '@Database/queries';
import { tasks } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';
import { count, desc, isNotNull, isNull, sql } from 'drizzle-orm';

const readOpenCount = createCachedQuery(tasks, (database) =>
  database.select({ rowCount: count() }).from(tasks).where(isNull(tasks.completedAt)),
);

const listCompleted = createCachedQuery(tasks, (database) =>
  database
    .select()
    .from(tasks)
    .where(isNotNull(tasks.completedAt))
    .orderBy(desc(tasks.completedAt))
    .limit(sql.placeholder('limit')),
);

export const taskRepository = {
  findById: createFindQuery(tasks, tasks.id),
  save: createUpsert(tasks, tasks.id),
  deleteById: createDelete(tasks, tasks.id),

  listOpen: createCachedQuery(tasks, (database) =>
    database
      .select()
      .from(tasks)
      .where(isNull(tasks.completedAt))
      .orderBy(sql`rowid`),
  ),

  countOpen: (database: Database) => readOpenCount(database)[0].rowCount,

  listLatestCompleted: (database: Database, limit: number) => listCompleted(database, { limit }),
};
