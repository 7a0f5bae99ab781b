import { intakeLogRepository } from '@Database/Repositories/intakeLogRepository';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../support/createTestContext';
import { advanceTimers, getControl, pressControl, renderApp } from '../support/renderApp';

const PRELOAD_MS = 5000;

afterEach(() => jest.restoreAllMocks());

test('of two tabs tapped within one frame, the second opens', async () => {
  await renderApp(await createTestContext());

  fireEvent.press(getControl('Plan', 'tab'));
  await pressControl('More', 'tab');

  expect(getControl('More', 'tab')).toBeSelected();
  expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

test('a preloaded tab shows a change that was made while it was hidden', async () => {
  await renderApp(await createTestContext());
  await advanceTimers(PRELOAD_MS);
  await pressControl('Add to your day');
  await pressControl('Task');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Report');
  await pressControl('Save');

  await pressControl('Plan', 'tab');

  expect(getControl('Tasks · 1')).toBeOnTheScreen();
});

test('a read that fails during preloading leaves Home working', async () => {
  const readCaffeine = jest
    .spyOn(intakeLogRepository, 'sumCaffeineByDate')
    .mockImplementation(() => {
      throw new Error('disk I/O error');
    });
  await renderApp(await createTestContext({ isPremium: true }));
  await advanceTimers(PRELOAD_MS);

  await pressControl('+250 ml');

  expect(readCaffeine).toHaveBeenCalled();
  expect(getControl('+250 ml, 250/2,000')).toBeOnTheScreen();
});
