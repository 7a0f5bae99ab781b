import { moodLogRepository } from '@Database/Repositories/moodLogRepository';
import { type MoodInput, moodInputSchema, type MoodLog } from '@Domain/CheckIn/moodLog';
import { type AppContext, commitChanges } from '@UseCases/context';
import { createLogFields } from '@UseCases/Day/currentDay';

export function logMood(context: AppContext, input: MoodInput): MoodLog {
  const log = { ...createLogFields(context), ...moodInputSchema.parse(input) };
  commitChanges(context, () => moodLogRepository.save(context.database, log));
  return log;
}

export function deleteMoodLog(context: AppContext, { id }: MoodLog): void {
  commitChanges(context, () => moodLogRepository.deleteById(context.database, id));
}
