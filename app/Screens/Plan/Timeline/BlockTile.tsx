import { BlockCheckButton } from '@Components/BlockRow';
import { IconButton } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { Touchable } from '@Components/Touchable';
import { getBlockCategory } from '@Constants/categories';
import { LONG_PRESS_MS, MOTION_MS, RADIUS } from '@Constants/layout';
import { useFormatter, useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import type { Block, BlockStatus } from '@Domain/Plan/block';
import { SNAP_MIN } from '@Domain/Plan/findFreeInterval';
import type { Interval } from '@Domain/Time/interval';
import { describeBlockState, getBlockViewTitle } from '@Locales/blockText';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import { noop } from 'es-toolkit';
import { memo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { BlockSheet } from '../BlockEdit/BlockSheet';
import { getLaneStyle } from './assignLanes';
import { BlockTileContent } from './BlockTileContent';
import type { BlockDrag } from './dragGeometry';
import { useTileZoom } from './useTileZoom';

const GLIDE_TIMING = { duration: MOTION_MS };
const SNAP_TIMING = { duration: 60 };

/** What screen readers offer in place of a drag, as minutes added to the start and the end. */
const TIME_ACTIONS = {
  earlier: [-15, -15],
  later: [15, 15],
  shorter: [0, -15],
  longer: [0, 15],
} as const;
type TimeAction = keyof typeof TIME_ACTIONS;

interface BlockTileProps {
  view: BlockView;
  /** Differs from `view.interval` while a drag previews a change. */
  interval: Interval;
  top: number;
  height: number;
  laneIndex: number;
  laneCount: number;
  isNarrow: boolean;
  drag: SharedValue<BlockDrag | null>;
  /** A calendar event overlaps the block. */
  isColliding: boolean;
  isLifted: boolean;
  isRefused: boolean;
  onMove: (view: BlockView, interval: Interval) => unknown;
  onChangeStatus: (block: Block, status: BlockStatus) => unknown;
}

export const BlockTile = memo(function BlockTile({
  view,
  interval,
  top,
  height,
  laneIndex,
  laneCount,
  isNarrow,
  drag,
  isColliding,
  isLifted,
  isRefused,
  onMove,
  onChangeStatus,
}: BlockTileProps) {
  const t = useTranslate();
  const { colors, tones } = useTheme();
  const { formatInterval } = useFormatter();
  const openSheet = useOpenSheet();
  const zoom = useTileZoom();
  const { block } = view;
  const { id } = block;
  const title = getBlockViewTitle(t, view);
  const tone = tones[getBlockCategory(block).tone];
  const isFaded = block.skipped || block.replanned;
  const offersSkip = view.isMissed && laneCount === 1;
  const offersCheck = laneCount <= (isNarrow ? 1 : 2);

  const boxStyle = useAnimatedStyle(() => {
    const current = drag.get();
    return current?.id === id
      ? {
          top: withTiming(current.top, SNAP_TIMING),
          height: withTiming(current.height, SNAP_TIMING),
        }
      : { top: withTiming(top, GLIDE_TIMING), height: withTiming(height, GLIDE_TIMING) };
  });
  const liftedStyle = isLifted && { zIndex: 1, boxShadow: `0 8px 20px ${colors.shadow}` };
  const liftedColor = isRefused ? tones.red.fill : tone.fill;

  function runTimeAction({ nativeEvent }: AccessibilityActionEvent) {
    const [startShiftMin, endShiftMin] = TIME_ACTIONS[nativeEvent.actionName as TimeAction];
    const start = interval.start + startShiftMin;
    onMove(view, { start, end: Math.max(start + SNAP_MIN, interval.end + endShiftMin) });
  }

  return (
    <Animated.View
      style={[
        styles.tile,
        getLaneStyle(laneIndex, laneCount),
        { backgroundColor: colors.background },

        liftedStyle,
        boxStyle,
      ]}
    >
      <View style={[styles.surface, { backgroundColor: isFaded ? colors.card : tone.tint }]}>
        <Touchable
          aria-label={[
            title,
            formatInterval(interval),
            t(`block.demandLabels.${block.demand}`),
            describeBlockState(t, view),
            block.locked && t('block.locked'),
          ]
            .filter(Boolean)
            .join(', ')}
          accessibilityActions={(Object.keys(TIME_ACTIONS) as TimeAction[]).map((name) => ({
            name,
            label: t(`common.${name}`),
          }))}
          onAccessibilityAction={runTimeAction}
          onPress={() => openSheet(<BlockSheet date={block.date} block={block} />)}
          // A long press starts a drag, so its release must not count as a tap.
          onLongPress={noop}
          delayLongPress={LONG_PRESS_MS}
          style={[StyleSheet.absoluteFill, isLifted && styles.opaque]}
        >
          <BlockTileContent
            view={view}
            interval={interval}
            height={height / zoom}
            isInLane={laneCount > 1}
            isNarrow={isNarrow}
            buttonCount={Number(offersSkip) + Number(offersCheck)}
          />
        </Touchable>
        {offersSkip && (
          <IconButton
            icon="play-skip-forward-outline"
            color="secondary"
            label={t('block.skipItem', { title })}
            onPress={() => onChangeStatus(block, 'skipped')}
          />
        )}
        {offersCheck && <BlockCheckButton view={view} onChangeStatus={onChangeStatus} />}
        <View style={[styles.grip, commonStyles.inert, { backgroundColor: tone.fill }]} />
      </View>
      {(isLifted || isColliding) && (
        <View
          style={[
            StyleSheet.absoluteFill,
            commonStyles.inert,
            styles.outline,
            { borderColor: isLifted ? liftedColor : tones.amber.fill },
          ]}
        />
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile },
  surface: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  outline: { borderWidth: 2, borderRadius: RADIUS.tile },
  opaque: { opacity: 1 },
  grip: {
    position: 'absolute',
    bottom: 2,
    left: '50%',
    width: 20,
    height: 2,
    marginLeft: -10,
    borderRadius: 1,
    opacity: 0.3,
  },
});
