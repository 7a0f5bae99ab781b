import { Button } from '@Components/Button';
import { ProgressBar } from '@Components/Charts/ProgressBar';
import { SeriesCard } from '@Components/Charts/SeriesCard';
import { Disclaimer } from '@Components/Disclaimer';
import { Notice } from '@Components/Notice';
import { ScreenBody, ScreenFrame } from '@Components/Screen';
import { StatRow, StatTile } from '@Components/StatTile';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES, type Category } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import { MIN_PERIOD_VALUE_COUNT, type PeriodComparison } from '@Domain/Insights/comparePeriods';
import { useQuery } from '@Hooks/useQuery';
import { useRunAction } from '@Hooks/useRunAction';
import { useShowUndoToast } from '@Hooks/useShowUndoToast';
import { NO_VALUE } from '@Locales/createFormatter';
import { formatSigned } from '@Locales/formatSigned';
import { useNavigation } from '@react-navigation/native';
import type { ScreenRouteProps } from '@Routes/routeParams';
import type { AppContext } from '@UseCases/context';
import {
  cancelExperiment,
  deleteExperiment,
  saveExperiment,
} from '@UseCases/Experiments/editExperiments';
import { readExperimentResult } from '@UseCases/Experiments/readExperiments';
import { View } from 'react-native';

import { describeExperimentProgress } from './describeProgress';

const VERDICT_CATEGORIES: Record<PeriodComparison['verdict'] | 'running' | 'cancelled', Category> =
  {
    running: CATEGORIES.experiments,
    cancelled: CATEGORIES.information,
    tooLittleData: CATEGORIES.warning,
    withinVariation: { icon: 'swap-horizontal', tone: 'sky' },
    higher: { icon: 'trending-up', tone: 'green' },
    lower: { icon: 'trending-down', tone: 'orange' },
  };

/** Subtracts the averages as they are shown, so that the three figures agree. */
function getDifference({ before, during }: PeriodComparison) {
  if (before.average === null || during.average === null) return { value: null };
  const difference = Math.round(during.average) - Math.round(before.average);
  return { value: Math.abs(difference), prefix: formatSigned(difference).charAt(0) };
}

function ExperimentBody({ experimentId }: { experimentId: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showUndoToast = useShowUndoToast();
  const result = useQuery(readExperimentResult, experimentId);
  if (result === null) return null;
  const { experiment, dayNumber, series, comparison } = result;
  const { metric, status } = experiment;
  const verdict = status === 'done' ? comparison.verdict : status;
  const isRunning = status === 'running';

  function endExperiment(context: AppContext) {
    if (isRunning) cancelExperiment(context, experiment);
    else deleteExperiment(context, experiment);
    showUndoToast({ message: t(isRunning ? 'experiments.cancelled' : 'experiments.deleted') }, () =>
      saveExperiment(context, experiment),
    );
    navigation.goBack();
  }

  return (
    <ScreenBody>
      <View>
        <Caption>{describeExperimentProgress(t, formatter, result)}</Caption>
        <Text preset="title">{experiment.change}</Text>
        <Text color="secondary">{experiment.hypothesis}</Text>
      </View>
      {isRunning && <ProgressBar progress={dayNumber / experiment.days} tone="teal" />}
      <Notice
        category={VERDICT_CATEGORIES[verdict]}
        title={t(`experiments.verdicts.${verdict}.title`)}
        message={t(`experiments.verdicts.${verdict}.message`, { dayCount: MIN_PERIOD_VALUE_COUNT })}
      />
      {status !== 'cancelled' && (
        <>
          <StatRow>
            {(['before', 'during'] as const).map((period) => {
              const { average, dayCount } = comparison[period];
              return (
                <StatTile
                  key={period}
                  label={t(`experiments.${period}`)}
                  value={average === null ? NO_VALUE : formatter.formatMetric(metric, average)}
                  note={t('experiments.daysWithData', { count: dayCount })}
                  color={period === 'during' ? CATEGORIES[metric].tone : 'text'}
                />
              );
            })}
          </StatRow>
          <SeriesCard
            metric={metric}
            series={series}
            headline={{ label: t('experiments.difference'), ...getDifference(comparison) }}
            firstEmphasizedIndex={experiment.days}
            referenceValue={comparison.before.average}
            note={comparison.before.average === null ? undefined : t('experiments.chartNote')}
          />
          <Disclaimer />
        </>
      )}
      <Button
        variant="danger"
        label={t(isRunning ? 'experiments.cancel' : 'common.delete')}
        onPress={() => runAction(endExperiment)}
      />
    </ScreenBody>
  );
}

export function ExperimentScreen({ route }: ScreenRouteProps<'Experiment'>) {
  const t = useTranslate();
  return (
    <ScreenFrame title={t('experiments.one')}>
      <ExperimentBody experimentId={route.params.experimentId} />
    </ScreenFrame>
  );
}
