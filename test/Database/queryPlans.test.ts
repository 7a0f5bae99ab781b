import { readAllTables } from '@Database/allTables';
import { taskRepository } from '@Database/Repositories/taskRepository';
import { listAutopilotRuns } from '@UseCases/Autopilot/autopilotRuns';
import { listExperimentViews, readExperimentResult } from '@UseCases/Experiments/readExperiments';
import { readFocusDay } from '@UseCases/Focus/readFocusDay';
import { listHabitViews, readHabitHistory } from '@UseCases/Habits/readHabits';
import { listCorrelations, listScoreSeries } from '@UseCases/Insights/readSeries';
import { readWeeklyReview } from '@UseCases/Insights/readWeeklyReview';
import { readTodayIntake } from '@UseCases/Intake/readTodayIntake';
import { readTimeline } from '@UseCases/Plan/readTimeline';
import { readTodayOverview } from '@UseCases/Scores/readTodayOverview';
import { omit } from 'es-toolkit';

import { writeSampleData } from '../../dev/sampleData/writeSampleData';
import { createTestContext, type TestContext, TODAY } from '../support/createTestContext';
import { createPopulatedContext } from '../support/dataRecords';
import { WRITE_SCENARIOS } from '../support/dataWrites';

/** These read small tables, a partial index, or the first rows of an index. */
const BOUNDED_SCANS = [
  'SCAN habits',
  'SCAN routines USING INDEX sqlite_autoindex_routines_1',
  'SCAN experiments',
  'SCAN visionCards',
  'SCAN autopilotRuns USING INDEX autopilotRunsWithEdit',
  'SCAN pulseReadings USING INDEX pulseReadingsByTime',
];

const statements = new Set<string>();
const onStatement = (statement: string) => statements.add(statement);
let fiveYears: TestContext;

beforeAll(async () => {
  fiveYears = await createTestContext({ onStatement, isPremium: true });
  await writeSampleData(fiveYears, { dayCount: 1826, habitCount: 3, cardCount: 5 });
});

/** Explains each recorded statement on five years of data. */
function listHistoryScans(): string[] {
  return [...statements].flatMap((statement) =>
    fiveYears.sqliteClient
      .exec(`EXPLAIN QUERY PLAN ${statement}`)
      .flatMap(({ values }) => values.map((row) => String(row[3])))
      .filter((step) => step.startsWith('SCAN') && !BOUNDED_SCANS.includes(step))
      .map((step) => `${step} in ${statement}`),
  );
}

const READS: Record<string, (context: TestContext) => unknown> = {
  Home: readTodayOverview,
  Plan: (context) => readTimeline(context, TODAY),
  Tasks: (context) => taskRepository.listLatestCompleted(context.database, 20),
  Focus: readFocusDay,
  Intake: readTodayIntake,
  Autopilot: (context) => listAutopilotRuns(context, 14),
  Habits: listHabitViews,
  Habit: (context) => readHabitHistory(context, listHabitViews(context)[0].habit.id),
  Experiments: (context) =>
    listExperimentViews(context).map(({ experiment }) =>
      readExperimentResult(context, experiment.id),
    ),
  Analytics: (context) => [listScoreSeries(context, 90), listCorrelations(context)],
  'Weekly Review': (context) => readWeeklyReview(context, 100),
};

test.each(Object.keys(READS))('the queries of %s scan no history table', (name) => {
  statements.clear();

  READS[name](fiveYears);

  expect(listHistoryScans()).toEqual([]);
});

test.each(Object.keys(omit(WRITE_SCENARIOS, ['importData', 'deleteAllData'])))(
  '%s scans no history table',
  async (name) => {
    const context = await createPopulatedContext({ onStatement });
    const runUseCase = await WRITE_SCENARIOS[name](context, readAllTables(context.database));
    statements.clear();

    await runUseCase();

    expect(listHistoryScans()).toEqual([]);
  },
);

test('a query without an index is reported as a scan', () => {
  statements.clear();
  statements.add('select * from blocks where title = ?');

  expect(listHistoryScans()).toHaveLength(1);
});
