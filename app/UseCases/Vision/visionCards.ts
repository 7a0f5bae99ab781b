import { visionCardRepository } from '@Database/Repositories/visionCardRepository';
import { captionInputSchema, moveCard, type VisionCard } from '@Domain/Vision/visionCard';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getImagePath } from '@UseCases/Data/filePaths';

const MAX_IMAGE_SIDE_PX = 1440;

export function countVisionCards(context: AppContext): number {
  return listVisionCards(context).length;
}

export function listVisionCards(context: AppContext): VisionCard[] {
  return visionCardRepository.listAll(context.database);
}

export function getNextCardOrder(context: AppContext): number {
  return (listVisionCards(context).at(-1)?.order ?? -1) + 1;
}

/** Returns null when the image file is missing. */
export function findImageUri({ files }: AppContext, imageName: string): string | null {
  const path = getImagePath(imageName);
  return files.getSizeBytes(path) === null ? null : files.getUri(path);
}

/** Opens the photo library. Resolves with null when the user cancels. */
export async function addVisionCard(context: AppContext): Promise<VisionCard | null> {
  const id = context.generateId();
  const imageUri = `${id}.jpg`;
  try {
    if (!(await context.fileExchange.pickImage(getImagePath(imageUri), MAX_IMAGE_SIDE_PX)))
      return null;
    const card = { id, imageUri, caption: '', order: getNextCardOrder(context) };
    commitChanges(context, () => visionCardRepository.save(context.database, card));
    return card;
  } catch (error) {
    context.files.deleteFile(getImagePath(imageUri));
    throw error;
  }
}

export function setCardCaption(context: AppContext, card: VisionCard, caption: string): void {
  commitChanges(context, () =>
    visionCardRepository.save(context.database, {
      ...card,
      ...captionInputSchema.parse({ caption }),
    }),
  );
}

export function moveVisionCard(context: AppContext, fromIndex: number, toIndex: number): void {
  const cards = moveCard(listVisionCards(context), fromIndex, toIndex);
  commitChanges(context, () =>
    cards.forEach((card) => visionCardRepository.save(context.database, card)),
  );
}

export function deleteVisionCard(context: AppContext, card: VisionCard): void {
  commitChanges(context, () => visionCardRepository.deleteById(context.database, card.id));
  context.files.deleteFile(getImagePath(card.imageUri));
}
