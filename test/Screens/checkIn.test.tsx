import { screen } from '@testing-library/react-native';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { startExperiment } from '@UseCases/Experiments/editExperiments';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';

import { createTestContext, TODAY } from '../support/createTestContext';
import { EXPERIMENT_FIELDS } from '../support/dataRecords';
import { CHECK_IN, setDatabaseReadOnly } from '../support/dayFixtures';
import { applyChange, fillField, getControl, pressControl, renderApp } from '../support/renderApp';

async function openSavedCheckIn(settings = { healthLinked: false }) {
  const context = await createTestContext({ settings });
  saveCheckIn(context, CHECK_IN);
  await renderApp(context);
  await pressControl('Edit today’s check-in');
  return context;
}

test('each missing rating is reported at its field', async () => {
  await renderApp(await createTestContext(), 'CheckIn');

  await pressControl('Mood 4', 'radio');
  await pressControl('Save only');

  expect(screen.getAllByText('Choose one')).toHaveLength(2);
});

test('an edited check-in updates Body Battery on Home', async () => {
  await openSavedCheckIn();

  await pressControl('Energy 5', 'radio');
  await pressControl('Save only');

  expect(getControl('Body Battery 60')).toBeOnTheScreen();
});

test('a failed save keeps the note and builds no plan', async () => {
  const context = await openSavedCheckIn();
  await fillField('Note (optional)', 'Headache');
  setDatabaseReadOnly(context, true);

  await pressControl('Rebuild plan');

  expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Headache');
});

test('leaving with an unsaved note asks first', async () => {
  await openSavedCheckIn();
  await fillField('Note (optional)', 'Headache');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('hours slept can be entered without Health sleep', async () => {
  const context = await openSavedCheckIn();

  await pressControl('Add hours slept');
  await pressControl('Save only');

  expect(readDayRecords(context).recovery.checkIn?.sleepMin).toBe(420);
});

test('a sleep experiment unfolds hours slept without selecting a value', async () => {
  const context = await openSavedCheckIn();
  await applyChange(() =>
    startExperiment(context, {
      ...EXPERIMENT_FIELDS,
      change: 'Tea only',
      metric: 'sleepMin',
      start: TODAY,
    }),
  );
  expect(screen.getByText('Hours slept')).toBeOnTheScreen();

  await pressControl('Save only');

  expect(readDayRecords(context).recovery.checkIn?.sleepMin).toBeNull();
});

test('a rebuild that changes nothing confirms the check-in', async () => {
  const context = await openSavedCheckIn();
  await applyChange(() => rebuildDay(context));

  await pressControl('Rebuild plan');

  expect(screen.getByText('Check-in saved. Your plan stays the same.')).toBeOnTheScreen();
});

test('hours slept are not offered with Health sleep', async () => {
  await openSavedCheckIn({ healthLinked: true });

  expect(screen.getByText('7 h')).toBeOnTheScreen();
  expect(screen.queryByText('Add hours slept')).toBeNull();
});

test('the mood sheet requires one rating', async () => {
  await renderApp(await createTestContext());
  await pressControl('Mood');

  await pressControl('Save');
  expect(screen.getByText('Rate your mood or your energy')).toBeOnTheScreen();

  await pressControl('Mood 4', 'radio');
  await pressControl('Save');
  expect(getControl('Mood, Good')).toBeOnTheScreen();
});
