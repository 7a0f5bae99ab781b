import type { FilePath } from '@Services/FileStorage';

export const DATABASE_PATH = 'documents/SQLite/daycrest.db';
export const IMAGE_DIRECTORY = 'documents/images';
/** Holds the files that were handed to the share sheet. */
export const SHARE_DIRECTORY = 'cache/share';
export const EXPORT_DIRECTORY = 'cache/export';
export const IMPORT_DIRECTORY = 'cache/import';

export function getImagePath(imageName: string): FilePath {
  return `${IMAGE_DIRECTORY}/${imageName}`;
}
