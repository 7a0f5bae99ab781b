import { IconButton } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import type { IconName } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import {
  useAppContext,
  useFormatter,
  useOpenSheet,
  useTheme,
  useTranslate,
} from '@Contexts/contexts';
import { type ClockTime, parseClockTime, toClockTime } from '@Domain/Time/clockTime';
import {
  type DateRange,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@Domain/Time/localDate';
import { HOUR_MIN } from '@Domain/Time/units';
import { useToday } from '@Hooks/useQuery';
import type { FieldProps } from '@Hooks/useValidatedForm';
import { Platform, StyleSheet } from 'react-native';

import { Field, fieldStyles } from './Field';

/** Android's picker is a system dialog, which dims the screen itself. */
const PICKER_OPTIONS = { hasBackdrop: Platform.OS !== 'android' };

interface PickerButtonProps {
  label: string;
  icon: IconName;
  text: string;
  error?: string;
  fill?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

function PickerButton({ label, icon, text, error, fill, onPress, onClear }: PickerButtonProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  return (
    <Field label={label} error={error} fill={fill}>
      <Row gap={0} style={{ borderRadius: RADIUS.card, backgroundColor: colors.field }}>
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={onPress}
          style={[fieldStyles.box, commonStyles.fill, onClear && styles.clearable]}
        >
          {!onClear && <Icon name={icon} size={18} color="link" />}
          <Text preset="label" style={commonStyles.shrink}>
            {text}
          </Text>
        </Touchable>
        {onClear && (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('common.clear', { label })}
            onPress={onClear}
          />
        )}
      </Row>
    </Field>
  );
}

export function TimeField({
  value,
  onChange,
  ...props
}: FieldProps<ClockTime> & { label: string; fill?: boolean }) {
  const { DateTimePicker } = useAppContext();
  const { formatClockTime } = useFormatter();
  const openSheet = useOpenSheet();
  const picker = (
    <DateTimePicker
      mode="time"
      title={props.label}
      // A fixed date without a clock change, on which every time exists.
      value={new Date(2024, 0, 15, 0, parseClockTime(value))}
      onConfirm={(date) => onChange(toClockTime(date.getHours() * HOUR_MIN + date.getMinutes()))}
    />
  );
  return (
    <PickerButton
      {...props}
      icon="time-outline"
      text={formatClockTime(value)}
      onPress={() => openSheet(picker, PICKER_OPTIONS)}
    />
  );
}

interface DateFieldProps {
  label: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  onClear?: () => void;
  limits?: Partial<DateRange>;
  error?: string;
  fill?: boolean;
}

export function DateField({ value, onChange, onClear, limits, ...props }: DateFieldProps) {
  const t = useTranslate();
  const { DateTimePicker } = useAppContext();
  const { formatRelativeDate } = useFormatter();
  const openSheet = useOpenSheet();
  const today = useToday();
  const picker = (
    <DateTimePicker
      mode="date"
      title={props.label}
      value={parseLocalDate(value ?? today)}
      minimumDate={limits?.firstDate ? parseLocalDate(limits.firstDate) : undefined}
      maximumDate={limits?.lastDate ? parseLocalDate(limits.lastDate) : undefined}
      onConfirm={(date) => onChange(toLocalDate(date))}
    />
  );
  return (
    <PickerButton
      {...props}
      icon="calendar-outline"
      text={value === null ? t('common.noDate') : formatRelativeDate(value, today)}
      onPress={() => openSheet(picker, PICKER_OPTIONS)}
      onClear={value === null ? undefined : onClear}
    />
  );
}

const styles = StyleSheet.create({ clearable: { paddingRight: 0 } });
