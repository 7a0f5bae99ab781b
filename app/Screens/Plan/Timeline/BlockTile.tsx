import { commonStyles } from '@Components/commonStyles';
import { getBlockCategory } from '@Constants/categories';
import { MOTION_MS, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/contexts';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { getLaneStyle } from './assignLanes';
import type { BlockTileControlsProps } from './BlockTileControls';
import { BlockTileControls } from './BlockTileControls';
import type { BlockDrag } from './dragGeometry';
import { useTileZoom } from './useTileZoom';

const GLIDE_TIMING = { duration: MOTION_MS };
const SNAP_TIMING = { duration: 60 };

interface BlockTileProps extends Omit<BlockTileControlsProps, 'contentHeight'> {
  top: number;
  height: number;
  laneIndex: number;
  drag: SharedValue<BlockDrag | null>;
  /** A calendar event overlaps the block. */
  isColliding: boolean;
  isRefused: boolean;
}

/** Positions a block on the timeline, and moves it with a drag or to a new time. */
export const BlockTile = memo(function BlockTile({
  top,
  height,
  laneIndex,
  drag,
  isColliding,
  isRefused,
  ...controlProps
}: BlockTileProps) {
  const { colors, tones } = useTheme();
  const zoom = useTileZoom();
  const { view, laneCount, isLifted } = controlProps;
  const { id } = view.block;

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
  const liftedTone = isRefused ? 'red' : getBlockCategory(view.block).tone;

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
      <BlockTileControls {...controlProps} contentHeight={Math.round(height / zoom)} />
      {(isLifted || isColliding) && (
        <View
          style={[
            StyleSheet.absoluteFill,
            commonStyles.inert,
            styles.outline,
            { borderColor: tones[isLifted ? liftedTone : 'amber'].fill },
          ]}
        />
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile },
  outline: { borderWidth: 2, borderRadius: RADIUS.tile },
});
