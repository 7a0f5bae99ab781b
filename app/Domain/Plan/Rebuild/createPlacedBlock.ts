import { getBandDuring, isMostlyInPeak } from '@Domain/Energy/energyCurve';
import {
  type Block,
  BLOCK_DEFAULTS,
  createBlockTimes,
  isWorkType,
  type PlacementReason,
} from '@Domain/Plan/block';
import { hasOverlap, intersectIntervals, type Interval } from '@Domain/Time/interval';
import { toInstantMs } from '@Domain/Time/timeZone';

import type { Candidate } from './candidate';
import type { PlanningDay } from './planningDay';

function explainPlacement(
  { curve, horizon }: PlanningDay,
  { content: { demand }, reason, window }: Candidate,
  interval: Interval,
): PlacementReason {
  if (reason && window.start <= interval.start && interval.end <= window.end) return reason;
  if (demand === 'low') {
    const couldUsePeak = hasOverlap(curve.peak, intersectIntervals(window, horizon));
    return couldUsePeak && !hasOverlap(curve.peak, interval) ? 'outsidePeak' : 'freeGap';
  }
  if (isMostlyInPeak(curve, interval)) return 'peak';
  const band = getBandDuring(curve, interval);
  if (band === 'high') return 'highEnergy';
  return band === 'medium' && demand === 'med' ? 'enoughEnergy' : 'freeGap';
}

/** Identifies what a generated block is for, across rebuilds. */
export function getContentKey({ taskId, habitId, titleKey }: Candidate['content']): string | null {
  return taskId ?? habitId ?? titleKey ?? null;
}

/** `id` applies to a generated block. A user block keeps its own. */
export function createPlacedBlock(
  day: PlanningDay,
  candidate: Candidate,
  startMin: number,
  id: string,
): Block {
  const { content, durationMin, userBlock } = candidate;
  const times = createBlockTimes(toInstantMs(day.frame, startMin), durationMin);
  const placementReason = explainPlacement(day, candidate, {
    start: startMin,
    end: startMin + durationMin,
  });
  if (userBlock === undefined) {
    return {
      ...BLOCK_DEFAULTS,
      ...content,
      ...times,
      id,
      date: day.frame.date,
      source: 'generated',
      placementReason,
    };
  }
  const requestedStart = userBlock.requestedStart ?? userBlock.start;
  if (times.start === requestedStart)
    return { ...userBlock, ...times, requestedStart: null, placementReason: null };
  return {
    ...userBlock,
    ...times,
    requestedStart,
    placementReason: isWorkType(content.type) ? placementReason : 'movedToFit',
  };
}
