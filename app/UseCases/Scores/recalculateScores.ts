import { dailyScoreRepository } from '@Database/Repositories/dailyScoreRepository';
import { calculateDailyScore } from '@Domain/Scores/dailyScore';
import { type DateRange, getEnclosingRange, type LocalDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';

import { listDayRecords } from './readDayRecords';

/** Rewrites DailyScore from the records. Call it in the transaction that changed them. */
export function recalculateScores(context: AppContext, range: DateRange): void {
  for (const day of listDayRecords(context, range)) {
    const score = calculateDailyScore(day);
    if (score) dailyScoreRepository.save(context.database, score);
    else dailyScoreRepository.deleteByDate(context.database, day.frame.date);
  }
}

export function recalculateScoresOf(context: AppContext, records: { date: LocalDate }[]): void {
  if (records.length > 0)
    recalculateScores(context, getEnclosingRange(records.map(({ date }) => date)));
}
