import type { AutopilotRun } from '@Domain/Autopilot/autopilotRun';
import type { FocusSession } from '@Domain/Focus/focusSession';
import type { Habit } from '@Domain/Habits/habit';
import type { HealthDaily } from '@Domain/Health/healthDaily';
import type { Experiment } from '@Domain/Insights/experiment';
import type { DrinkType, IntakeKind } from '@Domain/Intake/intakeLog';
import type { Block, BlockType, PlacementReason, TitleKey } from '@Domain/Plan/block';
import type { PlanEdit, RebuildSummary } from '@Domain/Plan/dayPlan';
import type { Demand } from '@Domain/Plan/demand';
import type { Entitlement } from '@Domain/Premium/entitlement';
import type { PulseReading } from '@Domain/Pulse/pulseReading';
import type { Settings } from '@Domain/Settings/settings';
import type { Task } from '@Domain/Tasks/task';
import { isNotNull } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  primaryKey,
  real,
  type SQLiteColumn,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

// Every export of this module is a table, and every table is part of the user's data export.

const defineBoolean = () => integer({ mode: 'boolean' }).notNull();
/** Drizzle's own JSON mode stores a null that is bound to a placeholder as the text `null`. */
const defineJson = <Value>() =>
  customType<{ data: Value; driverData: string | null }>({
    dataType: () => 'text',
    toDriver: (value) => (value === null ? null : JSON.stringify(value)),
    fromDriver: (json) => JSON.parse(String(json)),
  })();
const defineSparseIndex = (name: string, column: SQLiteColumn) =>
  index(name).on(column).where(isNotNull(column));

export const settings = sqliteTable('settings', {
  id: integer().$type<1>().primaryKey(),
  locale: text().$type<Settings['locale']>().notNull(),
  wakeTime: text().notNull(),
  sleepTime: text().notNull(),
  waterGoalMl: integer().notNull(),
  caffeineCapMg: integer().notNull(),
  caffeineCutoff: text().notNull(),
  shutdownTime: text().notNull(),
  healthLinked: defineBoolean(),
  autopilot: defineBoolean(),
  workStartTime: text().notNull(),
  workEndTime: text().notNull(),
  workDays: defineJson<number[]>().notNull(),
  focusTargetMin: integer().notNull(),
  peakOffsetHours: integer().notNull(),
  blockRemindersEnabled: defineBoolean(),
  energyPromptsEnabled: defineBoolean(),
  calendarIds: defineJson<string[]>().notNull(),
  theme: text().$type<Settings['theme']>().notNull(),
  onboarded: defineBoolean(),
});

export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    durationMin: integer().notNull(),
    demand: text().$type<Demand>().notNull(),
    priority: text().$type<Task['priority']>().notNull(),
    dueDate: text(),
    earliestDate: text(),
    timeWindow: text().$type<Task['timeWindow']>().notNull(),
    createdAt: text().notNull(),
    completedAt: text(),
  },
  (table) => [index('tasksByCompletion').on(table.completedAt)],
);

export const habits = sqliteTable('habits', {
  id: text().primaryKey(),
  name: text().notNull(),
  weekdays: defineJson<number[]>().notNull(),
  window: text().$type<Habit['window']>().notNull(),
  durationMin: integer().notNull(),
  archived: defineBoolean(),
  createdAt: text().notNull(),
  schedules: defineJson<Habit['schedules']>().notNull(),
});

export const habitLogs = sqliteTable(
  'habitLogs',
  {
    habitId: text()
      .notNull()
      .references(() => habits.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    done: defineBoolean(),
    skipped: defineBoolean(),
    streak: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.habitId, table.date] }),
    index('habitLogsByDate').on(table.date),
    index('habitLogsByStreak').on(table.habitId, table.streak),
  ],
);

export const routines = sqliteTable('routines', {
  id: text().primaryKey(),
  title: text().notNull(),
  type: text().$type<BlockType>().notNull(),
  demand: text().$type<Demand>().notNull(),
  startTime: text().notNull(),
  durationMin: integer().notNull(),
  weekdays: defineJson<number[]>().notNull(),
  startDate: text().notNull(),
  endDate: text(),
  excludedDates: defineJson<string[]>().notNull(),
});

export const blocks = sqliteTable(
  'blocks',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    title: text().notNull(),
    type: text().$type<BlockType>().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    demand: text().$type<Demand>().notNull(),
    locked: defineBoolean(),
    source: text().$type<Block['source']>().notNull(),
    done: defineBoolean(),
    skipped: defineBoolean(),
    replanned: defineBoolean(),
    taskId: text().references(() => tasks.id, { onDelete: 'set null' }),
    habitId: text().references(() => habits.id, { onDelete: 'cascade' }),
    routineId: text().references(() => routines.id, { onDelete: 'set null' }),
    titleKey: text().$type<TitleKey>(),
    placementReason: text().$type<PlacementReason>(),
    requestedStart: text(),
  },
  (table) => [
    index('blocksByDate').on(table.date),
    defineSparseIndex('blocksByTask', table.taskId),
    defineSparseIndex('blocksByHabit', table.habitId),
    defineSparseIndex('blocksByRoutine', table.routineId),
  ],
);

export const dayPlans = sqliteTable('dayPlans', {
  date: text().primaryKey(),
  deletedKeys: defineJson<string[]>().notNull(),
  includesWorkTasks: defineBoolean(),
  summary: defineJson<RebuildSummary>(),
});

export const checkIns = sqliteTable('checkIns', {
  id: text().primaryKey(),
  date: text().notNull().unique(),
  mood: integer().notNull(),
  energy: integer().notNull(),
  sleepQuality: integer().notNull(),
  note: text().notNull(),
  sleepMin: integer(),
  createdAt: text().notNull(),
});

const defineLogColumns = () => ({
  id: text().primaryKey(),
  ts: text().notNull(),
  date: text().notNull(),
});

export const moodLogs = sqliteTable(
  'moodLogs',
  { ...defineLogColumns(), mood: integer(), energy: integer() },
  (table) => [index('moodLogsByDate').on(table.date)],
);

export const intakeLogs = sqliteTable(
  'intakeLogs',
  {
    ...defineLogColumns(),
    kind: text().$type<IntakeKind>().notNull(),
    amount: integer().notNull(),
    drinkType: text().$type<DrinkType>(),
  },
  (table) => [index('intakeLogsByDate').on(table.date)],
);

export const pulseReadings = sqliteTable(
  'pulseReadings',
  {
    ...defineLogColumns(),
    bpm: integer().notNull(),
    quality: text().$type<PulseReading['quality']>().notNull(),
  },
  (table) => [index('pulseReadingsByTime').on(table.ts)],
);

export const autopilotRuns = sqliteTable(
  'autopilotRuns',
  {
    ...defineLogColumns(),
    trigger: text().$type<AutopilotRun['trigger']>().notNull(),
    addedCount: integer().notNull(),
    movedCount: integer().notNull(),
    removedCount: integer().notNull(),
    undone: defineBoolean(),
    edit: defineJson<PlanEdit>(),
  },
  (table) => [
    index('autopilotRunsByDate').on(table.date),
    index('autopilotRunsWithEdit').on(table.id).where(isNotNull(table.edit)),
  ],
);

export const focusSessions = sqliteTable(
  'focusSessions',
  {
    id: text().primaryKey(),
    // Not a foreign key: the block may be an occurrence of a routine that is not stored.
    blockId: text(),
    date: text().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    plannedMin: integer().notNull(),
    actualMin: integer().notNull(),
    status: text().$type<FocusSession['status']>().notNull(),
  },
  (table) => [index('focusSessionsByDate').on(table.date)],
);

export const healthDaily = sqliteTable('healthDaily', {
  date: text().primaryKey(),
  sleepMin: integer(),
  hrvMs: real(),
  steps: integer(),
  activeKcal: real(),
  restingHr: real(),
  wakeTime: text(),
  sleepSource: text().$type<HealthDaily['sleepSource']>(),
  hrvMethod: text().$type<HealthDaily['hrvMethod']>(),
  syncedAt: text().notNull(),
});

export const dailyScores = sqliteTable('dailyScores', {
  date: text().primaryKey(),
  bodyBattery: integer().notNull(),
  integrity: integer().notNull(),
  signal: text().notNull(),
  focusMin: integer().notNull(),
  hasPlan: defineBoolean(),
  hasActivity: defineBoolean(),
  waterGoalMl: integer().notNull(),
  caffeineCapMg: integer().notNull(),
  caffeineCutoff: text().notNull(),
  focusTargetMin: integer().notNull(),
});

export const experiments = sqliteTable('experiments', {
  id: text().primaryKey(),
  hypothesis: text().notNull(),
  metric: text().$type<Experiment['metric']>().notNull(),
  change: text().notNull(),
  start: text().notNull(),
  days: integer().notNull(),
  status: text().$type<Experiment['status']>().notNull(),
});

export const visionCards = sqliteTable('visionCards', {
  id: text().primaryKey(),
  imageUri: text().notNull(),
  caption: text().notNull(),
  order: integer().notNull(),
});

export const entitlement = sqliteTable('entitlement', {
  id: integer().$type<1>().primaryKey(),
  premium: defineBoolean(),
  kind: text().$type<Entitlement['kind']>().notNull(),
  expiresAt: text(),
  checkedAt: text().notNull(),
  observedAt: text().notNull(),
  offlineMs: integer().notNull(),
});
