import { checkInRepository } from '@Database/Repositories/checkInRepository';
import { type CheckInInput, checkInInputSchema } from '@Domain/CheckIn/checkIn';
import { type AppContext, commitChanges } from '@UseCases/context';
import { createLogFields } from '@UseCases/Day/currentDay';
import { recalculateScoresOf } from '@UseCases/Scores/recalculateScores';

/** A second save on the same date edits the first. */
export function saveCheckIn(context: AppContext, input: CheckInInput): void {
  const { id, ts, date } = createLogFields(context);
  const existing = checkInRepository.findByDate(context.database, date);
  const checkIn = { id, date, createdAt: ts, ...existing, ...checkInInputSchema.parse(input) };
  commitChanges(context, () => {
    checkInRepository.save(context.database, checkIn);
    recalculateScoresOf(context, [checkIn]);
  });
}
