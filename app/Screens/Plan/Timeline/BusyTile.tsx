import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Caption } from '@Components/Text';
import { RADIUS } from '@Constants/layout';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import type { BusyTime } from '@UseCases/Plan/readTimeline';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLaneStyle } from './assignLanes';
import { countTitleLines } from './timelineScale';
import { MAX_TILE_FONT_SCALE, useTileZoom } from './useTileZoom';

interface BusyTileProps {
  busy: BusyTime;
  laneIndex: number;
  laneCount: number;
  top: number;
  height: number;
}

/** Time that the plan cannot use, such as a calendar event. */
export const BusyTile = memo(function BusyTile({
  busy,
  laneIndex,
  laneCount,
  top,
  height,
}: BusyTileProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const zoom = useTileZoom();
  const { formatInterval, formatMinute } = useFormatter();
  return (
    <View
      accessible
      style={[
        styles.tile,
        getLaneStyle(laneIndex, laneCount),
        { top, height, borderColor: colors.secondary, backgroundColor: colors.background },
      ]}
    >
      {laneCount === 1 && (
        <Icon name="calendar-outline" size={17} color="secondary" style={styles.icon} />
      )}
      <View style={commonStyles.fill}>
        <Caption
          preset="captionStrong"
          isCompact
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          numberOfLines={countTitleLines(height / zoom)}
        >
          {busy.title || t('plan.busy')}
        </Caption>
        <Caption preset="small" isCompact maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
          {laneCount < 3 ? formatInterval(busy) : formatMinute(busy.start)}
        </Caption>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  icon: { paddingTop: 7 },
});
