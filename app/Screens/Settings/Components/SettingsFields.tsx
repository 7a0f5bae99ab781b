import { ChipField } from '@Components/Fields/ChoiceFields';
import { DurationField } from '@Components/Fields/DurationField';
import { TimeField } from '@Components/Fields/PickerFields';
import { NumberField } from '@Components/Fields/TextField';
import { WeekdayField } from '@Components/Fields/WeekdayField';
import { Row } from '@Components/Stack';
import { Caption } from '@Components/Text';
import { useTranslate } from '@Contexts/contexts';
import { applySleepSchedule, PEAK_PREFERENCES, type Settings } from '@Domain/Settings/settings';
import type { SleepSchedule } from '@Domain/Time/dayFrame';
import type { ValidatedForm } from '@Hooks/useValidatedForm';
import { pick } from 'es-toolkit';

import { CurvePreview } from './CurvePreview';

interface SectionProps {
  form: ValidatedForm<Settings>;
}

function SleepFields({ form }: SectionProps) {
  const t = useTranslate();
  const changeSchedule = (change: Partial<SleepSchedule>) =>
    form.setValues(applySleepSchedule(form.values, change));
  return (
    <>
      <Row align="flex-start">
        <TimeField
          fill
          label={t('settings.wakeTime')}
          {...form.bindField('wakeTime')}
          onChange={(wakeTime) => changeSchedule({ wakeTime })}
        />
        <TimeField
          fill
          label={t('settings.sleepTime')}
          {...form.bindField('sleepTime')}
          onChange={(sleepTime) => changeSchedule({ sleepTime })}
        />
      </Row>
      <ChipField
        columnCount={2}
        label={t('settings.peakQuestion')}
        choices={PEAK_PREFERENCES.map(({ name, offsetHours }) => ({
          value: offsetHours,
          label: t(`settings.peaks.${name}`),
        }))}
        {...form.bindField('peakOffsetHours')}
      />
      <CurvePreview {...pick(form.values, ['wakeTime', 'sleepTime', 'peakOffsetHours'])} />
    </>
  );
}

function WorkFields({ form }: SectionProps) {
  const t = useTranslate();
  return (
    <>
      <Row align="flex-start">
        <TimeField fill label={t('settings.workStart')} {...form.bindField('workStartTime')} />
        <TimeField fill label={t('settings.workEnd')} {...form.bindField('workEndTime')} />
      </Row>
      <WeekdayField label={t('settings.workDays')} {...form.bindField('workDays')} />
      <DurationField
        label={t('settings.focusTarget')}
        shortestMin={15}
        longestMin={600}
        {...form.bindField('focusTargetMin')}
      />
    </>
  );
}

function BudgetFields({ form }: SectionProps) {
  const t = useTranslate();
  return (
    <>
      <Row align="flex-start">
        <NumberField
          fill
          label={t('settings.waterGoal')}
          suffix={t('units.ml', { value: '' })}
          {...form.bindField('waterGoalMl')}
        />
        <NumberField
          fill
          label={t('settings.caffeineCap')}
          suffix={t('units.mg', { value: '' })}
          {...form.bindField('caffeineCapMg')}
        />
      </Row>
      <TimeField label={t('settings.caffeineCutoff')} {...form.bindField('caffeineCutoff')} />
      <Caption>{t('settings.caffeineHint')}</Caption>
    </>
  );
}

function ShutdownFields({ form }: SectionProps) {
  const t = useTranslate();
  return <TimeField label={t('settings.shutdownTime')} {...form.bindField('shutdownTime')} />;
}

/** The groups of fields that Onboarding and Settings share. */
export const SETTINGS_SECTIONS = {
  sleep: SleepFields,
  work: WorkFields,
  budgets: BudgetFields,
  shutdown: ShutdownFields,
};
export type SettingsSection = keyof typeof SETTINGS_SECTIONS;
