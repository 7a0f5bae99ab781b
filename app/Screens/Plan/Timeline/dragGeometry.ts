import { SNAP_MIN } from '@Domain/Plan/findFreeInterval';
import type { Interval } from '@Domain/Time/interval';
import { roundToStep } from '@Domain/Time/rounding';

import {
  getScaleBounds,
  getTileBox,
  type TimelineScale,
  toMinute,
  toOffset,
} from './timelineScale';

/** The strip at the bottom of a block where a long press resizes it. */
const RESIZE_ZONE_HEIGHT = 24;

export interface DragTarget {
  id: string;
  interval: Interval;
}

export interface BlockDrag extends DragTarget {
  mode: 'move' | 'resize';
  /** The distance from the edge that follows the finger to the finger. */
  grabOffset: number;
  /** Where the lifted block is drawn. */
  top: number;
  height: number;
}

/** Returns null when no block is at `contentY`. */
export function startDrag(
  scale: TimelineScale,
  targets: DragTarget[],
  contentY: number,
): BlockDrag | null {
  'worklet';
  const minute = toMinute(scale, contentY);
  const target = targets.find(({ interval }) => interval.start <= minute && minute < interval.end);
  if (target === undefined) return null;
  const box = getTileBox(scale, target.interval);
  const isResize = contentY > box.top + box.height - Math.min(RESIZE_ZONE_HEIGHT, box.height / 4);
  const edgeOffset = toOffset(scale, isResize ? target.interval.end : target.interval.start);
  return {
    ...target,
    ...box,
    mode: isResize ? 'resize' : 'move',
    grabOffset: contentY - edgeOffset,
  };
}

/** Snaps the dragged edge to the grid and keeps the block on the timeline. */
export function continueDrag(scale: TimelineScale, drag: BlockDrag, contentY: number): BlockDrag {
  'worklet';
  const edgeMin = roundToStep(toMinute(scale, contentY - drag.grabOffset), SNAP_MIN);
  const { start, end } = drag.interval;
  if (drag.mode === 'resize') {
    const interval = { start, end: Math.max(start + SNAP_MIN, edgeMin) };
    return { ...drag, ...getTileBox(scale, interval), interval };
  }
  const movedStart = Math.min(edgeMin, getScaleBounds(scale).end - (end - start));
  const interval = { start: movedStart, end: movedStart + (end - start) };
  return { ...drag, top: getTileBox(scale, interval).top, interval };
}
