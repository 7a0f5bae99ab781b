import { fireEvent, screen } from '@testing-library/react-native';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';

import { createTestContext, type TestContext, TODAY, TOMORROW } from '../support/createTestContext';
import {
  addBlock,
  addMeetings,
  addTask,
  readBlocks,
  saveRatings,
  sumPlannedMin,
  SUNDAY,
} from '../support/planFixtures';
import {
  advanceTimers,
  fillField,
  getControl,
  pickValue,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openPlan(context: TestContext) {
  await renderApp(context);
  await pressControl('Plan', 'tab');
}

async function runAccessibilityAction(name: string, actionName: string) {
  fireEvent(getControl(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers();
}

test('Block Edit shows each error and keeps the typed title', async () => {
  await openPlan(await createTestContext());
  await pressControl('Add block');
  await fillField('Title', 'x'.repeat(61));
  await pickValue('End', '08:00');

  await pressControl('Save');

  expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByText('The end must differ from the start')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('x'.repeat(61))).toBeOnTheScreen();
});

test.each([
  ['earlier', '8:45 – 9:45'],
  ['later', '9:15 – 10:15'],
])('the screen reader action "%s" moves a block to %s', async (actionName, times) => {
  const context = await createTestContext();
  addBlock(context, 'Call', '09:00-10:00');
  await openPlan(context);

  await runAccessibilityAction('Call', actionName);

  expect(getControl(`Call, ${times}`)).toBeOnTheScreen();
});

test('a refused move names the obstacle', async () => {
  const context = await createTestContext();
  addBlock(context, 'Call', '09:00-10:00');
  addBlock(context, 'Dentist', '10:00-11:00');
  await openPlan(context);

  await runAccessibilityAction('Call', 'later');

  expect(screen.getByText('“Dentist” is locked and in the way')).toBeOnTheScreen();
});

test('a refused save names the calendar event and keeps the form', async () => {
  const context = await createTestContext();
  await addMeetings(context, '10:00-11:00');
  await openPlan(context);
  await pressControl('Add block');
  await fillField('Title', 'Call');
  await pickValue('Start', '10:30');

  await pressControl('Save');

  expect(screen.getByText('“Meeting” is in your calendar then')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Call')).toBeOnTheScreen();
});

test.each([
  ['Only this day', 60],
  ['From this day on', 0],
])('deleting a routine with "%s" leaves %d minutes tomorrow', async (choice, expectedMin) => {
  const context = await createTestContext();
  addBlock(context, 'Gym', '09:00-10:00', { weekdays: [2, 3] });
  await openPlan(context);
  await pressControl('Gym');
  await pressControl('Delete block');

  await pressControl(choice);

  expect([TODAY, TOMORROW].map((date) => sumPlannedMin(context, 'Gym', date))).toEqual([
    0,
    expectedMin,
  ]);
});

test('granted calendar access lists the calendars, all switched on', async () => {
  await renderApp(await createTestContext(), 'Calendars');

  await pressControl('Link my calendars');

  expect(getControl('Work', 'switch')).toBeChecked();
});

test('denied calendar access is explained, with a link to Settings', async () => {
  const context = await createTestContext();
  context.calendar.state.permissionAnswer = 'denied';
  await renderApp(context, 'Calendars');

  await pressControl('Link my calendars');
  await pressControl('Open Settings');

  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  expect(context.device.state.settingsOpenCount).toBe(1);
});

test('on a day off Plan says that work tasks wait for work hours', async () => {
  const context = await createTestContext({ time: `${SUNDAY}T08:00` });
  addTask(context, 'Report');
  await openPlan(context);

  await pressControl('Rebuild day');

  expect(screen.getByText('1 task waits for work hours')).toBeOnTheScreen();
});

test('a re-plan that cannot place the missed task says so', async () => {
  const context = await createTestContext();
  addTask(context, 'Report');
  rebuildDay(context);
  context.clock.setLocalTime(`${TODAY}T20:00`);
  await renderApp(context);

  await pressControl('1 block missed.');

  expect(screen.getByText('The missed work could not be planned again today')).toBeOnTheScreen();
});

test('Home announces an Autopilot run, with Undo', async () => {
  const context = await createTestContext({ isPremium: true, settings: { autopilot: true } });
  saveRatings(context, 3);
  await renderApp(context);
  expect(screen.getByText('Autopilot rebuilt your day')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(readBlocks(context)).toEqual([]);
});

test('a short night is not given as the reason for deep work that the user added', async () => {
  const context = await createTestContext();
  saveRatings(context, 3, 240);
  addTask(context, 'Report', { demand: 'high', durationMin: 60 });
  rebuildDay(context, TODAY);
  addBlock(context, 'Thesis', '16:00-17:00', { type: 'deep' });

  await openPlan(context);

  expect(screen.getByText('Short night · 2 h of deep work')).toBeOnTheScreen();
});
