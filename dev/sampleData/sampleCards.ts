import type { VisionCard } from '@Domain/Vision/visionCard';
import type { AppContext } from '@UseCases/context';
import { getImagePath } from '@UseCases/Data/filePaths';
import { range } from 'es-toolkit';

import { hashToUnit } from './sampleNights';

const CAPTIONS = [
  'Hike the Carpathians',
  'A quiet month by the sea',
  '',
  'Finish the book',
  'Slow Sunday mornings',
];

function drawLandscape(index: number): string {
  const hue = (200 + index * 67) % 360;
  const hills = [0, 1, 2].map((layer) => {
    const [left, crest, right] = [0, 1, 2].map(
      (point) => 190 + layer * 75 + 110 * hashToUnit(`${index}-${layer}-${point}`),
    );
    return `<path d="M0 ${left}Q100 ${crest - 90} 200 ${crest}T400 ${right}V500H0Z" fill="hsl(${hue} 45% ${58 - layer * 17}%)"/>`;
  });
  const sky = `<rect width="400" height="500" fill="hsl(${hue + 30} 80% 84%)"/><circle cx="${90 + 220 * hashToUnit(`sun${index}`)}" cy="120" r="46" fill="#fff8e1"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="500" viewBox="0 0 400 500">${sky}${hills.join('')}</svg>`;
}

/** Also writes the image of each card. */
export function createSampleCards(
  { generateId, files }: AppContext,
  cardCount: number,
): VisionCard[] {
  return range(cardCount).map((order) => {
    const id = generateId();
    files.writeText(getImagePath(`${id}.jpg`), drawLandscape(order));
    return { id, imageUri: `${id}.jpg`, caption: CAPTIONS[order % CAPTIONS.length], order };
  });
}
