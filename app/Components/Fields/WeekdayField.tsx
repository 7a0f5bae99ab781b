import { commonStyles } from '@Components/commonStyles';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/layout';
import type { ToneName } from '@Constants/theme';
import { useFormatter, useTheme } from '@Contexts/contexts';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { xor } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { Field } from './Field';

export function WeekdayField({
  label,
  tone = 'indigo',
  value,
  onChange,
  error,
}: FieldProps<number[]> & { label: string; tone?: ToneName }) {
  const { colors, tones } = useTheme();
  const { weekdays, formatWeekday } = useFormatter();
  return (
    <Field label={label} error={error}>
      <Row role="group" aria-label={label} gap={4}>
        {weekdays.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() => onChange(xor(value, [weekday]).sort())}
              style={[
                commonStyles.fill,
                commonStyles.centered,
                styles.day,
                { backgroundColor: isSelected ? tones[tone].fill : colors.field },
              ]}
            >
              <Text preset="captionStrong" color={isSelected ? 'onTone' : 'secondary'} isCompact>
                {formatWeekday(weekday)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ day: { height: MIN_TOUCH_SIZE, borderRadius: RADIUS.tile } });
