import { ImportError } from '@UseCases/Data/ImportError';
import { isDiskFullError } from '@UseCases/Data/isDiskFullError';
import { HabitLimitError } from '@UseCases/Habits/habitAccess';
import { StaleEditError } from '@UseCases/Plan/planEdit';
import { PlacementError } from '@UseCases/Plan/writeBlocks';
import type { TFunction } from 'i18next';

import { describeObstacle } from './blockText';

/** Returns what to tell the user about a failed action. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof PlacementError) return describeObstacle(t, error.obstacle);
  if (error instanceof StaleEditError) return t('errors.staleEdit');
  if (error instanceof HabitLimitError) return t('habits.readOnly');
  if (error instanceof ImportError) {
    const { problem } = error;
    return problem.code === 'invalidRecord'
      ? t('data.problems.invalidRecord', { ...problem, table: t(`data.tables.${problem.table}`) })
      : t(`data.problems.${problem.code}`);
  }
  return t(isDiskFullError(error) ? 'errors.diskFull' : 'errors.failed');
}
