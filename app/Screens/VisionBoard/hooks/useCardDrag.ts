import { LONG_PRESS_MS } from '@Constants/layout';
import { useAppContext } from '@Contexts/contexts';
import { type EdgeScrollOptions, useEdgeScroll } from '@Hooks/useEdgeScroll';
import { useRunAction } from '@Hooks/useRunAction';
import { moveVisionCard } from '@UseCases/Vision/visionCards';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const COLUMN_COUNT = 2;

/** The distance between the origins of neighbouring cells. */
export interface CellPitch {
  width: number;
  height: number;
}

export interface CardDrag {
  fromIndex: number;
  toIndex: number;
  startX: number;
  startY: number;
  x: number;
  y: number;
}

/** A long press lifts a card, and the others make room for it until it is dropped. */
export function useCardDrag(cardCount: number, pitch: CellPitch, scrollOptions: EdgeScrollOptions) {
  const { device } = useAppContext();
  const runAction = useRunAction();
  const drag = useSharedValue<CardDrag | null>(null);
  const [preview, setPreview] = useState<CardDrag | null>(null);

  const getCellIndex = (x: number, y: number) => {
    'worklet';
    return Math.max(0, Math.floor(y / pitch.height)) * COLUMN_COUNT + (x < pitch.width ? 0 : 1);
  };

  const { measureViewport, setScrollActive, startTracking, trackFinger } = useEdgeScroll(
    scrollOptions,
    (y) => {
      'worklet';
      const current = drag.get();
      if (current === null) return;
      const next = { ...current, y, toIndex: Math.min(cardCount - 1, getCellIndex(current.x, y)) };
      drag.set(next);
      if (next.toIndex !== current.toIndex) scheduleOnRN(setPreview, next);
    },
  );

  const handleLift = (lifted: CardDrag) => {
    device.playHaptic('impact');
    setScrollActive(true);
    setPreview(lifted);
  };

  const handleRelease = ({ fromIndex, toIndex }: CardDrag, isCompleted: boolean) => {
    if (isCompleted && fromIndex !== toIndex)
      void runAction((context) => moveVisionCard(context, fromIndex, toIndex));
    setScrollActive(false);
    setPreview(null);
  };

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y, absoluteY }) => {
      'worklet';
      const index = getCellIndex(x, y);
      if (index >= cardCount) return;
      const started = { fromIndex: index, toIndex: index, startX: x, startY: y, x, y };
      drag.set(started);
      startTracking(y, absoluteY);
      scheduleOnRN(handleLift, started);
    })
    .onUpdate(({ x, absoluteY }) => {
      'worklet';
      const current = drag.get();
      if (current !== null) drag.set({ ...current, x });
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
