import type { Category, IconName } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import { type ColorName, resolveColor } from '@Constants/theme';
import { useTheme } from '@Contexts/contexts';
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { commonStyles } from './commonStyles';

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(theme, color)} />;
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
