import type { LevelPoint } from '@Domain/Energy/energyLevel';
import type { Interval } from '@Domain/Time/interval';
import { scaleLinear } from 'd3-scale';

export function interpolatePoint(points: LevelPoint[], minute: number): LevelPoint {
  const getLevel = scaleLinear(
    points.map((point) => point.minute),
    points.map((point) => point.level),
  );
  return { minute, level: getLevel(minute) };
}

/** Returns the part of the line within `interval`, with a point on each edge. */
export function clipPoints(points: LevelPoint[], { start, end }: Interval): LevelPoint[] {
  if (start >= end || points.length < 2) return [];
  const inside = points.filter(({ minute }) => minute > start && minute < end);
  return [interpolatePoint(points, start), ...inside, interpolatePoint(points, end)];
}
