import { focusSessionRepository } from '@Database/Repositories/focusSessionRepository';
import {
  type ActiveSession,
  advanceCheckpoint,
  getRemainingMs,
  toFocusSession,
} from '@Domain/Focus/activeSession';
import { focusSessionSchema } from '@Domain/Focus/focusSession';
import { HOUR_MS } from '@Domain/Time/units';
import { focusSlice } from '@Store/focusSlice';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { recalculateScoresOf } from '@UseCases/Scores/recalculateScores';

/** A longer pause ends the session once its day is over. */
const MAX_PAUSE_MS = 3 * HOUR_MS;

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

function recordSession(context: AppContext, activeSession: ActiveSession, endMs: number): void {
  const session = toFocusSession(activeSession, endMs);
  commitChanges(context, () => {
    focusSessionRepository.save(context.database, session);
    recalculateScoresOf(context, [session]);
  });
  context.store.dispatch(focusSlice.actions.showSummary(session));
}

/** Records the session: as completed if its time has run out, otherwise as abandoned. */
export function endFocusSession(context: AppContext): void {
  const session = getActiveSession(context);
  if (session !== null) recordSession(context, session, context.clock.getNowMs());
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

/**
 * Completes a running session that has run out, or else banks its elapsed time. A session of an
 * earlier date that has been paused for `MAX_PAUSE_MS` is abandoned at the start of the pause.
 */
export function settleFocusSession(context: AppContext): void {
  const session = getActiveSession(context);
  if (session === null) return;
  if (!session.isPaused) return setFocusPaused(context, false);
  const pausedMs = context.clock.getNowMs() - session.checkpointMs;
  if (pausedMs >= MAX_PAUSE_MS && session.date < getToday(context))
    recordSession(context, session, session.checkpointMs);
}
