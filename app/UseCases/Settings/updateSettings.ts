import { settingsRepository } from '@Database/Repositories/settingsRepository';
import { type Settings, settingsSchema } from '@Domain/Settings/settings';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getUpcomingRange } from '@UseCases/Day/currentDay';
import { recalculateScores } from '@UseCases/Scores/recalculateScores';

import { readSettings } from './readSettings';

export function updateSettings(context: AppContext, changes: Partial<Settings>): void {
  const settings = settingsSchema.parse({ ...readSettings(context), ...changes });
  commitChanges(context, () => {
    settingsRepository.save(context.database, settings);
    recalculateScores(context, getUpcomingRange(context));
  });
}
