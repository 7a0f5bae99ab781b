import { buffer } from 'node:stream/consumers';

import { exportData } from '@UseCases/Data/exportData';
import type { ExportDocument } from '@UseCases/Data/exportFormat';
import { importData } from '@UseCases/Data/importData';
import { openImportFile } from '@UseCases/Data/openImportFile';
import { parse } from 'csv-parse/sync';
import { fromBufferPromise } from 'yauzl';

import type { TestContext } from './createTestContext';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Uses another zip library than the archiver that wrote `bytes`. Needs real timers. */
export async function unzipArchive(bytes: Uint8Array): Promise<Record<string, Uint8Array>> {
  const archive = await fromBufferPromise(Buffer.from(bytes));
  const contents: Record<string, Uint8Array> = {};
  for await (const entry of archive.eachEntry()) {
    const stream = await archive.openReadStreamPromise(entry);
    contents[entry.fileName] = Uint8Array.from(await buffer(stream));
  }
  return contents;
}

/** Uses another CSV library than the export. */
export function parseCsv(bytes: Uint8Array): Record<string, string>[] {
  return parse(Buffer.from(bytes), { bom: true, columns: true });
}

export function parseDocument(contents: Record<string, Uint8Array>): ExportDocument {
  return JSON.parse(Buffer.from(contents['daycrest.json']).toString());
}

export function createJsonFile(text: string): PickedFile {
  return { name: 'daycrest.json', bytes: Uint8Array.from(Buffer.from(text)) };
}

export async function exportFile(context: TestContext): Promise<PickedFile> {
  await exportData(context);
  return { name: 'daycrest.zip', bytes: context.fileExchange.state.sharedFiles.at(-1)!.bytes };
}

/** Health access is denied first, so that no sync changes the imported records. */
export async function importFile(
  context: TestContext,
  file: PickedFile,
  { shouldImportSettings = true } = {},
) {
  context.health.state.scenario = 'denied';
  context.fileExchange.state.pickedDocument = file;
  const source = await openImportFile(context);
  return importData(context, source!, shouldImportSettings);
}
