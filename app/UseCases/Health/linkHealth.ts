import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import { settingsRepository } from '@Database/Repositories/settingsRepository';
import { ALL_DATES } from '@Domain/Time/localDate';
import { flagsSlice } from '@Store/flagsSlice';
import { type AppContext, commitChanges } from '@UseCases/context';
import { recalculateScoresOf } from '@UseCases/Scores/recalculateScores';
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
  commitChanges(context, () => {
    settingsRepository.save(database, { ...readSettings(context), healthLinked: false });
    const deletedRows = shouldDeleteData
      ? healthDailyRepository.listInRange(database, ALL_DATES)
      : [];
    deletedRows.forEach(({ date }) => healthDailyRepository.deleteByDate(database, date));
    recalculateScoresOf(context, deletedRows);
  });
  cancelHealthSync(context);
  context.store.dispatch(flagsSlice.actions.setFlags({ lastHealthSyncMs: null }));
}
