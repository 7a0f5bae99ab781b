import { experimentRepository } from '@Database/Repositories/experimentRepository';
import {
  type Experiment,
  type ExperimentInput,
  experimentInputSchema,
  getComparisonRange,
} from '@Domain/Insights/experiment';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';

function hasPeriodEnded(context: AppContext, input: ExperimentInput): boolean {
  return getComparisonRange(input).lastDate < getToday(context);
}

export function saveExperiment(context: AppContext, experiment: Experiment): void {
  commitChanges(context, () => experimentRepository.save(context.database, experiment));
}

export function startExperiment(context: AppContext, rawInput: ExperimentInput): Experiment {
  const input = experimentInputSchema.parse(rawInput);
  const experiment: Experiment = {
    ...input,
    id: context.generateId(),
    status: hasPeriodEnded(context, input) ? 'done' : 'running',
  };
  saveExperiment(context, experiment);
  return experiment;
}

export function cancelExperiment(context: AppContext, experiment: Experiment): void {
  saveExperiment(context, { ...experiment, status: 'cancelled' });
}

export function deleteExperiment(context: AppContext, { id }: Experiment): void {
  commitChanges(context, () => experimentRepository.deleteById(context.database, id));
}

export function completeEndedExperiments(context: AppContext): void {
  const { database } = context;
  const endedExperiments = experimentRepository
    .listAll(database)
    .filter((experiment) => experiment.status === 'running' && hasPeriodEnded(context, experiment));
  if (endedExperiments.length === 0) return;
  commitChanges(context, () =>
    endedExperiments.forEach((experiment) =>
      experimentRepository.save(database, { ...experiment, status: 'done' }),
    ),
  );
}
