import { settingsRepository } from '@Database/Repositories/settingsRepository';
import { type Settings, settingsSchema } from '@Domain/Settings/settings';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getUpcomingRange } from '@UseCases/Day/currentDay';
import { recalculateScores } from '@UseCases/Scores/recalculateScores';
import { isSubset } from 'es-toolkit';

import { readSettings } from './readSettings';

const APPEARANCE_KEYS: (keyof Settings)[] = ['theme', 'locale'];

export function updateSettings(context: AppContext, changes: Partial<Settings>): void {
  const settings = settingsSchema.parse({ ...readSettings(context), ...changes });
  commitChanges(context, () => {
    settingsRepository.save(context.database, settings);
    if (!isSubset(Object.keys(changes), APPEARANCE_KEYS))
      recalculateScores(context, getUpcomingRange(context));
  });
}
