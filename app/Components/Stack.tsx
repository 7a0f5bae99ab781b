import { GAP } from '@Constants/layout';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { commonStyles } from './commonStyles';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap = GAP, fill, align, justify, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fill && commonStyles.fill,
        style,
      ]}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Column {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
