import { type TableName } from '@Database/allTables';
import { DAY_MS } from '@Domain/Time/units';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { exportData } from '@UseCases/Data/exportData';
import { getImagePath } from '@UseCases/Data/filePaths';

import { createTestContext, type TestContext } from '../../support/createTestContext';
import { addCard, CHECK_IN_INPUT } from '../../support/dataRecords';
import { exportFile, parseCsv, unzipArchive } from '../../support/dataTransfer';

async function exportCsv(context: TestContext, tableName: TableName) {
  const contents = await unzipArchive((await exportFile(context)).bytes);
  return contents[`csv/${tableName}.csv`];
}

async function exportNoteCells(note: string) {
  const context = await createTestContext();
  saveCheckIn(context, { ...CHECK_IN_INPUT, note });
  return parseCsv(await exportCsv(context, 'checkIns')).map((row) => row.note);
}

describe('CSV', () => {
  test('Cyrillic text with a comma, quotes and a line break stays one cell', async () => {
    expect(await exportNoteCells('Кава, "так"\nзранку')).toEqual(['Кава, "так"\nзранку']);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
    '%j stays text',
    async (note) => {
      expect(await exportNoteCells(note)).toEqual([`'${note}`]);
    },
  );

  test('a negative number stays a number', async () => {
    const context = await createTestContext({ settings: { peakOffsetHours: -3 } });

    expect(parseCsv(await exportCsv(context, 'settings'))[0].peakOffsetHours).toBe('-3');
  });

  test('a list is one cell of JSON', async () => {
    const context = await createTestContext();

    expect(parseCsv(await exportCsv(context, 'settings'))[0].workDays).toBe('[1,2,3,4,5]');
  });

  test('an empty table has a byte order mark and its header', async () => {
    const bytes = await exportCsv(await createTestContext(), 'pulseReadings');

    expect(Buffer.from(bytes).toString()).toBe('\uFEFFid,ts,date,bpm,quality');
  });
});

test('a card whose image is missing does not stop the export', async () => {
  const context = await createTestContext();
  const card = await addCard(context, 'Sea');
  context.files.deleteFile(getImagePath(card.imageUri));

  expect(parseCsv(await exportCsv(context, 'visionCards'))).toHaveLength(1);
});

test('a dismissed share sheet does not count as an export', async () => {
  const context = await createTestContext();
  context.fileExchange.state.isShareDismissed = true;

  await exportData(context);

  expect(context.store.getState().flags.lastExportMs).toBeNull();
});

test('only the latest archive stays in the cache', async () => {
  const context = await createTestContext();
  await exportData(context);
  context.clock.advanceMs(DAY_MS);

  await exportData(context);

  expect(context.files.listPaths('cache')).toEqual(['cache/share/daycrest-2027-01-13.zip']);
});
