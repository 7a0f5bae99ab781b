import { GAP } from '@Constants/layout';
import { memoize } from 'es-toolkit';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { commonStyles } from './commonStyles';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** The app uses few combinations, so each becomes one static style. */
const getLayoutStyle = memoize((layout: ViewStyle) => StyleSheet.create({ layout }).layout, {
  getCacheKey: (layout) => Object.values(layout).join(),
});

export function Column({ gap = GAP, fill, align, justify, style, ...props }: StackProps) {
  const layout = getLayoutStyle({ gap, alignItems: align, justifyContent: justify });
  return <View {...props} style={[layout, fill && commonStyles.fill, style]} />;
}

export function Row({
  gap = GAP,
  fill,
  align = 'center',
  justify,
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  const layout = getLayoutStyle({ gap, alignItems: align, justifyContent: justify });
  return (
    <View
      {...props}
      style={[styles.row, layout, wrap && styles.wrap, fill && commonStyles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
