import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Tag } from '@Components/Tag';
import { Caption, Text } from '@Components/Text';
import { getBlockCategory } from '@Constants/categories';
import { MIN_TOUCH_SIZE } from '@Constants/layout';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import { isOpen } from '@Domain/Plan/block';
import { type Demand, DEMANDS } from '@Domain/Plan/demand';
import type { Interval } from '@Domain/Time/interval';
import { describeBlockState, getBlockViewTitle } from '@Locales/blockText';
import { joinDetails } from '@Locales/joinDetails';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import { StyleSheet, View } from 'react-native';

import { countTitleLines } from './timelineScale';
import { MAX_TILE_FONT_SCALE } from './useTileZoom';

// The tile heights from which there is room for more than the title and the time.
const PADDED_HEIGHT = 52;
const DETAIL_HEIGHT = 70;
const DUE_TAG_HEIGHT = 104;

function DemandBars({ demand, color }: { demand: Demand; color: string }) {
  const filledCount = DEMANDS.indexOf(demand) + 1;
  return (
    <View style={styles.bars}>
      {[1, 2, 3].map((barNumber) => (
        <View
          key={barNumber}
          style={[
            styles.bar,
            {
              height: 2 + 3 * barNumber,
              backgroundColor: color,
              opacity: barNumber <= filledCount ? 1 : 0.25,
            },
          ]}
        />
      ))}
    </View>
  );
}

interface BlockTileContentProps {
  view: BlockView;
  interval: Interval;
  /** Without the zoom for large text. */
  height: number;
  /** The tile shares the timeline's width with another. */
  isInLane: boolean;
  isNarrow: boolean;
  /** The number of buttons that cover the top right corner. */
  buttonCount: number;
}

export function BlockTileContent({
  view,
  interval,
  height,
  isInLane,
  isNarrow,
  buttonCount,
}: BlockTileContentProps) {
  const t = useTranslate();
  const { tones } = useTheme();
  const { formatInterval, formatMinute } = useFormatter();
  const { block, dueDate } = view;
  const { icon, tone } = getBlockCategory(block);
  const state = describeBlockState(t, view);
  const isActive = isOpen(block) && !block.replanned;
  const isWide = !isInLane && !isNarrow;
  const isTall = height >= DETAIL_HEIGHT;
  const hasDetails = isActive && isTall && !isInLane;
  const dueKey = view.isToday ? 'block.dueToday' : 'block.due';
  const besideButtons = [
    styles.line,
    { paddingRight: Math.max(0, buttonCount * MIN_TOUCH_SIZE - 10) },
  ];

  function describeTime(): string {
    if (state) return joinDetails([isWide && formatMinute(interval.start), state]);
    return isInLane ? formatMinute(interval.start) : formatInterval(interval);
  }

  return (
    <View
      style={[
        styles.content,
        isWide && styles.indented,
        height >= PADDED_HEIGHT && styles.padded,
        hasDetails && styles.wrapping,
      ]}
    >
      {isWide && (
        <Icon
          name={icon}
          size={17}
          color={tone}
          style={[styles.icon, height >= PADDED_HEIGHT && styles.paddedIcon]}
        />
      )}
      <Text
        preset={isInLane ? 'captionStrong' : 'label'}
        color={isActive ? 'text' : 'secondary'}
        isCompact
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        numberOfLines={countTitleLines(height)}
        style={[besideButtons, block.done && commonStyles.struck]}
      >
        {getBlockViewTitle(t, view)}
      </Text>
      <Row gap={5} style={besideButtons}>
        {!isWide && <Icon name={icon} size={12} color={tone} />}
        <Text
          preset="small"
          color={view.isMissed ? 'amber' : tone}
          isCompact
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          style={commonStyles.shrink}
        >
          {describeTime()}
        </Text>
        {!state && !isInLane && <DemandBars demand={block.demand} color={tones[tone].text} />}
        {block.locked && (
          <Icon name={block.routineId ? 'repeat' : 'lock-closed'} size={12} color={tone} />
        )}
      </Row>
      {hasDetails && height >= DUE_TAG_HEIGHT && dueDate && (
        <Row style={styles.detail}>
          <Tag tone="amber" label={t(dueDate < block.date ? 'tasks.groups.overdue' : dueKey)} />
        </Row>
      )}
      {hasDetails && block.placementReason && (
        <Caption
          preset="small"
          isCompact
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          numberOfLines={2}
          style={styles.detail}
        >
          {t(`block.reasons.${block.placementReason}`)}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingLeft: 10, paddingRight: 6, paddingTop: 3 },
  // A line that exceeds the tile's height wraps into a second column, which the tile clips.
  wrapping: { flexWrap: 'wrap', columnGap: 20 },
  indented: { paddingLeft: 35 },
  padded: { paddingTop: 7, paddingBottom: 2 },
  icon: { position: 'absolute', top: 13, left: 10 },
  paddedIcon: { top: 17 },
  line: { width: '100%' },
  detail: { width: '100%', marginTop: 5 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3, borderRadius: 1 },
});
