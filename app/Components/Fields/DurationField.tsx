import { IconButton } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { Text } from '@Components/Text';
import type { ToneName } from '@Constants/theme';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import { HOUR_MIN } from '@Domain/Time/units';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { ChipField } from './ChoiceFields';
import { Field, fieldStyles } from './Field';

interface DurationFieldProps extends FieldProps<number> {
  label: string;
  shortestMin: number;
  longestMin: number;
  /** Durations offered as one-tap choices. */
  presetsMin?: number[];
  tone?: ToneName;
}

/** Steps by 5 minutes below an hour and by 15 from there. */
function getStepMin(durationMin: number): number {
  return durationMin < HOUR_MIN ? 5 : 15;
}

export function DurationField({
  label,
  shortestMin,
  longestMin,
  presetsMin,
  tone,
  value,
  onChange,
  error,
}: DurationFieldProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const { formatDuration, formatHours } = useFormatter();
  const changeDuration = (deltaMin: number) =>
    onChange(clamp(value + deltaMin, shortestMin, longestMin));
  return (
    <Field label={label} error={error}>
      <View style={[fieldStyles.box, styles.stepper, { backgroundColor: colors.field }]}>
        <IconButton
          icon="remove"
          label={t('common.shorter')}
          disabled={value <= shortestMin}
          onPress={() => changeDuration(-getStepMin(value - 1))}
        />
        <Text preset="headline" aria-live="polite" isCentered style={commonStyles.fill}>
          {formatDuration(value)}
        </Text>
        <IconButton
          icon="add"
          label={t('common.longer')}
          disabled={value >= longestMin}
          onPress={() => changeDuration(getStepMin(value))}
        />
      </View>
      {presetsMin && (
        <ChipField
          label={label}
          isLabelHidden
          tone={tone}
          value={value}
          onChange={onChange}
          choices={presetsMin.map((minutes) => ({
            value: minutes,
            label: minutes < HOUR_MIN ? formatDuration(minutes) : formatHours(minutes),
          }))}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ stepper: { paddingHorizontal: 4 } });
