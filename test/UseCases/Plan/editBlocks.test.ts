import type { PlanEdit } from '@Domain/Plan/dayPlan';
import { suggestBlockInput } from '@UseCases/Plan/blockDefaults';
import { duplicateBlock } from '@UseCases/Plan/copyBlock';
import { deleteBlock } from '@UseCases/Plan/deleteBlock';
import { StaleEditError, undoPlanEdit } from '@UseCases/Plan/planEdit';
import { readDayPlan } from '@UseCases/Plan/readSchedule';
import { rebuildDay } from '@UseCases/Plan/rebuildDay';
import { setBlockStatus } from '@UseCases/Plan/setBlockStatus';

import {
  createTestContext,
  type TestContext,
  TODAY,
  TOMORROW,
} from '../../support/createTestContext';
import {
  addBlock,
  addMeetings,
  dragBlock,
  editBlock,
  getBlock,
  listTimeRanges,
  readBlocks,
} from '../../support/planFixtures';

async function createThreeBlocks() {
  const context = await createTestContext();
  addBlock(context, 'First', '09:00-10:00', { locked: false });
  addBlock(context, 'Second', '10:00-11:00', { locked: false });
  addBlock(context, 'Third', '11:10-12:00', { locked: false });
  return context;
}

function dragFirstBlock(context: TestContext, timeRange: string) {
  return dragBlock(context, getBlock(context, 'First'), timeRange);
}

test('a drag shifts the overlapped blocks in a chain, by the least amount', async () => {
  const context = await createThreeBlocks();

  dragFirstBlock(context, '09:30-10:30');

  expect(['Second', 'Third'].flatMap((title) => listTimeRanges(context, title))).toEqual([
    '10:30-11:30',
    '11:30-12:20',
  ]);
});

test.each<[string, (context: TestContext) => unknown]>([
  ['lockedBlock', (context) => editBlock(context, getBlock(context, 'Third'), { locked: true })],
  ['doneBlock', (context) => setBlockStatus(context, getBlock(context, 'Third'), 'done')],
  ['calendarEvent', (context) => addMeetings(context, '12:00-13:00')],
  ['endOfDay', (context) => addBlock(context, 'Last', '12:00-23:50', { locked: false })],
])(
  'a chain that meets the obstacle %s is refused and changes nothing',
  async (kind, addObstacle) => {
    const context = await createThreeBlocks();
    await addObstacle(context);
    const before = readBlocks(context);

    expect(() => dragFirstBlock(context, '09:30-10:30')).toThrow(kind);
    expect(readBlocks(context)).toEqual(before);
  },
);

test.each<[string, (context: TestContext) => PlanEdit]>([
  ['drag', (context) => dragFirstBlock(context, '09:30-10:30')],
  ['rebuild', (context) => rebuildDay(context).edit],
  ['deletion', (context) => deleteBlock(context, getBlock(context, 'First'))],
  [
    'move to another day',
    (context) => editBlock(context, getBlock(context, 'First'), { date: TOMORROW }),
  ],
  ['new routine', (context) => addBlock(context, 'Gym', '09:00-09:30', { weekdays: [2, 3] })],
])('Undo reverts a %s', async (_name, editPlan) => {
  const context = await createThreeBlocks();
  const readDays = () =>
    [TODAY, TOMORROW].map((date) => [readBlocks(context, date), readDayPlan(context, date)]);
  const before = readDays();

  undoPlanEdit(context, editPlan(context));

  expect(readDays()).toEqual(before);
});

test('Undo refuses to discard a later change', async () => {
  const context = await createThreeBlocks();
  const edit = dragFirstBlock(context, '08:00-09:00');
  setBlockStatus(context, getBlock(context, 'Second'), 'done');

  expect(() => undoPlanEdit(context, edit)).toThrow(StaleEditError);
});

test('an edited generated block becomes a user block', async () => {
  const context = await createTestContext();
  rebuildDay(context);

  editBlock(context, getBlock(context, 'Lunch'), { title: 'Sushi' });

  expect(getBlock(context, 'Sushi')).toMatchObject({
    source: 'user',
    titleKey: null,
    placementReason: null,
  });
});

test.each([
  ['08:00', '12:00-13:00'],
  ['15:02', '15:05-16:05'],
])('at %s a duplicate takes the next gap ahead, %s', async (time, timeRange) => {
  const context = await createThreeBlocks();
  context.clock.setLocalTime(`${TODAY}T${time}`);

  duplicateBlock(context, getBlock(context, 'First'));

  expect(listTimeRanges(context, 'First')).toEqual(['09:00-10:00', timeRange]);
});

test('deleting a duplicate of lunch does not remove lunch from later rebuilds', async () => {
  const context = await createTestContext();
  rebuildDay(context);
  duplicateBlock(context, getBlock(context, 'Lunch'));
  deleteBlock(context, readBlocks(context).filter(({ source }) => source === 'user')[0]);

  rebuildDay(context);

  expect(listTimeRanges(context, 'Lunch')).toEqual(['12:30-13:15']);
});

test('a tap on a gap suggests a block that ends with the gap', async () => {
  const context = await createThreeBlocks();

  expect(suggestBlockInput(context, TODAY, 8 * 60 + 30)).toMatchObject({
    startTime: '08:30',
    endTime: '09:00',
  });
});
