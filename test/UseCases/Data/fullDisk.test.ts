import { countAllTables } from '@Database/allTables';
import { TASK_DEFAULTS } from '@Domain/Tasks/task';
import { exportData } from '@UseCases/Data/exportData';
import { isDiskFullError } from '@UseCases/Data/isDiskFullError';
import { addTasks } from '@UseCases/Tasks/editTasks';
import { attemptAsync, range } from 'es-toolkit';

import { createTestContext, type TestContext } from '../../support/createTestContext';
import { addCard, createPopulatedContext, readStoredData } from '../../support/dataRecords';
import { exportFile, importFile } from '../../support/dataTransfer';

const TASK_INPUTS = range(200).map((index) => ({ ...TASK_DEFAULTS, title: `Task ${index}` }));

/** Makes SQLite itself fail with SQLITE_FULL as soon as the file has to grow. */
function limitDatabaseSize({ sqliteClient }: TestContext, pageCount = 1): void {
  sqliteClient.exec(`PRAGMA max_page_count = ${pageCount}`);
}

async function expectDiskFull(context: TestContext, action: () => unknown): Promise<void> {
  const expected = readStoredData(context);

  const [error] = await attemptAsync(async () => action());

  expect(isDiskFullError(error)).toBe(true);
  expect(readStoredData(context)).toEqual(expected);
}

describe('a full disk is recognised and changes nothing', () => {
  test('when saving records', async () => {
    const context = await createPopulatedContext();
    limitDatabaseSize(context);

    await expectDiskFull(context, () => addTasks(context, TASK_INPUTS));
  });

  test('when merging an import whose images were already copied', async () => {
    const oldPhone = await createPopulatedContext({ idPrefix: 'old' });
    addTasks(oldPhone, TASK_INPUTS);
    const file = await exportFile(oldPhone);
    const context = await createPopulatedContext();
    limitDatabaseSize(context);

    await expectDiskFull(context, () => importFile(context, file));
  });

  test('when unpacking an import', async () => {
    const context = await createPopulatedContext();
    const file = await exportFile(context);
    jest
      .spyOn(context.archiver, 'extractEntries')
      .mockRejectedValue(new Error('write failed: ENOSPC'));

    await expectDiskFull(context, () => importFile(context, file));
  });

  test('when exporting', async () => {
    const context = await createPopulatedContext();
    context.files.state.isDiskFull = true;

    await expectDiskFull(context, () => exportData(context));
  });

  test('when adding a photo', async () => {
    const context = await createPopulatedContext();
    context.files.state.isDiskFull = true;

    await expectDiskFull(context, () => addCard(context, 'Sea'));
  });
});

test('a failed save succeeds once there is space again', async () => {
  const context = await createTestContext();
  limitDatabaseSize(context);
  expect(() => addTasks(context, TASK_INPUTS)).toThrow();
  limitDatabaseSize(context, 1000);

  addTasks(context, TASK_INPUTS);

  expect(countAllTables(context.database).tasks).toBe(200);
});

test('another error is not taken for a full disk', () => {
  expect(isDiskFullError(new Error('database is locked'))).toBe(false);
});
