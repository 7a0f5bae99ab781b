import type { Category } from '@Constants/categories';
import { useTheme } from '@Contexts/contexts';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path, Svg } from 'react-native-svg';

import { commonStyles } from './commonStyles';
import { Icon } from './Icon';

const WIDTH = 168;
const HEIGHT = 92;
const DASHES = [
  { x1: 14, x2: 34 },
  { x1: 44, x2: 84 },
  { x1: 94, x2: 110 },
  { x1: 120, x2: 154 },
];

/** The energy curve above a row of blocks, with the icon of `category` in the sun. */
export function Illustration({ category, scale = 1 }: { category: Category; scale?: number }) {
  const { colors, tones } = useTheme();
  const tone = tones[category.tone];
  return (
    <View aria-hidden style={commonStyles.selfCentered}>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" strokeLinecap="round">
          <Path
            d="M6 72C32 72 34 16 60 16S86 62 110 62S146 60 162 72"
            stroke={colors.secondary}
            strokeWidth={3}
          />
          <Circle cx={128} cy={26} r={22} stroke={tone.fill} strokeWidth={2.5} fill={tone.tint} />
          {DASHES.map((dash, index) => (
            <Line
              key={dash.x1}
              {...dash}
              y1={86}
              y2={86}
              strokeWidth={6}
              stroke={index === 1 ? tone.fill : colors.field}
            />
          ))}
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
