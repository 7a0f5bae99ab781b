import { GAP } from '@Constants/layout';
import type { ColorName } from '@Constants/theme';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Caption, Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  note?: string;
  color?: ColorName;
}

/** One of several equal figures in a row. */
export function StatTile({ label, value, note, color }: StatTileProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card accessible fill gap={0} style={[styles.tile, isNarrow && styles.narrowTile]}>
      <Text preset={isNarrow ? 'headline' : 'heading'} color={color}>
        {value}
      </Text>
      <Caption>{label}</Caption>
      {note && <Caption preset="small">{note}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { padding: GAP, paddingRight: 4 },
  narrowTile: { paddingLeft: 9 },
});
