import { countAllTables } from '@Database/allTables';
import { deleteAllData } from '@UseCases/Data/deleteAllData';
import { openImportFile } from '@UseCases/Data/openImportFile';
import { startFocusSession } from '@UseCases/Focus/controlSession';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { reconcileReminders } from '@UseCases/Reminders/reconcileReminders';
import { pickBy } from 'es-toolkit';

import { createTestContext, restartTestContext } from '../../support/createTestContext';
import { createPopulatedContext } from '../../support/dataRecords';
import { exportFile } from '../../support/dataTransfer';

test('every table is empty, except for the purchase that the store reports again', async () => {
  const context = await createPopulatedContext();

  await deleteAllData(context);

  expect(pickBy(countAllTables(context.database), (rowCount) => rowCount > 0)).toEqual({
    entitlement: 1,
  });
});

test('deleted text cannot be read from the database file', async () => {
  const context = await createPopulatedContext();

  await deleteAllData(context);

  expect(Buffer.from(context.sqliteClient.export()).includes('Кава')).toBe(false);
});

test('images, cached exports and unpacked imports are deleted', async () => {
  const context = await createPopulatedContext();
  context.fileExchange.state.pickedDocument = await exportFile(context);
  await openImportFile(context);

  await deleteAllData(context);

  expect([...context.files.contents.keys()]).toEqual([]);
});

test('the next launch has the session state of a fresh install', async () => {
  const context = await createPopulatedContext();
  startFocusSession(context, 25);

  await deleteAllData(context);

  const freshInstall = await createTestContext({ settings: null });
  expect((await restartTestContext(context)).store.getState()).toEqual(
    freshInstall.store.getState(),
  );
});

test('scheduled reminders are cancelled', async () => {
  const context = await createPopulatedContext();
  await context.notifications.requestPermission();
  await reconcileReminders(context);
  expect(await context.notifications.listScheduledIds()).not.toEqual([]);

  await deleteAllData(context);

  expect(await context.notifications.listScheduledIds()).toEqual([]);
});

test('a Health sync in progress stores nothing afterwards', async () => {
  const context = await createTestContext({ settings: { healthLinked: true } });
  const sync = syncHealth(context);

  await deleteAllData(context);
  await sync;

  expect(countAllTables(context.database).healthDaily).toBe(0);
});
