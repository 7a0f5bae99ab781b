import { readTimeline } from '@UseCases/Plan/readTimeline';

import { createTestContext, TODAY } from '../support/createTestContext';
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
