import { DAY_MS } from '@Domain/Time/units';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { advanceDay } from '@UseCases/Day/refreshDay';
import { cancelExperiment, startExperiment } from '@UseCases/Experiments/editExperiments';
import {
  findRunningExperiment,
  listExperimentViews,
  readExperimentResult,
} from '@UseCases/Experiments/readExperiments';

import { createTestContext, TODAY, TOMORROW } from '../../support/createTestContext';
import { CHECK_IN_INPUT, EXPERIMENT_FIELDS } from '../../support/dataRecords';

const INPUT = { ...EXPERIMENT_FIELDS, start: TODAY };

test.each([
  ['2027-01-18T23:59', 'running'],
  ['2027-01-19T00:00', 'done'],
])('at %s, seven days from 12 January are %s', async (time, status) => {
  const context = await createTestContext();
  startExperiment(context, INPUT);
  context.clock.setLocalTime(time);

  advanceDay(context);

  expect(listExperimentViews(context)).toMatchObject([{ experiment: { status } }]);
});

test('a cancelled experiment never completes', async () => {
  const context = await createTestContext();
  cancelExperiment(context, startExperiment(context, INPUT));
  context.clock.advanceMs(30 * DAY_MS);

  advanceDay(context);

  expect(listExperimentViews(context)).toMatchObject([{ experiment: { status: 'cancelled' } }]);
});

test('an experiment that starts tomorrow is not in progress yet', async () => {
  const context = await createTestContext();

  startExperiment(context, { ...INPUT, start: TOMORROW });

  expect(findRunningExperiment(context)).toBeNull();
});

test.each([6, 29])('a duration of %i days is refused', async (days) => {
  const context = await createTestContext();

  expect(() => startExperiment(context, { ...INPUT, days })).toThrow(/days/);
});

test('the result compares equally long periods and counts the days with data', async () => {
  const context = await createTestContext();
  const { id } = startExperiment(context, INPUT);
  const sleepMinByDate = {
    '2027-01-04': 100,
    '2027-01-05': 400,
    '2027-01-11': 420,
    '2027-01-12': 450,
    '2027-01-15': 460,
    '2027-01-18': 500,
    '2027-01-19': 100,
  };
  for (const [date, sleepMin] of Object.entries(sleepMinByDate)) {
    context.clock.setLocalTime(`${date}T08:00`);
    saveCheckIn(context, { ...CHECK_IN_INPUT, sleepMin });
  }

  expect(readExperimentResult(context, id)?.comparison).toEqual({
    before: { average: 410, dayCount: 2 },
    during: { average: 470, dayCount: 3 },
    verdict: 'tooLittleData',
  });
});
