import type { EdgeScrollOptions } from '@Hooks/useEdgeScroll';
import { useLongPressDrag } from '@Hooks/useLongPressDrag';
import { useRunAction } from '@Hooks/useRunAction';
import { moveVisionCard } from '@UseCases/Vision/visionCards';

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
  const runAction = useRunAction();
  const getCellIndex = (x: number, y: number) => {
    'worklet';
    return Math.max(0, Math.floor(y / pitch.height)) * COLUMN_COUNT + (x < pitch.width ? 0 : 1);
  };

  return useLongPressDrag<CardDrag>(scrollOptions, {
    startDrag: (x, y) => {
      'worklet';
      const index = getCellIndex(x, y);
      return index < cardCount
        ? { fromIndex: index, toIndex: index, startX: x, startY: y, x, y }
        : null;
    },
    continueDrag: (current, x, y) => {
      'worklet';
      return { ...current, x, y, toIndex: Math.min(cardCount - 1, getCellIndex(x, y)) };
    },
    getTargetKey: ({ toIndex }) => {
      'worklet';
      return toIndex;
    },
    onDrop: ({ fromIndex, toIndex }) =>
      fromIndex !== toIndex && runAction((context) => moveVisionCard(context, fromIndex, toIndex)),
  });
}
