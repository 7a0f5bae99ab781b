import { getMinuteInterval } from '@Domain/Plan/block';
import { toBlockTimes } from '@Domain/Plan/blockInput';
import { placeBlock } from '@Domain/Plan/placeBlock';
import type { Interval } from '@Domain/Time/interval';
import type { EdgeScrollOptions } from '@Hooks/useEdgeScroll';
import { useLongPressDrag } from '@Hooks/useLongPressDrag';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import type { Timeline } from '@UseCases/Plan/readTimeline';
import { isEqual } from 'es-toolkit';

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
    onDrop: ({ id, interval }) => {
      const view = timeline.views.find(({ block }) => block.id === id);
      if (view && !isEqual(view.interval, interval)) onDrop(view, interval);
    },
  });
  return { ...dragProps, draggedId: preview?.id, ...previewDrop(timeline, preview) };
}
