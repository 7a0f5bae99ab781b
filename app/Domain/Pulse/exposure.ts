import { getBrightness, getDurationMs, takeRecentFrames } from './frameSeries';
import type { PulseFrame } from './pulseFrame';

const SETTLING_WINDOW_MS = 500;
const SETTLING_TIMEOUT_MS = 3000;
/** Above the variation that the pulse itself causes. */
const MAX_SETTLED_BRIGHTNESS_RATIO = 1.05;

/** Returns whether brightness has settled or timed out. `frames` start when the lens is covered. */
export function isExposureLockDue(frames: PulseFrame[]): boolean {
  const durationMs = getDurationMs(frames);
  if (durationMs < SETTLING_WINDOW_MS) return false;
  if (durationMs >= SETTLING_TIMEOUT_MS) return true;
  const levels = takeRecentFrames(frames, SETTLING_WINDOW_MS).map(getBrightness);
  return Math.max(...levels) <= MAX_SETTLED_BRIGHTNESS_RATIO * Math.min(...levels);
}
