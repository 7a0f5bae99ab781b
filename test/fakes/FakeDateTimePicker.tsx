import { Button } from '@Components/Button';
import { ChipField } from '@Components/Fields/ChoiceFields';
import { TextField } from '@Components/Fields/TextField';
import { Sheet } from '@Components/Sheet';
import { useCurrentSheet, useFormatter } from '@Contexts/contexts';
import { shiftDate, toLocalDate } from '@Domain/Time/localDate';
import { useToday } from '@Hooks/useQuery';
import type { FieldProps } from '@Hooks/useValidatedForm';
import type { DateTimePickerProps } from '@Services/DateTimePicker';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const LISTED_DAY_COUNT = 15;

function TimeChoices({ value, onChange }: FieldProps<string>) {
  const [hour, minute = '00'] = value.split(':');
  const createChoices = (numbers: number[]) =>
    numbers
      .map((number) => String(number).padStart(2, '0'))
      .map((text) => ({ value: text, label: text }));
  return (
    <>
      <ChipField
        label="HH"
        columnCount={6.5}
        choices={createChoices(range(24))}
        value={hour}
        onChange={(chosen) => onChange(`${chosen}:${minute}`)}
      />
      <ChipField
        label="mm"
        columnCount={6.5}
        choices={createChoices(range(0, 60, 5))}
        value={minute}
        onChange={(chosen) => onChange(`${hour}:${chosen}`)}
      />
    </>
  );
}

/** Stands in for the system pickers. The value can be tapped or typed. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const today = useToday();
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const parsed = parse(text, PATTERNS[mode], value);
  const isAllowed =
    isValid(parsed) && parsed >= (minimumDate ?? parsed) && parsed <= (maximumDate ?? parsed);
  const dates = range(LISTED_DAY_COUNT).map((offset) =>
    shiftDate(minimumDate ? toLocalDate(minimumDate) : today, offset),
  );

  function confirmValue() {
    closeSheet();
    onConfirm(parsed);
  }

  return (
    <Sheet
      title={title}
      footer={<Button label="OK" disabled={!isAllowed} onPress={confirmValue} />}
    >
      <TextField isLabelInline label={PATTERNS[mode]} value={text} onChange={setText} />
      {mode === 'time' ? (
        <TimeChoices value={text} onChange={setText} />
      ) : (
        <ChipField
          label={t('block.day')}
          columnCount={3}
          choices={dates.map((date) => ({ value: date, label: formatRelativeDate(date, today) }))}
          value={text}
          onChange={setText}
        />
      )}
    </Sheet>
  );
}
