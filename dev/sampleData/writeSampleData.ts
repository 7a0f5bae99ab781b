import { insertMissingRows } from '@Database/allTables';
import { healthDailyRepository } from '@Database/Repositories/healthDailyRepository';
import { summarizeSamples } from '@Domain/Health/summarizeSamples';
import { QUICK_LOGS } from '@Domain/Intake/intakeLog';
import { TASK_DEFAULTS, type TaskInput } from '@Domain/Tasks/task';
import { getClockTimeInstantMs } from '@Domain/Time/dayFrame';
import { getTrailingRange, listDates, type LocalDate, shiftDate } from '@Domain/Time/localDate';
import { flagsSlice } from '@Store/flagsSlice';
import { syncCalendar } from '@UseCases/Calendar/syncCalendar';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { type AppContext, commitChanges } from '@UseCases/context';
import { getDayFrame, getNowTimestamp } from '@UseCases/Day/currentDay';
import { startExperiment } from '@UseCases/Experiments/editExperiments';
import { logIntake } from '@UseCases/Intake/logIntake';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { recalculateScores } from '@UseCases/Scores/recalculateScores';
import { updateSettings } from '@UseCases/Settings/updateSettings';
import { addTasks } from '@UseCases/Tasks/editTasks';

import { createHealthSamples } from '../../test/fakes/createFakeHealthSource';
import { createSampleCards } from './sampleCards';
import { createSampleDay } from './sampleDay';
import { createSampleHabits } from './sampleHabits';
import { getSampleNight } from './sampleNights';

export interface SampleSize {
  dayCount: number;
  habitCount: number;
  cardCount: number;
}

function writeHistory(context: AppContext, { dayCount, habitCount, cardCount }: SampleSize): void {
  const frame = getDayFrame(context);
  const historyRange = getTrailingRange(shiftDate(frame.date, -1), dayCount);
  const dates = listDates(historyRange);
  commitChanges(context, () => {
    dates.forEach((date) =>
      insertMissingRows(context.database, createSampleDay(context, { ...frame, date })),
    );
    insertMissingRows(context.database, {
      ...createSampleHabits(context, dates, habitCount),
      visionCards: createSampleCards(context, cardCount),
    });
    recalculateScores(context, historyRange);
  });
}

function createSampleTasks(today: LocalDate): TaskInput[] {
  const inputs: (Partial<TaskInput> & { title: string })[] = [
    {
      title: 'Draft the grant proposal',
      durationMin: 90,
      demand: 'high',
      priority: 'high',
      dueDate: today,
    },
    { title: 'Review pricing model', durationMin: 45, demand: 'high' },
    { title: 'Clear inbox', demand: 'low' },
    { title: 'Prepare Friday’s slides', durationMin: 60, dueDate: shiftDate(today, 3) },
    { title: 'Rewrite the onboarding guide', durationMin: 120, demand: 'high', priority: 'low' },
    { title: 'Book the dentist', durationMin: 5, demand: 'low' },
    {
      title: 'Plan the summer trip',
      durationMin: 45,
      timeWindow: 'freeTime',
      earliestDate: shiftDate(today, 2),
    },
  ];
  return inputs.map((input) => ({ ...TASK_DEFAULTS, ...input }));
}

/** Writes the past directly, and today through the use cases as they would have run at 07:20. */
export async function writeSampleData(liveContext: AppContext, size: SampleSize): Promise<void> {
  const frame = getDayFrame(liveContext);
  const context = {
    ...liveContext,
    clock: { ...liveContext.clock, getNowMs: () => getClockTimeInstantMs(frame, '07:20') },
  };
  updateSettings(context, { healthLinked: true, calendarIds: ['work'] });
  writeHistory(context, size);
  const health = summarizeSamples(
    createHealthSamples(frame, getSampleNight(frame.date)),
    frame,
    getNowTimestamp(context),
  );
  if (health) healthDailyRepository.save(context.database, health);
  context.store.dispatch(
    flagsSlice.actions.setFlags({ lastHealthSyncMs: context.clock.getNowMs() }),
  );
  await syncCalendar(context);

  startExperiment(context, {
    change: 'In bed by 22:30',
    hypothesis: 'I will wake up with more energy',
    metric: 'bodyBattery',
    start: shiftDate(frame.date, -40),
    days: 14,
  });
  startExperiment(context, {
    change: 'Tea after lunch',
    hypothesis: 'I will sleep longer',
    metric: 'sleepMin',
    start: shiftDate(frame.date, -8),
    days: 14,
  });
  addTasks(context, createSampleTasks(frame.date));
  saveCheckIn(context, { mood: 4, energy: 4, sleepQuality: 3, note: '', sleepMin: null });
  rebuildDay(context);
  [QUICK_LOGS.water, QUICK_LOGS.caffeine, { ...QUICK_LOGS.water, amount: 500 }].forEach((input) =>
    logIntake(context, input),
  );
}
