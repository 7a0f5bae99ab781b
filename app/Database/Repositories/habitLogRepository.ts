import type { Database } from '@Database/database';
import { createCachedQuery, createRangeQuery } from '@Database/queries';
import { habitLogs } from '@Database/schema';
import { createUpsert } from '@Database/statements';
import type { LocalDate } from '@Domain/Time/localDate';
import { and, desc, eq, gte, lt, max, sql } from 'drizzle-orm';

const isOfHabit = eq(habitLogs.habitId, sql.placeholder('habitId'));

const listLogsFromDate = createCachedQuery(habitLogs, (database) =>
  database
    .select()
    .from(habitLogs)
    .where(and(isOfHabit, gte(habitLogs.date, sql.placeholder('firstDate'))))
    .orderBy(habitLogs.date),
);

const listLatestLogBefore = createCachedQuery(habitLogs, (database) =>
  database
    .select()
    .from(habitLogs)
    .where(and(isOfHabit, lt(habitLogs.date, sql.placeholder('date'))))
    .orderBy(desc(habitLogs.date))
    .limit(1),
);

export const habitLogRepository = {
  listInRange: createRangeQuery(habitLogs),
  save: createUpsert(habitLogs, habitLogs.habitId, habitLogs.date),

  listFromDate: (database: Database, habitId: string, firstDate: LocalDate) =>
    listLogsFromDate(database, { habitId, firstDate }),

  findLatestBefore: (database: Database, habitId: string, date: LocalDate) =>
    listLatestLogBefore(database, { habitId, date }).at(0) ?? null,

  getBestStreak: (database: Database, habitId: string) =>
    database
      .select({ streak: max(habitLogs.streak) })
      .from(habitLogs)
      .where(eq(habitLogs.habitId, habitId))
      .all()[0].streak ?? 0,
};
