import type { TableName } from '@Database/allTables';

export type ImportProblem =
  | {
      code:
        'fileTooLarge' | 'jsonTooLarge' | 'tooManyEntries' | 'damaged' | 'foreign' | 'newerVersion';
    }
  | { code: 'invalidRecord'; table: TableName; recordNumber: number; field: string };

export class ImportError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(`Import was refused: ${JSON.stringify(problem)}`);
  }
}
