import { useTheme } from '@Contexts/contexts';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { commonStyles } from './commonStyles';

/** A soft light in the primary colour at the top of a screen. */
export function Glow() {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, commonStyles.inert]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={isDark ? 0.3 : 0.16} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="80%" cy={0} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const GLOW_RADIUS = 320;

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: GLOW_RADIUS },
});
