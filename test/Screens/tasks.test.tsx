import { taskRepository } from '@Database/Repositories/taskRepository';
import { screen } from '@testing-library/react-native';

import { createTestContext, type TestContext, TODAY } from '../support/createTestContext';
import { SUNDAY } from '../support/planFixtures';
import { applyChange, fillField, getControl, pressControl, renderApp } from '../support/renderApp';

const ENTRY_LABEL = 'Add a task or a list';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await renderApp(context, 'Tasks');
});

test('Return adds the task and clears the field for the next one', async () => {
  await fillField(ENTRY_LABEL, 'Call Anna\n');

  expect(getControl('Call Anna')).toBeOnTheScreen();
  expect(screen.getByLabelText(ENTRY_LABEL)).toHaveDisplayValue('');
});

test('a pasted list becomes one task per line', async () => {
  await fillField(ENTRY_LABEL, '- Call Anna\n- Pay rent');

  await pressControl('Add 2 tasks');

  expect(getControl('Call Anna')).toBeOnTheScreen();
  expect(getControl('Pay rent')).toBeOnTheScreen();
});

test('a line that is too long is named, and the list stays in the field', async () => {
  const text = `Call Anna\n${'x'.repeat(61)}`;
  await fillField(ENTRY_LABEL, text);

  await pressControl('Add 2 tasks');

  expect(screen.getByText('Line 2: Use 60 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});

test.each([
  [TODAY, 'workHours'],
  [SUNDAY, 'freeTime'],
])('a task added on %s is for %s', async (date, timeWindow) => {
  await applyChange(() => context.clock.setLocalTime(`${date}T10:00`));

  await fillField(ENTRY_LABEL, 'Laundry\n');

  expect(taskRepository.listOpen(context.database)).toMatchObject([{ timeWindow }]);
});
