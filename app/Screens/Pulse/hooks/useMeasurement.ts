import { getLiveFeedback } from '@Domain/Pulse/liveFeedback';
import { advanceMeasurement, INITIAL_MEASUREMENT } from '@Domain/Pulse/measurement';
import type { PulseFrame } from '@Domain/Pulse/pulseFrame';
import { useRef, useState } from 'react';

const FEEDBACK_INTERVAL_MS = 100;

/** Feeds camera frames to the measurement, and renders its feedback ten times a second. */
export function useMeasurement(onComplete: (frames: PulseFrame[]) => void) {
  const measurement = useRef(INITIAL_MEASUREMENT);
  const lastFeedbackMs = useRef(-Infinity);
  const [feedback, setFeedback] = useState(() => ({
    phase: INITIAL_MEASUREMENT.phase,
    ...getLiveFeedback(INITIAL_MEASUREMENT),
  }));

  function addFrame(frame: PulseFrame) {
    if (measurement.current.phase === 'complete') return;
    const next = advanceMeasurement(measurement.current, frame);
    measurement.current = next;
    if (next.phase === 'complete') return onComplete(next.frames);
    if (Math.abs(frame.timestampMs - lastFeedbackMs.current) < FEEDBACK_INTERVAL_MS) return;
    lastFeedbackMs.current = frame.timestampMs;
    setFeedback({ phase: next.phase, ...getLiveFeedback(next) });
  }

  return { ...feedback, addFrame };
}
