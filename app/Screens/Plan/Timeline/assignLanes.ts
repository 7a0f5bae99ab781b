import type { Interval } from '@Domain/Time/interval';
import { sortBy } from 'es-toolkit';
import type { ViewStyle } from 'react-native';

export interface Lane {
  index: number;
  count: number;
}

/** Places overlapping intervals side by side. The result is in the order of `intervals`. */
export function assignLanes(intervals: Interval[]): Lane[] {
  const entries = intervals.map((interval) => ({ ...interval, lane: { index: 0, count: 1 } }));
  let cluster: Lane[] = [];
  let laneEnds: number[] = [];
  for (const { start, end, lane } of sortBy(entries, ['start'])) {
    if (laneEnds.every((laneEnd) => laneEnd <= start)) {
      cluster = [];
      laneEnds = [];
    }
    const freeIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
    lane.index = freeIndex === -1 ? laneEnds.length : freeIndex;
    laneEnds[lane.index] = end;
    cluster.push(lane);
    for (const member of cluster) member.count = laneEnds.length;
  }
  return entries.map(({ lane }) => lane);
}

export function getLaneStyle(laneIndex: number, laneCount: number): ViewStyle {
  const isLast = laneIndex === laneCount - 1;
  return {
    position: 'absolute',
    left: `${(100 * laneIndex) / laneCount}%`,
    width: `${100 / laneCount - (isLast ? 0 : 1)}%`,
  };
}
