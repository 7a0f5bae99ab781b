import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { experimentRepository } from '@Database/Repositories/experimentRepository';
import { comparePeriods, MIN_PERIOD_VALUE_COUNT } from '@Domain/Insights/comparePeriods';
import {
  type Comparison,
  comparisonSchema,
  type Experiment,
  getComparisonRange,
} from '@Domain/Insights/experiment';
import { createScoreSeries, type DailyValue } from '@Domain/Insights/series';
import { countDaysBetween, listDates, type LocalDate } from '@Domain/Time/localDate';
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

function isRunning({ experiment, dayNumber }: ExperimentView): boolean {
  return experiment.status === 'running' && dayNumber >= 1;
}

export function findRunningExperiment(context: AppContext): ExperimentView | null {
  return listExperimentViews(context).find(isRunning) ?? null;
}

export function isSleepExperimentRunning(context: AppContext): boolean {
  return listExperimentViews(context).some(
    (view) => isRunning(view) && view.experiment.metric === 'sleepMin',
  );
}

function readMetricSeries(context: AppContext, comparison: Comparison): DailyValue[] {
  const range = getComparisonRange(comparison);
  if (comparison.metric === 'sleepMin') return readBodySeries(context, range).sleepMin;
  const today = getToday(context);
  const scores = dailyScoreRepository
    .listInRange(context.database, range)
    .filter(({ date }) => date <= today);
  return createScoreSeries(listDates(range), scores, comparison.metric);
}

/**
 * Whether the baseline stays too short for a verdict even if every day from today gets a value.
 * Returns false for invalid arguments, which the form reports at their fields.
 */
export function isBaselineTooShort(
  context: AppContext,
  metric: Comparison['metric'],
  start: LocalDate,
  days: number,
): boolean {
  const { data: comparison } = comparisonSchema.safeParse({ metric, start, days });
  if (comparison === undefined) return false;
  const today = getToday(context);
  const usableDays = readMetricSeries(context, comparison)
    .slice(0, days)
    .filter(({ date, value }) => value !== null || date >= today);
  return usableDays.length < MIN_PERIOD_VALUE_COUNT;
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
