import { readAllTables } from '@Database/allTables';
import { screen } from '@testing-library/react-native';
import { getNowTimestamp } from '@UseCases/Day/currentDay';

import { createTestContext } from '../support/createTestContext';
import { createPopulatedContext } from '../support/dataRecords';
import { createJsonFile, exportFile } from '../support/dataTransfer';
import { getControl, pressControl, renderApp } from '../support/renderApp';

test('Export shows when the last export was made', async () => {
  await renderApp(await createTestContext(), 'Export');

  await pressControl('Export everything');

  expect(screen.getByText(/^Last export: .*0?8:00/)).toBeOnTheScreen();
});

test('Export explains a full disk', async () => {
  const context = await createTestContext();
  context.files.state.isDiskFull = true;
  await renderApp(context, 'Export');

  await pressControl('Export everything');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('an import from the first Onboarding screen previews the file and leads to Home', async () => {
  const context = await createTestContext({ settings: null });
  context.fileExchange.state.pickedDocument = await exportFile(
    await createPopulatedContext({ idPrefix: 'old' }),
  );
  await renderApp(context);
  await pressControl(context.i18n.t('onboarding.import'));
  await pressControl('Choose a file');
  expect(screen.getByText('Vision Board cards')).toBeOnTheScreen();

  await pressControl('Import now');
  await pressControl('Done');

  expect(getControl('Body Battery')).toBeOnTheScreen();
});

test('Import names the table, record and field of an invalid record', async () => {
  const context = await createTestContext();
  const json = JSON.stringify({
    application: 'daycrest',
    formatVersion: 1,
    exportedAt: getNowTimestamp(context),
    entities: { ...readAllTables(context.database), tasks: [{ title: '' }] },
  });
  context.fileExchange.state.pickedDocument = createJsonFile(json);
  await renderApp(context, 'Import');

  await pressControl('Choose a file');

  expect(screen.getByText('Tasks, record 1: “title” is missing or not valid.')).toBeOnTheScreen();
});

test('deleting all data offers an export first and returns to Onboarding', async () => {
  const context = await createPopulatedContext();
  await renderApp(context, 'Settings');
  await pressControl('Delete all data');
  expect(getControl('Export first')).toBeOnTheScreen();

  await pressControl('Delete everything');

  expect(screen.getByText(context.i18n.t('onboarding.welcome.title'))).toBeOnTheScreen();
});
