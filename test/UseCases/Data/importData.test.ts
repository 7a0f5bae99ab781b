import { readAllTables } from '@Database/allTables';
import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { TASK_DEFAULTS } from '@Domain/Tasks/task';
import { DAY_MS } from '@Domain/Time/units';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { addHabit, setHabitStatus } from '@UseCases/Habits/editHabits';
import { listHabitViews } from '@UseCases/Habits/readHabits';
import { logIntake } from '@UseCases/Intake/logIntake';
import { moveBlock } from '@UseCases/Plan/saveBlock';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { purchasePremium } from '@UseCases/Premium/purchasePremium';
import { readSettings } from '@UseCases/Settings/readSettings';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { addTasks, updateTask } from '@UseCases/Tasks/editTasks';
import { listVisionCards } from '@UseCases/Vision/visionCards';

import {
  createTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import {
  addBlock,
  addCard,
  CHECK_IN_INPUT,
  EVERY_WEEKDAY,
  getBlock,
  HABIT_INPUT,
  listDayBlocks,
} from '../../support/dataRecords';
import { exportFile, importFile } from '../../support/dataTransfer';

let oldPhone: TestContext;
let phone: TestContext;

beforeEach(async () => {
  oldPhone = await createTestContext({ idPrefix: 'old' });
  phone = await createTestContext({ idPrefix: 'new' });
});

const transferData = async (options?: { shouldImportSettings: boolean }) =>
  importFile(phone, await exportFile(oldPhone), options);
const readTables = () => readAllTables(phone.database);
const listTitles = (date: string) => listDayBlocks(phone, date).map(({ title }) => title);
const advanceClocks = (dayCount: number) =>
  [oldPhone, phone].forEach(({ clock }) => clock.advanceMs(dayCount * DAY_MS));

describe('records', () => {
  test('an existing record wins over the one with its id', async () => {
    const [task] = addTasks(oldPhone, [{ ...TASK_DEFAULTS, title: 'Draft' }]);
    await transferData();
    updateTask(phone, task, { ...task, title: 'Final' });

    await transferData();

    expect(readTables().tasks).toMatchObject([{ title: 'Final' }]);
  });

  test('an existing check-in wins over the one with its date', async () => {
    saveCheckIn(oldPhone, { ...CHECK_IN_INPUT, mood: 1 });
    saveCheckIn(phone, { ...CHECK_IN_INPUT, mood: 5 });

    const report = await transferData();

    expect(readTables().checkIns).toMatchObject([{ mood: 5 }]);
    expect(report).toMatchObject({ addedCount: 0, existingCount: 1 });
  });

  test('a past score is recalculated from the records of both phones', async () => {
    [oldPhone, phone].forEach((context) =>
      logIntake(context, { ...QUICK_LOGS.water, amount: 1000 }),
    );
    advanceClocks(3);

    await transferData();

    // Water and caffeine earn 10 of the 40 weight points that are due with focus.
    expect(readTables().dailyScores).toMatchObject([{ date: TODAY, integrity: 25 }]);
  });

  test('an imported past day keeps its goals', async () => {
    updateSettings(oldPhone, { waterGoalMl: 1000 });
    logIntake(oldPhone, QUICK_LOGS.water);
    advanceClocks(1);

    await transferData({ shouldImportSettings: false });

    expect(readTables().dailyScores).toMatchObject([{ waterGoalMl: 1000 }]);
  });

  test('imported cards follow the existing ones', async () => {
    await addCard(oldPhone, 'Sea');
    await addCard(phone, 'Hills');
    await addCard(phone, 'Forest');

    await transferData();

    expect(listVisionCards(phone).map(({ caption }) => caption)).toEqual([
      'Hills',
      'Forest',
      'Sea',
    ]);
  });

  test.each([
    [true, 3000],
    [false, 2000],
  ])('shouldImportSettings %s gives a water goal of %i', async (shouldImportSettings, expected) => {
    updateSettings(oldPhone, { waterGoalMl: 3000 });

    await transferData({ shouldImportSettings });

    expect(readSettings(phone).waterGoalMl).toBe(expected);
  });

  test('an imported Health link asks this phone for permission', async () => {
    updateSettings(oldPhone, { healthLinked: true });
    const requestAccess = jest.spyOn(phone.health, 'requestAccess');

    await transferData();

    expect(requestAccess).toHaveBeenCalledTimes(1);
  });

  test('premium is never imported', async () => {
    await purchasePremium(oldPhone, 'lifetime');

    await transferData();

    expect(readFeatureAccess(phone).isPremium).toBe(false);
  });
});

describe('the plan', () => {
  test('an overlapping block is left out and reported, and an adjacent one is added', async () => {
    addBlock(phone, 'Dentist');
    addBlock(oldPhone, 'Overlapping', { startTime: '10:30', endTime: '11:30' });
    addBlock(oldPhone, 'Adjacent', { startTime: '09:00', endTime: '10:00' });

    const report = await transferData();

    expect(listTitles(TODAY)).toEqual(['Adjacent', 'Dentist']);
    expect(report).toMatchObject({ addedCount: 1, overlapCount: 1, existingCount: 0 });
  });

  test('a block that overlaps an occurrence of an existing routine is left out', async () => {
    addBlock(phone, 'Stand-up', { weekdays: EVERY_WEEKDAY });
    addBlock(oldPhone, 'Dentist', { date: TOMORROW });

    await transferData();

    expect(listTitles(TOMORROW)).toEqual(['Stand-up']);
  });

  test('a routine leaves out only the date on which it meets a block', async () => {
    addBlock(phone, 'Dentist', { date: TOMORROW });
    addBlock(oldPhone, 'Gym', { weekdays: EVERY_WEEKDAY });

    await transferData();

    expect([TODAY, TOMORROW, '2027-01-14'].flatMap(listTitles)).toEqual(['Gym', 'Dentist', 'Gym']);
  });

  test('a routine that meets an existing one every week ends and is reported', async () => {
    [oldPhone, phone].forEach((context) => saveCheckIn(context, CHECK_IN_INPUT));
    addBlock(phone, 'Stand-up', { weekdays: [1] });
    addBlock(oldPhone, 'Gym', { weekdays: [1] });

    const report = await transferData();

    expect(listTitles('2027-06-07')).toEqual(['Stand-up']);
    expect(report).toMatchObject({ overlapCount: 1, existingCount: 1 });
  });

  test('a tick arrives for a routine that both phones have', async () => {
    addBlock(oldPhone, 'Gym', { weekdays: EVERY_WEEKDAY });
    await transferData();
    setBlockStatus(oldPhone, getBlock(oldPhone, 'Gym'), 'done');

    await transferData();

    expect(listDayBlocks(phone)).toMatchObject([{ title: 'Gym', done: true }]);
  });

  test('a moved occurrence that is left out does not return to its usual time', async () => {
    addBlock(phone, 'Dentist', { startTime: '15:00', endTime: '16:00' });
    const { start, end } = getBlock(phone, 'Dentist');
    addBlock(oldPhone, 'Gym', { weekdays: EVERY_WEEKDAY });
    moveBlock(oldPhone, getBlock(oldPhone, 'Gym'), { start, end });
    addBlock(oldPhone, 'Call');

    await transferData();

    expect(listTitles(TODAY)).toEqual(['Call', 'Dentist']);
  });
});

describe('habits', () => {
  test('only the three oldest of both phones stay editable on the free tier', async () => {
    ['A', 'B'].forEach((name) => addHabit(oldPhone, { ...HABIT_INPUT, name }));
    advanceClocks(1);
    ['C', 'D'].forEach((name) => addHabit(phone, { ...HABIT_INPUT, name }));

    await transferData();

    const readOnlyViews = listHabitViews(phone).filter(({ isEditable }) => !isEditable);
    expect(readOnlyViews).toMatchObject([{ habit: { name: 'D' } }]);
  });

  test('ticks from both phones join into one streak', async () => {
    const habit = addHabit(oldPhone, HABIT_INPUT);
    await transferData();
    setHabitStatus(oldPhone, habit, TODAY, 'done');
    advanceClocks(1);
    setHabitStatus(phone, habit, TOMORROW, 'done');

    await transferData();

    expect(listHabitViews(phone)).toMatchObject([{ streak: 2 }]);
  });
});
