import { LONG_PRESS_MS } from '@Constants/layout';
import { useAppContext } from '@Contexts/contexts';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type EdgeScrollOptions, useEdgeScroll } from './useEdgeScroll';

/** All but `onDrop` are worklets. `x` and `y` are the finger's position in the content. */
interface DragHandlers<Drag> {
  /** Returns null when there is nothing to lift at the finger. */
  startDrag: (x: number, y: number) => Drag | null;
  continueDrag: (current: Drag, x: number, y: number) => Drag;
  /** Identifies where the item would land. A change of it renders a new preview. */
  getTargetKey: (drag: Drag) => number;
  onDrop: (dropped: Drag) => unknown;
}

/** A drag over a scroll view that starts with a long press and runs on the UI thread. */
export function useLongPressDrag<Drag>(
  scrollOptions: EdgeScrollOptions,
  { startDrag, continueDrag, getTargetKey, onDrop }: DragHandlers<Drag>,
) {
  const { device } = useAppContext();
  const drag = useSharedValue<Drag | null>(null);
  const fingerX = useSharedValue(0);
  const [preview, setPreview] = useState<Drag | null>(null);

  const handleSnap = (snapped: Drag) => {
    device.playHaptic('selection');
    setPreview(snapped);
  };

  const { measureViewport, setScrollActive, startTracking, trackFinger } = useEdgeScroll(
    scrollOptions,
    (y) => {
      'worklet';
      const current = drag.get();
      if (current === null) return;
      const next = continueDrag(current, fingerX.get(), y);
      drag.set(next);
      if (getTargetKey(next) !== getTargetKey(current)) scheduleOnRN(handleSnap, next);
    },
  );

  const handleLift = (lifted: Drag) => {
    device.playHaptic('impact');
    setScrollActive(true);
    setPreview(lifted);
  };

  const handleRelease = (released: Drag, isCompleted: boolean) => {
    if (isCompleted) onDrop(released);
    setScrollActive(false);
    setPreview(null);
  };

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y, absoluteY }) => {
      'worklet';
      const started = startDrag(x, y);
      if (started === null) return;
      fingerX.set(x);
      drag.set(started);
      startTracking(y, absoluteY);
      scheduleOnRN(handleLift, started);
    })
    .onUpdate(({ x, absoluteY }) => {
      'worklet';
      fingerX.set(x);
      trackFinger(absoluteY);
    })
    .onFinalize((_, isCompleted) => {
      'worklet';
      const released = drag.get();
      drag.set(null);
      if (released !== null) scheduleOnRN(handleRelease, released, isCompleted);
    });

  return { gesture, drag, preview, measureViewport };
}
