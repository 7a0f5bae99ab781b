import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { fireEvent, screen } from '@testing-library/react-native';
import { logIntake } from '@UseCases/Intake/logIntake';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';

import { createTestContext, TODAY } from '../support/createTestContext';
import {
  applyChange,
  fillField,
  getControl,
  pickValue,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openCaffeineSheet() {
  const context = await createTestContext();
  await renderApp(context);
  await applyChange(() => fireEvent(getControl('+1 coffee'), 'longPress'));
  return context;
}

test('a long press logs another drink at an earlier time', async () => {
  const context = await openCaffeineSheet();

  await pressControl('Tea', 'radio');
  await pickValue('Time', '07:15');
  await pressControl('Log it');

  expect(readDayRecords(context).intakeLogs).toMatchObject([
    { drinkType: 'tea', amount: 45, ts: `${TODAY}T06:15:00.000Z` },
  ]);
});

test('an invalid amount is reported at the field and not stored', async () => {
  const context = await openCaffeineSheet();

  for (const [text, message] of [
    ['', 'Enter a whole number'],
    ['1.5', 'Enter a whole number'],
    ['0', 'Enter 1 or more'],
    ['-80', 'Enter 1 or more'],
    ['99999', /^Enter 1,?000 or less$/],
  ] as const) {
    await fillField('Amount', text);
    await pressControl('Log it');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
  }
  expect(readDayRecords(context).intakeLogs).toEqual([]);
});

test('a time in the future is reported at the field', async () => {
  await openCaffeineSheet();

  await pickValue('Time', '08:05');
  await pressControl('Log it');

  expect(screen.getByText('That time is still ahead')).toBeOnTheScreen();
});

test('the water ring completes exactly at the goal', async () => {
  const context = await createTestContext();
  logIntake(context, { ...QUICK_LOGS.water, amount: 1750 });
  await renderApp(context, 'Intake');
  expect(screen.getByText('250 ml to go')).toBeOnTheScreen();

  await applyChange(() => logIntake(context, QUICK_LOGS.water));

  expect(screen.getByText('Goal reached')).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  const context = await createTestContext();
  const { log } = logIntake(context, QUICK_LOGS.caffeine, '07:30');
  await renderApp(context, 'Intake');
  await pressControl('Delete Coffee');
  expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(readDayRecords(context).intakeLogs).toEqual([log]);
});

test('a double tap on Log it stores one log', async () => {
  const context = await openCaffeineSheet();
  const button = screen.getByLabelText('Log it');

  await applyChange(() => [button, button].forEach((target) => fireEvent.press(target)));

  expect(readDayRecords(context).intakeLogs).toHaveLength(1);
});
