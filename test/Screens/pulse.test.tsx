import { screen } from '@testing-library/react-native';
import { listPulseReadings, logPulse } from '@UseCases/Pulse/pulseReadings';

import type { PulseScenario } from '../fakes/createFakePulseCamera';
import { createTestContext, type TestContext } from '../support/createTestContext';
import {
  advanceTimers,
  applyChange,
  getControl,
  pressControl,
  renderApp,
} from '../support/renderApp';

const COMPLETION_MS = 33_000;

async function measurePulse(scenario: PulseScenario, durationMs: number) {
  const context = await createTestContext();
  context.pulseCamera.state.scenario = scenario;
  await renderApp(context, 'Pulse');
  await pressControl('Measure pulse');
  await advanceTimers(durationMs);
  return context;
}

test('a clean reading of 64 bpm is saved and shown on Home', async () => {
  const context = await measurePulse('clean', COMPLETION_MS);
  expect(screen.getByText('Good quality')).toBeOnTheScreen();
  expect(context.pulseCamera.state.isRunning).toBe(false);

  await pressControl('Save');
  await pressControl('Back');

  expect(getControl('Pulse')).toHaveAccessibleName(/6[345] bpm/);
});

test('noise gives no number and nothing to save', async () => {
  await measurePulse('noise', COMPLETION_MS);

  expect(screen.getByText('No pulse found')).toBeOnTheScreen();
  expect(screen.queryByText(/beats per minute|^Save/)).toBeNull();
});

test('a poor reading leads with Try again and is not saved', async () => {
  const context = await measurePulse('weak', COMPLETION_MS);

  expect(screen.getByText('Poor quality')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Try again|Save anyway)$/)[0]).toHaveTextContent('Try again');
  expect(listPulseReadings(context, 1)).toEqual([]);
});

test.each<[PulseScenario, string]>([
  ['uncovered', 'Place your finger'],
  ['noise', 'The signal is weak'],
  ['lifted', 'Finger lifted'],
  ['noTorch', 'No flash is available'],
  ['noCamera', 'No rear camera found'],
  ['interrupted', 'The measurement was interrupted'],
])('the %s scenario shows "%s"', async (scenario, expectedText) => {
  await measurePulse(scenario, 9000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each<[string, (context: TestContext) => Promise<void>]>([
  ['Cancel', () => pressControl('Cancel')],
  ['Back', () => pressControl('Back')],
  [
    'a notification tap',
    ({ notifications }) => applyChange(() => notifications.tapNotification('shutdown')),
  ],
])('%s turns the camera off and releases the wake lock', async (_, leaveMeasurement) => {
  const context = await measurePulse('clean', 2000);
  expect(context.pulseCamera.state.isRunning).toBe(true);
  expect(context.device.state.wakeLockCount).toBe(1);

  await leaveMeasurement(context);

  expect(context.pulseCamera.state.isRunning).toBe(false);
  expect(context.device.state.wakeLockCount).toBe(0);
});

test('a refused permission prompt leads to the explanation', async () => {
  const context = await createTestContext();
  context.pulseCamera.state.permissionAnswer = 'denied';
  await renderApp(context, 'Pulse');
  expect(screen.getByText('Your phone will ask for the camera')).toBeOnTheScreen();

  await pressControl('Measure pulse');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

test('a saved reading can be deleted', async () => {
  const context = await createTestContext();
  logPulse(context, 71.6, 'good');
  await renderApp(context, 'Pulse');

  await pressControl('Delete 72 bpm');

  expect(listPulseReadings(context, 1)).toEqual([]);
});
