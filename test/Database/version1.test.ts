import { readAllTables } from '@Database/allTables';
import { getImagePath } from '@UseCases/Data/filePaths';
import { omit, sortBy } from 'es-toolkit';

import { createTestContext } from '../support/createTestContext';
import { readFixture } from '../support/dataRecords';
import { importFile, parseDocument, unzipArchive } from '../support/dataTransfer';

// Both fixtures hold the same records, as release 1.0 wrote them. They are never regenerated.

const exportedFile = { name: 'export.zip', bytes: readFixture('version1/export.zip') };

async function readFixtureEntities() {
  return parseDocument(await unzipArchive(exportedFile.bytes)).entities;
}

test('the fixtures have a record in each of the 18 tables of version 1', async () => {
  const tables = Object.values(await readFixtureEntities());

  expect(tables.filter((rows) => rows.length > 0)).toHaveLength(18);
});

test('a version 1 database opens with every record', async () => {
  const databaseBytes = readFixture('version1/daycrest.db');

  const { database } = await createTestContext({ databaseBytes, settings: null });

  expect(readAllTables(database)).toMatchObject(await readFixtureEntities());
});

test('a version 1 export imports with every record', async () => {
  const context = await createTestContext({ settings: null });
  const entities = await readFixtureEntities();

  await importFile(context, exportedFile);

  expect(readAllTables(context.database)).toMatchObject({
    ...omit(entities, ['entitlement']),
    blocks: sortBy(entities.blocks, ['start']),
    dailyScores: entities.dailyScores.map((score) =>
      omit(score, ['bodyBattery', 'integrity', 'signal']),
    ),
  });
});

test('a version 1 export imports with its image', async () => {
  const context = await createTestContext({ settings: null });
  const [{ imageUri }] = (await readFixtureEntities()).visionCards;

  await importFile(context, exportedFile);

  expect(context.files.getBytes(getImagePath(imageUri))).toEqual(readFixture('photo.jpg'));
});
