import type { Database } from '@Database/database';
import { createRangeQuery } from '@Database/queries';
import { intakeLogs } from '@Database/schema';
import { createDelete, createUpsert } from '@Database/statements';
import type { DateRange } from '@Domain/Time/localDate';
import { between, sql } from 'drizzle-orm';

export const intakeLogRepository = {
  listInRange: createRangeQuery(intakeLogs, intakeLogs.ts),
  save: createUpsert(intakeLogs, intakeLogs.id),
  deleteById: createDelete(intakeLogs, intakeLogs.id),

  /** Returns a row for each date with any drink. */
  sumCaffeineByDate: (database: Database, { firstDate, lastDate }: DateRange) =>
    database
      .select({
        date: intakeLogs.date,
        caffeineMg: sql<number>`total(${intakeLogs.amount}) filter (where ${intakeLogs.kind} = 'caffeine')`,
      })
      .from(intakeLogs)
      .where(between(intakeLogs.date, firstDate, lastDate))
      .groupBy(intakeLogs.date)
      .all(),
};
