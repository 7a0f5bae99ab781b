import { GAP, MAX_FONT_SCALE } from '@Constants/layout';
import type { ColorName } from '@Constants/theme';
import { FontScaleContext } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import type { PropsWithChildren } from 'react';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Row } from './Stack';
import { Caption, Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  note?: string;
  color?: ColorName;
}

/** Three tiles fit 320 points at the default text size. */
const MIN_TILE_WIDTH = 88;

/** Holds `StatTile` children, and wraps them when large text needs the room. */
export function StatRow({ children }: PropsWithChildren) {
  return (
    <Row gap={8} align="stretch" wrap>
      {children}
    </Row>
  );
}

/** One of several equal figures in a `StatRow`. */
export function StatTile({ label, value, note, color }: StatTileProps) {
  const isNarrow = useIsNarrow();
  const minWidth = MIN_TILE_WIDTH * Math.min(use(FontScaleContext), MAX_FONT_SCALE);
  return (
    <Card
      accessible
      fill
      gap={0}
      style={[styles.tile, isNarrow && styles.narrowTile, { minWidth }]}
    >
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
