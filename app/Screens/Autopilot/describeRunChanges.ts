import { type AutopilotRun, hasChanges } from '@Domain/Autopilot/autopilotRun';
import { joinDetails } from '@Locales/joinDetails';
import type { TFunction } from 'i18next';

export function describeRunChanges(t: TFunction, run: AutopilotRun): string {
  if (!hasChanges(run)) return t('autopilot.noChanges');
  const changedCounts = (['addedCount', 'movedCount', 'removedCount'] as const).filter(
    (name) => run[name] > 0,
  );
  return joinDetails(
    changedCounts.map((name) => t(`autopilot.changes.${name}`, { count: run[name] })),
  );
}
