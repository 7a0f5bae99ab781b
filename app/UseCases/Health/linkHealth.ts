import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import { settingsRepository } from '@Database/Repositories/settingsRepository';
import { flagsSlice } from '@Store/flagsSlice';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { commitHistoryChange } from '@UseCases/Scores/staleScores';
import { readSettings } from '@UseCases/Settings/readSettings';
import { updateSettings } from '@UseCases/Settings/updateSettings';

import { readHealthLinkStatus } from './readHealth';
import { cancelHealthSync, syncHealth } from './syncHealth';

/** Resolves after the system prompt. The first sync continues in the background. */
export async function linkHealth(context: AppContext): Promise<void> {
  await context.health.requestAccess();
  updateSettings(context, { healthLinked: true });
  void syncHealth(context);
}

/** Asks first, because a link that came with imported settings has had no prompt on this phone. */
export async function reviewHealthAccess(context: AppContext): Promise<void> {
  await context.health.requestAccess();
  await syncHealth(context);
  if (readHealthLinkStatus(context) !== 'linked') await context.health.openAccessSettings();
}

export function unlinkHealth(
  context: AppContext,
  { shouldDeleteData }: { shouldDeleteData: boolean },
): void {
  const { database } = context;
  const saveUnlinked = () =>
    settingsRepository.save(database, { ...readSettings(context), healthLinked: false });
  if (shouldDeleteData) {
    const firstDate = dailyScoreRepository.findFirstDate(database) ?? getToday(context);
    commitHistoryChange(context, firstDate, () => {
      saveUnlinked();
      healthDailyRepository.deleteAll(database);
    });
  } else commitChanges(context, saveUnlinked);
  cancelHealthSync(context);
  context.store.dispatch(flagsSlice.actions.setFlags({ lastHealthSyncMs: null }));
}
