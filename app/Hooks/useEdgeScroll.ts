import type { LayoutChangeEvent } from 'react-native';
import Animated, {
  type AnimatedRef,
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';

const EDGE_SIZE = 70;
const MIN_TRAVEL = 10;
const MAX_POINTS_PER_MS = 0.6;

export interface EdgeScrollOptions {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** The height at the bottom of the viewport that other views cover. */
  coveredHeight: number;
  contentHeight: number;
}

/**
 * Tracks a dragging finger over a scroll view and scrolls, on the UI thread, while it is near an
 * edge. `onMove` is a worklet that gets the finger's position in the content whenever that changes.
 */
export function useEdgeScroll(
  { scrollRef, coveredHeight, contentHeight }: EdgeScrollOptions,
  onMove: (contentY: number) => void,
) {
  const scrollOffset = useScrollOffset(scrollRef);
  const viewportHeight = useSharedValue(0);
  // `startY` is relative to the viewport.
  const finger = useSharedValue({ startY: 0, startAbsoluteY: 0, travelY: 0, scrollY: 0 });

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const { startY, travelY, scrollY } = finger.get();
    const y = startY + travelY;
    // Only the edge that the finger moves towards scrolls, so a drag may start inside the other.
    const depth =
      travelY < 0
        ? Math.min(0, y - EDGE_SIZE)
        : Math.max(0, y - (viewportHeight.get() - coveredHeight - EDGE_SIZE));
    if (depth === 0 || Math.abs(travelY) < MIN_TRAVEL) return;
    const speed = Math.max(-1, Math.min(1, depth / EDGE_SIZE)) * MAX_POINTS_PER_MS;
    const nextScrollY = Math.max(
      0,
      Math.min(
        contentHeight - viewportHeight.get(),
        scrollY + speed * (timeSincePreviousFrame ?? 0),
      ),
    );
    finger.set({ ...finger.get(), scrollY: nextScrollY });
    scrollTo(scrollRef, 0, nextScrollY, false);
    onMove(y + nextScrollY);
  }, false);

  return {
    /** Pass to the scroll view's `onLayout`. */
    measureViewport: (event: LayoutChangeEvent) =>
      viewportHeight.set(event.nativeEvent.layout.height),
    setScrollActive: (isActive: boolean) => frameCallback.setActive(isActive),
    startTracking: (contentY: number, absoluteY: number) => {
      'worklet';
      finger.set({
        startY: contentY - scrollOffset.get(),
        startAbsoluteY: absoluteY,
        travelY: 0,
        scrollY: scrollOffset.get(),
      });
    },
    trackFinger: (absoluteY: number) => {
      'worklet';
      const state = finger.get();
      const travelY = absoluteY - state.startAbsoluteY;
      finger.set({ ...state, travelY });
      onMove(state.startY + travelY + state.scrollY);
    },
  };
}
