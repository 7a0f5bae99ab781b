import { Caption } from '@Components/Text';
import { useTheme } from '@Contexts/contexts';
import { type PropsWithChildren, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

const AXIS_HEIGHT = 20;
const MIN_SCRUB_DISTANCE = 8;
const LABEL_WIDTH = 64;

export interface AxisLabel {
  position: number;
  text: string;
}

interface ChartFrameProps extends PropsWithChildren {
  /** What the chart shows, in words. */
  summary: string;
  width: number;
  height: number;
  xLabels: AxisLabel[];
  /** Each also draws a grid line from `plotLeft`. */
  yLabels?: AxisLabel[];
  plotLeft?: number;
  onTouch?: (x: number) => void;
}

/** The canvas, axes and touch handling of a chart. `children` are SVG elements. */
export function ChartFrame({
  summary,
  width,
  height,
  xLabels,
  yLabels = [],
  plotLeft = 0,
  onTouch,
  children,
}: ChartFrameProps) {
  const { colors } = useTheme();
  const touchStartX = useRef(0);
  const selectAtTouch = ({ nativeEvent }: GestureResponderEvent) =>
    onTouch?.(nativeEvent.locationX);

  // A scroll that starts on the chart selects nothing.
  function handleMove(event: GestureResponderEvent) {
    if (Math.abs(event.nativeEvent.pageX - touchStartX.current) <= MIN_SCRUB_DISTANCE) return;
    touchStartX.current = Infinity;
    selectAtTouch(event);
  }
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.frame, { width, height: height + AXIS_HEIGHT }]}
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={({ nativeEvent }) => {
        touchStartX.current = nativeEvent.pageX;
      }}
      onResponderMove={handleMove}
      onResponderRelease={selectAtTouch}
    >
      <Svg width={width} height={height + 1}>
        <Path
          d={yLabels.map(({ position }) => `M${plotLeft} ${position}H${width}`).join('')}
          stroke={colors.border}
        />
        {children}
      </Svg>
      {xLabels.map(({ position, text }) => (
        <Caption
          key={position}
          preset="small"
          isCentered
          isCompact
          style={[styles.xLabel, { left: position - LABEL_WIDTH / 2 }]}
        >
          {text}
        </Caption>
      ))}
      {yLabels.map(({ position, text }) => (
        <Caption
          key={position}
          preset="small"
          isCompact
          style={[styles.yLabel, { top: position - 8 }]}
        >
          {text}
        </Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-only' },
  xLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
  yLabel: { position: 'absolute', left: 0 },
});
