import { CARD_PADDING, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/contexts';
import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Stack';

export function Card({ style, ...props }: ComponentProps<typeof Column>) {
  const { colors } = useTheme();
  return <Column {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

/** A card of `ListRow` children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card gap={0} style={styles.list}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderRadius: RADIUS.card },
  list: { paddingHorizontal: 0, paddingVertical: 6 },
});
