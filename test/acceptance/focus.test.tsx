import { screen } from '@testing-library/react-native';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';

import { createTestContext } from '../support/createTestContext';
import { setClock } from '../support/dayFixtures';
import { applyChange, pickValue, pressControl, renderApp } from '../support/renderApp';

test('acceptance 6: a 25-minute session abandoned at 10 is recorded with actualMin 10', async () => {
  const context = await createTestContext();
  await renderApp(context);
  await pressControl('Focus', 'tab');
  await pressControl('Start focus');
  await applyChange(() => setClock(context, '08:10'));

  await pressControl('Abandon');
  await pressControl('End session');

  expect(screen.getByText('Session ended early')).toBeOnTheScreen();
  expect(readDayRecords(context).focusSessions).toMatchObject([
    { status: 'abandoned', plannedMin: 25, actualMin: 10 },
  ]);
});

test('acceptance 9: a Shutdown reminder set for 2 minutes from now arrives in the background', async () => {
  const context = await createTestContext();
  await renderApp(context, 'Settings');
  await pressControl('Allow reminders');
  await pressControl('Day Shutdown');
  await pickValue('Remind me at', '08:02');
  await pressControl('Save');

  await applyChange(() => context.device.setForeground(false));
  screen.unmount();
  setClock(context, '08:02');

  expect(context.notifications.state.delivered).toMatchObject([{ title: 'Time to close the day' }]);
});
