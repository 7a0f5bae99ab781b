import type { IconName } from '@Constants/categories';
import { COMPACT_FONT_SCALE, CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '@Constants/layout';
import type { ColorName, Theme, ToneName } from '@Constants/theme';
import { useTheme } from '@Contexts/contexts';
import type { UserAction } from '@Hooks/useRunAction';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'text' | 'danger' | ToneName;
  /** A pill with a smaller label. */
  isSmall?: boolean;
  /** Takes an equal share of a row. */
  fill?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

/** The props of a button whose owner runs `onPress` and reports its failure. */
export type ActionButtonProps = Omit<ButtonProps, 'onPress' | 'isBusy'> & { onPress: UserAction };

function getVariantColors(
  { colors, tones }: Theme,
  variant: NonNullable<ButtonProps['variant']>,
): [string, ColorName] {
  switch (variant) {
    case 'primary':
      return [colors.primary, 'onPrimary'];
    case 'secondary':
      return [colors.border, 'text'];
    case 'text':
      return ['transparent', 'link'];
    case 'danger':
      return [tones.red.tint, 'red'];
    default:
      return [tones[variant].fill, 'onTone'];
  }
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isSmall,
  fill,
  isBusy,
  disabled,
}: ButtonProps) {
  const [backgroundColor, color] = getVariantColors(useTheme(), variant);
  // The spinner takes the place of the icon or of the label, so that the button keeps its size.
  const isLabelCovered = isBusy && !icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      // A busy button stays enabled, so that it keeps the keyboard focus.
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        fill && commonStyles.fill,
        { backgroundColor },
      ]}
    >
      {icon &&
        (isBusy ? (
          <Spinner color={color} />
        ) : (
          <Icon name={icon} size={isSmall ? 16 : 19} color={color} />
        ))}
      {isLabelCovered && (
        <View style={[StyleSheet.absoluteFill, commonStyles.centered]}>
          <Spinner color={color} />
        </View>
      )}
      <Text
        preset={isSmall || fill ? 'label' : 'headline'}
        color={color}
        isCentered
        maxFontSizeMultiplier={isSmall ? COMPACT_FONT_SCALE : 1.6}
        style={[commonStyles.shrink, isLabelCovered && styles.covered]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The action at the end of a card's text. Its touch target overlaps the card's padding. */
export function LinkButton({ label, onPress, isBusy }: Action & { isBusy?: boolean }) {
  return (
    <Touchable aria-busy={isBusy} onPress={() => onPress()} style={styles.link}>
      <Text preset="label" color="link" style={commonStyles.shrink}>
        {label}
      </Text>
      {isBusy && <Spinner />}
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  isFilled?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  color,
  isFilled,
  isBusy,
  disabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        commonStyles.touchTarget,
        isFilled && { borderRadius: RADIUS.pill, backgroundColor: colors.border },
      ]}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={22} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    marginTop: -4,
    marginBottom: -10,
  },
  covered: { opacity: 0 },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6, borderRadius: RADIUS.pill },
});
