import { focusSessionRepository } from '@Database/Repositories/focusSessionRepository';
import {
  type ActiveSession,
  advanceCheckpoint,
  getRemainingMs,
  toFocusSession,
} from '@Domain/Focus/activeSession';
import { focusSessionSchema } from '@Domain/Focus/focusSession';
import { focusSlice } from '@Store/focusSlice';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { recalculateScoresOf } from '@UseCases/Scores/recalculateScores';

export function getActiveSession(context: AppContext): ActiveSession | null {
  return context.store.getState().focus.activeSession;
}

/** Does nothing while another session is in progress. */
export function startFocusSession(
  context: AppContext,
  plannedMin: number,
  blockId: string | null = null,
): void {
  if (getActiveSession(context)) return;
  const nowMs = context.clock.getNowMs();
  context.store.dispatch(
    focusSlice.actions.setActiveSession({
      id: context.generateId(),
      blockId,
      date: getToday(context),
      plannedMin: focusSessionSchema.shape.plannedMin.parse(plannedMin),
      startMs: nowMs,
      isPaused: false,
      checkpointMs: nowMs,
      elapsedMs: 0,
    }),
  );
}

/** Records the session: as completed if its time has run out, otherwise as abandoned. */
export function endFocusSession(context: AppContext): void {
  const activeSession = getActiveSession(context);
  if (activeSession === null) return;
  const session = toFocusSession(activeSession, context.clock.getNowMs());
  commitChanges(context, () => {
    focusSessionRepository.save(context.database, session);
    recalculateScoresOf(context, [session]);
  });
  context.store.dispatch(focusSlice.actions.showSummary(session));
}

export function setFocusPaused(context: AppContext, isPaused: boolean): void {
  const session = getActiveSession(context);
  if (session === null) return;
  const nowMs = context.clock.getNowMs();
  if (getRemainingMs(session, nowMs) === 0) endFocusSession(context);
  else
    context.store.dispatch(
      focusSlice.actions.setActiveSession({ ...advanceCheckpoint(session, nowMs), isPaused }),
    );
}

/** Completes a running session that has run out, or else banks its elapsed time. */
export function settleFocusSession(context: AppContext): void {
  if (getActiveSession(context)?.isPaused === false) setFocusPaused(context, false);
}
