import { useBottomClearance } from '@Components/Screen';
import { SCREEN_PADDING } from '@Constants/layout';
import { useFormatter, useOpenSheet } from '@Contexts/contexts';
import { toBlockTimes } from '@Domain/Plan/blockInput';
import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { type DayFrame, getWakingInterval } from '@Domain/Time/dayFrame';
import { intersectIntervals, type Interval } from '@Domain/Time/interval';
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
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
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

/** The time that stays visible above the now line when the timeline opens. */
const LEAD_MIN = 40;

export function TimelineView({ timeline, isToday }: { timeline: Timeline; isToday: boolean }) {
  const { t } = useTranslation();
  const { formatInterval } = useFormatter();
  const runAction = useRunAction();
  const openSheet = useOpenSheet();
  const { announceEdit, changeBlockStatus } = usePlanActions();
  const nowMin = useQuery(getNowMin);
  const isNarrow = useIsNarrow();
  const coveredHeight = useBottomClearance();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const touchY = useRef(0);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const { views, busyTimes } = timeline;
  const { frame } = timeline.schedule;
  const { date } = frame;
  const { scale, lanes, busyIntervals } = useMemo(
    () => layOutTimeline(frame, views, busyTimes),
    [frame, views, busyTimes],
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

  const scrollToOpening = useEffectEvent(() => {
    const firstItemMin = Math.min(
      frame.wakeMin + 2 * HOUR_MIN,
      ...views.map(({ interval }) => interval.start),
    );
    scrollRef.current?.scrollTo({
      y: toOffset(scale, (isToday ? nowMin : firstItemMin) - LEAD_MIN) - scale.offsets[0],
      animated: false,
    });
  });
  useEffect(() => {
    if (isLaidOut) scrollToOpening();
  }, [date, isLaidOut]);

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
      onLayout={measureViewport}
      onContentSizeChange={() => setIsLaidOut(true)}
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
                lane={lanes[views.length + index]}
                {...getTileBox(scale, busyIntervals[index])}
              />
            ))}
            {views.map((view, index) => {
              const { id } = view.block;
              const interval = intervalsById.get(id) ?? view.interval;
              return (
                <BlockTile
                  key={id}
                  view={view}
                  interval={interval}
                  top={getTileBox(scale, interval).top}
                  height={getTileBox(scale, view.interval).height}
                  laneIndex={lanes[index].index}
                  laneCount={lanes[index].count}
                  isNarrow={isNarrow}
                  drag={drag}
                  isLifted={id === draggedId}
                  isRefused={id === draggedId && isRefused}
                  onMove={dropBlock}
                  onChangeStatus={changeBlockStatus}
                />
              );
            })}
          </View>
        </GestureDetector>
      </View>
    </Animated.ScrollView>
  );
}

/** `lanes` holds the lanes of `views`, followed by those of `busyTimes`. */
function layOutTimeline(frame: DayFrame, views: BlockView[], busyTimes: BusyTime[]) {
  const busyIntervals = busyTimes.map((busy) =>
    intersectIntervals(busy, { start: frame.startMin, end: frame.endMin }),
  );
  const intervals = [...views.map(({ interval }) => interval), ...busyIntervals];
  return {
    busyIntervals,
    scale: createTimelineScale(getWakingInterval(frame), intervals),
    lanes: assignLanes(intervals),
  };
}

const styles = StyleSheet.create({
  blocks: { position: 'absolute', top: 0, bottom: 0, left: BLOCKS_LEFT, right: SCREEN_PADDING },
});
