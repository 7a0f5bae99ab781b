import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Tag } from '@Components/Tag';
import { Caption, Text } from '@Components/Text';
import { getBlockCategory } from '@Constants/categories';
import { useFormatter, useTheme } from '@Contexts/contexts';
import { isOpen } from '@Domain/Plan/block';
import { type Demand, DEMANDS } from '@Domain/Plan/demand';
import type { Interval } from '@Domain/Time/interval';
import { describeBlockState, getBlockViewTitle } from '@Locales/blockText';
import { joinDetails } from '@Locales/joinDetails';
import type { BlockView } from '@UseCases/Plan/describeBlocks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

// The tile heights from which there is room for more than the title and the time.
const PADDED_HEIGHT = 52;
const REASON_HEIGHT = 70;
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
  height: number;
  showsIcon: boolean;
}

export function BlockTileContent({ view, interval, height, showsIcon }: BlockTileContentProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatInterval, formatMinute } = useFormatter();
  const { block, dueDate } = view;
  const { icon, tone } = getBlockCategory(block);
  const state = describeBlockState(t, view);
  const isActive = isOpen(block) && !block.replanned;
  return (
    <View style={[styles.content, height >= PADDED_HEIGHT && styles.padded]}>
      {showsIcon && (
        <View style={styles.icon}>
          <Icon name={icon} size={17} color={tone} />
        </View>
      )}
      <View style={commonStyles.fill}>
        <Text
          preset="label"
          color={isActive ? 'text' : 'secondary'}
          isCompact
          style={block.done && commonStyles.struck}
        >
          {getBlockViewTitle(t, view)}
        </Text>
        <Row gap={6}>
          <Text
            preset="small"
            color={view.isMissed ? 'amber' : tone}
            isCompact
            style={commonStyles.shrink}
          >
            {state ? joinDetails([formatMinute(interval.start), state]) : formatInterval(interval)}
          </Text>
          <DemandBars demand={block.demand} color={tones[tone].text} />
          {block.locked && (
            <Icon name={block.routineId ? 'repeat' : 'lock-closed'} size={12} color={tone} />
          )}
        </Row>
        {isActive && height >= REASON_HEIGHT && block.placementReason && (
          <Caption preset="small" isCompact style={styles.detail}>
            {t(`block.reasons.${block.placementReason}`)}
          </Caption>
        )}
        {isActive && height >= DUE_TAG_HEIGHT && dueDate && (
          <Row style={styles.detail}>
            <Tag
              tone="amber"
              label={t(dueDate < block.date ? 'tasks.groups.overdue' : 'block.due')}
            />
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: 8, paddingLeft: 10, paddingTop: 3 },
  padded: { paddingTop: 7 },
  icon: { paddingTop: 9 },
  detail: { marginTop: 5 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3, borderRadius: 1 },
});
