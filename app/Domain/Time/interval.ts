import { sortBy, sumBy } from 'es-toolkit';

/** A half-open interval: `start` is inside it and `end` is not. Both use the same unit. */
export interface Interval {
  start: number;
  end: number;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsPoint({ start, end }: Interval, point: number): boolean {
  return start <= point && point < end;
}

export function getLength({ start, end }: Interval): number {
  return Math.max(0, end - start);
}

export function sumLengths(intervals: Interval[]): number {
  return sumBy(intervals, getLength);
}

/** The result has length 0 when the intervals are disjoint. */
export function intersectIntervals(first: Interval, second: Interval): Interval {
  return { start: Math.max(first.start, second.start), end: Math.min(first.end, second.end) };
}

/** Returns the sorted union. Intervals at most `maxGap` apart are joined. */
export function mergeIntervals(intervals: Interval[], maxGap = 0): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of sortBy(intervals, ['start'])) {
    const previous = merged.at(-1);
    if (previous && start - previous.end <= maxGap) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** Returns the sorted parts of `interval` that no member of `excluded` covers. */
export function subtractIntervals(interval: Interval, excluded: Interval[]): Interval[] {
  const remaining: Interval[] = [];
  let start = interval.start;
  for (const other of mergeIntervals(excluded)) {
    remaining.push({ start, end: Math.min(other.start, interval.end) });
    start = Math.max(start, other.end);
  }
  remaining.push({ start, end: interval.end });
  return remaining.filter((part) => getLength(part) > 0);
}
