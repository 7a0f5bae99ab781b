import * as buttons from '@Components/Button';
import { screen } from '@testing-library/react-native';
import { getActiveSession } from '@UseCases/Focus/controlSession';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';

import { createTestContext } from '../support/createTestContext';
import { createBlock, setClock, storeBlocks } from '../support/dayFixtures';
import { applyChange, getControl, pressControl, renderApp } from '../support/renderApp';

/** Starts a session from Home on a block that runs from 08:00 to 08:30. */
async function startBlockSession() {
  const context = await createTestContext();
  storeBlocks(context, createBlock('08:00', 30));
  await renderApp(context);
  await pressControl('Focus on “Report”');
  return context;
}

test('a second of the countdown renders nothing around it', async () => {
  const renderButton = jest.spyOn(buttons, 'Button');
  const context = await startBlockSession();
  const revision = context.changes.getRevision();
  expect(renderButton).toHaveBeenCalled();
  renderButton.mockClear();

  await applyChange(() => context.clock.advanceMs(1000));

  expect(screen.getByRole('timer')).toHaveTextContent('29:59');
  expect(renderButton).not.toHaveBeenCalled();
  expect(context.changes.getRevision()).toBe(revision);
  renderButton.mockRestore();
});

test('a pause stops the countdown and releases the wake lock', async () => {
  const context = await startBlockSession();
  expect(context.device.state.wakeLockCount).toBe(1);

  await pressControl('Pause');
  await applyChange(() => setClock(context, '12:00'));

  expect(screen.getByRole('timer')).toHaveTextContent('30:00');
  expect(context.device.state.wakeLockCount).toBe(0);
});

test('declining the confirmation keeps the session', async () => {
  const context = await startBlockSession();

  await pressControl('Abandon');
  await pressControl('Keep going');

  expect(getActiveSession(context)).not.toBeNull();
});

test('other tabs show the remaining time', async () => {
  const context = await startBlockSession();

  await pressControl('Home', 'tab');
  await applyChange(() => setClock(context, '08:10'));

  expect(getControl('Focus session, 20:00 left')).toBeOnTheScreen();
});

test('a completed session offers to tick its block', async () => {
  const context = await startBlockSession();
  await applyChange(() => setClock(context, '08:30'));

  await pressControl('Mark the block as done');

  expect(readDayRecords(context)).toMatchObject({
    blocks: [{ done: true }],
    focusSessions: [{ status: 'completed', actualMin: 30 }],
  });
});

test('a session that ended early offers to tick its block', async () => {
  const context = await startBlockSession();
  await pressControl('Abandon');
  await pressControl('End session');

  await pressControl('Mark the block as done');

  expect(readDayRecords(context).blocks).toMatchObject([{ done: true }]);
});
