import type { Database } from '@Database/database';
import { createCachedQuery, createRangeQuery } from '@Database/queries';
import { blocks, tasks } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';
import { eq, inArray, isNull, sql } from 'drizzle-orm';

import { defineStatement } from '../preparedStatements';

const listTaskBlocks = createCachedQuery(
  blocks,
  (database) =>
    database
      .select()
      .from(blocks)
      .where(eq(blocks.taskId, sql.placeholder('taskId')))
      .orderBy(blocks.start),
  { isLookup: true },
);

const getOpenTaskBlocksStatement = defineStatement((database) => {
  const openTaskIds = database
    .select({ id: tasks.id })
    .from(tasks)
    .where(isNull(tasks.completedAt));
  return database
    .select()
    .from(blocks)
    .where(inArray(blocks.taskId, openTaskIds))
    .orderBy(blocks.start);
});

export const blockRepository = {
  listInRange: createRangeQuery(blocks, blocks.start),
  save: createUpsert(blocks, blocks.id),
  deleteById: createDelete(blocks, blocks.id),

  listIds: (database: Database) => database.select({ id: blocks.id }).from(blocks).all(),

  listByTask: (database: Database, taskId: string) => listTaskBlocks(database, { taskId }),

  listByOpenTasks: (database: Database) => getOpenTaskBlocksStatement(database).all(),
};
