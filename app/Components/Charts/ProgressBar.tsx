import { MOTION_MS } from '@Constants/layout';
import type { ToneName } from '@Constants/theme';
import { useTheme } from '@Contexts/contexts';
import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

/** Returns `value / target`. With a target of 0, any positive value counts as full. */
export function calculateProgress(value: number, target: number): number {
  return target > 0 ? value / target : Math.sign(value);
}

/** `progress` is 0–1. The figure that it shows must also be given as text. */
export function ProgressBar({ progress, tone }: { progress: number; tone: ToneName }) {
  const { colors, tones } = useTheme();
  const width = `${100 * clamp(progress, 0, 1)}%` as const;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(width, { duration: MOTION_MS }) }));
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <Animated.View style={[styles.bar, { backgroundColor: tones[tone].fill }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
