import type { Database } from '@Database/database';
import { habitLogs } from '@Database/schema';
import { createRangeQuery, createUpsert } from '@Database/statements';
import type { LocalDate } from '@Domain/Time/localDate';
import { and, desc, eq, gte, lt, max } from 'drizzle-orm';

export const habitLogRepository = {
  listInRange: createRangeQuery(habitLogs),
  save: createUpsert(habitLogs, habitLogs.habitId, habitLogs.date),

  listFromDate: (database: Database, habitId: string, firstDate: LocalDate) =>
    database
      .select()
      .from(habitLogs)
      .where(and(eq(habitLogs.habitId, habitId), gte(habitLogs.date, firstDate)))
      .orderBy(habitLogs.date)
      .all(),

  findLatestBefore: (database: Database, habitId: string, date: LocalDate) =>
    database
      .select()
      .from(habitLogs)
      .where(and(eq(habitLogs.habitId, habitId), lt(habitLogs.date, date)))
      .orderBy(desc(habitLogs.date))
      .limit(1)
      .all()
      .at(0) ?? null,

  getBestStreak: (database: Database, habitId: string) =>
    database
      .select({ streak: max(habitLogs.streak) })
      .from(habitLogs)
      .where(eq(habitLogs.habitId, habitId))
      .all()[0].streak ?? 0,
};
