import type { ArchiveEntry } from '@Services/Archiver';
import type { FilePath } from '@Services/FileStorage';
import type { AppContext } from '@UseCases/context';
import { sumBy } from 'es-toolkit';

import { ARCHIVE_IMAGE_DIRECTORY, type ExportDocument, JSON_FILE_NAME } from './exportFormat';
import { IMPORT_DIRECTORY } from './filePaths';
import { ImportError } from './ImportError';
import { isDiskFullError } from './isDiskFullError';
import { parseExportDocument } from './parseExportDocument';

const MEGABYTE = 1024 * 1024;
const MAX_FILE_BYTES = 500 * MEGABYTE;
const MAX_JSON_BYTES = 50 * MEGABYTE;
const MAX_ENTRY_COUNT = 5000;

const PICKED_FILE_PATH = `${IMPORT_DIRECTORY}/picked`;
const CONTENT_DIRECTORY = `${IMPORT_DIRECTORY}/content`;

export interface ImportSource {
  document: ExportDocument;
  /** Holds the Vision Board images, if the file had any. */
  imageDirectory: FilePath;
}

async function readDocument({ files }: AppContext, path: FilePath): Promise<ExportDocument> {
  if ((files.getSizeBytes(path) ?? 0) > MAX_JSON_BYTES)
    throw new ImportError({ code: 'jsonTooLarge' });
  return parseExportDocument(await files.readBytes(path));
}

function findJsonEntry(entries: ArchiveEntry[]): ArchiveEntry {
  if (entries.length > MAX_ENTRY_COUNT) throw new ImportError({ code: 'tooManyEntries' });
  if (sumBy(entries, ({ sizeBytes }) => sizeBytes) > MAX_FILE_BYTES)
    throw new ImportError({ code: 'fileTooLarge' });
  const jsonEntry = entries.find(({ path }) => path.split('/').at(-1) === JSON_FILE_NAME);
  if (jsonEntry === undefined) throw new ImportError({ code: 'foreign' });
  if (jsonEntry.sizeBytes > MAX_JSON_BYTES) throw new ImportError({ code: 'jsonTooLarge' });
  return jsonEntry;
}

/** Extracts only the JSON file and the images that its validated cards name. */
async function openArchive(context: AppContext, fileName: string): Promise<ImportSource> {
  const { archiver } = context;
  const rejectFile = (): never => {
    throw new ImportError({ code: /\.zip$/i.test(fileName) ? 'damaged' : 'foreign' });
  };
  const extractEntries = (paths: string[]) =>
    archiver
      .extractEntries(PICKED_FILE_PATH, paths, CONTENT_DIRECTORY)
      .catch((error) => (isDiskFullError(error) ? Promise.reject(error) : rejectFile()));

  const entries = await archiver.listEntries(PICKED_FILE_PATH).catch(rejectFile);
  const jsonPath = findJsonEntry(entries).path;
  await extractEntries([jsonPath]);
  const document = await readDocument(context, `${CONTENT_DIRECTORY}/${jsonPath}`);

  const imagePrefix = jsonPath.slice(0, -JSON_FILE_NAME.length) + ARCHIVE_IMAGE_DIRECTORY;
  const entryPaths = new Set(entries.map(({ path }) => path));
  const imagePaths = document.entities.visionCards
    .map(({ imageUri }) => `${imagePrefix}/${imageUri}`)
    .filter((path) => entryPaths.has(path));
  if (imagePaths.length > 0) await extractEntries(imagePaths);
  return { document, imageDirectory: `${CONTENT_DIRECTORY}/${imagePrefix}` };
}

export function discardImportFiles({ files }: AppContext): void {
  files.deleteDirectory(IMPORT_DIRECTORY);
}

/** Lets the user pick an export and validates it. Resolves with null when cancelled. Changes no record. */
export async function openImportFile(context: AppContext): Promise<ImportSource | null> {
  discardImportFiles(context);
  const fileName = await context.fileExchange.pickDocument(PICKED_FILE_PATH);
  if (fileName === null) return null;
  if ((context.files.getSizeBytes(PICKED_FILE_PATH) ?? 0) > MAX_FILE_BYTES)
    throw new ImportError({ code: 'fileTooLarge' });
  if (!/\.json$/i.test(fileName)) return openArchive(context, fileName);
  return {
    document: await readDocument(context, PICKED_FILE_PATH),
    imageDirectory: CONTENT_DIRECTORY,
  };
}
