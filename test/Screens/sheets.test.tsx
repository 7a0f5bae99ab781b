import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../support/createTestContext';
import {
  advanceTimers,
  fillField,
  getControl,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function pressBackdrop() {
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  await advanceTimers();
}

beforeEach(async () => renderApp(await createTestContext()));

test('a tap on the backdrop closes the sheet', async () => {
  await pressControl('Add to your day');

  await pressBackdrop();

  expect(screen.queryByRole('heading', { name: 'Add to your day' })).toBeNull();
});

test('the second half of a double tap leaves the opening sheet open', async () => {
  fireEvent.press(getControl('Add to your day'));
  await advanceTimers(100);

  await pressBackdrop();

  expect(screen.getByRole('heading', { name: 'Add to your day' })).toBeOnTheScreen();
});

test('a tap on the backdrop asks before it discards typed text', async () => {
  await pressControl('Add to your day');
  await pressControl('Task');
  await fillField('Title', 'Report');

  await pressBackdrop();

  expect(getControl('Keep editing')).toBeOnTheScreen();
});

test('a pasted line break becomes a space in a title', async () => {
  await pressControl('Add to your day');
  await pressControl('Task');

  await fillField('Title', 'Annual\r\nreport');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Annual report');
});
