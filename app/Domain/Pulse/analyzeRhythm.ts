import { MINUTE_MS, SECOND_MS } from '@Domain/Time/units';
import { compact, maxBy, meanBy, medianBy, sumBy, windowed } from 'es-toolkit';
import { standardDeviation } from 'simple-statistics';

import { type Beat, detectBeats } from './beats';
import { estimatePeriodMs } from './estimatePeriod';
import { getDurationMs } from './frameSeries';
import type { PulseFrame } from './pulseFrame';
import {
  applyBandPass,
  calculateSlopes,
  clipOutliers,
  normalizeAmplitude,
  normalizePolarity,
  resampleFrames,
} from './signalProcessing';

const CHANNELS = ['red', 'green', 'blue'] as const;
type Channel = (typeof CHANNELS)[number];

const MIN_DURATION_MS = 5000;
/** In levels per sample. Below this a channel is flat, and rounding steps could pass as beats. */
const MIN_SLOPE_DEVIATION = 0.003;
const MAX_LOW_PASS_HZ = 6;
const PASSED_HARMONIC_COUNT = 4;
const MIN_INTERVAL_COUNT = 2;
const MAX_INTERVAL_DEVIATION = 0.35;
const MIN_SHAPE_CORRELATION = 0.6;
/** Allows for the incomplete beats at both ends of a recording. */
const EDGE_ALLOWANCE_MS = 2500;

interface Rhythm {
  bpm: number;
  /** The share of time (0–1) in regular beat intervals, weighted by shape and steadiness. */
  score: number;
}

interface BeatInterval {
  durationMs: number;
  /** The lower of the two beats' values. */
  shapeCorrelation: number;
}

function extractPulseSignal(slopes: number[], lowPassHz: number): number[] {
  return normalizeAmplitude(applyBandPass(slopes, lowPassHz));
}

/** Returns the intervals between well-formed beats whose duration is near the median. */
function listRegularIntervals(beats: Beat[]): BeatInterval[] {
  const intervals = windowed(beats, 2)
    .map(([previous, next]) => ({
      durationMs: next.timeMs - previous.timeMs,
      shapeCorrelation: Math.min(previous.shapeCorrelation, next.shapeCorrelation),
    }))
    .filter(({ shapeCorrelation }) => shapeCorrelation >= MIN_SHAPE_CORRELATION);
  const medianMs = medianBy(intervals, ({ durationMs }) => durationMs);
  return intervals.filter(
    ({ durationMs }) => Math.abs(durationMs - medianMs) <= MAX_INTERVAL_DEVIATION * medianMs,
  );
}

/** Returns 1 for equal intervals. Successive heartbeats differ far less than noise peaks do. */
function calculateSteadiness(intervals: BeatInterval[]): number {
  return medianBy(windowed(intervals, 2), (pair) => {
    const durationsMs = pair.map(({ durationMs }) => durationMs);
    return Math.min(...durationsMs) / Math.max(...durationsMs);
  });
}

function analyzeChannel(frames: PulseFrame[], channel: Channel): Rhythm | null {
  const samples = resampleFrames(frames, (frame) => frame[channel]);
  const slopes = clipOutliers(calculateSlopes(samples));
  if (standardDeviation(slopes) < MIN_SLOPE_DEVIATION) return null;
  const periodMs = estimatePeriodMs(extractPulseSignal(slopes, MAX_LOW_PASS_HZ));
  // A slow pulse needs less bandwidth, so the second pass removes more noise.
  const lowPassHz = Math.min(MAX_LOW_PASS_HZ, (PASSED_HARMONIC_COUNT * SECOND_MS) / periodMs);
  const signal = normalizePolarity(extractPulseSignal(slopes, lowPassHz));
  const intervals = listRegularIntervals(detectBeats(signal, periodMs));
  if (intervals.length < MIN_INTERVAL_COUNT) return null;
  const regularMs = sumBy(intervals, ({ durationMs }) => durationMs);
  const regularShare = Math.min(1, regularMs / (getDurationMs(frames) - EDGE_ALLOWANCE_MS));
  const meanCorrelation = meanBy(intervals, ({ shapeCorrelation }) => shapeCorrelation);
  return {
    bpm: (MINUTE_MS * intervals.length) / regularMs,
    score: regularShare * meanCorrelation * calculateSteadiness(intervals),
  };
}

/** Returns the rhythm of the clearest colour channel. Any one can be saturated or stay at zero. */
export function analyzeRhythm(frames: PulseFrame[]): Rhythm | null {
  if (getDurationMs(frames) < MIN_DURATION_MS) return null;
  const rhythms = compact(CHANNELS.map((channel) => analyzeChannel(frames, channel)));
  return maxBy(rhythms, ({ score }) => score) ?? null;
}
