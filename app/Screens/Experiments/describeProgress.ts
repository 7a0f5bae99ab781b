import type { Formatter } from '@Locales/createFormatter';
import type { ExperimentView } from '@UseCases/Experiments/readExperiments';
import type { TFunction } from 'i18next';

export function describeExperimentProgress(
  t: TFunction,
  { formatDate }: Formatter,
  { experiment, dayNumber }: ExperimentView,
): string {
  if (experiment.status !== 'running') return t(`experiments.statuses.${experiment.status}`);
  return dayNumber < 1
    ? t('experiments.startsOn', { date: formatDate(experiment.start) })
    : t('experiments.dayOf', {
        dayNumber: Math.min(dayNumber, experiment.days),
        dayCount: experiment.days,
      });
}
