import { insertMissingRows, type TableRows } from '@Database/allTables';
import { habitRepository } from '@Database/Repositories/habitRepository';
import { ALL_DATES, type DateRange, getEnclosingRange } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getUpcomingRange } from '@UseCases/Day/currentDay';
import { recalculateStreaks } from '@UseCases/Habits/writeHabitLog';
import { recalculateScores } from '@UseCases/Scores/recalculateScores';
import { intersectionBy } from 'es-toolkit';

import { selectImportedPlan } from './selectImportedPlan';

type ImportedRows = Omit<TableRows, 'settings' | 'entitlement'>;

const SCORED_TABLES = [
  'blocks',
  'checkIns',
  'intakeLogs',
  'focusSessions',
  'habitLogs',
  'healthDaily',
  'dailyScores',
] as const;

/** Includes the upcoming dates, whose goals follow the imported settings. */
function getAffectedRange(context: AppContext, rows: ImportedRows): DateRange {
  const schedules = [...rows.routines, ...rows.habits.flatMap((habit) => habit.schedules)];
  return getEnclosingRange([
    ...Object.values(getUpcomingRange(context)),
    ...SCORED_TABLES.flatMap((name) => rows[name].map(({ date }) => date)),
    ...schedules.map(({ startDate }) => startDate),
  ]);
}

/** Adds the missing `rows` and updates streaks and scores, inside the caller's transaction. */
export function mergeRecords(context: AppContext, rows: ImportedRows) {
  const { database } = context;
  const { blocks, routines, ...counts } = selectImportedPlan(context, rows);
  const sharedHabits = intersectionBy(
    habitRepository.listAll(database),
    rows.habits,
    ({ id }) => id,
  );
  insertMissingRows(database, { ...rows, blocks, routines });
  sharedHabits.forEach((habit) => recalculateStreaks(context, habit, ALL_DATES.firstDate));
  recalculateScores(context, getAffectedRange(context, rows));
  return counts;
}
