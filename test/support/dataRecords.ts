import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readAllTables } from '@Database/allTables';
import type { HabitInput } from '@Domain/Habits/habit';
import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import type { Block } from '@Domain/Plan/block';
import type { BlockInput } from '@Domain/Plan/blockInput';
import { TASK_DEFAULTS } from '@Domain/Tasks/task';
import { getSingleDateRange } from '@Domain/Time/localDate';
import { MINUTE_MS } from '@Domain/Time/units';
import { runAutopilot } from '@UseCases/Autopilot/runAutopilot';
import { logMood } from '@UseCases/CheckIn/logMood';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { IMAGE_DIRECTORY } from '@UseCases/Data/filePaths';
import { getToday } from '@UseCases/Day/currentDay';
import { startExperiment } from '@UseCases/Experiments/editExperiments';
import { endFocusSession, startFocusSession } from '@UseCases/Focus/controlSession';
import { addHabit, setHabitStatus } from '@UseCases/Habits/editHabits';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { logIntake } from '@UseCases/Intake/logIntake';
import { listBlocks } from '@UseCases/Plan/readSchedule';
import { saveBlock } from '@UseCases/Plan/saveBlock';
import { purchasePremium } from '@UseCases/Premium/purchasePremium';
import { logPulse } from '@UseCases/Pulse/pulseReadings';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { addTasks } from '@UseCases/Tasks/editTasks';
import { addVisionCard, setCardCaption } from '@UseCases/Vision/visionCards';
import { mapValues, omit, sortBy } from 'es-toolkit';

import { createTestContext, type TestContext, type TestOptions } from './createTestContext';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
export const CHECK_IN_INPUT = { mood: 4, energy: 4, sleepQuality: 3, note: '', sleepMin: null };
export const HABIT_INPUT: HabitInput = {
  name: 'Read',
  weekdays: EVERY_WEEKDAY,
  window: 'evening',
  durationMin: 15,
};
export const EXPERIMENT_FIELDS = {
  change: 'No coffee after noon',
  hypothesis: 'I will sleep longer',
  metric: 'sleepMin',
  days: 7,
} as const;

export function readFixture(path: string): Uint8Array {
  return Uint8Array.from(readFileSync(join(__dirname, '../fixtures', path)));
}

function readSortedTables({ database }: TestContext) {
  type KeyFields = { id?: string | number; date?: string; habitId?: string | null };
  return mapValues(readAllTables(database), (rows: KeyFields[]) =>
    sortBy(rows, ['id', 'date', 'habitId']),
  );
}

export function listDayBlocks(context: TestContext, date = getToday(context)): Block[] {
  return listBlocks(context, getSingleDateRange(date));
}

export function getBlock(context: TestContext, title: string, date = getToday(context)): Block {
  const block = listDayBlocks(context, date).find((candidate) => candidate.title === title);
  if (block === undefined) throw new Error(`No block on ${date} has the title ${title}`);
  return block;
}

/** Adds a locked block, by default today from 10:00 to 11:00. */
export function addBlock(context: TestContext, title: string, input: Partial<BlockInput> = {}) {
  return saveBlock(context, {
    title,
    type: 'custom',
    demand: 'med',
    date: getToday(context),
    startTime: '10:00',
    endTime: '11:00',
    locked: true,
    weekdays: [],
    ...input,
  });
}

export async function addCard(context: TestContext, caption: string) {
  context.fileExchange.state.pickedImage = readFixture('photo.jpg');
  const card = (await addVisionCard(context))!;
  setCardCaption(context, card, caption);
  return { ...card, caption };
}

/** Gives every table a record, through the use cases of one morning. */
async function populateEveryTable(context: TestContext): Promise<void> {
  const today = getToday(context);
  await purchasePremium(context, 'lifetime');
  updateSettings(context, { healthLinked: true, autopilot: true, waterGoalMl: 2500 });
  await syncHealth(context);
  saveCheckIn(context, { ...CHECK_IN_INPUT, note: 'Кава, "так"\nі ще рядок' });
  addTasks(context, [{ ...TASK_DEFAULTS, title: 'Write the report' }]);
  addBlock(context, 'Stand-up', { weekdays: EVERY_WEEKDAY, endTime: '10:15' });
  const habit = addHabit(context, HABIT_INPUT);
  runAutopilot(context);
  setHabitStatus(context, habit, today, 'done');
  logIntake(context, QUICK_LOGS.caffeine);
  logMood(context, { mood: 4, energy: null });
  logPulse(context, 62, 'good');
  startFocusSession(context, 25);
  context.clock.advanceMs(25 * MINUTE_MS);
  endFocusSession(context);
  startExperiment(context, { ...EXPERIMENT_FIELDS, start: today });
  await addCard(context, 'Hike the Carpathians');
}

export async function createPopulatedContext(options?: TestOptions): Promise<TestContext> {
  const context = await createTestContext(options);
  await populateEveryTable(context);
  return context;
}

/** Returns every record and image. */
export function readStoredData(context: TestContext) {
  const { listPaths, getBytes } = context.files;
  const images = listPaths(IMAGE_DIRECTORY).map(
    (path) => [path, Buffer.from(getBytes(path)).toString('base64')] as const,
  );
  return { ...readSortedTables(context), images: Object.fromEntries(images) };
}

/** Returns what an import restores, which is everything but the entitlement. */
export function readTransferableData(context: TestContext) {
  return omit(readStoredData(context), ['entitlement']);
}
