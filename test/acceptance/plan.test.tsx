import { toClockTime } from '@Domain/Time/clockTime';
import { readTimeline } from '@UseCases/Plan/readTimeline';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { range } from 'es-toolkit';

import { createTestContext, TODAY } from '../support/createTestContext';
import { saveRatings, SUNDAY } from '../support/planFixtures';
import { fillField, getControl, pickValue, pressControl, renderApp } from '../support/renderApp';

test('acceptance 2: a check-in with energy 5 rebuilds the day without overlaps between wake and sleep', async () => {
  const context = await createTestContext();
  await renderApp(context);

  await pressControl('Check in');
  for (const rating of ['Mood 4', 'Energy 5', 'Sleep quality 4'])
    await pressControl(rating, 'radio');
  await pressControl('Rebuild plan');

  const edges = readTimeline(context, TODAY).views.flatMap(({ interval }) => [
    interval.start,
    interval.end,
  ]);
  const boundedEdges = [7 * 60, ...edges, 23 * 60];
  expect(getControl('Deep work')).toBeOnTheScreen();
  expect(boundedEdges).toEqual([...boundedEdges].sort((first, second) => first - second));
});

describe.each([
  { name: 'a work day', date: TODAY, wakeHour: 7, sleepHour: 23 },
  { name: 'a day off', date: SUNDAY, wakeHour: 7, sleepHour: 23 },
  { name: 'a day from 10:00 to 02:00', date: TODAY, wakeHour: 10, sleepHour: 26 },
])('on $name', ({ date, wakeHour, sleepHour }) => {
  test.each(range(24))(
    'acceptance 2: a rebuild at %d:00 stays between wake and sleep',
    async (hour) => {
      const context = await createTestContext({
        time: `${date}T${toClockTime(hour * 60)}`,
        settings: { wakeTime: toClockTime(wakeHour * 60), sleepTime: toClockTime(sleepHour * 60) },
      });
      saveRatings(context, 5);

      const { views } = readTimeline(context, rebuildDay(context).date);

      const edges = [
        wakeHour * 60,
        ...views.flatMap(({ interval }) => [interval.start, interval.end]),
        sleepHour * 60,
      ];
      expect(views).not.toHaveLength(0);
      expect(edges).toEqual([...edges].sort((first, second) => first - second));
    },
  );
});

test('acceptance 3: a locked block keeps its time through a rebuild', async () => {
  await renderApp(await createTestContext());
  await pressControl('Plan', 'tab');
  await pressControl('Add block');
  await fillField('Title', 'Dentist');
  await pickValue('Start', '10:00');
  await pressControl('Save');

  await pressControl('Rebuild day');

  expect(getControl('Dentist, 10:00 – 11:00, Medium demand, locked')).toBeOnTheScreen();
  expect(getControl('Lunch')).toBeOnTheScreen();
});
