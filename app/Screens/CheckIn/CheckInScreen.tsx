import { BusyButton } from '@Components/BusyButton';
import { Button, IconButton } from '@Components/Button';
import { commonStyles } from '@Components/commonStyles';
import { ChipField } from '@Components/Fields/ChoiceFields';
import { DurationField } from '@Components/Fields/DurationField';
import { RatingField } from '@Components/Fields/RatingField';
import { TextField } from '@Components/Fields/TextField';
import { Screen } from '@Components/Screen';
import { DiscardSheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { Tag } from '@Components/Tag';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import { checkInInputSchema, MAX_NOTE_LENGTH } from '@Domain/CheckIn/checkIn';
import type { HealthDaily } from '@Domain/Health/healthDaily';
import type { Recovery } from '@Domain/Scores/recovery';
import { HOUR_MIN } from '@Domain/Time/units';
import { useHealthProviderName } from '@Hooks/useHealthProviderName';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery } from '@Hooks/useQuery';
import { type FieldProps, useValidatedForm } from '@Hooks/useValidatedForm';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { describeSleep } from '@Screens/Health/healthText';
import { runAutopilot } from '@UseCases/Autopilot/runAutopilot';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { isSleepExperimentRunning } from '@UseCases/Experiments/readExperiments';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { useRef } from 'react';
import { View } from 'react-native';

const SLEEP_PRESETS_MIN = [5, 6, 7, 8, 9].map((hours) => hours * HOUR_MIN);

function HealthTags({ health }: { health: HealthDaily }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const providerName = useHealthProviderName();
  const sleep = describeSleep(t, formatter, health);
  if (sleep === null && health.hrvMs === null) return null;
  return (
    <Row gap={8} wrap>
      {sleep !== null && <Tag {...CATEGORIES.sleepMin} label={sleep} />}
      {health.hrvMs !== null && (
        <Tag
          {...CATEGORIES.hrvMs}
          label={`${t('metrics.hrvMs')} ${formatter.formatMetric('hrvMs', health.hrvMs)}`}
        />
      )}
      <Caption>{providerName}</Caption>
    </Row>
  );
}

function SleepField({ value, onChange }: FieldProps<number | null>) {
  const t = useTranslate();
  const { formatDuration } = useFormatter();
  const isMeasured = useQuery(isSleepExperimentRunning);
  if (value === null && isMeasured)
    return (
      <ChipField<number | null>
        label={t('checkIn.hoursSlept')}
        value={value}
        onChange={onChange}
        choices={SLEEP_PRESETS_MIN.map((minutes) => ({
          value: minutes,
          label: formatDuration(minutes),
        }))}
      />
    );
  if (value === null)
    return (
      <Button
        isSmall
        variant="secondary"
        icon="bed-outline"
        label={t('checkIn.addSleep')}
        onPress={() => onChange(7 * HOUR_MIN)}
      />
    );
  return (
    <Row gap={4} align="flex-end">
      <View style={commonStyles.fill}>
        <DurationField
          label={t('checkIn.hoursSlept')}
          shortestMin={0}
          longestMin={16 * HOUR_MIN}
          value={value}
          onChange={onChange}
        />
      </View>
      <IconButton
        icon="close-circle"
        color="secondary"
        label={t('common.clear', { label: t('checkIn.hoursSlept') })}
        onPress={() => onChange(null)}
      />
    </Row>
  );
}

function readRecovery(context: AppContext): Recovery {
  return readDayRecords(context).recovery;
}

export function CheckInScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const context = useAppContext();
  const openSheet = useOpenSheet();
  const { rebuildPlan } = usePlanActions();
  const { checkIn, health } = useQuery(readRecovery);
  const form = useValidatedForm(checkInInputSchema, checkIn ?? { note: '', sleepMin: null });
  const isSaved = useRef(false);

  usePreventRemove(form.values.note.trim() !== (checkIn?.note ?? ''), ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSaved.current) leaveScreen();
    else openSheet(<DiscardSheet onDiscard={leaveScreen} />);
  });

  function submitCheckIn({ shouldRebuild }: { shouldRebuild: boolean }) {
    return form.submitForm((input) => {
      saveCheckIn(context, input);
      isSaved.current = true;
      if (shouldRebuild)
        rebuildPlan(getToday(context), { unchangedMessage: t('checkIn.planUnchanged') });
      else navigation.goBack();
      runAutopilot(context);
    });
  }

  return (
    <Screen
      title={t('checkIn.title')}
      footer={
        <>
          <BusyButton
            icon="sync"
            label={t('checkIn.saveAndRebuild')}
            onPress={() => submitCheckIn({ shouldRebuild: true })}
          />
          <BusyButton
            isSmall
            variant="text"
            label={t('checkIn.saveOnly')}
            onPress={() => submitCheckIn({ shouldRebuild: false })}
          />
        </>
      }
    >
      <Text preset="title">{t('checkIn.question')}</Text>
      {health && <HealthTags health={health} />}
      <RatingField scale="mood" {...form.bindField('mood')} />
      <RatingField scale="energy" {...form.bindField('energy')} />
      <RatingField scale="sleepQuality" {...form.bindField('sleepQuality')} />
      {(health?.sleepMin ?? null) === null && <SleepField {...form.bindField('sleepMin')} />}
      <TextField
        multiline
        isLabelInline
        label={t('checkIn.note')}
        suffix={`${form.values.note.length} / ${MAX_NOTE_LENGTH}`}
        {...form.bindField('note')}
      />
    </Screen>
  );
}
