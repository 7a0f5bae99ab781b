import { MIN_SCORE_BY_QUALITY } from './estimatePulse';
import { getBrightness, getDurationMs, takeRecentFrames } from './frameSeries';
import { type Measurement, MEASUREMENT_DURATION_MS } from './measurement';
import type { PulseFrame } from './pulseFrame';
import { applyBandPass, calculateSlopes, clipOutliers, resampleFrames } from './signalProcessing';

const MIN_WAVEFORM_DURATION_MS = 500;
const WAVEFORM_DURATION_MS = 5000;
const WAVEFORM_LOW_PASS_HZ = 4;

interface LiveFeedback {
  /** From 0 to 1. */
  progress: number;
  /** Up to 250 evenly spaced samples of the last 5 seconds, from −1 to 1. Beats are positive. */
  waveform: number[];
  isSignalWeak: boolean;
}

function createWaveform(frames: PulseFrame[]): number[] {
  const recentFrames = takeRecentFrames(frames, WAVEFORM_DURATION_MS);
  if (getDurationMs(recentFrames) < MIN_WAVEFORM_DURATION_MS) return [];
  // Blood absorbs light, so brightness falls with each beat.
  const absorption = resampleFrames(recentFrames, (frame) => -getBrightness(frame));
  const samples = applyBandPass(clipOutliers(calculateSlopes(absorption)), WAVEFORM_LOW_PASS_HZ);
  const amplitude = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (amplitude > 0 ? sample / amplitude : 0));
}

export function getLiveFeedback({ phase, frames, detection }: Measurement): LiveFeedback {
  const { signalScore } = detection;
  return {
    progress: Math.min(1, getDurationMs(frames) / MEASUREMENT_DURATION_MS),
    waveform: createWaveform(frames),
    isSignalWeak:
      phase === 'measuring' && signalScore !== null && signalScore < MIN_SCORE_BY_QUALITY.fair,
  };
}
