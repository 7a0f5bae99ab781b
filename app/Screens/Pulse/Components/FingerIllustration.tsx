import { useTheme, useTranslate } from '@Contexts/contexts';
import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

/** The back of a phone with a fingertip over the lens and the flash. */
export function FingerIllustration() {
  const t = useTranslate();
  const { colors, tones } = useTheme();
  return (
    <View accessible role="img" aria-label={t('pulse.illustration')}>
      <Svg width={220} height={190} viewBox="0 0 220 190">
        <G
          fill="none"
          stroke={colors.secondary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M52 186V32a22 22 0 0 1 22-22h72a22 22 0 0 1 22 22v154" fill={colors.card} />
          <Rect x={64} y={22} width={54} height={58} rx={15} fill={colors.field} />
          <Circle cx={82} cy={42} r={10} />
          <Circle cx={100} cy={60} r={5} stroke={tones.amber.fill} fill={tones.amber.fill} />
          <Path
            d="M170 160L68 59a23 23 0 0 1 32-33l104 100"
            stroke={tones.red.fill}
            fill={tones.red.tint}
          />
          <Path d="M120 97l16-16M128 103l13-13" stroke={tones.red.fill} strokeWidth={2} />
          <Path
            d="M36 22a50 50 0 0 0 0 48M21 14a68 68 0 0 0 0 64"
            stroke={tones.red.fill}
            opacity={0.5}
          />
        </G>
      </Svg>
    </View>
  );
}
