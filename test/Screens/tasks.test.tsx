import { screen } from '@testing-library/react-native';

import { createTestContext } from '../support/createTestContext';
import { fillField, getControl, pressControl, renderApp } from '../support/renderApp';

const ENTRY_LABEL = 'Add a task or a list';

beforeEach(async () => renderApp(await createTestContext(), 'Tasks'));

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
