import type { Category } from '@Constants/categories';
import { CURVE_DRAWING, DRAWINGS } from '@Constants/drawings';
import { useTheme } from '@Contexts/contexts';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { commonStyles } from './commonStyles';
import { Icon } from './Icon';

const WIDTH = 168;
const HEIGHT = 92;
/** A line drawing for `category`, with its icon in a badge. */
export function Illustration({ category, scale = 1 }: { category: Category; scale?: number }) {
  const { colors, tones } = useTheme();
  const tone = tones[category.tone];
  const { outline, accent } = DRAWINGS[category.icon] ?? CURVE_DRAWING;
  return (
    <View aria-hidden style={commonStyles.selfCentered}>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G strokeLinecap="round" strokeLinejoin="round" strokeWidth={2.5}>
          <Path d={outline} fill="none" stroke={colors.secondary} />
          <Path d={accent} fill={tone.tint} stroke={tone.fill} />
          <Circle cx={128} cy={26} r={22} fill={tone.tint} stroke={tone.fill} />
        </G>
      </Svg>
      <View
        style={[
          styles.icon,
          commonStyles.centered,
          { left: 106 * scale, top: 4 * scale, width: 44 * scale, height: 44 * scale },
        ]}
      >
        <Icon name={category.icon} size={22 * scale} color={category.tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { position: 'absolute' } });
