import { screen } from '@testing-library/react-native';

import { createTestContext } from '../support/createTestContext';
import { fillField, pressControl, renderApp } from '../support/renderApp';

test('a new habit appears in the list and starts its streak with a tick', async () => {
  await renderApp(await createTestContext(), 'Habits');
  await pressControl('Add habit');
  await fillField('Name', 'Read');
  await pressControl('Save');

  await pressControl('Read, Tuesday', 'checkbox');

  expect(screen.getByText(/1 day in a row/)).toBeOnTheScreen();
});

test('a name over the limit gets a message and stays in the field', async () => {
  await renderApp(await createTestContext(), 'Habits');
  await pressControl('Add habit');
  await fillField('Name', 'a'.repeat(41));

  await pressControl('Save');

  expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(41))).toBeOnTheScreen();
});
