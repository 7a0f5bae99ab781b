import { isExposureLockDue } from '@Domain/Pulse/exposure';
import { range } from 'es-toolkit';

import { generatePulseFrames } from '../../fakes/generatePulseFrames';

const UNSETTLED = { exposureStepTimesMs: range(0, 4000, 300) };

describe('isExposureLockDue', () => {
  it('is false for the first frames', () => {
    expect(isExposureLockDue(generatePulseFrames({ durationMs: 200 }))).toBe(false);
  });

  it('is true when only the pulse varies the brightness', () => {
    expect(isExposureLockDue(generatePulseFrames({ durationMs: 1000 }))).toBe(true);
  });

  it('is false while exposure is changing', () => {
    expect(isExposureLockDue(generatePulseFrames({ ...UNSETTLED, durationMs: 2000 }))).toBe(false);
  });

  it('is true after the timeout although exposure is changing', () => {
    expect(isExposureLockDue(generatePulseFrames({ ...UNSETTLED, durationMs: 3500 }))).toBe(true);
  });
});
