import type { PulseFrame } from '@Domain/Pulse/pulseFrame';
import { containsPoint, type Interval } from '@Domain/Time/interval';
import { MINUTE_MS, SECOND_MS } from '@Domain/Time/units';

type Color = Omit<PulseFrame, 'timestampMs'>;

export const FRAME_COLORS = {
  torchLitFinger: { red: 210, green: 35, blue: 15 },
  ambientLitFinger: { red: 60, green: 12, blue: 9 },
  whiteBalancedFinger: { red: 55, green: 50, blue: 45 },
  overexposedFinger: { red: 400, green: 190, blue: 50 },
  brightRoom: { red: 135, green: 120, blue: 105 },
  darkRoom: { red: 30, green: 28, blue: 25 },
} satisfies Record<string, Color>;

const BREATH_PERIOD_MS = 4300;
const BREATH_RATE_MODULATION = 0.04;
const BREATH_AMPLITUDE = 0.005;
const MOTION_AMPLITUDE = 0.03;
const MOTION_DECAY = 0.9;
const EXPOSURE_STEP_GAIN = 0.85;

const DEFAULT_OPTIONS = {
  seed: 1,
  bpm: 64,
  durationMs: 30 * SECOND_MS,
  framesPerSecond: 30,
  color: FRAME_COLORS.torchLitFinger,
  /** The share of light that a beat absorbs. */
  pulseAmplitude: 0.015,
  /** The standard deviation of white noise, as a share of each channel's level. */
  noiseAmplitude: 0.0005,
  droppedFrameShare: 0,
  exposureStepTimesMs: [] as number[],
  motionIntervalsMs: [] as Interval[],
};

export type PulseFrameOptions = Partial<typeof DEFAULT_OPTIONS>;

/** Returns a linear congruential generator of numbers from 0 to 1. */
function createRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** A steep systolic rise, a slow decay and a dicrotic wave, for `phase` from 0 to 1. */
function calculateBloodVolume(phase: number): number {
  const systolicWave = (phase / 0.2) ** 2 * Math.exp(2 - phase / 0.1);
  const dicroticWave = 0.25 * Math.exp(-(((phase - 0.55) / 0.1) ** 2));
  return systolicWave + dicroticWave;
}

/** Simulates a recording that starts at timestamp 0. Equal options give equal frames. */
export function generatePulseFrames(overrides: PulseFrameOptions = {}): PulseFrame[] {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const getRandom = createRandom(options.seed);
  const getUnitNoise = () => 2 * (getRandom() + getRandom() + getRandom()) - 3;
  const sampleLevel = (level: number) =>
    Math.min(255, Math.max(0, level * (1 + options.noiseAmplitude * getUnitNoise())));
  const frameIntervalMs = SECOND_MS / options.framesPerSecond;

  const frames: PulseFrame[] = [];
  let phase = getRandom();
  let motion = 0;
  for (let timestampMs = 0; timestampMs < options.durationMs; timestampMs += frameIntervalMs) {
    const breath = Math.sin((2 * Math.PI * timestampMs) / BREATH_PERIOD_MS);
    const currentBpm = options.bpm * (1 + BREATH_RATE_MODULATION * breath);
    phase = (phase + (currentBpm * frameIntervalMs) / MINUTE_MS) % 1;
    const isMoving = options.motionIntervalsMs.some((span) => containsPoint(span, timestampMs));
    motion = MOTION_DECAY * motion + (isMoving ? MOTION_AMPLITUDE * getUnitNoise() : 0);
    if (getRandom() < options.droppedFrameShare) continue;

    const stepCount = options.exposureStepTimesMs.filter((timeMs) => timeMs <= timestampMs).length;
    const absorption = options.pulseAmplitude * calculateBloodVolume(phase);
    const gain =
      EXPOSURE_STEP_GAIN ** stepCount * (1 - absorption + BREATH_AMPLITUDE * breath + motion);
    frames.push({
      timestampMs,
      red: sampleLevel(options.color.red * gain),
      green: sampleLevel(options.color.green * gain),
      blue: sampleLevel(options.color.blue * gain),
    });
  }
  return frames;
}
