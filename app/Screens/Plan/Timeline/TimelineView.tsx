import { DeferredMount } from '@Components/DeferredMount';
import { useBottomClearance } from '@Components/Screen';
import { SCREEN_PADDING } from '@Constants/layout';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import { toBlockTimes } from '@Domain/Plan/blockInput';
import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { type DayFrame, getWakingInterval } from '@Domain/Time/dayFrame';
import { hasOverlap, intersectIntervals, type Interval } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';
import { floorToStep } from '@Domain/Time/rounding';
import { HOUR_MIN } from '@Domain/Time/units';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { getNowMin } from '@UseCases/Day/currentDay';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import type { BusyTime, Timeline } from '@UseCases/Plan/readTimeline';
import { moveBlock } from '@UseCases/Plan/saveBlock';
import { useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { BlockSheet } from '../BlockEdit/BlockSheet';
import { assignLanes } from './assignLanes';
import { BlockTile } from './BlockTile';
import { BusyTile } from './BusyTile';
import { TimelineGrid } from './TimelineGrid';
import {
  BLOCKS_LEFT,
  createTimelineScale,
  getScaleBounds,
  getTileBox,
  toMinute,
  toOffset,
} from './timelineScale';
import { useBlockDrag } from './useBlockDrag';
import { useOpeningScroll } from './useOpeningScroll';
import { useTileZoom } from './useTileZoom';

/** The time that stays visible above the now line when the timeline opens. */
const LEAD_MIN = 40;

export function TimelineView({ timeline, today }: { timeline: Timeline; today: LocalDate }) {
  const t = useTranslate();
  const { formatInterval } = useFormatter();
  const runAction = useRunAction();
  const openSheet = useOpenSheet();
  const { announceEdit, changeBlockStatus } = usePlanActions();
  const nowMin = useQuery(getNowMin);
  const isNarrow = useIsNarrow();
  const zoom = useTileZoom();
  const coveredHeight = useBottomClearance();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const touchY = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const { views, busyTimes } = timeline;
  const { frame } = timeline.schedule;
  const { date } = frame;
  const isToday = date === today;
  const { scale, lanes, busyIntervals } = useMemo(
    () => layOutTimeline(frame, views, busyTimes, zoom),
    [frame, views, busyTimes, zoom],
  );
  const contentHeight = toOffset(scale, getScaleBounds(scale).end) + coveredHeight;

  const dropBlock = ({ block }: BlockView, interval: Interval) =>
    runAction((context) => {
      const edit = moveBlock(context, block, toBlockTimes(frame, interval));
      announceEdit(t('plan.toasts.moved', { time: formatInterval(interval) }), edit);
    });

  const { gesture, drag, draggedId, measureViewport, intervalsById, isRefused } = useBlockDrag({
    timeline,
    scale,
    scrollRef,
    coveredHeight,
    contentHeight,
    onDrop: dropBlock,
  });

  const firstItemMin = Math.min(
    frame.wakeMin + 2 * HOUR_MIN,
    ...views.map(({ interval }) => interval.start),
  );
  const getScrollY = (minute: number) => toOffset(scale, minute) - scale.offsets[0];
  const { wasShown, scrolledMin, handleContentLayout } = useOpeningScroll(
    date,
    (isToday ? nowMin : firstItemMin) - LEAD_MIN,
    (minute) => scrollRef.current?.scrollTo({ y: getScrollY(minute), animated: false }),
  );
  const openingViewport = {
    start: getScrollY(scrolledMin),
    end: getScrollY(scrolledMin) + viewportHeight,
  };

  function handleLayout(event: LayoutChangeEvent) {
    measureViewport(event);
    setViewportHeight(event.nativeEvent.layout.height);
  }

  function addBlockAtTouch() {
    openSheet(
      <BlockSheet date={date} tappedMin={floorToStep(toMinute(scale, touchY.current), SLOT_MIN)} />,
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="timeline"
      showsVerticalScrollIndicator={false}
      onLayout={handleLayout}
      onContentSizeChange={handleContentLayout}
    >
      <View style={{ height: contentHeight }}>
        <TimelineGrid date={date} scale={scale} nowMin={isToday ? nowMin : null} />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.blocks}>
            <Pressable
              testID="timeline-gaps"
              accessible={false}
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPressIn={({ nativeEvent }) => {
                touchY.current = nativeEvent.locationY;
              }}
              onPress={addBlockAtTouch}
            />
            {busyTimes.map((busy, index) => (
              <BusyTile
                key={busy.id}
                busy={busy}
                laneIndex={lanes[views.length + index].index}
                laneCount={lanes[views.length + index].count}
                {...getTileBox(scale, busyIntervals[index])}
              />
            ))}
            {views.map((view, index) => {
              const { id } = view.block;
              const interval = intervalsById.get(id) ?? view.interval;
              const { top } = getTileBox(scale, interval);
              const { height } = getTileBox(scale, view.interval);
              const isInViewport = hasOverlap({ start: top, end: top + height }, openingViewport);
              if (!isInViewport && !wasShown) return null;
              // The user may have scrolled to the time of a block that they add.
              const isDeferred = !isInViewport && view.block.source !== 'user';
              return (
                <DeferredMount key={id} isDeferred={isDeferred}>
                  <BlockTile
                    view={view}
                    interval={interval}
                    top={top}
                    height={height}
                    laneIndex={lanes[index].index}
                    laneCount={lanes[index].count}
                    isNarrow={isNarrow}
                    drag={drag}
                    isColliding={timeline.collidingIds.includes(id)}
                    isLifted={id === draggedId}
                    isRefused={id === draggedId && isRefused}
                    onMove={dropBlock}
                    onChangeStatus={changeBlockStatus}
                  />
                </DeferredMount>
              );
            })}
          </View>
        </GestureDetector>
      </View>
    </Animated.ScrollView>
  );
}

/** `lanes` holds the lanes of `views`, followed by those of `busyTimes`. */
function layOutTimeline(frame: DayFrame, views: BlockView[], busyTimes: BusyTime[], zoom: number) {
  const busyIntervals = busyTimes.map((busy) =>
    intersectIntervals(busy, { start: frame.startMin, end: frame.endMin }),
  );
  const intervals = [...views.map(({ interval }) => interval), ...busyIntervals];
  return {
    busyIntervals,
    scale: createTimelineScale(getWakingInterval(frame), intervals, zoom),
    lanes: assignLanes(intervals),
  };
}

const styles = StyleSheet.create({
  blocks: { position: 'absolute', top: 0, bottom: 0, left: BLOCKS_LEFT, right: SCREEN_PADDING },
});
