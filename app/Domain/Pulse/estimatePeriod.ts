import { MINUTE_MS } from '@Domain/Time/units';
import { range, sumBy } from 'es-toolkit';
import FFT from 'fft.js';
import { sampleCorrelation } from 'simple-statistics';

import { SAMPLE_INTERVAL_MS } from './signalProcessing';

const MIN_SEARCH_BPM = 32;
/** Far above any pulse, so that flicker is found at its own rate and not at a fraction of it. */
const MAX_SEARCH_BPM = 480;
const HARMONIC_WEIGHTS = [1, 0.6, 0.3];
const ZERO_PADDING_FACTOR = 2;
const PERIOD_MULTIPLES = [1, 2, 3];
const AUTOCORRELATION_TOLERANCE = 0.2;

function calculateMagnitudes(samples: number[], fftSize: number): number[] {
  const fft = new FFT(fftSize);
  const output: number[] = fft.createComplexArray();
  fft.realTransform(output, samples.concat(new Array(fftSize - samples.length).fill(0)));
  return range(fftSize / 2).map((bin) => Math.hypot(output[2 * bin], output[2 * bin + 1]));
}

/** Returns the rate whose harmonics are strongest together. */
function findDominantBpm(samples: number[]): number {
  const fftSize = 2 ** Math.ceil(Math.log2(samples.length * ZERO_PADDING_FACTOR));
  const bpmPerBin = MINUTE_MS / SAMPLE_INTERVAL_MS / fftSize;
  const magnitudes = calculateMagnitudes(samples, fftSize);
  const bins = range(Math.ceil(MIN_SEARCH_BPM / bpmPerBin), Math.ceil(MAX_SEARCH_BPM / bpmPerBin));
  const harmonicSums = bins.map((bin) =>
    sumBy(HARMONIC_WEIGHTS, (weight, index) => weight * magnitudes[bin * (index + 1)]),
  );
  return bins[harmonicSums.indexOf(Math.max(...harmonicSums))] * bpmPerBin;
}

function calculateAutocorrelation(samples: number[], lagMs: number): number {
  const lag = Math.round(lagMs / SAMPLE_INTERVAL_MS);
  return sampleCorrelation(samples.slice(lag), samples.slice(0, -lag));
}

/**
 * Returns the approximate beat period. A prominent dicrotic wave can make a harmonic dominant, so
 * a multiple of the dominant period is preferred when the signal repeats clearly better at it.
 */
export function estimatePeriodMs(samples: number[]): number {
  const dominantPeriodMs = MINUTE_MS / findDominantBpm(samples);
  const periodsMs = PERIOD_MULTIPLES.map((multiple) => multiple * dominantPeriodMs).filter(
    (periodMs) => periodMs <= MINUTE_MS / MIN_SEARCH_BPM,
  );
  const correlations = periodsMs.map((periodMs) => calculateAutocorrelation(samples, periodMs));
  const minCorrelation = Math.max(...correlations) - AUTOCORRELATION_TOLERANCE;
  return periodsMs.find((_, index) => correlations[index] >= minCorrelation) ?? dominantPeriodMs;
}
