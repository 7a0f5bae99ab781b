import { getImagePath } from '@UseCases/Data/filePaths';
import {
  addVisionCard,
  deleteVisionCard,
  listVisionCards,
  moveVisionCard,
} from '@UseCases/Vision/visionCards';

import { createTestContext, type TestContext } from '../../support/createTestContext';
import { addCard, readFixture } from '../../support/dataRecords';

const listCaptions = (context: TestContext) =>
  listVisionCards(context).map(({ caption }) => caption);

async function createBoard(captions: string[]) {
  const context = await createTestContext();
  for (const caption of captions) await addCard(context, caption);
  return context;
}

test('a picked photo is copied into the storage of the app', async () => {
  const context = await createTestContext();

  const { imageUri } = await addCard(context, 'Sea');

  expect(context.files.getBytes(`documents/images/${imageUri}`)).toEqual(readFixture('photo.jpg'));
});

test('a cancelled picker adds no card', async () => {
  const context = await createTestContext();

  await addVisionCard(context);

  expect(listVisionCards(context)).toEqual([]);
});

test.each([
  [0, 2, ['B', 'C', 'A']],
  [2, 0, ['C', 'A', 'B']],
  [1, 1, ['A', 'B', 'C']],
])('moving a card from index %i to %i gives %j', async (fromIndex, toIndex, expected) => {
  const context = await createBoard(['A', 'B', 'C']);

  moveVisionCard(context, fromIndex, toIndex);

  expect(listCaptions(context)).toEqual(expected);
});

test('a new card goes last after earlier cards were deleted', async () => {
  const context = await createBoard(['A', 'B', 'C']);
  listVisionCards(context)
    .slice(0, 2)
    .forEach((card) => deleteVisionCard(context, card));

  await addCard(context, 'D');

  expect(listCaptions(context)).toEqual(['C', 'D']);
});

test('deleting a card deletes its image and no other', async () => {
  const context = await createBoard(['A', 'B']);
  const [deletedCard, keptCard] = listVisionCards(context);

  deleteVisionCard(context, deletedCard);

  expect(context.files.listPaths('documents')).toEqual([getImagePath(keptCard.imageUri)]);
});
