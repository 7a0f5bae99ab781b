import { screen } from '@testing-library/react-native';
import { startExperiment } from '@UseCases/Experiments/editExperiments';

import { createTestContext } from '../support/createTestContext';
import { EXPERIMENT_FIELDS } from '../support/dataRecords';
import { fillField, pressControl, renderApp } from '../support/renderApp';

test('a template starts an experiment that shows its progress', async () => {
  await renderApp(await createTestContext(), 'Experiments');
  await pressControl('No coffee after noon');

  await pressControl('Start experiment');

  expect(screen.getByText(/Day 1 of 14/)).toBeOnTheScreen();
});

test('a duration out of range gets a message and stays in the field', async () => {
  await renderApp(await createTestContext(), 'Experiments');
  await pressControl('No coffee after noon');
  await fillField('Days', '29');

  await pressControl('Start experiment');

  expect(screen.getByText('Enter 28 or less')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('29')).toBeOnTheScreen();
});

test('a finished experiment without records says that it has too little data', async () => {
  const context = await createTestContext();
  startExperiment(context, { ...EXPERIMENT_FIELDS, change: 'Tea only', start: '2027-01-01' });
  await renderApp(context, 'Experiments');

  await pressControl('Tea only');

  expect(screen.getByText('Too little data to tell')).toBeOnTheScreen();
});

test('the form warns about a baseline with too few days', async () => {
  await renderApp(await createTestContext(), 'Experiments');

  await pressControl('No coffee after noon');

  expect(screen.getByText('Too few days to compare with')).toBeOnTheScreen();
});
