import { readAllTables } from '@Database/allTables';
import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { TASK_DEFAULTS } from '@Domain/Tasks/task';
import { toClockTime } from '@Domain/Time/clockTime';
import { shiftDate } from '@Domain/Time/localDate';
import { HOUR_MS, MINUTE_MS } from '@Domain/Time/units';
import { runAutopilot } from '@UseCases/Autopilot/runAutopilot';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { getToday } from '@UseCases/Day/currentDay';
import { endFocusSession, startFocusSession } from '@UseCases/Focus/controlSession';
import {
  addHabit,
  deleteHabit,
  setHabitArchived,
  setHabitStatus,
} from '@UseCases/Habits/editHabits';
import { HabitLimitError } from '@UseCases/Habits/habitAccess';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { logIntake } from '@UseCases/Intake/logIntake';
import { deleteBlock } from '@UseCases/Plan/deleteBlock';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { PlacementError } from '@UseCases/Plan/writeBlocks';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { deleteTask } from '@UseCases/Tasks/deleteTask';
import { addTasks } from '@UseCases/Tasks/editTasks';
import { deleteVisionCard } from '@UseCases/Vision/visionCards';
import * as fc from 'fast-check';

import type { TestContext } from './createTestContext';
import {
  addBlock,
  addCard,
  CHECK_IN_INPUT,
  EVERY_WEEKDAY,
  HABIT_INPUT,
  listDayBlocks,
} from './dataRecords';

interface ActionValues {
  text: string;
  /** From 0 to 99. Each action derives its amounts and its choice of record from it. */
  seed: number;
  weekdays: number[];
  status: 'open' | 'done' | 'skipped';
}

/** Returns one of `rows` in an array, which is empty when `rows` is. */
function pickRow<Row>(rows: Row[], seed: number): Row[] {
  return rows.filter((_, index) => index === seed % rows.length);
}

function getTimes(seed: number) {
  return { startTime: toClockTime(seed * 15), endTime: toClockTime(seed * 15 + 45) };
}

const readTables = ({ database }: TestContext) => readAllTables(database);

const ACTIONS: Record<string, (context: TestContext, values: ActionValues) => unknown> = {
  advanceClock: ({ clock }, { seed }) => clock.advanceMs((seed * HOUR_MS) / 2),
  changeGoal: (context, { seed }) => updateSettings(context, { waterGoalMl: 500 + 10 * seed }),
  checkIn: (context, { text }) => saveCheckIn(context, { ...CHECK_IN_INPUT, note: text }),
  logCoffee: (context) => logIntake(context, QUICK_LOGS.caffeine),
  logWater: (context) => logIntake(context, QUICK_LOGS.water),
  rebuildDay: (context) => rebuildDay(context),
  runAutopilot,
  syncHealth(context, { seed }) {
    context.health.state.getNight = () => ({ sleepMin: 360 + seed, hrvMs: 30 + seed / 7 });
    return syncHealth(context);
  },
  runFocusSession(context, { seed }) {
    startFocusSession(context, 60);
    context.clock.advanceMs(seed * MINUTE_MS);
    endFocusSession(context);
  },
  addBlock: (context, { text, seed }) => addBlock(context, text, getTimes(seed)),
  addRoutine: (context, { text, seed, weekdays }) =>
    addBlock(context, text, { ...getTimes(seed), weekdays }),
  setBlockStatus: (context, { seed, status }) =>
    pickRow(listDayBlocks(context), seed).forEach((block) =>
      setBlockStatus(context, block, status),
    ),
  deleteBlock: (context, { seed }) =>
    pickRow(listDayBlocks(context), seed).forEach((block) =>
      deleteBlock(context, block, seed < 50 ? 'day' : 'future'),
    ),
  addTask: (context, { text, seed }) =>
    addTasks(context, [{ ...TASK_DEFAULTS, title: text, durationMin: 5 + 4 * seed }]),
  deleteTask: (context, { seed }) =>
    pickRow(readTables(context).tasks, seed).forEach((task) => deleteTask(context, task)),
  addHabit: (context, { text, weekdays }) =>
    addHabit(context, { ...HABIT_INPUT, name: text, weekdays }),
  setHabitStatus: (context, { seed, status }) =>
    pickRow(readTables(context).habits, seed).forEach((habit) =>
      setHabitStatus(context, habit, shiftDate(getToday(context), -(seed % 3)), status),
    ),
  toggleArchived: (context, { seed }) =>
    pickRow(readTables(context).habits, seed).forEach((habit) =>
      setHabitArchived(context, habit, !habit.archived),
    ),
  deleteHabit: (context, { seed }) =>
    pickRow(readTables(context).habits, seed).forEach((habit) => deleteHabit(context, habit)),
  addCard: (context, { text }) => addCard(context, text),
  deleteCard: (context, { seed }) =>
    pickRow(readTables(context).visionCards, seed).forEach((card) =>
      deleteVisionCard(context, card),
    ),
};

export type UserAction = ActionValues & { name: string };

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'aЇß😀"\',;=\\ \n\t'), minLength: 1, maxLength: 20 })
  .filter((text) => text.trim() !== '');

export const actionsArbitrary: fc.Arbitrary<UserAction[]> = fc.array(
  fc.record({
    name: fc.constantFrom('advanceClock', 'advanceClock', ...Object.keys(ACTIONS)),
    text: textArbitrary,
    seed: fc.nat(99),
    weekdays: fc.subarray(EVERY_WEEKDAY, { minLength: 1 }),
    status: fc.constantFrom('done', 'skipped', 'open'),
  }),
  { maxLength: 50, size: 'max' },
);

/** An action that the app refuses with a message is passed over. */
export async function applyActions(context: TestContext, actions: UserAction[]): Promise<void> {
  for (const action of actions) {
    try {
      await ACTIONS[action.name](context, action);
    } catch (error) {
      if (!(error instanceof PlacementError || error instanceof HabitLimitError)) throw error;
    }
  }
}
