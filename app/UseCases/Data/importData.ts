import { countAllTables, type TableName } from '@Database/allTables';
import { settingsRepository } from '@Database/Repositories/settingsRepository';
import type { Settings } from '@Domain/Settings/settings';
import type { VisionCard } from '@Domain/Vision/visionCard';
import { type AppContext, commitChanges } from '@UseCases/context';
import { linkHealth } from '@UseCases/Health/linkHealth';
import { getNextCardOrder, listVisionCards } from '@UseCases/Vision/visionCards';
import { attemptAsync, differenceWith, mapValues, omit, sum } from 'es-toolkit';

import { getImagePath } from './filePaths';
import { mergeRecords } from './mergeRecords';
import { discardImportFiles, type ImportSource } from './openImportFile';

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
  const firstOrder = getNextCardOrder(context);
  const newCards = differenceWith(
    document.entities.visionCards,
    listVisionCards(context),
    (card, existing) => card.id === existing.id || card.imageUri === existing.imageUri,
  );
  const cards: VisionCard[] = newCards
    .filter(({ imageUri }) => context.files.getSizeBytes(`${imageDirectory}/${imageUri}`) !== null)
    .map((card) => ({ ...card, order: firstOrder + card.order }));
  return { cards, missingImageCount: newCards.length - cards.length };
}

/** Copies the images first, so that no stored card lacks its image, and removes them on failure. */
async function commitImport(
  context: AppContext,
  source: ImportSource,
  settings: Settings | undefined,
): Promise<ImportReport> {
  const countRecords = () => sum(Object.values(countUserRecords(context)));
  const fileRecordCount = sum(Object.values(countFileRecords(source)));
  const { cards, missingImageCount } = selectNewCards(context, source);
  try {
    for (const { imageUri } of cards)
      await context.files.copyFile(`${source.imageDirectory}/${imageUri}`, getImagePath(imageUri));
    return commitChanges(context, () => {
      const countBefore = countRecords();
      if (settings) settingsRepository.save(context.database, settings);
      const { omittedBlockCount, endedRoutineCount } = mergeRecords(context, {
        ...omit(source.document.entities, ['settings', 'entitlement']),
        visionCards: cards,
      });
      const addedCount = countRecords() - countBefore;
      return {
        addedCount,
        existingCount: fileRecordCount - addedCount - omittedBlockCount - missingImageCount,
        overlapCount: omittedBlockCount + endedRoutineCount,
        missingImageCount,
      };
    });
  } catch (error) {
    cards.forEach(({ imageUri }) => context.files.deleteFile(getImagePath(imageUri)));
    throw error;
  }
}

/** Merges an export in one transaction. Existing records win, and premium is never imported. */
export async function importData(
  context: AppContext,
  source: ImportSource,
  shouldImportSettings: boolean,
): Promise<ImportReport> {
  const settings = shouldImportSettings ? source.document.entities.settings.at(0) : undefined;
  const report = await commitImport(context, source, settings);
  discardImportFiles(context);
  // Permission does not travel with the settings, so a new phone has to ask for it.
  if (settings?.healthLinked) await attemptAsync(() => linkHealth(context));
  return report;
}
