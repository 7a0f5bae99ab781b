import {
  advanceMeasurement,
  INITIAL_MEASUREMENT,
  type Measurement,
} from '@Domain/Pulse/measurement';

import { generatePulseFrames, type PulseFrameOptions } from '../../fakes/generatePulseFrames';

type Segment = PulseFrameOptions & { durationMs: number };

/** Returns the measurement after the frames of consecutive `segments`. */
export function simulateMeasurement(...segments: Segment[]): Measurement {
  let measurement = INITIAL_MEASUREMENT;
  let segmentStartMs = 0;
  for (const segment of segments) {
    for (const frame of generatePulseFrames(segment)) {
      const timestampMs = segmentStartMs + frame.timestampMs;
      measurement = advanceMeasurement(measurement, { ...frame, timestampMs });
    }
    segmentStartMs += segment.durationMs;
  }
  return measurement;
}
