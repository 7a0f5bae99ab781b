import { Button } from '@Components/Button';
import { ListCard } from '@Components/Card';
import { ProgressRing } from '@Components/Charts/ProgressRing';
import { Introduction } from '@Components/EmptyState';
import { ListRow } from '@Components/ListRow';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import { joinDetails } from '@Locales/joinDetails';
import { useNavigation } from '@react-navigation/native';
import { type ExperimentView, listExperimentViews } from '@UseCases/Experiments/readExperiments';

import { describeExperimentProgress } from './describeProgress';
import { ExperimentSheet } from './ExperimentSheet';

const TEMPLATES = [
  { name: 'earlyCoffee', metric: 'sleepMin', category: CATEGORIES.caffeine },
  { name: 'earlyNight', metric: 'bodyBattery', category: CATEGORIES.shutdown },
  { name: 'phoneAway', metric: 'focusMin', category: CATEGORIES.focus },
] as const;

function ExperimentRow({ view }: { view: ExperimentView }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { id, change, metric, status, days } = view.experiment;
  const ring = (
    <ProgressRing progress={view.dayNumber / days} size={28} strokeWidth={4} tone="teal" />
  );
  return (
    <ListRow
      category={CATEGORIES[metric]}
      title={change}
      subtitle={joinDetails([
        t(`metrics.${metric}`),
        describeExperimentProgress(t, formatter, view),
      ])}
      badge={status === 'running' && ring}
      onPress={() => navigation.navigate('Experiment', { experimentId: id })}
    />
  );
}

export function ExperimentsScreen() {
  const t = useTranslate();
  const openSheet = useOpenSheet();
  const views = useQuery(listExperimentViews);
  return (
    <Screen
      title={t('experiments.title')}
      footer={
        <Button
          variant="teal"
          icon="add"
          label={t('experiments.new')}
          onPress={() => openSheet(<ExperimentSheet />)}
        />
      }
    >
      {views.length === 0 ? (
        <Introduction
          category={CATEGORIES.experiments}
          title={t('experiments.emptyTitle')}
          message={t('experiments.emptyMessage')}
        />
      ) : (
        <ListCard>
          {views.map((view) => (
            <ExperimentRow key={view.experiment.id} view={view} />
          ))}
        </ListCard>
      )}
      <SectionHeader title={t('experiments.ideas')} />
      <ListCard>
        {TEMPLATES.map(({ name, metric, category }) => {
          const template = {
            metric,
            change: t(`experiments.templates.${name}.change`),
            hypothesis: t(`experiments.templates.${name}.hypothesis`),
          };
          return (
            <ListRow
              key={name}
              category={category}
              title={template.change}
              subtitle={template.hypothesis}
              onPress={() => openSheet(<ExperimentSheet template={template} />)}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}
