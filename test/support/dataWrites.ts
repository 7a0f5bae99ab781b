import { type TableRows } from '@Database/allTables';
import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { type Block, createBlockTimes } from '@Domain/Plan/block';
import { TASK_DEFAULTS } from '@Domain/Tasks/task';
import { DAY_MS, MINUTE_MS } from '@Domain/Time/units';
import {
  dismissAnnouncedRun,
  findAnnouncedRun,
  undoAutopilotRun,
} from '@UseCases/Autopilot/autopilotRuns';
import { runAutopilot } from '@UseCases/Autopilot/runAutopilot';
import { deleteMoodLog, logMood } from '@UseCases/CheckIn/logMood';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { deleteAllData } from '@UseCases/Data/deleteAllData';
import { getDayFrame } from '@UseCases/Day/currentDay';
import {
  cancelExperiment,
  completeEndedExperiments,
  deleteExperiment,
  startExperiment,
} from '@UseCases/Experiments/editExperiments';
import { endFocusSession, startFocusSession } from '@UseCases/Focus/controlSession';
import {
  addHabit,
  deleteHabit,
  setHabitArchived,
  setHabitStatus,
  updateHabit,
} from '@UseCases/Habits/editHabits';
import { unlinkHealth } from '@UseCases/Health/linkHealth';
import { syncHealth } from '@UseCases/Health/syncHealth';
import { deleteIntakeLog, logIntake } from '@UseCases/Intake/logIntake';
import { toBlockInput } from '@UseCases/Plan/blockDefaults';
import { duplicateBlock } from '@UseCases/Plan/copyBlock';
import { deleteBlock } from '@UseCases/Plan/deleteBlock';
import { undoPlanEdit } from '@UseCases/Plan/planEdit';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { moveBlock, saveBlock } from '@UseCases/Plan/saveBlock';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';
import { replaceEntitlement } from '@UseCases/Premium/entitlementCache';
import { deletePulseReading, logPulse } from '@UseCases/Pulse/pulseReadings';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { carryOverBlocks, returnBlocksToTasks } from '@UseCases/Shutdown/carryOver';
import { completeTask, reopenTask } from '@UseCases/Tasks/completeTask';
import { deleteTask, restoreTask } from '@UseCases/Tasks/deleteTask';
import { addTasks, postponeTask, updateTask } from '@UseCases/Tasks/editTasks';
import {
  addVisionCard,
  deleteVisionCard,
  moveVisionCard,
  setCardCaption,
} from '@UseCases/Vision/visionCards';

import { createHealthSamples } from '../fakes/createFakeHealthSource';
import { type TestContext, TODAY, TOMORROW } from './createTestContext';
import {
  addBlock,
  addCard,
  CHECK_IN_INPUT,
  createPopulatedContext,
  getBlock,
  HABIT_INPUT,
} from './dataRecords';
import { exportFile, importFile } from './dataTransfer';

/** Arranges a populated context and returns the call of the use case. */
type WriteScenario = (
  context: TestContext,
  rows: TableRows,
) => (() => unknown) | Promise<() => unknown>;

const TASK_TITLE = 'Write the report';
const ROUTINE_TITLE = 'Stand-up';

/** Passes the block with `title` to `write`. */
function withBlock(
  title: string,
  write: (context: TestContext, block: Block) => unknown,
): WriteScenario {
  return (context) => {
    const block = getBlock(context, title);
    return () => write(context, block);
  };
}

/** Every use case that writes to the database, by name. */
export const WRITE_SCENARIOS: Record<string, WriteScenario> = {
  updateSettings: (context) => () => updateSettings(context, { waterGoalMl: 1000 }),
  saveCheckIn: (context) => () => saveCheckIn(context, { ...CHECK_IN_INPUT, energy: 1 }),
  logMood: (context) => () => logMood(context, { mood: 2, energy: 2 }),
  deleteMoodLog: (context, rows) => () => deleteMoodLog(context, rows.moodLogs[0]),
  logIntake: (context) => () => logIntake(context, QUICK_LOGS.water),
  deleteIntakeLog: (context, rows) => () => deleteIntakeLog(context, rows.intakeLogs[0]),
  logPulse: (context) => () => logPulse(context, 70, 'fair'),
  deletePulseReading: (context, rows) => () => deletePulseReading(context, rows.pulseReadings[0]),
  replaceEntitlement: (context) => () =>
    replaceEntitlement(context, { kind: 'none', expiresAt: null }),
  endFocusSession: (context) => {
    startFocusSession(context, 25);
    context.clock.advanceMs(10 * MINUTE_MS);
    return () => endFocusSession(context);
  },
  syncHealth: (context) => {
    // A failed sync keeps the dates that it has read, so only the date read last has samples.
    const frame = getDayFrame(context, '2027-01-11');
    const samples = createHealthSamples(frame, { sleepMin: 300, hrvMs: 30 });
    context.health.getDay = async (date) => (date === frame.date ? samples : null);
    return () => syncHealth(context);
  },
  unlinkHealth: (context) => () => unlinkHealth(context, { shouldDeleteData: true }),

  'saveBlock, new': (context) => () =>
    addBlock(context, 'Call', { startTime: '11:00', endTime: '13:00' }),
  'saveBlock, new routine': (context) => () =>
    addBlock(context, 'Gym', { startTime: '12:00', endTime: '13:00', weekdays: [2] }),
  'saveBlock, other date': withBlock(TASK_TITLE, (context, block) =>
    saveBlock(
      context,
      { ...toBlockInput(context, block), date: TOMORROW, startTime: '15:00', endTime: '15:30' },
      block,
    ),
  ),
  'saveBlock, whole routine': withBlock(ROUTINE_TITLE, (context, block) =>
    saveBlock(context, { ...toBlockInput(context, block), weekdays: [2] }, block, 'future'),
  ),
  moveBlock: withBlock(TASK_TITLE, (context, block) =>
    moveBlock(context, block, createBlockTimes(Date.parse(`${TODAY}T14:00Z`), 30)),
  ),
  duplicateBlock: withBlock(TASK_TITLE, duplicateBlock),
  deleteBlock: withBlock('Lunch', deleteBlock),
  'deleteBlock, whole routine': withBlock(ROUTINE_TITLE, (context, block) =>
    deleteBlock(context, block, 'future'),
  ),
  'setBlockStatus, task': withBlock(TASK_TITLE, (context, block) =>
    setBlockStatus(context, block, 'done'),
  ),
  'setBlockStatus, habit': withBlock('Read', (context, block) =>
    setBlockStatus(context, block, 'open'),
  ),
  carryOverBlocks: withBlock(TASK_TITLE, (context, block) => carryOverBlocks(context, [block])),
  returnBlocksToTasks: withBlock('Lunch', (context, block) =>
    returnBlocksToTasks(context, [block]),
  ),
  rebuildDay: (context) => () => rebuildDay(context, TOMORROW),
  undoPlanEdit: (context) => {
    const { edit } = rebuildDay(context, TOMORROW);
    return () => undoPlanEdit(context, edit);
  },
  runAutopilot: (context) => {
    context.clock.advanceMs(DAY_MS);
    saveCheckIn(context, CHECK_IN_INPUT);
    return () => runAutopilot(context);
  },
  undoAutopilotRun: (context) => {
    context.clock.advanceMs(DAY_MS);
    saveCheckIn(context, CHECK_IN_INPUT);
    runAutopilot(context);
    const run = findAnnouncedRun(context)!;
    return () => undoAutopilotRun(context, run);
  },
  dismissAnnouncedRun: (context) => () => dismissAnnouncedRun(context),

  addTasks: (context, rows) => () => addTasks(context, [rows.tasks[0], rows.tasks[0]]),
  updateTask: (context, rows) => () =>
    updateTask(context, rows.tasks[0], { ...TASK_DEFAULTS, title: 'Renamed' }),
  postponeTask: (context, rows) => () => postponeTask(context, rows.tasks[0], TOMORROW),
  completeTask: (context, rows) => () => completeTask(context, rows.tasks[0]),
  reopenTask: (context, rows) => {
    completeTask(context, rows.tasks[0]);
    return () => reopenTask(context, rows.tasks[0]);
  },
  deleteTask: (context, rows) => () => deleteTask(context, rows.tasks[0]),
  restoreTask: (context, rows) => {
    const deletedTask = deleteTask(context, rows.tasks[0]);
    return () => restoreTask(context, deletedTask);
  },

  addHabit: (context) => () => addHabit(context, HABIT_INPUT),
  updateHabit: (context, rows) => () =>
    updateHabit(context, rows.habits[0], { ...HABIT_INPUT, weekdays: [0] }),
  setHabitArchived: (context, rows) => () => setHabitArchived(context, rows.habits[0], true),
  setHabitStatus: (context, rows) => () =>
    setHabitStatus(context, rows.habits[0], TODAY, 'skipped'),
  deleteHabit: (context, rows) => () => deleteHabit(context, rows.habits[0]),

  startExperiment: (context, rows) => () => startExperiment(context, rows.experiments[0]),
  cancelExperiment: (context, rows) => () => cancelExperiment(context, rows.experiments[0]),
  deleteExperiment: (context, rows) => () => deleteExperiment(context, rows.experiments[0]),
  completeEndedExperiments: (context, rows) => {
    startExperiment(context, rows.experiments[0]);
    context.clock.advanceMs(7 * DAY_MS);
    return () => completeEndedExperiments(context);
  },

  addVisionCard: (context) => () => addVisionCard(context),
  setCardCaption: (context, rows) => () => setCardCaption(context, rows.visionCards[0], 'Sea'),
  deleteVisionCard: (context, rows) => () => deleteVisionCard(context, rows.visionCards[0]),
  moveVisionCard: async (context) => {
    await addCard(context, 'Sea');
    return () => moveVisionCard(context, 0, 1);
  },

  deleteAllData: (context) => {
    // An answer of the store would be saved in a transaction of its own.
    context.billing.currentEntitlement = () =>
      Promise.reject(new Error('The store is unreachable'));
    return () => deleteAllData(context);
  },
  importData: async (context) => {
    const oldPhone = await createPopulatedContext({ idPrefix: 'old', time: '2027-01-11T08:00' });
    updateSettings(oldPhone, { healthLinked: false });
    const file = await exportFile(oldPhone);
    return () => importFile(context, file);
  },
};
