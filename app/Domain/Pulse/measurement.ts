import { SECOND_MS } from '@Domain/Time/units';

import {
  advanceFingerDetection,
  type FingerDetection,
  INITIAL_FINGER_DETECTION,
} from './fingerDetection';
import { getDurationMs, isValidFrame } from './frameSeries';
import type { PulseFrame } from './pulseFrame';

export const MEASUREMENT_DURATION_MS = 30 * SECOND_MS;
/** A larger jump between timestamps means that the camera stalled or restarted. */
const MAX_FRAME_GAP_MS = 2 * SECOND_MS;

export interface Measurement {
  phase: 'waitingForFinger' | 'measuring' | 'fingerLifted' | 'complete';
  /** The frames since the finger was placed. Empty while no finger is on the lens. */
  frames: PulseFrame[];
  detection: FingerDetection;
}

export const INITIAL_MEASUREMENT: Measurement = {
  phase: 'waitingForFinger',
  frames: [],
  detection: INITIAL_FINGER_DETECTION,
};

/** Returns `measurement` itself when it is complete or `frame` is invalid. */
export function advanceMeasurement(measurement: Measurement, frame: PulseFrame): Measurement {
  if (measurement.phase === 'complete') return measurement;

  const previousFrame = measurement.detection.recentFrames.at(-1);
  if (previousFrame && Math.abs(frame.timestampMs - previousFrame.timestampMs) > MAX_FRAME_GAP_MS) {
    return INITIAL_MEASUREMENT;
  }
  if (!isValidFrame(frame, previousFrame)) return measurement;

  const detection = advanceFingerDetection(measurement.detection, frame);
  if (detection.evidence === null) {
    const phase = measurement.phase === 'measuring' ? 'fingerLifted' : measurement.phase;
    return { phase, frames: [], detection };
  }
  const frames = [...measurement.frames, frame];
  const phase = getDurationMs(frames) >= MEASUREMENT_DURATION_MS ? 'complete' : 'measuring';
  return { phase, frames, detection };
}
