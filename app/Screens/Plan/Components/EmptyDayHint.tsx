import { Card } from '@Components/Card';
import { commonStyles } from '@Components/commonStyles';
import { Illustration } from '@Components/Illustration';
import { useBottomClearance } from '@Components/Screen';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { SCREEN_PADDING } from '@Constants/layout';
import { useTranslate } from '@Contexts/contexts';
import { StyleSheet, View } from 'react-native';

import { BLOCKS_LEFT } from '../Timeline/timelineScale';

/** Lies over an empty timeline and lets touches through to it. */
export function EmptyDayHint({ isPast }: { isPast: boolean }) {
  const t = useTranslate();
  return (
    <View style={[styles.overlay, commonStyles.inert, { bottom: useBottomClearance() }]}>
      <Card gap={4}>
        <Illustration category={CATEGORIES.calendar} scale={0.7} />
        <Text preset="headline" isCentered>
          {t('plan.emptyTitle')}
        </Text>
        <Caption isCentered>{t(isPast ? 'plan.emptyPastMessage' : 'plan.emptyMessage')}</Caption>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: BLOCKS_LEFT,
    right: SCREEN_PADDING,
    justifyContent: 'center',
  },
});
