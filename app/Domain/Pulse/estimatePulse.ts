import { clamp } from 'es-toolkit';

import { analyzeRhythm } from './analyzeRhythm';
import { dropInvalidFrames, getDurationMs, takeRecentFrames } from './frameSeries';
import { classifyLensCoverage } from './lensCoverage';
import type { PulseFrame } from './pulseFrame';

const MIN_BPM = 35;
const MAX_BPM = 220;
/** A rate this close to the range is measurement error, and is clamped. */
const RANGE_TOLERANCE_BPM = 2;
/** In a shorter recording, noise can look regular by chance. */
const MIN_DURATION_MS = 15_000;
const MAX_DURATION_MS = 60_000;

export const MIN_SCORE_BY_QUALITY = { good: 0.8, fair: 0.5, poor: 0.3 };

export interface PulseEstimate {
  /** Unrounded, 35–220. Null when no pulse was found, in which case `quality` is poor. */
  bpm: number | null;
  quality: 'good' | 'fair' | 'poor';
}

const NO_PULSE: PulseEstimate = { bpm: null, quality: 'poor' };

function isMostlyUncovered(frames: PulseFrame[]): boolean {
  const uncoveredFrames = frames.filter((frame) => classifyLensCoverage(frame) === 'uncovered');
  return uncoveredFrames.length > frames.length / 2;
}

function classifyScore(score: number): PulseEstimate['quality'] {
  if (score >= MIN_SCORE_BY_QUALITY.good) return 'good';
  return score >= MIN_SCORE_BY_QUALITY.fair ? 'fair' : 'poor';
}

/** Estimates the mean heart rate over a fingertip recording, or over its last minute. */
export function estimatePulse(frames: PulseFrame[]): PulseEstimate {
  const recording = takeRecentFrames(dropInvalidFrames(frames), MAX_DURATION_MS);
  if (getDurationMs(recording) < MIN_DURATION_MS || isMostlyUncovered(recording)) return NO_PULSE;

  const rhythm = analyzeRhythm(recording);
  if (!rhythm || rhythm.score < MIN_SCORE_BY_QUALITY.poor) return NO_PULSE;

  const bpm = clamp(rhythm.bpm, MIN_BPM, MAX_BPM);
  if (Math.abs(bpm - rhythm.bpm) > RANGE_TOLERANCE_BPM) return NO_PULSE;
  return { bpm, quality: classifyScore(rhythm.score) };
}
