import { MOTION_MS } from '@Constants/layout';

/** Covers the rendering of a tap's result and the animation that follows it. */
const SETTLE_MS = 2 * MOTION_MS;

/**
 * Runs `task` in an idle period once the current animations have ended. Returns a function that
 * cancels it.
 */
export function scheduleIdleTask(task: () => void): () => void {
  let idleHandle: number | undefined;
  const timeout = setTimeout(() => {
    idleHandle = requestIdleCallback(task);
  }, SETTLE_MS);
  return () => {
    clearTimeout(timeout);
    if (idleHandle !== undefined) cancelIdleCallback(idleHandle);
  };
}
