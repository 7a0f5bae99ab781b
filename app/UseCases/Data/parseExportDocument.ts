import type { TableName } from '@Database/allTables';
import { attempt } from 'es-toolkit';

import {
  type ExportDocument,
  exportDocumentSchema,
  exportHeaderSchema,
  FORMAT_VERSION,
} from './exportFormat';
import { ImportError } from './ImportError';

function checkReferences<Row>(
  table: TableName,
  rows: Row[],
  field: keyof Row & string,
  targets: { id: string }[],
): void {
  const validValues = new Set<unknown>([null, ...targets.map(({ id }) => id)]);
  const index = rows.findIndex((row) => !validValues.has(row[field]));
  if (index >= 0)
    throw new ImportError({ code: 'invalidRecord', table, recordNumber: index + 1, field });
}

/** Throws an `ImportError` that names the first problem. */
export function parseExportDocument(bytes: Uint8Array): ExportDocument {
  const [syntaxError, json] = attempt<unknown, Error>(() =>
    JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
  );
  if (syntaxError) throw new ImportError({ code: 'damaged' });

  const isExport = exportHeaderSchema.pick({ application: true }).safeParse(json).success;
  if (!isExport) throw new ImportError({ code: 'foreign' });
  const header = exportHeaderSchema.safeParse(json);
  if (!header.success) throw new ImportError({ code: 'damaged' });
  if (header.data.formatVersion > FORMAT_VERSION) throw new ImportError({ code: 'newerVersion' });

  const document = exportDocumentSchema.safeParse(json);
  if (!document.success) {
    const [, table, index, field = 'id'] = document.error.issues[0].path;
    if (typeof index !== 'number') throw new ImportError({ code: 'damaged' });
    throw new ImportError({
      code: 'invalidRecord',
      table: table as TableName,
      recordNumber: index + 1,
      field: String(field),
    });
  }

  const { blocks, habitLogs, tasks, habits, routines } = document.data.entities;
  checkReferences('blocks', blocks, 'taskId', tasks);
  checkReferences('blocks', blocks, 'habitId', habits);
  checkReferences('blocks', blocks, 'routineId', routines);
  checkReferences('habitLogs', habitLogs, 'habitId', habits);
  return document.data;
}
