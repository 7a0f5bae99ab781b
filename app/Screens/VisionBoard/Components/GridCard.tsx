import { commonStyles } from '@Components/commonStyles';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { GAP, LONG_PRESS_MS, MOTION_MS } from '@Constants/layout';
import { useOpenSheet, useTheme, useTranslate } from '@Contexts/contexts';
import type { VisionCard } from '@Domain/Vision/visionCard';
import { useRunAction } from '@Hooks/useRunAction';
import { moveVisionCard } from '@UseCases/Vision/visionCards';
import { clamp, noop } from 'es-toolkit';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type CardDrag, type CellPitch, COLUMN_COUNT } from '../hooks/useCardDrag';
import { VisionCardSheet } from '../VisionCardSheet';
import { CardImage } from './CardImage';

const GLIDE_TIMING = { duration: MOTION_MS };

interface GridCardProps {
  card: VisionCard;
  index: number;
  cardCount: number;
  pitch: CellPitch;
  drag: SharedValue<CardDrag | null>;
  isLifted: boolean;
}

function getCellOrigin(index: number, pitch: CellPitch) {
  'worklet';
  return {
    left: (index % COLUMN_COUNT) * pitch.width,
    top: Math.floor(index / COLUMN_COUNT) * pitch.height,
  };
}

export function GridCard({ card, index, cardCount, pitch, drag, isLifted }: GridCardProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const runAction = useRunAction();
  const openSheet = useOpenSheet();

  const positionStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (isLifted && current) {
      const origin = getCellOrigin(current.fromIndex, pitch);
      return {
        left: origin.left + current.x - current.startX,
        top: origin.top + current.y - current.startY,
      };
    }
    const { left, top } = getCellOrigin(index, pitch);
    return { left: withTiming(left, GLIDE_TIMING), top: withTiming(top, GLIDE_TIMING) };
  });

  function moveByAction({ nativeEvent }: AccessibilityActionEvent) {
    const toIndex = clamp(
      index + (nativeEvent.actionName === 'earlier' ? -1 : 1),
      0,
      cardCount - 1,
    );
    void runAction((context) => moveVisionCard(context, index, toIndex));
  }

  return (
    <Animated.View
      style={[
        styles.card,
        { width: pitch.width - GAP, height: pitch.height - GAP },
        isLifted && styles.lifted,
        positionStyle,
      ]}
    >
      <Touchable
        aria-label={card.caption || t('vision.untitled', { cardNumber: index + 1 })}
        accessibilityActions={(['earlier', 'later'] as const).map((name) => ({
          name,
          label: t(`common.${name}`),
        }))}
        onAccessibilityAction={moveByAction}
        onPress={() => openSheet(<VisionCardSheet card={card} />)}
        onLongPress={noop}
        delayLongPress={LONG_PRESS_MS}
        style={commonStyles.fill}
      >
        <CardImage imageName={card.imageUri} resizeMode="cover" />
        {card.caption !== '' && (
          <View style={[styles.caption, { backgroundColor: colors.backdrop }]}>
            <Text preset="captionStrong" color="onPrimary" numberOfLines={3}>
              {card.caption}
            </Text>
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute' },
  lifted: { zIndex: 1, transform: [{ scale: 1.05 }] },
  caption: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 10,
  },
});
