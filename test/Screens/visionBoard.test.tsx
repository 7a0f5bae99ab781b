import { screen } from '@testing-library/react-native';
import { getImagePath } from '@UseCases/Data/filePaths';

import { createTestContext } from '../support/createTestContext';
import { addCard, readFixture } from '../support/dataRecords';
import { fillField, getControl, pressControl, renderApp } from '../support/renderApp';

test('a picked photo becomes a card with its caption', async () => {
  const context = await createTestContext();
  context.fileExchange.state.pickedImage = readFixture('photo.jpg');
  await renderApp(context, 'VisionBoard');
  await pressControl('Add a photo');
  await fillField('Caption', 'A month by the sea');

  await pressControl('Save');

  expect(getControl('A month by the sea')).toBeOnTheScreen();
});

test('a card whose file is missing says so', async () => {
  const context = await createTestContext();
  const { imageUri } = await addCard(context, 'Sea');
  context.files.deleteFile(getImagePath(imageUri));

  await renderApp(context, 'VisionBoard');

  expect(screen.getByText('The photo is missing')).toBeOnTheScreen();
});
