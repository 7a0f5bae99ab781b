import { BusyButton } from '@Components/BusyButton';
import { SegmentedField } from '@Components/Fields/ChoiceFields';
import { DateField } from '@Components/Fields/PickerFields';
import { NumberField, TextField } from '@Components/Fields/TextField';
import { Notice } from '@Components/Notice';
import { Sheet } from '@Components/Sheet';
import { Row } from '@Components/Stack';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { MIN_PERIOD_VALUE_COUNT } from '@Domain/Insights/comparePeriods';
import {
  EXPERIMENT_METRICS,
  type ExperimentInput,
  experimentInputSchema,
} from '@Domain/Insights/experiment';
import { useQuery, useToday } from '@Hooks/useQuery';
import { useSubmitSheet } from '@Hooks/useSubmitSheet';
import { useValidatedForm } from '@Hooks/useValidatedForm';
import { startExperiment } from '@UseCases/Experiments/editExperiments';
import { isBaselineTooShort } from '@UseCases/Experiments/readExperiments';

export function ExperimentSheet({ template }: { template?: Partial<ExperimentInput> }) {
  const t = useTranslate();
  const today = useToday();
  const form = useValidatedForm(experimentInputSchema, {
    change: '',
    hypothesis: '',
    metric: 'bodyBattery',
    start: today,
    days: 14,
    ...template,
  });
  const { metric, start, days } = form.values;
  const hasShortBaseline = useQuery(isBaselineTooShort, metric, start, days);
  const submitExperiment = useSubmitSheet(form, startExperiment);
  return (
    <Sheet
      title={t('experiments.new')}
      titleColor="teal"
      hasUnsavedChanges={form.isDirty}
      footer={
        <BusyButton variant="teal" label={t('experiments.start')} onPress={submitExperiment} />
      }
    >
      <TextField
        label={t('experiments.change')}
        returnKeyType="done"
        {...form.bindField('change')}
      />
      <TextField
        label={t('experiments.hypothesis')}
        returnKeyType="done"
        {...form.bindField('hypothesis')}
      />
      <SegmentedField
        label={t('experiments.metric')}
        tone="teal"
        choices={EXPERIMENT_METRICS.map((value) => ({ value, label: t(`metrics.${value}`) }))}
        {...form.bindField('metric')}
      />
      <Row align="flex-start">
        <DateField fill label={t('block.start')} {...form.bindField('start')} />
        <NumberField fill label={t('experiments.days')} suffix="7–28" {...form.bindField('days')} />
      </Row>
      {hasShortBaseline && (
        <Notice
          category={CATEGORIES.warning}
          title={t('experiments.shortBaseline')}
          message={t('experiments.shortBaselineHint', { dayCount: MIN_PERIOD_VALUE_COUNT })}
        />
      )}
    </Sheet>
  );
}
