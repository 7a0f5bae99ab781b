import { IconBadge } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { CATEGORIES } from '@Constants/categories';
import { MIN_TOUCH_SIZE } from '@Constants/layout';
import { useTranslate } from '@Contexts/contexts';
import { BLOCK_TYPES, type BlockType } from '@Domain/Plan/block';
import { useIsNarrow } from '@Hooks/useContentWidth';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { StyleSheet } from 'react-native';

export function BlockTypeField({ value, onChange }: FieldProps<BlockType>) {
  const t = useTranslate();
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
          <IconBadge
            isRound
            category={CATEGORIES[type]}
            size={badgeSize}
            isFilled={type === value}
          />
          <Text preset="small" color={type === value ? 'text' : 'secondary'} isCompact>
            {t(`block.types.${type}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', gap: 4 },
});
