import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { experimentRepository } from '@Database/Repositories/experimentRepository';
import { comparePeriods } from '@Domain/Insights/comparePeriods';
import { type Experiment, getComparisonRange } from '@Domain/Insights/experiment';
import { createScoreSeries, type DailyValue } from '@Domain/Insights/series';
import { countDaysBetween, listDates } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { readBodySeries } from '@UseCases/Insights/readSeries';

export interface ExperimentView {
  experiment: Experiment;
  /** 1 on the start date, and below 1 before it. */
  dayNumber: number;
}

/** Lists the experiments, latest start first. */
export function listExperimentViews(context: AppContext): ExperimentView[] {
  const today = getToday(context);
  return experimentRepository
    .listAll(context.database)
    .reverse()
    .map((experiment) => ({
      experiment,
      dayNumber: countDaysBetween(experiment.start, today) + 1,
    }));
}

export function findRunningExperiment(context: AppContext): ExperimentView | null {
  return (
    listExperimentViews(context).find(
      ({ experiment, dayNumber }) => experiment.status === 'running' && dayNumber >= 1,
    ) ?? null
  );
}

function readMetricSeries(context: AppContext, experiment: Experiment): DailyValue[] {
  const range = getComparisonRange(experiment);
  if (experiment.metric === 'sleepMin') return readBodySeries(context, range).sleepMin;
  const today = getToday(context);
  const scores = dailyScoreRepository
    .listInRange(context.database, range)
    .filter(({ date }) => date <= today);
  return createScoreSeries(listDates(range), scores, experiment.metric);
}

/** Returns null for a deleted experiment. */
export function readExperimentResult(context: AppContext, experimentId: string) {
  const view = listExperimentViews(context).find(
    ({ experiment }) => experiment.id === experimentId,
  );
  if (view === undefined) return null;
  const series = readMetricSeries(context, view.experiment);
  const { days } = view.experiment;
  return { ...view, series, comparison: comparePeriods(series.slice(0, days), series.slice(days)) };
}
