import { CARD_PADDING, SCREEN_PADDING } from '@Constants/layout';
import { useWindowDimensions } from 'react-native';

/** Returns the inner width of a full-width card. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING);
}

/** True on a small phone or with large text, where side-by-side layouts have to give way. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}
