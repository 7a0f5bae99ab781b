import type { LocalDate } from '@Domain/Time/localDate';
import { toTimestamp } from '@Domain/Time/timeZone';
import { MINUTE_MS } from '@Domain/Time/units';

import type { FocusSession } from './focusSession';

/** A session in progress. It holds timestamps, not a timer, so it survives a restart. */
export interface ActiveSession {
  id: string;
  blockId: string | null;
  date: LocalDate;
  plannedMin: number;
  startMs: number;
  isPaused: boolean;
  checkpointMs: number;
  /** The unpaused time up to `checkpointMs`. */
  elapsedMs: number;
}

function getElapsedMs(session: ActiveSession, nowMs: number): number {
  const sinceCheckpointMs = session.isPaused ? 0 : Math.max(0, nowMs - session.checkpointMs);
  return Math.min(session.plannedMin * MINUTE_MS, session.elapsedMs + sinceCheckpointMs);
}

export function getRemainingMs(session: ActiveSession, nowMs: number): number {
  return session.plannedMin * MINUTE_MS - getElapsedMs(session, nowMs);
}

/** Returns when the session ends if it runs on from its checkpoint without a pause. */
export function getPlannedEndMs(session: ActiveSession): number {
  return session.checkpointMs + getRemainingMs(session, session.checkpointMs);
}

/** Banks the elapsed time, so that a clock set back afterwards cannot take it away. */
export function advanceCheckpoint(session: ActiveSession, nowMs: number): ActiveSession {
  return { ...session, checkpointMs: nowMs, elapsedMs: getElapsedMs(session, nowMs) };
}

/** A session that has run out is completed at its planned end. Any other is abandoned at `nowMs`. */
export function toFocusSession(session: ActiveSession, nowMs: number): FocusSession {
  const isCompleted = getRemainingMs(session, nowMs) === 0;
  const elapsedMs = getElapsedMs(session, nowMs);
  const endMs = isCompleted ? getPlannedEndMs(session) : nowMs;
  return {
    id: session.id,
    blockId: session.blockId,
    date: session.date,
    start: toTimestamp(Math.min(session.startMs, endMs - elapsedMs)),
    end: toTimestamp(endMs),
    plannedMin: session.plannedMin,
    actualMin: Math.floor(elapsedMs / MINUTE_MS),
    status: isCompleted ? 'completed' : 'abandoned',
  };
}
