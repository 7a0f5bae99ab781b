import { screen } from '@testing-library/react-native';

import { createTestContext } from '../support/createTestContext';
import { applyChange, fillField, getControl, pressControl, renderApp } from '../support/renderApp';

test('the language changes without a restart', async () => {
  await renderApp(await createTestContext(), 'Settings');

  await pressControl('Deutsch', 'radio');

  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

test('a new language reaches the tab behind Settings', async () => {
  await renderApp(await createTestContext(), 'Settings');
  await pressControl('Deutsch', 'radio');

  await pressControl('Zurück');

  expect(screen.getByText('Guten Morgen')).toBeOnTheScreen();
  expect(screen.getByText('Dienstag, 12. Januar')).toBeOnTheScreen();
});

test('a saved budget shows in its row', async () => {
  await renderApp(await createTestContext(), 'Settings');
  await pressControl('Water and caffeine');

  await fillField('Caffeine cap', '250');
  await pressControl('Save');

  expect(getControl('Water and caffeine')).toHaveAccessibleName(/250 mg/);
});

test('the banner for denied notifications links to the system settings until they are allowed', async () => {
  const context = await createTestContext();
  context.notifications.state.permission = 'denied';
  await renderApp(context, 'Settings');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

  await pressControl('Open Settings');
  context.notifications.state.permission = 'granted';
  await applyChange(() => context.device.setForeground(true));

  expect(context.device.state.settingsOpenCount).toBe(1);
  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(context.notifications.state.scheduled.size).toBe(1);
});

test('the banner for inexact alarms disappears once exact ones are allowed', async () => {
  const context = await createTestContext();
  context.notifications.state.permission = 'granted';
  context.notifications.state.canScheduleExactly = false;
  await renderApp(context, 'Settings');
  expect(screen.getByText('Reminders may arrive late')).toBeOnTheScreen();

  await pressControl('Open Settings');

  expect(screen.queryByText('Reminders may arrive late')).toBeNull();
});
