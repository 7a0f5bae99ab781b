import {
  type Block,
  createBlockTimes,
  getDurationMin,
  getMinuteInterval,
} from '@Domain/Plan/block';
import { getDayFrame, getNowTimestamp } from '@UseCases/Day/currentDay';
import { readSchedule } from '@UseCases/Plan/readSchedule';
import { readFirstPlannableDate, rebuildDay } from '@UseCases/Plan/rebuildDay';
import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createTestContext } from '../../support/createTestContext';
import {
  blockFieldsArbitrary,
  contextOptionsArbitrary,
  ignoreRefusal,
  PROPERTY_OPTIONS,
  taskFieldsArbitrary,
  timeRangeArbitrary,
} from '../../support/planArbitraries';
import {
  addBlock,
  addMeetings,
  addTask,
  listOverlappingBlocks,
  readBlocks,
  readUnplacedReasons,
  saveRatings,
  sumPlannedMin,
} from '../../support/planFixtures';

const dayArbitrary = fc.record({
  options: contextOptionsArbitrary,
  rating: fc.integer({ min: 1, max: 5 }),
  blocks: fc.array(fc.tuple(timeRangeArbitrary, blockFieldsArbitrary), { maxLength: 7 }),
  tasks: fc.array(taskFieldsArbitrary, { maxLength: 8 }),
  meetings: fc.array(timeRangeArbitrary, { maxLength: 4 }),
});
type Day = typeof dayArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function rebuildRandomDay(day: Day) {
  const context = await createTestContext(day.options);
  const date = readFirstPlannableDate(context);
  saveRatings(context, day.rating);
  for (const [timeRange, fields] of day.blocks)
    ignoreRefusal(() => addBlock(context, 'Own', timeRange, { ...fields, date }));
  const tasks = day.tasks.map((fields, index) => addTask(context, `Task ${index}`, fields));
  await addMeetings(context, ...day.meetings);
  const before = readBlocks(context, date);
  rebuildDay(context, date);
  const after = readBlocks(context, date);
  const placed = after.filter(
    (block) => !before.some(({ id, start }) => id === block.id && start === block.start),
  );
  return { context, date, tasks, before, after, placed };
}

function assertRebuild(check: (result: Awaited<ReturnType<typeof rebuildRandomDay>>) => void) {
  return fc.assert(
    fc.asyncProperty(dayArbitrary, async (day) => {
      const result = await rebuildRandomDay(day);
      check(result);
      result.context.sqliteClient.close();
    }),
    PROPERTY_OPTIONS,
  );
}

test('a rebuild overlaps neither blocks nor calendar events', () =>
  assertRebuild(({ context, date, after, placed }) => {
    const { adjacentBlocks, events } = readSchedule(context, date);
    const collides = ({ start, end }: Block) =>
      events.some(({ startMs, endMs }) => Date.parse(start) < endMs && startMs < Date.parse(end));

    expect(listOverlappingBlocks([...after, ...adjacentBlocks])).toEqual([]);
    expect(placed.filter(collides)).toEqual([]);
  }));

test('a rebuild never changes a locked block', () =>
  assertRebuild(({ before, after }) => {
    expect(after.filter(({ locked }) => locked)).toEqual(before.filter(({ locked }) => locked));
  }));

test('a rebuild keeps every user block at its full length', () =>
  assertRebuild(({ before, after }) => {
    const listDurations = (blocks: Block[]) =>
      sortBy(blocks, ['id'])
        .filter(({ source }) => source === 'user')
        .map((block) => [block.id, getDurationMin(block)]);

    expect(listDurations(after)).toEqual(listDurations(before));
  }));

test('a rebuild plans only the waking time that is still ahead', () =>
  assertRebuild(({ context, date, placed }) => {
    const frame = getDayFrame(context, date);
    const isOutside = (block: Block) => {
      const { start, end } = getMinuteInterval(frame, block);
      return (
        block.start < getNowTimestamp(context) || start < frame.wakeMin || end > frame.bedtimeMin
      );
    };

    expect(placed.filter(isOutside)).toEqual([]);
  }));

test('high-demand blocks that a rebuild places are at least 15 minutes apart', () =>
  assertRebuild(({ placed }) => {
    const paddedBlocks = placed
      .filter(({ demand }) => demand === 'high')
      .map((block) => ({
        ...block,
        ...createBlockTimes(Date.parse(block.start), getDurationMin(block) + 15),
      }));

    expect(listOverlappingBlocks(paddedBlocks)).toEqual([]);
  }));

test('a task is listed as left out exactly when it is not fully planned', () =>
  assertRebuild(({ context, date, tasks }) => {
    const incompleteTitles = tasks
      .filter(({ title, durationMin }) => sumPlannedMin(context, title, date) !== durationMin)
      .map(({ title }) => title);

    expect(Object.keys(readUnplacedReasons(context, date)).sort()).toEqual(incompleteTitles);
  }));

test('a second rebuild changes nothing', () =>
  assertRebuild(({ context, date }) => {
    const { edit } = rebuildDay(context, date);

    expect(edit.after).toEqual(edit.before);
  }));
