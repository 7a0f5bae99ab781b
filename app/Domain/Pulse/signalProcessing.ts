import { SECOND_MS } from '@Domain/Time/units';
import { clamp } from 'es-toolkit';
import { CalcCascades, IirFilter } from 'fili';
import { quantile, sampleSkewness } from 'simple-statistics';

import { getDurationMs } from './frameSeries';
import type { PulseFrame } from './pulseFrame';

const SAMPLE_RATE_HZ = 50;
export const SAMPLE_INTERVAL_MS = SECOND_MS / SAMPLE_RATE_HZ;

const HIGH_PASS_HZ = 0.5;
const OUTLIER_QUANTILE = 0.75;
const OUTLIER_FACTOR = 4;
const AMPLITUDE_WINDOW_RADIUS = SAMPLE_RATE_HZ;

/** Interpolates at least two frames linearly at `SAMPLE_RATE_HZ`. */
export function resampleFrames(
  frames: PulseFrame[],
  getValue: (frame: PulseFrame) => number,
): number[] {
  const length = Math.floor(getDurationMs(frames) / SAMPLE_INTERVAL_MS);
  let nextIndex = 1;
  return Array.from({ length }, (_, sampleIndex) => {
    const timestampMs = frames[0].timestampMs + sampleIndex * SAMPLE_INTERVAL_MS;
    while (frames[nextIndex].timestampMs < timestampMs) nextIndex += 1;
    const previous = frames[nextIndex - 1];
    const next = frames[nextIndex];
    const ratio = (timestampMs - previous.timestampMs) / (next.timestampMs - previous.timestampMs);
    return getValue(previous) + ratio * (getValue(next) - getValue(previous));
  });
}

/** Differentiation removes drift and turns an exposure step into an outlier that can be clipped. */
export function calculateSlopes(samples: number[]): number[] {
  return samples.slice(1).map((sample, index) => sample - samples[index]);
}

export function clipOutliers(samples: number[]): number[] {
  const limit = OUTLIER_FACTOR * quantile(samples.map(Math.abs), OUTLIER_QUANTILE);
  return samples.map((sample) => clamp(sample, -limit, limit));
}

export function applyBandPass(samples: number[], lowPassHz: number): number[] {
  const cascades = new CalcCascades();
  const parameters = { order: 1, characteristic: 'butterworth', Fs: SAMPLE_RATE_HZ } as const;
  return new IirFilter([
    ...cascades.highpass({ ...parameters, Fc: HIGH_PASS_HZ }),
    ...cascades.lowpass({ ...parameters, Fc: lowPassHz }),
  ]).filtfilt(samples);
}

/** Divides by the moving RMS, so that a few seconds of motion cannot dominate the spectrum. */
export function normalizeAmplitude(samples: number[]): number[] {
  const cumulativeEnergy = [0];
  samples.forEach((sample, index) => cumulativeEnergy.push(cumulativeEnergy[index] + sample ** 2));
  return samples.map((sample, index) => {
    const start = Math.max(0, index - AMPLITUDE_WINDOW_RADIUS);
    const end = Math.min(samples.length, index + AMPLITUDE_WINDOW_RADIUS);
    const rms = Math.sqrt((cumulativeEnergy[end] - cumulativeEnergy[start]) / (end - start));
    return rms > 0 ? sample / rms : 0;
  });
}

/** Makes the steep systolic edge positive. A camera's colour correction can invert a channel. */
export function normalizePolarity(slopes: number[]): number[] {
  return sampleSkewness(slopes) < 0 ? slopes.map((slope) => -slope) : slopes;
}
