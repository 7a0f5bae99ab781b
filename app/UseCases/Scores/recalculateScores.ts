import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { calculateDailyScore } from '@Domain/Scores/dailyScore';
import {
  type DateRange,
  getEnclosingRange,
  indexByDate,
  type LocalDate,
} from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { isEqual } from 'es-toolkit';

import { listDayRecords } from './readDayRecords';

/** Rewrites DailyScore from the records. Call it in the transaction that changed them. */
export function recalculateScores(context: AppContext, range: DateRange): void {
  const getStoredScores = indexByDate(dailyScoreRepository.listInRange(context.database, range));
  for (const day of listDayRecords(context, range)) {
    const { date } = day.frame;
    const score = calculateDailyScore(day);
    if (score === null) dailyScoreRepository.deleteByDate(context.database, date);
    else if (!isEqual([score], getStoredScores(date)))
      dailyScoreRepository.save(context.database, score);
  }
}

export function recalculateScoresOf(context: AppContext, records: { date: LocalDate }[]): void {
  if (records.length > 0)
    recalculateScores(context, getEnclosingRange(records.map(({ date }) => date)));
}
