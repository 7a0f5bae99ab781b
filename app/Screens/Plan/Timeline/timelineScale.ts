import { MIN_TOUCH_SIZE } from '@Constants/layout';
import { getLength, hasOverlap, type Interval } from '@Domain/Time/interval';
import { ceilToStep, floorToStep } from '@Domain/Time/rounding';
import { HOUR_MIN } from '@Domain/Time/units';
import { clamp, uniq } from 'es-toolkit';
import { interpolate } from 'react-native-reanimated';

const POINTS_PER_MIN = 1.3;
const TILE_GAP = 4;
/** The height of the shortest block: a touch target and the gap to the next block. */
const MIN_ITEM_HEIGHT = MIN_TOUCH_SIZE + TILE_GAP;
const TOP_PADDING = 12;
const TITLE_LINE_HEIGHT = 20;
/** Includes the tile's padding. */
const TIME_ROW_HEIGHT = 30;

// The left edges of the timeline's columns.
export const CURVE_LEFT = 54;
export const BLOCKS_LEFT = 94;

/** A piecewise linear map between minutes and vertical offsets. Both lists ascend. */
export interface TimelineScale {
  minutes: number[];
  offsets: number[];
}

/** Covers the whole hours around `waking` and `items`, and stretches time under short items. */
export function createTimelineScale(
  waking: Interval,
  items: Interval[],
  zoom: number,
): TimelineScale {
  const edges = [waking, ...items].flatMap(({ start, end }) => [start, end]);
  const bounds = [
    floorToStep(Math.min(...edges), HOUR_MIN),
    ceilToStep(Math.max(...edges), HOUR_MIN),
  ];
  const minutes = uniq([...bounds, ...edges]).sort((first, second) => first - second);
  const offsets = [TOP_PADDING];
  minutes.slice(1).forEach((end, index) => {
    const segment = { start: minutes[index], end };
    const densities = items
      .filter((item) => hasOverlap(item, segment))
      .map((item) => MIN_ITEM_HEIGHT / getLength(item));
    offsets.push(
      offsets[index] + zoom * getLength(segment) * Math.max(POINTS_PER_MIN, ...densities),
    );
  });
  return { minutes, offsets };
}

export function toOffset({ minutes, offsets }: TimelineScale, minute: number): number {
  'worklet';
  return interpolate(minute, minutes, offsets, 'clamp');
}

export function toMinute({ minutes, offsets }: TimelineScale, offset: number): number {
  'worklet';
  return interpolate(offset, offsets, minutes, 'clamp');
}

export function getScaleBounds({ minutes }: TimelineScale): Interval {
  'worklet';
  return { start: minutes[0], end: minutes[minutes.length - 1] };
}

export function getTileBox(scale: TimelineScale, { start, end }: Interval) {
  'worklet';
  const top = toOffset(scale, start);
  return {
    top: top + TILE_GAP / 2,
    height: Math.max(MIN_ITEM_HEIGHT, toOffset(scale, end) - top) - TILE_GAP,
  };
}

/** Returns how many lines of title fit above the time in a tile of `tileHeight`. */
export function countTitleLines(tileHeight: number): number {
  return clamp(Math.floor((tileHeight - TIME_ROW_HEIGHT) / TITLE_LINE_HEIGHT), 1, 4);
}
