import { type TableName } from '@Database/allTables';
import { FORMAT_VERSION } from '@UseCases/Data/exportFormat';
import { IMPORT_DIRECTORY } from '@UseCases/Data/filePaths';
import { type ImportProblem } from '@UseCases/Data/ImportError';
import { openImportFile } from '@UseCases/Data/openImportFile';
import { mapKeys, omit, range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { zipSync } from 'fflate';

import { createTestContext } from '../../support/createTestContext';
import {
  addCard,
  createPopulatedContext,
  readFixture,
  readStoredData,
  readTransferableData,
} from '../../support/dataRecords';
import {
  createJsonFile,
  exportFile,
  importFile,
  type PickedFile,
  unzipArchive,
} from '../../support/dataTransfer';

const MEGABYTE = 1024 * 1024;

let originalFile: PickedFile;
let contents: Record<string, Uint8Array>;
let json: string;
let originalData: ReturnType<typeof readTransferableData>;

beforeAll(async () => {
  const context = await createPopulatedContext({ idPrefix: 'old' });
  originalData = readTransferableData(context);
  originalFile = await exportFile(context);
  contents = await unzipArchive(originalFile.bytes);
  json = Buffer.from(contents['daycrest.json']).toString();
});

function createZipFile(entries: Record<string, Uint8Array>): PickedFile {
  return { name: 'Archive.zip', bytes: zipSync(entries) };
}

function replaceJson(text: string): PickedFile {
  return createZipFile({ ...contents, 'daycrest.json': createJsonFile(text).bytes });
}

function replaceValue(path: string, value: unknown): PickedFile {
  return replaceJson(JSON.stringify(set(JSON.parse(json), path, value)));
}

/** Overwrites the uncompressed size of `path`, which precedes its name in the central directory. */
function declareSize(path: string, sizeBytes: number): PickedFile {
  const bytes = Buffer.from(zipSync(contents, { level: 0 }));
  bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf(path) - 22);
  return { name: 'Archive.zip', bytes };
}

test.each<[string, () => PickedFile]>([
  [
    'an enclosing directory',
    () => createZipFile(mapKeys(contents, (_, path) => `Копія 2/${path}`)),
  ],
  [
    'the metadata of macOS',
    () =>
      createZipFile({
        '__MACOSX/export/._daycrest.json': Uint8Array.of(0, 5, 22, 7),
        'export/': new Uint8Array(),
        'export/.DS_Store': Uint8Array.of(0),
        ...mapKeys(contents, (_, path) => `export/${path}`),
      }),
  ],
  ['a byte order mark', () => replaceJson(`\uFEFF${json}`)],
  [
    'indentation and CRLF',
    () => replaceJson(JSON.stringify(JSON.parse(json), null, 4).replaceAll('\n', '\r\n')),
  ],
  ['an unknown field', () => replaceValue('entities.tasks.0.comment', 'Added by hand')],
  ['no file extension', () => ({ ...originalFile, name: 'Document' })],
])('an export with %s imports like the original', async (_, createFile) => {
  const context = await createTestContext({ settings: null });

  await importFile(context, createFile());

  expect(readTransferableData(context)).toEqual(originalData);
});

test('the JSON file alone imports everything but the cards, and reports them', async () => {
  const context = await createTestContext({ settings: null });

  const report = await importFile(context, createJsonFile(json));

  expect(readTransferableData(context)).toEqual({ ...originalData, visionCards: [], images: {} });
  expect(report).toMatchObject({ missingImageCount: 1, existingCount: 0 });
});

test('the preview changes nothing', async () => {
  const context = await createTestContext();
  const expected = readStoredData(context);
  context.fileExchange.state.pickedDocument = originalFile;

  await openImportFile(context);

  expect(readStoredData(context)).toEqual(expected);
});

test('a cancelled picker gives no source', async () => {
  expect(await openImportFile(await createTestContext())).toBeNull();
});

describe('a refusal names its cause and changes nothing', () => {
  async function expectRefusal(file: PickedFile, problem: ImportProblem) {
    const context = await createTestContext();
    await addCard(context, 'Sea');
    const expected = readStoredData(context);

    await expect(importFile(context, file)).rejects.toMatchObject({ problem });

    expect(readStoredData(context)).toEqual(expected);
    return context;
  }

  type FileCase = [string, Exclude<ImportProblem['code'], 'invalidRecord'>, () => PickedFile];

  test.each<FileCase>([
    [
      'a truncated zip',
      'damaged',
      () => ({ ...originalFile, bytes: originalFile.bytes.slice(0, -100) }),
    ],
    ['truncated JSON', 'damaged', () => createJsonFile(json.slice(0, -100))],
    ['an empty file', 'damaged', () => createJsonFile('')],
    [
      'JSON in Latin-1',
      'damaged',
      () => ({ name: 'daycrest.json', bytes: Buffer.from(json.replace(/[^ -~]/g, 'ü'), 'latin1') }),
    ],
    ['a version as text', 'damaged', () => replaceValue('formatVersion', '1')],
    ['a missing table', 'damaged', () => replaceValue('entities.tasks', undefined)],
    [
      'an entry above the root',
      'damaged',
      () => createZipFile(mapKeys(contents, (_, path) => `../${path}`)),
    ],
    ['a photo', 'foreign', () => ({ name: 'photo.jpg', bytes: readFixture('photo.jpg') })],
    ['a zip without the JSON', 'foreign', () => createZipFile(omit(contents, ['daycrest.json']))],
    ['the JSON of another app', 'foreign', () => createJsonFile('{"habits":[]}')],
    ['a later format', 'newerVersion', () => replaceValue('formatVersion', FORMAT_VERSION + 1)],
  ])('%s is %s', async (_, code, createFile) => {
    await expectRefusal(createFile(), { code });
  });

  test.each<FileCase>([
    [
      'a file over 500 MB',
      'fileTooLarge',
      () => ({ name: 'Archive.zip', bytes: new Uint8Array(500 * MEGABYTE + 1) }),
    ],
    ['contents over 500 MB', 'fileTooLarge', () => declareSize('csv/tasks.csv', 500 * MEGABYTE)],
    [
      'zipped JSON over 50 MB',
      'jsonTooLarge',
      () => declareSize('daycrest.json', 50 * MEGABYTE + 1),
    ],
    [
      'plain JSON over 50 MB',
      'jsonTooLarge',
      () => ({ name: 'daycrest.json', bytes: new Uint8Array(50 * MEGABYTE + 1) }),
    ],
    [
      'a zip of 5,001 files',
      'tooManyEntries',
      () =>
        createZipFile(
          Object.fromEntries(range(5001).map((index) => [`${index}.txt`, new Uint8Array()])),
        ),
    ],
  ])('%s is %s before unpacking', async (_, code, createFile) => {
    const { files } = await expectRefusal(createFile(), { code });

    expect(files.listPaths(`${IMPORT_DIRECTORY}/content`)).toEqual([]);
  });

  test.each<[TableName, string, unknown]>([
    ['checkIns', 'mood', 6],
    ['checkIns', 'date', '2027-02-30'],
    ['intakeLogs', 'date', '0027-01-12'],
    ['tasks', 'title', undefined],
    ['blocks', 'end', '2027-01-01T00:00:00.000Z'],
    ['blocks', 'taskId', 'unknown'],
    ['habitLogs', 'habitId', 'unknown'],
    ['visionCards', 'imageUri', '../SQLite/daycrest.jpg'],
    ['visionCards', 'imageUri', '..\\photo.jpg'],
  ])('%s with %s %j is an invalid record', async (table, field, value) => {
    const file = replaceValue(`entities.${table}.0.${field}`, value);

    await expectRefusal(file, { code: 'invalidRecord', table, recordNumber: 1, field });
  });
});
