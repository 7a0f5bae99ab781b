import { fireEvent, screen } from '@testing-library/react-native';
import { readTimeline } from '@UseCases/Plan/readTimeline';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { range } from 'es-toolkit';

import { createTestContext, TODAY, TOMORROW } from '../support/createTestContext';
import {
  createBlock,
  findDailyScore,
  setClock,
  setDatabaseReadOnly,
  storeBlocks,
} from '../support/dayFixtures';
import { addBlock, addMeetings, addTask, sumPlannedMin } from '../support/planFixtures';
import {
  advanceTimers,
  applyChange,
  getControl,
  pressControl,
  renderApp,
} from '../support/renderApp';

/** It is 08:00, and one high-demand block runs from 08:00 to 10:00. */
async function renderHome() {
  const context = await createTestContext();
  storeBlocks(context, createBlock('08:00', 120));
  await renderApp(context);
  return context;
}

test('ten taps before the next render store ten logs', async () => {
  const context = await renderHome();
  const tile = getControl('+250 ml');

  await applyChange(() => range(10).forEach(() => fireEvent.press(tile)));

  expect(readDayRecords(context).intakeLogs).toHaveLength(10);
  expect(getControl('+250 ml, 2,500/2,000')).toBeOnTheScreen();
});

test('Undo removes only the latest quick log', async () => {
  const context = await renderHome();
  await pressControl('+250 ml');
  await pressControl('+1 coffee');

  await pressControl('Undo');

  expect(readDayRecords(context).intakeLogs).toMatchObject([{ kind: 'water' }]);
});

test('a failed write shows an error and no success', async () => {
  const context = await renderHome();
  setDatabaseReadOnly(context, true);

  await pressControl('+250 ml');

  expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  expect(getControl('+250 ml, 0/2,000')).toBeOnTheScreen();
  expect(context.device.state.playedHaptics).toEqual(['warning']);
});

test('Home rolls over at midnight and the previous date keeps its score', async () => {
  const context = await createTestContext({ time: `${TODAY}T23:59` });
  await renderApp(context);
  await pressControl('+250 ml');

  await applyChange(() => setClock(context, '00:00', TOMORROW));

  expect(screen.getByText('Wednesday, 13 January')).toBeOnTheScreen();
  expect(getControl('+250 ml, 0/2,000')).toBeOnTheScreen();
  // Water gives 0.625 and caffeine 5 of the 40 points that are due.
  expect(findDailyScore(context, TODAY)?.integrity).toBe(14);
});

test('Body Battery and the running block follow the clock', async () => {
  const context = await renderHome();

  await applyChange(() => setClock(context, '09:30'));

  expect(getControl('Body Battery 41')).toBeOnTheScreen();
  expect(screen.getByText('30 min left')).toBeOnTheScreen();
});

test('a ticked block shows its check mark before it leaves the list', async () => {
  await renderHome();

  await pressControl('Mark “Report” as done', 'checkbox');

  expect(getControl('Mark “Report” as done', 'checkbox')).toBeChecked();
});

test('Full plan returns to today after Plan showed another date', async () => {
  await renderHome();
  await pressControl('Full plan');
  await pressControl('Wednesday, 13 January', 'radio');
  await pressControl('Home', 'tab');

  await pressControl('Full plan');

  expect(getControl('Tuesday, 12 January', 'radio')).toBeChecked();
});

test('two quick logs within one frame are both stored', async () => {
  await renderHome();

  fireEvent.press(getControl('+250 ml'));
  await pressControl('+250 ml');

  expect(getControl('+250 ml, 500/2,000')).toBeOnTheScreen();
});

test('a tick is drawn before it is stored', async () => {
  const context = await renderHome();

  fireEvent.press(getControl('Mark “Report” as done', 'checkbox'));

  expect(getControl('Mark “Report” as done', 'checkbox')).toBeChecked();
  expect(findDailyScore(context)?.integrity).toBe(0);
  await advanceTimers();
});

test('a tick that cannot be stored leaves the block open', async () => {
  setDatabaseReadOnly(await renderHome(), true);

  await pressControl('Mark “Report” as done', 'checkbox');

  expect(getControl('Mark “Report” as done', 'checkbox')).not.toBeChecked();
});

test('ticking the last block raises Integrity and shows that all is done', async () => {
  await renderHome();

  await pressControl('Mark “Report” as done', 'checkbox');
  await advanceTimers();

  // Blocks give 40 and caffeine 5 of the 80 points that are due.
  expect(getControl('Integrity 56')).toBeOnTheScreen();
  expect(screen.getByText('All done for today')).toBeOnTheScreen();
});

test('Body Battery opens its parts', async () => {
  await renderApp(await createTestContext({ settings: { healthLinked: true } }));

  await pressControl('Body Battery');

  for (const part of ['40', '+26', '+10']) expect(screen.getByText(part)).toBeOnTheScreen();
});

test('Integrity opens its parts and what would raise it', async () => {
  await renderHome();

  await pressControl('Integrity');

  expect(screen.getByText('0 of 120 min')).toBeOnTheScreen();
  expect(screen.getByText('“Blocks done” can add the most: up to +50.')).toBeOnTheScreen();
});

test('the signal about water opens the water sheet', async () => {
  await renderApp(await createTestContext({ time: `${TODAY}T18:00` }));

  await pressControl('You are behind on water');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
});

test('the signal about a meeting over a running block rebuilds the day', async () => {
  const context = await renderHome();
  await applyChange(() => setClock(context, '08:30'));
  await applyChange(() => addMeetings(context, '08:30-09:30'));

  await pressControl('1 block collides with your calendar.');

  expect(readTimeline(context, TODAY).collidingIds).toHaveLength(0);
});

test('Up next shows a calendar event', async () => {
  const context = await renderHome();

  await applyChange(() => addMeetings(context, '11:00-12:00'));

  expect(screen.getByText('Meeting')).toBeOnTheScreen();
});

test('a day with only a routine offers Rebuild while tasks are open', async () => {
  const context = await createTestContext();
  addBlock(context, 'Gym', '18:00-19:00', { weekdays: [2] });
  addTask(context, 'Report');
  await renderApp(context);

  await pressControl('Plan my day');

  expect(sumPlannedMin(context, 'Report')).toBe(30);
});

test('a finished day shows as closed', async () => {
  await renderApp(await createTestContext({ time: `${TODAY}T21:30` }), 'Shutdown');

  await pressControl('Finish the day');

  expect(screen.getByText('Today is closed')).toBeOnTheScreen();
  expect(screen.queryByText(/close the day/i)).toBeNull();
});
