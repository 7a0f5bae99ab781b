import { estimatePulse } from '@Domain/Pulse/estimatePulse';
import type { PulseFrame } from '@Domain/Pulse/pulseFrame';
import { range } from 'es-toolkit';

import {
  FRAME_COLORS,
  generatePulseFrames,
  type PulseFrameOptions,
} from '../../fakes/generatePulseFrames';

const NO_PULSE = { bpm: null, quality: 'poor' };
const RATES_BPM = [35, 42, 55, 70, 90, 115, 140, 170, 200, 220];

function expectAcceptedRate(frames: PulseFrame[], expectedBpm: number): void {
  const { bpm, quality } = estimatePulse(frames);
  expect(bpm).toBeGreaterThan(expectedBpm - 3);
  expect(bpm).toBeLessThan(expectedBpm + 3);
  expect(quality).not.toBe('poor');
}

/** Returns frames whose red channel has the given amplitude at each harmonic of `bpm`. */
function generateHarmonicFrames(bpm: number, amplitudes: number[]): PulseFrame[] {
  return range(0, 30_000, 33).map((timestampMs) => {
    const angle = (2 * Math.PI * bpm * timestampMs) / 60_000;
    const red = amplitudes.reduce(
      (level, amplitude, index) => level + amplitude * Math.sin((index + 1) * angle),
      200,
    );
    return { timestampMs, red, green: 0, blue: 0 };
  });
}

describe('estimatePulse', () => {
  it.each<[string, PulseFrameOptions]>([
    ['a clean signal', {}],
    ['a quarter of the frames dropped', { droppedFrameShare: 0.25 }],
    ['exposure steps', { exposureStepTimesMs: [1000, 9000, 20_000] }],
    ['four seconds of motion', { motionIntervalsMs: [{ start: 10_000, end: 14_000 }] }],
    ['sensor noise', { noiseAmplitude: 0.003 }],
    ['15 frames per second', { framesPerSecond: 15 }],
  ])('is within 3 bpm from 35 to 220 bpm with %s', (_, options) => {
    for (const bpm of RATES_BPM) {
      expectAcceptedRate(generatePulseFrames({ ...options, bpm, seed: bpm }), bpm);
    }
  });

  it('does not double a rate whose second harmonic is prominent', () => {
    expectAcceptedRate(generateHarmonicFrames(45, [1, 1.2]), 45);
  });

  it('does not halve a rate that has no harmonics', () => {
    expectAcceptedRate(generateHarmonicFrames(150, [1]), 150);
  });

  it('uses another channel when red is saturated', () => {
    expectAcceptedRate(generatePulseFrames({ bpm: 72, color: FRAME_COLORS.overexposedFinger }), 72);
  });

  it('ignores repeated frames', () => {
    const frames = generatePulseFrames({ bpm: 72 }).flatMap((frame) => [frame, frame]);
    expectAcceptedRate(frames, 72);
  });

  it('ignores a frame with a non-finite value', () => {
    const frames = generateHarmonicFrames(72, [1]);
    frames[100].red = NaN;
    expectAcceptedRate(frames, 72);
  });

  it.each([
    [0, 'good'],
    [9, 'fair'],
    [17, 'poor'],
  ])('rates a recording with %i seconds of motion as %s', (motionSeconds, quality) => {
    const motionIntervalsMs = [{ start: 0, end: motionSeconds * 1000 }];
    const estimate = estimatePulse(generatePulseFrames({ motionIntervalsMs }));
    expect(estimate).toEqual({ bpm: expect.any(Number), quality });
  });

  it.each<[string, PulseFrameOptions]>([
    ['white noise', { noiseAmplitude: 0.01 }],
    ['continuous motion', { motionIntervalsMs: [{ start: 0, end: 30_000 }] }],
    ['an uncovered lens in a bright room', { color: FRAME_COLORS.brightRoom }],
    ['an uncovered lens in a dark room', { color: FRAME_COLORS.darkRoom }],
  ])('never accepts %s', (_, options) => {
    for (const seed of range(15)) {
      const frames = generatePulseFrames({ ...options, pulseAmplitude: 0, seed });
      expect(estimatePulse(frames).quality).toBe('poor');
    }
  });

  it.each([
    ['no frames', []],
    ['a flat signal', generateHarmonicFrames(60, [])],
    ['a ten-second recording', generatePulseFrames({ durationMs: 10_000 })],
    ['flickering light', generatePulseFrames({ color: FRAME_COLORS.brightRoom })],
    ['a variation of a hundredth of a level', generateHarmonicFrames(60, [0.01])],
    ['a 5 Hz vibration', generateHarmonicFrames(300, [1])],
    ['a rate above the range', generatePulseFrames({ bpm: 228 })],
  ])('finds no pulse in %s', (_, frames) => {
    expect(estimatePulse(frames)).toEqual(NO_PULSE);
  });
});
