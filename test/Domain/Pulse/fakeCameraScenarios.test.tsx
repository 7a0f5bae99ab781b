import { estimatePulse } from '@Domain/Pulse/estimatePulse';
import { advanceMeasurement, INITIAL_MEASUREMENT } from '@Domain/Pulse/measurement';
import { render } from '@testing-library/react-native';

import { createFakePulseCamera, type PulseScenario } from '../../fakes/createFakePulseCamera';

function runScenario(scenario: PulseScenario) {
  const { FrameSource } = createFakePulseCamera({ scenario, speed: 10 });
  const onFailure = jest.fn();
  let measurement = INITIAL_MEASUREMENT;
  render(
    <FrameSource
      shouldLockExposure={false}
      onStart={jest.fn()}
      onFrame={(frame) => {
        measurement = advanceMeasurement(measurement, frame);
      }}
      onFailure={onFailure}
    />,
  );
  jest.advanceTimersByTime(3100);
  return { measurement, onFailure };
}

jest.useFakeTimers();

describe('a measurement from the fake camera', () => {
  it.each([
    ['clean', { bpm: expect.closeTo(64, 0), quality: 'good' }],
    ['noTorch', { bpm: expect.closeTo(64, 0), quality: 'good' }],
    ['weak', { bpm: expect.any(Number), quality: 'poor' }],
    ['noise', { bpm: null, quality: 'poor' }],
  ] as const)('gives the expected estimate in the %s scenario', (scenario, expected) => {
    expect(estimatePulse(runScenario(scenario).measurement.frames)).toEqual(expected);
  });

  it.each([
    ['clean', 'complete'],
    ['weak', 'complete'],
    ['noise', 'complete'],
    ['uncovered', 'waitingForFinger'],
    ['lifted', 'fingerLifted'],
  ] as const)('ends the %s scenario in the %s phase', (scenario, expected) => {
    expect(runScenario(scenario).measurement.phase).toBe(expected);
  });

  it.each(['noCamera', 'interrupted'] as const)('fails once in the %s scenario', (scenario) => {
    expect(runScenario(scenario).onFailure.mock.calls).toEqual([[scenario]]);
  });
});
