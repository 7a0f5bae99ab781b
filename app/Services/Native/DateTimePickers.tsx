import { Button } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { Sheet } from '@Components/Sheet';
import { useAppContext, useCurrentSheet, useTheme } from '@Contexts/contexts';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimePickerProps } from '@Services/DateTimePicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

export function IosDateTimePicker({
  title,
  value,
  onConfirm,
  ...pickerProps
}: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const { closeSheet } = useCurrentSheet();
  const [selectedValue, setSelectedValue] = useState(value);
  const isDate = pickerProps.mode === 'date';

  function confirmSelection() {
    closeSheet();
    onConfirm(selectedValue);
  }

  return (
    <Sheet title={title} footer={<Button label={t('common.done')} onPress={confirmSelection} />}>
      <NativePicker
        {...pickerProps}
        value={selectedValue}
        display={isDate ? 'inline' : 'spinner'}
        // The time wheel keeps the device's locale, which decides between 12 and 24 hours.
        locale={isDate ? i18n.language : undefined}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.link}
        style={commonStyles.selfCentered}
        onValueChange={(_, changedValue) => setSelectedValue(changedValue)}
      />
    </Sheet>
  );
}

/** Opens the system dialog when it mounts. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
}: DateTimePickerProps) {
  const { device } = useAppContext();
  const { closeSheet } = useCurrentSheet();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: device.getRegionalPreferences().uses24HourClock,
      onDismiss: closeSheet,
      onError: closeSheet,
      onValueChange: (_, changedValue) => {
        closeSheet();
        onConfirm(changedValue);
      },
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}
