import { countAllTables, insertMissingRows, type TableName } from '@Database/allTables';
import { habitRepository } from '@Database/Repositories/habitRepository';
import { settingsRepository } from '@Database/Repositories/settingsRepository';
import { ALL_DATES } from '@Domain/Time/localDate';
import type { VisionCard } from '@Domain/Vision/visionCard';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getUpcomingRange } from '@UseCases/Day/currentDay';
import { recalculateStreaks } from '@UseCases/Habits/writeHabitLog';
import { linkHealth } from '@UseCases/Health/linkHealth';
import { recalculateScoresOf } from '@UseCases/Scores/recalculateScores';
import { readSettings } from '@UseCases/Settings/readSettings';
import { listVisionCards } from '@UseCases/Vision/visionCards';
import { attemptAsync, differenceBy, intersectionBy, mapValues, omit, sum } from 'es-toolkit';

import { getImagePath } from './filePaths';
import { discardImportFiles, type ImportSource } from './openImportFile';
import { selectImportedPlan } from './selectImportedPlan';

/** Tables that hold settings or derived state, which the user does not think of as records. */
const INTERNAL_TABLES = ['settings', 'entitlement', 'dayPlans', 'dailyScores'] as const;

export interface ImportReport {
  addedCount: number;
  existingCount: number;
  overlapCount: number;
  missingImageCount: number;
}

function omitInternalTables<Value>(valuesByTable: Record<TableName, Value>) {
  return omit(valuesByTable, INTERNAL_TABLES);
}

export function countUserRecords(context: AppContext) {
  return omitInternalTables(countAllTables(context.database));
}

export type RecordCounts = ReturnType<typeof countUserRecords>;

export function countFileRecords({ document }: ImportSource): RecordCounts {
  return omitInternalTables(mapValues(document.entities, (rows) => rows.length));
}

function selectNewCards(context: AppContext, { document, imageDirectory }: ImportSource) {
  const existingCards = listVisionCards(context);
  const firstOrder = (existingCards.at(-1)?.order ?? -1) + 1;
  const newCards = differenceBy(
    document.entities.visionCards,
    existingCards,
    ({ imageUri }) => imageUri,
  );
  const cards: VisionCard[] = newCards
    .filter(({ imageUri }) => context.files.getSizeBytes(`${imageDirectory}/${imageUri}`) !== null)
    .map((card) => ({ ...card, order: firstOrder + card.order }));
  return { cards, missingImageCount: newCards.length - cards.length };
}

/** Returns the number of blocks and routines that were left out because they would overlap. */
function mergeRecords(
  context: AppContext,
  { document }: ImportSource,
  visionCards: VisionCard[],
  shouldImportSettings: boolean,
): number {
  const { database } = context;
  const { entities } = document;
  const settings = entities.settings.at(0);
  if (settings && shouldImportSettings) settingsRepository.save(database, settings);

  const { blocks, routines, overlapCount } = selectImportedPlan(context, entities);
  const sharedHabits = intersectionBy(
    habitRepository.listAll(database),
    entities.habits,
    ({ id }) => id,
  );
  insertMissingRows(database, {
    ...omit(entities, ['settings', 'entitlement']),
    blocks,
    routines,
    visionCards,
  });

  sharedHabits.forEach((habit) => recalculateStreaks(context, habit, ALL_DATES.firstDate));
  const { checkIns, intakeLogs, focusSessions, habitLogs, healthDaily, dailyScores } = entities;
  const upcomingDates = Object.values(getUpcomingRange(context)).map((date) => ({ date }));
  recalculateScoresOf(
    context,
    [
      blocks,
      checkIns,
      intakeLogs,
      focusSessions,
      habitLogs,
      healthDaily,
      dailyScores,
      upcomingDates,
    ].flat(),
  );
  return overlapCount;
}

/** Merges an export in one transaction. Existing records win, and premium is never imported. */
export async function importData(
  context: AppContext,
  source: ImportSource,
  shouldImportSettings: boolean,
): Promise<ImportReport> {
  const countRecords = () => sum(Object.values(countUserRecords(context)));
  const countBefore = countRecords();
  const { cards, missingImageCount } = selectNewCards(context, source);
  let counts: Pick<ImportReport, 'overlapCount' | 'addedCount'>;
  try {
    for (const { imageUri } of cards)
      await context.files.copyFile(`${source.imageDirectory}/${imageUri}`, getImagePath(imageUri));
    counts = commitChanges(context, () => ({
      overlapCount: mergeRecords(context, source, cards, shouldImportSettings),
      addedCount: countRecords() - countBefore,
    }));
  } catch (error) {
    cards.forEach(({ imageUri }) => context.files.deleteFile(getImagePath(imageUri)));
    throw error;
  }
  discardImportFiles(context);
  // Permission does not travel with the settings, so a new phone has to ask for it.
  if (readSettings(context).healthLinked) await attemptAsync(() => linkHealth(context));
  const fileRecordCount = sum(Object.values(countFileRecords(source)));
  const existingCount = Math.max(
    0,
    fileRecordCount - counts.addedCount - counts.overlapCount - missingImageCount,
  );
  return { ...counts, existingCount, missingImageCount };
}
