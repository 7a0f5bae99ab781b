import { getMinuteInterval } from '@Domain/Plan/block';
import { toBlockTimes } from '@Domain/Plan/blockInput';
import { placeBlock } from '@Domain/Plan/placeBlock';
import type { Interval } from '@Domain/Time/interval';
import type { EdgeScrollOptions } from '@Hooks/useEdgeScroll';
import { useLongPressDrag } from '@Hooks/useLongPressDrag';
import { waitForPaint } from '@Hooks/waitForPaint';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import type { Timeline } from '@UseCases/Plan/readTimeline';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { type BlockDrag, continueDrag, type DragTarget, startDrag } from './dragGeometry';
import type { TimelineScale } from './timelineScale';

interface BlockDragOptions extends EdgeScrollOptions {
  timeline: Timeline;
  scale: TimelineScale;
  onDrop: (view: BlockView, interval: Interval) => unknown;
}

/** Returns where each affected block would be if `target` were dropped now. */
function previewDrop({ views, schedule }: Timeline, target: DragTarget | null) {
  const view = views.find(({ block }) => block.id === target?.id);
  if (!target || !view) return { intervalsById: new Map<string, Interval>(), isRefused: false };
  const placement = placeBlock(
    { ...view.block, ...toBlockTimes(schedule.frame, target.interval) },
    schedule,
  );
  const shiftedBlocks = placement.obstacle ? [] : placement.shiftedBlocks;
  const intervalsById = new Map(
    shiftedBlocks.map((block) => [block.id, getMinuteInterval(schedule.frame, block)]),
  );
  return {
    intervalsById: intervalsById.set(target.id, target.interval),
    isRefused: placement.obstacle !== null,
  };
}

/** One gesture serves every block. It runs on the UI thread and reports each new snapped time. */
export function useBlockDrag({ timeline, scale, onDrop, ...scrollOptions }: BlockDragOptions) {
  const targets = timeline.views.map(({ block, interval }) => ({ id: block.id, interval }));
  const [droppedTarget, setDroppedTarget] = useState<DragTarget | null>(null);

  /** The tile is set down at once, and the preview stays until the move is stored or refused. */
  async function storeDrop(target: DragTarget) {
    const view = timeline.views.find(({ block }) => block.id === target.id);
    if (!view || isEqual(view.interval, target.interval)) return;
    setDroppedTarget(target);
    await waitForPaint();
    onDrop(view, target.interval);
    setDroppedTarget(null);
  }

  const { preview, ...dragProps } = useLongPressDrag<BlockDrag>(scrollOptions, {
    startDrag: (_x, y) => {
      'worklet';
      return startDrag(scale, targets, y);
    },
    continueDrag: (current, _x, y) => {
      'worklet';
      const next = continueDrag(scale, current, y);
      return next.interval.end === current.interval.end ? current : next;
    },
    getTargetKey: ({ interval }) => {
      'worklet';
      return interval.end;
    },
    onDrop: storeDrop,
  });
  return {
    ...dragProps,
    draggedId: preview?.id,
    ...previewDrop(timeline, preview ?? droppedTarget),
  };
}
