import { LONG_PRESS_MS } from '@Constants/layout';
import { useAppContext } from '@Contexts/contexts';
import { getMinuteInterval } from '@Domain/Plan/block';
import { toBlockTimes } from '@Domain/Plan/blockInput';
import { placeBlock } from '@Domain/Plan/placeBlock';
import type { Interval } from '@Domain/Time/interval';
import { type EdgeScrollOptions, useEdgeScroll } from '@Hooks/useEdgeScroll';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import type { Timeline } from '@UseCases/Plan/readTimeline';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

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
  const { device } = useAppContext();
  const drag = useSharedValue<BlockDrag | null>(null);
  const [target, setTarget] = useState<DragTarget | null>(null);
  const targets = timeline.views.map(({ block, interval }) => ({ id: block.id, interval }));

  const handleSnap = (snapped: DragTarget) => {
    device.playHaptic('selection');
    setTarget(snapped);
  };

  const { measureViewport, setScrollActive, startTracking, trackFinger } = useEdgeScroll(
    scrollOptions,
    (contentY) => {
      'worklet';
      const current = drag.get();
      if (current === null) return;
      const next = continueDrag(scale, current, contentY);
      if (next.interval.end === current.interval.end) return;
      drag.set(next);
      scheduleOnRN(handleSnap, next);
    },
  );

  const handleLift = (lifted: DragTarget) => {
    device.playHaptic('impact');
    setScrollActive(true);
    setTarget(lifted);
  };

  const handleRelease = (released: DragTarget, isCompleted: boolean) => {
    const view = timeline.views.find(({ block }) => block.id === released.id);
    if (view && isCompleted && !isEqual(view.interval, released.interval))
      onDrop(view, released.interval);
    setScrollActive(false);
    setTarget(null);
  };

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ y, absoluteY }) => {
      'worklet';
      const started = startDrag(scale, targets, y);
      if (started === null) return;
      drag.set(started);
      startTracking(y, absoluteY);
      scheduleOnRN(handleLift, started);
    })
    .onUpdate(({ absoluteY }) => {
      'worklet';
      trackFinger(absoluteY);
    })
    .onFinalize((_, isCompleted) => {
      'worklet';
      const released = drag.get();
      drag.set(null);
      if (released !== null) scheduleOnRN(handleRelease, released, isCompleted);
    });

  return {
    gesture,
    drag,
    draggedId: target?.id,
    measureViewport,
    ...previewDrop(timeline, target),
  };
}
