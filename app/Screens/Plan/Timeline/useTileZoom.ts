import { FontScaleContext } from '@Contexts/contexts';
import { clamp } from 'es-toolkit';
import { use } from 'react';
export const MAX_TILE_FONT_SCALE = 1.5;

/** Returns the factor by which tiles grow to hold large text. */
export function useTileZoom(): number {
  return clamp(use(FontScaleContext), 1, MAX_TILE_FONT_SCALE);
}
