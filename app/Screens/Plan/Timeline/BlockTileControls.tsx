import { BlockCheckButton } from '@Components/BlockRow';
import { IconButton } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { Touchable } from '@Components/Touchable';
import { getBlockCategory } from '@Constants/categories';
import { LONG_PRESS_MS, RADIUS } from '@Constants/layout';
import { useFormatter, useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import type { Block, BlockStatus } from '@Domain/Plan/block';
import { SNAP_MIN } from '@Domain/Plan/findFreeInterval';
import type { Interval } from '@Domain/Time/interval';
import { describeBlockState, getBlockViewTitle } from '@Locales/blockText';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import { isEqual, noop } from 'es-toolkit';
import { memo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { BlockSheet } from '../BlockEdit/BlockSheet';
import { BlockTileContent } from './BlockTileContent';

/** What screen readers offer in place of a drag, as minutes added to the start and the end. */
const TIME_ACTIONS = {
  earlier: [-15, -15],
  later: [15, 15],
  shorter: [0, -15],
  longer: [0, 15],
} as const;

type TimeAction = keyof typeof TIME_ACTIONS;

export interface BlockTileControlsProps {
  view: BlockView;
  /** Differs from `view.interval` while a drag previews a change. */
  interval: Interval;
  /** The tile's height without the zoom for large text. */
  contentHeight: number;
  laneCount: number;
  isNarrow: boolean;
  isLifted: boolean;
  onMove: (view: BlockView, interval: Interval) => unknown;
  onChangeStatus: (block: Block, status: BlockStatus) => unknown;
}

/** Compared by value, since a `view` loses its identity when its index in the list changes. */
export const BlockTileControls = memo(function BlockTileControls({
  view,
  interval,
  contentHeight,
  laneCount,
  isNarrow,
  isLifted,
  onMove,
  onChangeStatus,
}: BlockTileControlsProps) {
  const t = useTranslate();
  const { colors, tones } = useTheme();
  const { formatInterval } = useFormatter();
  const openSheet = useOpenSheet();
  const { block } = view;
  const title = getBlockViewTitle(t, view);
  const tone = tones[getBlockCategory(block).tone];
  const isFaded = block.skipped || block.replanned;
  const offersSkip = view.isMissed && laneCount === 1;
  const offersCheck = laneCount <= (isNarrow ? 1 : 2);

  function runTimeAction({ nativeEvent }: AccessibilityActionEvent) {
    const [startShiftMin, endShiftMin] = TIME_ACTIONS[nativeEvent.actionName as TimeAction];
    const start = interval.start + startShiftMin;
    onMove(view, { start, end: Math.max(start + SNAP_MIN, interval.end + endShiftMin) });
  }

  return (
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
          height={contentHeight}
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
  );
}, isEqual);

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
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
