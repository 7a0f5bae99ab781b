import { getLiveFeedback } from '@Domain/Pulse/liveFeedback';
import { INITIAL_MEASUREMENT } from '@Domain/Pulse/measurement';
import { windowed } from 'es-toolkit';

import { simulateMeasurement } from './simulateMeasurement';

/** Ends between two beats, so that the waveform holds only whole ones. */
const PULSE = { durationMs: 10_500, bpm: 60 };
const NOISE = { durationMs: 10_000, pulseAmplitude: 0, noiseAmplitude: 0.01 };

describe('getLiveFeedback', () => {
  it('is empty before a finger is placed', () => {
    const expected = { progress: 0, waveform: [], isSignalWeak: false };
    expect(getLiveFeedback(INITIAL_MEASUREMENT)).toEqual(expected);
  });

  it.each([
    [15_500, 0.5],
    [35_000, 1],
  ])('reports the progress after %i ms as %f', (durationMs, expected) => {
    expect(getLiveFeedback(simulateMeasurement({ durationMs })).progress).toBeCloseTo(expected);
  });

  it('has one peak for each beat of the last five seconds', () => {
    const { waveform } = getLiveFeedback(simulateMeasurement(PULSE));
    const risingEdges = windowed(waveform, 2).filter(([a, b]) => a < 0.6 && b >= 0.6);
    expect(risingEdges).toHaveLength(5);
  });

  it('scales the waveform to an amplitude of 1', () => {
    const { waveform } = getLiveFeedback(simulateMeasurement(PULSE));
    expect(Math.max(...waveform.map(Math.abs))).toBe(1);
  });

  it('returns zeros for a saturated signal', () => {
    const measurement = simulateMeasurement({ ...PULSE, color: { red: 400, green: 0, blue: 0 } });
    expect(new Set(getLiveFeedback(measurement).waveform)).toEqual(new Set([0]));
  });

  it('reports a weak signal for noise', () => {
    expect(getLiveFeedback(simulateMeasurement(NOISE)).isSignalWeak).toBe(true);
  });

  it('does not report a weak signal in the first seconds', () => {
    const measurement = simulateMeasurement({ ...NOISE, durationMs: 3000 });
    expect(getLiveFeedback(measurement).isSignalWeak).toBe(false);
  });

  it('stops reporting a weak signal when the pulse returns', () => {
    expect(getLiveFeedback(simulateMeasurement(NOISE, PULSE)).isSignalWeak).toBe(false);
  });
});
