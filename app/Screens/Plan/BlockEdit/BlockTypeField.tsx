import { IconBadge } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { CATEGORIES } from '@Constants/categories';
import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/layout';
import { useTheme, useTranslate } from '@Contexts/contexts';
import { BLOCK_TYPES, type BlockType } from '@Domain/Plan/block';
import { useIsNarrow } from '@Hooks/useContentWidth';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { StyleSheet, View } from 'react-native';

export function BlockTypeField({ value, onChange }: FieldProps<BlockType>) {
  const t = useTranslate();
  const { tones } = useTheme();
  const glowStyle = { boxShadow: `0 0 12px 4px ${tones[CATEGORIES[value].tone].tint}` };
  const badgeSize = useIsNarrow() ? 42 : 48;
  return (
    <Row role="radiogroup" aria-label={t('block.type')} gap={0} justify="space-between">
      {BLOCK_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-label={t(`block.types.${type}`)}
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={styles.option}
        >
          <View style={[styles.badge, type === value && glowStyle]}>
            <IconBadge
              isRound
              category={CATEGORIES[type]}
              size={badgeSize}
              isFilled={type === value}
            />
          </View>
          <Text preset="small" color={type === value ? 'text' : 'secondary'} isCompact>
            {t(`block.types.${type}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill },
  option: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', gap: 4 },
});
