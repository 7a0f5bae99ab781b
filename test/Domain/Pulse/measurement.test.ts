import { getDurationMs } from '@Domain/Pulse/frameSeries';
import { advanceMeasurement, MEASUREMENT_DURATION_MS } from '@Domain/Pulse/measurement';

import { FRAME_COLORS } from '../../fakes/generatePulseFrames';
import { simulateMeasurement } from './simulateMeasurement';

const FINGER = { durationMs: 5000 };
const NO_FINGER = { durationMs: 2000, color: FRAME_COLORS.brightRoom, pulseAmplitude: 0 };

describe('advanceMeasurement', () => {
  it.each(['brightRoom', 'darkRoom'] as const)('keeps waiting while it sees a %s', (name) => {
    const segment = { durationMs: 15_000, color: FRAME_COLORS[name], pulseAmplitude: 0 };
    expect(simulateMeasurement(segment)).toMatchObject({ phase: 'waitingForFinger', frames: [] });
  });

  it.each(['torchLitFinger', 'ambientLitFinger', 'overexposedFinger'] as const)(
    'starts within a second for %s',
    (name) => {
      const segment = { durationMs: 1000, color: FRAME_COLORS[name] };
      expect(simulateMeasurement(segment).phase).toBe('measuring');
    },
  );

  it('detects a finger without a red cast by its pulse', () => {
    const segment = { durationMs: 10_000, color: FRAME_COLORS.whiteBalancedFinger };
    expect(simulateMeasurement(segment).phase).toBe('measuring');
  });

  it('does not start for a brief touch', () => {
    expect(simulateMeasurement({ durationMs: 300 }, NO_FINGER).phase).toBe('waitingForFinger');
  });

  it('continues through a brief loss of contact', () => {
    const { frames } = simulateMeasurement(FINGER, { ...NO_FINGER, durationMs: 300 }, FINGER);
    expect(getDurationMs(frames)).toBeGreaterThan(9000);
  });

  it('discards the frames when the finger is lifted', () => {
    expect(simulateMeasurement(FINGER, NO_FINGER)).toMatchObject({
      phase: 'fingerLifted',
      frames: [],
    });
  });

  it('detects a lifted finger in a dark room', () => {
    const darkRoom = { ...NO_FINGER, color: FRAME_COLORS.darkRoom };
    expect(simulateMeasurement({ durationMs: 12_000 }, darkRoom).phase).toBe('fingerLifted');
  });

  it('restarts when the finger is placed again', () => {
    const { frames } = simulateMeasurement(FINGER, NO_FINGER, FINGER);
    expect(frames[0].timestampMs).toBeGreaterThan(FINGER.durationMs + NO_FINGER.durationMs);
  });

  it('restarts after the camera stalls', () => {
    const stall = { durationMs: 30_000, droppedFrameShare: 1 };
    const { frames } = simulateMeasurement(FINGER, stall, FINGER);
    expect(frames[0].timestampMs).toBeGreaterThan(FINGER.durationMs + stall.durationMs);
  });

  it('stops recording after 30 seconds', () => {
    const { frames } = simulateMeasurement({ durationMs: 35_000 });
    expect(getDurationMs(frames)).toBeCloseTo(MEASUREMENT_DURATION_MS, -2);
  });

  it('stays complete when the finger is lifted', () => {
    expect(simulateMeasurement({ durationMs: 31_000 }, NO_FINGER).phase).toBe('complete');
  });

  it('ignores a repeated frame', () => {
    const measurement = simulateMeasurement(FINGER);
    const lastFrame = measurement.frames[measurement.frames.length - 1];
    expect(advanceMeasurement(measurement, lastFrame)).toBe(measurement);
  });
});
