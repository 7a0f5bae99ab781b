import { ListRow, type ListRowProps } from '@Components/ListRow';
import { Touchable } from '@Components/Touchable';
import { MOTION_MS, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/contexts';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

type SwitchRowProps = FieldProps<boolean> & Pick<ListRowProps, 'title' | 'subtitle' | 'category'>;

/** A list row that is one large switch. */
export function SwitchRow({ value, onChange, title, subtitle, category }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_MS }) }],
  }));
  const track = (
    <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.switchTrack }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow title={title} subtitle={subtitle} category={category} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
