import { readAllTables, TABLE_NAMES, type TableName, TABLES } from '@Database/allTables';
import type { FilePath } from '@Services/FileStorage';
import { flagsSlice } from '@Store/flagsSlice';
import type { AppContext } from '@UseCases/context';
import { getNowTimestamp, getToday } from '@UseCases/Day/currentDay';
import { recalculateStaleScores } from '@UseCases/Scores/staleScores';
import { getTableColumns } from 'drizzle-orm';
import { unparse } from 'papaparse';

import {
  ARCHIVE_IMAGE_DIRECTORY,
  type ExportDocument,
  FORMAT_VERSION,
  JSON_FILE_NAME,
} from './exportFormat';
import { EXPORT_DIRECTORY, getImagePath, SHARE_DIRECTORY } from './filePaths';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses text that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function formatCsv(tableName: TableName, rows: Record<string, unknown>[]): string {
  const fields = Object.keys(getTableColumns(TABLES[tableName]));
  const formatCell = (value: unknown) =>
    typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
  const lines = [fields, ...rows.map((row) => fields.map((field) => formatCell(row[field])))];
  return BYTE_ORDER_MARK + unparse(lines, { escapeFormulae: FORMULA_PREFIX });
}

async function writeExportFiles(context: AppContext): Promise<void> {
  const { files } = context;
  recalculateStaleScores(context, Infinity);
  const entities = readAllTables(context.database);
  const document: ExportDocument = {
    application: 'daycrest',
    formatVersion: FORMAT_VERSION,
    exportedAt: getNowTimestamp(context),
    entities,
  };
  files.writeText(`${EXPORT_DIRECTORY}/${JSON_FILE_NAME}`, JSON.stringify(document));
  for (const name of TABLE_NAMES) {
    files.writeText(`${EXPORT_DIRECTORY}/csv/${name}.csv`, formatCsv(name, entities[name]));
  }
  for (const { imageUri } of entities.visionCards) {
    if (files.getSizeBytes(getImagePath(imageUri)) === null) continue;
    await files.copyFile(
      getImagePath(imageUri),
      `${EXPORT_DIRECTORY}/${ARCHIVE_IMAGE_DIRECTORY}/${imageUri}`,
    );
  }
}

/** Builds the archive and opens the share sheet. Resolves with false when the sheet is dismissed. */
export async function exportData(context: AppContext): Promise<boolean> {
  const { files, archiver, fileExchange } = context;
  const archivePath: FilePath = `${SHARE_DIRECTORY}/daycrest-${getToday(context)}.zip`;
  files.deleteDirectory(SHARE_DIRECTORY);
  files.deleteDirectory(EXPORT_DIRECTORY);
  try {
    await writeExportFiles(context);
    await archiver.createArchive(EXPORT_DIRECTORY, archivePath);
  } finally {
    files.deleteDirectory(EXPORT_DIRECTORY);
  }
  const wasShared = await fileExchange.shareFile(archivePath, 'application/zip');
  if (wasShared)
    context.store.dispatch(flagsSlice.actions.setFlags({ lastExportMs: context.clock.getNowMs() }));
  return wasShared;
}
