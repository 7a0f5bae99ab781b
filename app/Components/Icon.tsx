import type { Category, IconName } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import type { ColorName } from '@Constants/theme';
import { getTextColorStyles } from '@Constants/typography';
import { useTheme } from '@Contexts/contexts';
import Ionicons from '@expo/vector-icons/Ionicons';
import { memoize } from 'es-toolkit';
import { type StyleProp, StyleSheet, Text, type TextStyle, View } from 'react-native';

import { commonStyles } from './commonStyles';

export const ICON_FONT_ASSETS = Ionicons.font;

const getGlyphStyle = memoize(
  (fontSize: number) =>
    StyleSheet.create({
      glyph: { fontFamily: Ionicons.getFontFamily(), fontSize, userSelect: 'none' },
    }).glyph,
);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** `App` loads the font, so this skips the `Ionicons` component and its check on each mount. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps) {
  const theme = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[getGlyphStyle(size), getTextColorStyles(theme)[color], style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

interface IconBadgeProps {
  category: Category;
  size?: number;
  isRound?: boolean;
  isFilled?: boolean;
}

export function IconBadge({ category, size = 40, isRound, isFilled }: IconBadgeProps) {
  const tone = useTheme().tones[category.tone];
  const shape = { width: size, height: size, borderRadius: isRound ? RADIUS.pill : size * 0.3 };
  return (
    <View
      style={[commonStyles.centered, shape, { backgroundColor: isFilled ? tone.fill : tone.tint }]}
    >
      <Icon name={category.icon} size={size / 2} color={isFilled ? 'onTone' : category.tone} />
    </View>
  );
}
