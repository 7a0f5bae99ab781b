import { CARD_PADDING, GAP, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/contexts';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './Button';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** Two overlapping discs in the corner of a card that clips its overflow. */
export function CornerDiscs({ color, size }: { color: string; size: number }) {
  const disc = { backgroundColor: color, width: size, height: size };
  return (
    <>
      <View style={[styles.disc, disc, { top: -size * 0.35, right: -size * 0.3 }]} />
      <View style={[styles.disc, disc, { top: size * 0.35, right: -size * 0.6 }]} />
    </>
  );
}

export function GradientCard({ children, isTall }: PropsWithChildren<{ isTall?: boolean }>) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primary, isTall ? colors.night : colors.selectedDate]}
      start={{ x: 0, y: 0 }}
      end={{ x: isTall ? 0.4 : 1, y: 1 }}
      style={[styles.card, { backgroundColor: colors.primary }]}
    >
      <CornerDiscs color={colors.onPrimaryFaint} size={isTall ? 200 : 130} />
      {children}
    </LinearGradient>
  );
}

interface PromptCardProps {
  title: string;
  message: string;
  action: Action;
}

/** A gradient card that invites one action. The whole card is the button. */
export function PromptCard({ title, message, action }: PromptCardProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${action.label}, ${title}`}
      accessibilityHint={message}
      onPress={action.onPress}
    >
      <GradientCard>
        <Row>
          <Column fill gap={2}>
            <Text preset="headline" color="onPrimary">
              {title}
            </Text>
            <Caption color="onPrimary">{message}</Caption>
          </Column>
          <View style={[styles.pill, { backgroundColor: colors.onPrimary }]}>
            <Text preset="label" color="primary" isCompact>
              {action.label}
            </Text>
          </View>
        </Row>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP, padding: CARD_PADDING, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  disc: { position: 'absolute', borderRadius: RADIUS.pill, opacity: 0.7 },
  pill: { paddingHorizontal: 16, paddingVertical: 11, borderRadius: RADIUS.pill },
});
