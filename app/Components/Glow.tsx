import { useTheme } from '@Contexts/contexts';
import { useId } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Circle, type CircleProps, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { commonStyles } from './commonStyles';

const TOP_GLOW_RADIUS = 320;

interface GlowDiscProps extends Pick<CircleProps, 'cx' | 'cy' | 'r'> {
  style: ViewStyle;
}

function GlowDisc({ style, ...circle }: GlowDiscProps) {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[style, commonStyles.inert]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={isDark ? 0.3 : 0.16} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle {...circle} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** A soft light in the primary colour at the top of a screen. */
export function Glow() {
  return <GlowDisc cx="80%" cy={0} r={TOP_GLOW_RADIUS} style={styles.top} />;
}

/** The same light behind the content of a parent that centres its children. */
export function CenterGlow({ size }: { size: number }) {
  return (
    <GlowDisc
      cx="50%"
      cy="50%"
      r={size / 2}
      style={{ position: 'absolute', width: size, height: size }}
    />
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, left: 0, right: 0, height: TOP_GLOW_RADIUS },
});
