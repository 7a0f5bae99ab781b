import { navigationRef } from '@Routes/Routes';
import { screen } from '@testing-library/react-native';
import { addHabit } from '@UseCases/Habits/editHabits';

import { createTestContext } from '../support/createTestContext';
import { HABIT_INPUT } from '../support/dataRecords';
import { pressControl, renderApp } from '../support/renderApp';

test('acceptance 4: adding a fourth habit on the free tier opens the Paywall', async () => {
  const context = await createTestContext();
  ['Read', 'Stretch', 'Walk'].forEach((name) => addHabit(context, { ...HABIT_INPUT, name }));
  await renderApp(context);
  await pressControl('More', 'tab');
  await pressControl('Habits');

  await pressControl('Add habit');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
  expect(screen.getByText('Room for every habit')).toBeOnTheScreen();
});
