import { screen } from '@testing-library/react-native';
import { readSettings } from '@UseCases/Settings/readSettings';

import { createTestContext } from '../support/createTestContext';
import { fillField, getControl, pickValue, pressControl, renderApp } from '../support/renderApp';

async function renderOnboarding() {
  const context = await createTestContext({ settings: null });
  await renderApp(context);
  return context;
}

async function continueToStep(title: string) {
  for (let pressCount = 0; pressCount < 5 && !screen.queryByText(title); pressCount += 1)
    await pressControl('Continue');
}

test('the answers of every step are stored', async () => {
  const context = await renderOnboarding();

  await continueToStep('Your usual rhythm');
  await pickValue('Bedtime', '22:00');
  await pressControl('Afternoon', 'radio');
  await continueToStep('Water and caffeine');
  await fillField('Water goal', '2500');
  await pressControl('Continue');
  await pressControl('Link Apple Health');
  await continueToStep('Not a medical diagnosis');
  await pressControl('Allow reminders');
  await pressControl('Start my day');

  expect(readSettings(context)).toMatchObject({
    sleepTime: '22:00',
    caffeineCutoff: '13:00',
    peakOffsetHours: 3,
    waterGoalMl: 2500,
    healthLinked: true,
  });
  expect(context.notifications.state.permission).toBe('granted');
  expect(getControl('Body Battery 76')).toBeOnTheScreen();
});

test('equal wake and sleep times are reported at the field', async () => {
  await renderOnboarding();
  await continueToStep('Your usual rhythm');

  await pickValue('Bedtime', '07:00');
  await pressControl('Continue');

  expect(screen.getByText('Bedtime must differ from your wake time')).toBeOnTheScreen();
});

test('a water goal out of range is reported and stays in the field', async () => {
  await renderOnboarding();
  await continueToStep('Water and caffeine');

  await fillField('Water goal', '9000');
  await pressControl('Continue');

  expect(screen.getByText(/^Enter 5,?000 or less$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Water goal')).toHaveDisplayValue('9000');
});
