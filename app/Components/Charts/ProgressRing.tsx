import { commonStyles } from '@Components/commonStyles';
import { MOTION_MS } from '@Constants/layout';
import type { ToneName } from '@Constants/theme';
import { useTheme } from '@Contexts/contexts';
import { clamp } from 'es-toolkit';
import { type PropsWithChildren, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Defs, G, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ProgressRingProps extends PropsWithChildren {
  /** 0–1. Larger values fill the ring. */
  progress: number;
  size: number;
  strokeWidth: number;
  /** Without a tone, the ring runs from blue to teal. */
  tone?: ToneName;
  /** Leaves the bottom quarter open. */
  isGauge?: boolean;
}

/** Draws two halves, since one SVG arc cannot close a circle. Angles run clockwise from the top. */
function createArcPath(
  center: number,
  radius: number,
  startAngle: number,
  sweepAngle: number,
): string {
  const [start, middle, end] = [0, 0.5, 1].map((share) => {
    const angle = startAngle + share * sweepAngle;
    return `${center + radius * Math.sin(angle)} ${center - radius * Math.cos(angle)}`;
  });
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${start} ${arc} ${middle} ${arc} ${end}`;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  tone,
  isGauge,
  children,
}: ProgressRingProps) {
  const { colors, tones } = useTheme();
  const gradientId = useId();
  const radius = (size - strokeWidth) / 2;
  const sweepAngle = (isGauge ? 1.5 : 2) * Math.PI;
  const length = radius * sweepAngle;
  const path = createArcPath(size / 2, radius, isGauge ? -sweepAngle / 2 : 0, sweepAngle);
  const dashOffset = length * (1 - clamp(progress, 0, 1));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(dashOffset, { duration: MOTION_MS }),
  }));
  return (
    <View style={[commonStyles.centered, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {!tone && (
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
              <Stop offset={0} stopColor={colors.primary} />
              <Stop offset={1} stopColor={tones.teal.fill} />
            </LinearGradient>
          </Defs>
        )}
        <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
          <Path d={path} stroke={colors.border} />
          <AnimatedPath
            d={path}
            stroke={tone ? tones[tone].fill : `url(#${gradientId})`}
            strokeOpacity={progress > 0 ? 1 : 0}
            strokeDasharray={[length, 2 * length]}
            animatedProps={animatedProps}
          />
        </G>
      </Svg>
      {children}
    </View>
  );
}
