import { idSchema } from '@Domain/Validation/fields';
import * as z from 'zod';

export const MAX_CAPTION_LENGTH = 80;

export const captionInputSchema = z.object({ caption: z.string().trim().max(MAX_CAPTION_LENGTH) });

export const visionCardSchema = captionInputSchema.extend({
  id: idSchema,
  /** A file name inside the image directory. The pattern admits no path separator. */
  imageUri: z.string().regex(/^[\w-]{1,100}\.jpg$/),
  order: z.int().min(0),
});
export type VisionCard = z.infer<typeof visionCardSchema>;

export function moveCard(cards: VisionCard[], fromIndex: number, toIndex: number): VisionCard[] {
  const reordered = cards.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, cards[fromIndex]);
  return reordered.map((card, order) => ({ ...card, order }));
}
