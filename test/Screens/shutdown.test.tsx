import { screen } from '@testing-library/react-native';

import { createTestContext, TODAY, TOMORROW } from '../support/createTestContext';
import { addBlock } from '../support/planFixtures';
import { pressControl, renderApp } from '../support/renderApp';

const FRIDAY = '2027-01-15';

test.each([
  [TODAY, `${TODAY}T21:00`, 'tomorrow'],
  [TODAY, `${TOMORROW}T07:30`, 'today'],
  [FRIDAY, `${FRIDAY}T21:00`, 'Monday'],
])('unfinished work of %s carries over at %s to %s', async (date, time, dayName) => {
  const context = await createTestContext({ time });
  addBlock(context, 'Essay', '10:00-11:00', { type: 'deep', date });
  await renderApp(context, 'Shutdown');

  await pressControl(`To ${dayName}`);

  expect(screen.getByText(`Planned for ${dayName}`)).toBeOnTheScreen();
});

test('work that does not fit the next day is reported', async () => {
  const context = await createTestContext({ time: `${TODAY}T21:00` });
  addBlock(context, 'Essay', '10:00-11:00', { type: 'deep' });
  addBlock(context, 'Workshop', '09:00-18:00', { date: TOMORROW });
  await renderApp(context, 'Shutdown');

  await pressControl('To tomorrow');

  expect(screen.getByText(/^1 task did not fit the plan for tomorrow/)).toBeOnTheScreen();
});
