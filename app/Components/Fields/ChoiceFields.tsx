import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import type { IconName } from '@Constants/categories';
import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/layout';
import type { ToneName } from '@Constants/theme';
import { FontScaleContext, useTheme } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { use } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Field } from './Field';

interface ChoiceFieldProps<Value> extends FieldProps<Value> {
  label: string;
  /** The label then names the group for screen readers only. */
  isLabelHidden?: boolean;
  choices: { value: Value; label: string; icon?: IconName }[];
  tone?: ToneName;
}

export function SegmentedField<Value>({
  label,
  isLabelHidden,
  choices,
  tone,
  value,
  onChange,
  error,
}: ChoiceFieldProps<Value>) {
  const { colors, tones } = useTheme();
  const isNarrow = useIsNarrow();
  const selectedStyle = { backgroundColor: tone ? tones[tone].fill : colors.background };
  const selectedColor = tone ? 'onTone' : 'text';
  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <Row
        role="radiogroup"
        aria-label={label}
        gap={0}
        align="stretch"
        style={[styles.track, { backgroundColor: colors.field }]}
      >
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          const color = isSelected ? selectedColor : 'secondary';
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-label={choice.label}
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={[styles.option, styles.segment, isSelected && selectedStyle]}
            >
              {choice.icon && <Icon name={choice.icon} size={14} color={color} />}
              <Text
                preset={isNarrow ? 'captionStrong' : 'label'}
                color={color}
                isCompact
                maxFontSizeMultiplier={1.3}
                style={commonStyles.shrink}
              >
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

/** Like `SegmentedField`, for choices that may need more than one line. */
export function ChipField<Value>({
  label,
  isLabelHidden,
  choices,
  tone = 'indigo',
  columnCount,
  value,
  onChange,
  error,
}: ChoiceFieldProps<Value> & { columnCount?: number }) {
  // Large text leaves fewer columns.
  const fontScale = use(FontScaleContext);
  const columnStyle: ViewStyle = {
    flexBasis: columnCount ? `${(90 * Math.max(1, fontScale)) / columnCount}%` : 'auto',
  };
  const { colors, tones } = useTheme();
  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <Row role="radiogroup" aria-label={label} gap={6} wrap>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={[
                styles.option,
                styles.chip,
                columnStyle,
                { backgroundColor: isSelected ? tones[tone].fill : colors.field },
              ]}
            >
              <Text
                preset="captionStrong"
                color={isSelected ? 'onTone' : 'text'}
                isCentered
                style={commonStyles.shrink}
              >
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADIUS.card },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: RADIUS.tile,
  },
  segment: { flexBasis: 0 },
  chip: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 3, paddingVertical: 4 },
});
