import { range } from 'es-toolkit';
import { median, sampleCorrelation } from 'simple-statistics';

import { SAMPLE_INTERVAL_MS } from './signalProcessing';

/** In units of the signal's moving RMS. */
const MIN_PEAK_HEIGHT = 0.7;
const MIN_SPACING_PERIODS = 0.55;
/** Over a shorter span, any two peaks of band-passed noise look alike. */
const MIN_SHAPE_DURATION_MS = 900;

export interface Beat {
  timeMs: number;
  /** Correlation (−1 to 1) with the median shape of all beats. */
  shapeCorrelation: number;
}

/** Returns local maxima in time order. Of two within `minSpacing` samples, the higher is kept. */
function findPeakIndices(samples: number[], minSpacing: number): number[] {
  const maxima = range(1, samples.length - 1)
    .filter(
      (index) => samples[index] > Math.max(MIN_PEAK_HEIGHT, samples[index - 1], samples[index + 1]),
    )
    .sort((a, b) => samples[b] - samples[a]);
  const peakIndices: number[] = [];
  for (const index of maxima) {
    if (peakIndices.every((other) => Math.abs(other - index) >= minSpacing))
      peakIndices.push(index);
  }
  return peakIndices.sort((a, b) => a - b);
}

/** Returns the time of the vertex of the parabola through a peak and its two neighbours. */
function interpolatePeakTimeMs(samples: number[], index: number): number {
  const [before, peak, after] = samples.slice(index - 1, index + 2);
  return (index + (before - after) / (2 * (before - 2 * peak + after))) * SAMPLE_INTERVAL_MS;
}

/** Returns the beats whose whole shape lies inside `samples`. */
export function detectBeats(samples: number[], expectedPeriodMs: number): Beat[] {
  const minSpacing = (MIN_SPACING_PERIODS * expectedPeriodMs) / SAMPLE_INTERVAL_MS;
  const shapeDurationMs = Math.max(expectedPeriodMs, MIN_SHAPE_DURATION_MS);
  const radius = Math.round(shapeDurationMs / SAMPLE_INTERVAL_MS / 2);
  const peakIndices = findPeakIndices(samples, minSpacing).filter(
    (index) => index >= radius && index + radius < samples.length,
  );
  if (peakIndices.length === 0) return [];
  const shapes = peakIndices.map((index) => samples.slice(index - radius, index + radius + 1));
  const medianShape = shapes[0].map((_, offset) => median(shapes.map((shape) => shape[offset])));
  return peakIndices.map((sampleIndex, beatIndex) => ({
    timeMs: interpolatePeakTimeMs(samples, sampleIndex),
    shapeCorrelation: sampleCorrelation(shapes[beatIndex], medianShape),
  }));
}
