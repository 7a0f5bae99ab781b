import type { LocalDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';

import { listUnplacedTasks, readTimeline } from './readTimeline';

/** Returns what remains unresolved after a rebuild of `date` that changed no block. */
export function explainUnchangedPlan(context: AppContext, date: LocalDate) {
  const { collidingIds, summary } = readTimeline(context, date);
  if (collidingIds.length > 0) return 'stillColliding';
  if (summary !== null && summary.missedBlockIds.length > 0) return 'stillMissed';
  return listUnplacedTasks(context, date).length > 0 ? 'stillUnplaced' : 'unchanged';
}
