import { Card } from '@Components/Card';
import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { CATEGORIES } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import type { ColorName } from '@Constants/theme';
import { useAppContext, useTheme, useTranslate } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import type { TFunction } from 'i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from './Field';

const RATINGS = [1, 2, 3, 4, 5] as const;

type RatingScale = 'mood' | 'energy' | 'sleepQuality';

export function describeRating(t: TFunction, scale: RatingScale, rating: number): string {
  return t(`ratings.${scale}.${RATINGS[rating - 1]}`);
}

interface RatingFieldProps {
  scale: RatingScale;
  value: number | null | undefined;
  onChange: (rating: number) => void;
  error?: string;
}

export function RatingField({ scale, value, onChange, error }: RatingFieldProps) {
  const t = useTranslate();
  const { device } = useAppContext();
  const { colors, tones } = useTheme();
  const isNarrow = useIsNarrow();
  const { icon, tone } = CATEGORIES[scale];
  const label = t(`ratings.${scale}.label`);

  function getStepColors(rating: number): [string, ColorName] {
    if (rating === value) return [tones[tone].fill, 'onTone'];
    return rating < (value ?? 0) ? [tones[tone].tint, tone] : [colors.background, 'secondary'];
  }

  return (
    <Card style={isNarrow && styles.narrowCard}>
      <Row gap={8}>
        <Icon name={icon} color={tone} />
        <Text preset="headline" style={commonStyles.fill}>
          {label}
        </Text>
        {value ? (
          <Text preset="label" color={tone}>
            {describeRating(t, scale, value)}
          </Text>
        ) : null}
      </Row>
      <Row role="radiogroup" aria-label={label} gap={6}>
        {RATINGS.map((rating) => {
          const [backgroundColor, color] = getStepColors(rating);
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-label={`${label} ${rating}, ${describeRating(t, scale, rating)}`}
              aria-checked={rating === value}
              onPress={() => {
                device.playHaptic('selection');
                onChange(rating);
              }}
              style={[commonStyles.fill, commonStyles.centered, styles.step, { backgroundColor }]}
            >
              <Text preset="headline" color={color}>
                {rating}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  narrowCard: { gap: 6, padding: 10 },
  step: { minHeight: 48, borderRadius: RADIUS.tile },
});
