import { screen } from '@testing-library/react-native';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';

import { createTestContext } from '../support/createTestContext';
import { getControl, pressControl, renderApp } from '../support/renderApp';

test('acceptance 7: Pulse explains a denied camera permission and links to Settings', async () => {
  const context = await createTestContext();
  context.pulseCamera.state.permission = 'denied';
  await renderApp(context);

  await pressControl('Pulse');
  await pressControl('Open Settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(context.device.state.settingsOpenCount).toBe(1);
});

test('acceptance 8: opening Home with Health granted stores sleepMin and changes Body Battery', async () => {
  const context = await createTestContext({ settings: { healthLinked: true } });

  await renderApp(context);

  expect(readDayRecords(context).recovery.health?.sleepMin).toBe(420);
  expect(getControl('Body Battery 76')).toBeOnTheScreen();
});
