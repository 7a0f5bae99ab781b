import { commonStyles } from '@Components/commonStyles';
import { DeferredMount } from '@Components/DeferredMount';
import { GAP, SCREEN_PADDING } from '@Constants/layout';
import { moveCard, type VisionCard } from '@Domain/Vision/visionCard';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { COLUMN_COUNT, useCardDrag } from '../hooks/useCardDrag';
import { GridCard } from './GridCard';

const CARD_ASPECT_RATIO = 0.8;
const VISIBLE_ROW_COUNT = 5;

export function CardGrid({ cards }: { cards: VisionCard[] }) {
  const { width, height } = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [firstVisibleRow, setFirstVisibleRow] = useState(0);
  const pitchWidth = (width - 2 * SCREEN_PADDING + GAP) / COLUMN_COUNT;
  const pitch = { width: pitchWidth, height: pitchWidth / CARD_ASPECT_RATIO };
  const contentHeight = Math.ceil(cards.length / COLUMN_COUNT) * pitch.height;
  const { gesture, drag, preview, measureViewport } = useCardDrag(cards.length, pitch, {
    scrollRef,
    coveredHeight: 0,
    contentHeight,
  });
  const orderedCards = preview ? moveCard(cards, preview.fromIndex, preview.toIndex) : cards;
  const indexesById = new Map(orderedCards.map(({ id }, index) => [id, index]));

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onLayout={measureViewport}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setFirstVisibleRow(Math.floor(nativeEvent.contentOffset.y / pitch.height))
      }
      contentContainerStyle={commonStyles.inset}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ height: contentHeight }}>
          {cards.map((card) => {
            const index = indexesById.get(card.id) ?? 0;
            const isLifted = index === preview?.toIndex;
            const rowOffset = Math.floor(index / COLUMN_COUNT) - firstVisibleRow;
            // Only the rows near the viewport are mounted, so a large board decodes few images.
            const isMounted = isLifted || (rowOffset >= -1 && rowOffset < VISIBLE_ROW_COUNT);
            return (
              isMounted && (
                <DeferredMount
                  key={card.id}
                  isDeferred={!isLifted && rowOffset >= Math.floor(height / pitch.height)}
                >
                  <GridCard
                    card={card}
                    index={index}
                    cardCount={cards.length}
                    pitch={pitch}
                    drag={drag}
                    isLifted={isLifted}
                  />
                </DeferredMount>
              )
            );
          })}
        </View>
      </GestureDetector>
    </Animated.ScrollView>
  );
}
