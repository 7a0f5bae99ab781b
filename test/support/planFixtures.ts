import { taskRepository } from '@Database/Repositories/taskRepository';
import { type Block, BLOCK_TYPE_DEFAULTS, getDurationMin } from '@Domain/Plan/block';
import { type BlockInput, resolveInputInterval, toBlockTimes } from '@Domain/Plan/blockInput';
import { type Task, TASK_DEFAULTS, type TaskInput } from '@Domain/Tasks/task';
import { toClockTime } from '@Domain/Time/clockTime';
import { selectCalendars } from '@UseCases/Calendar/syncCalendar';
import { saveCheckIn } from '@UseCases/CheckIn/saveCheckIn';
import { getDayFrame, getToday } from '@UseCases/Day/currentDay';
import { toBlockInput } from '@UseCases/Plan/blockDefaults';
import { readSchedule } from '@UseCases/Plan/readSchedule';
import { listUnplacedTasks, readTimeline } from '@UseCases/Plan/readTimeline';
import { moveBlock, saveBlock } from '@UseCases/Plan/saveBlock';
import type { RoutineScope } from '@UseCases/Plan/writeRoutines';
import { addTasks } from '@UseCases/Tasks/editTasks';
import { sortBy, sumBy } from 'es-toolkit';

import { createCalendarEvent } from '../fakes/createFakeCalendar';
import type { TestContext } from './createTestContext';

// A `timeRange` is `HH:mm-HH:mm`. A `date` defaults to today.

export const SUNDAY = '2027-01-17';

function parseTimeRange(timeRange: string) {
  const [startTime, endTime] = timeRange.split('-');
  return { startTime, endTime };
}

function resolveTimeRange(context: TestContext, timeRange: string, date?: string) {
  const frame = getDayFrame(context, date);
  return toBlockTimes(frame, resolveInputInterval(frame, parseTimeRange(timeRange)));
}

export function addTask(context: TestContext, title: string, fields: Partial<TaskInput> = {}) {
  return addTasks(context, [{ ...TASK_DEFAULTS, title, ...fields }])[0];
}

export function readTask(context: TestContext, { id }: Task): Task {
  const task = taskRepository.findById(context.database, id);
  if (task === null) throw new Error(`No task has the id ${id}`);
  return task;
}

/** Adds a locked custom block unless `fields` say otherwise. */
export function addBlock(
  context: TestContext,
  title: string,
  timeRange: string,
  fields: Partial<BlockInput> = {},
) {
  const type = fields.type ?? 'custom';
  return saveBlock(context, {
    ...BLOCK_TYPE_DEFAULTS[type],
    ...parseTimeRange(timeRange),
    title,
    type,
    date: getToday(context),
    weekdays: [],
    ...fields,
  });
}

export function editBlock(
  context: TestContext,
  block: Block,
  fields: Partial<BlockInput>,
  scope?: RoutineScope,
) {
  return saveBlock(context, { ...toBlockInput(context, block), ...fields }, block, scope);
}

export function dragBlock(context: TestContext, block: Block, timeRange: string) {
  return moveBlock(context, block, resolveTimeRange(context, timeRange, block.date));
}

/** Adds events titled "Meeting" to today's calendar and links it. */
export async function addMeetings(context: TestContext, ...timeRanges: string[]) {
  for (const timeRange of timeRanges) {
    const times = resolveTimeRange(context, timeRange);
    context.calendar.state.events.push(
      createCalendarEvent('Meeting', Date.parse(times.start), getDurationMin(times)),
    );
  }
  context.calendar.state.permission = 'granted';
  await selectCalendars(context, ['work']);
}

/** Gives mood, energy and sleep quality the same `rating`. */
export function saveRatings(context: TestContext, rating: number, sleepMin: number | null = null) {
  saveCheckIn(context, { mood: rating, energy: rating, sleepQuality: rating, note: '', sleepMin });
}

export function readBlocks(context: TestContext, date = getToday(context)): Block[] {
  return readSchedule(context, date).blocks;
}

export function getBlock(context: TestContext, title: string, date = getToday(context)): Block {
  const block = readBlocks(context, date).find((other) => other.title === title);
  if (!block) throw new Error(`No block on ${date} has the title "${title}"`);
  return block;
}

/** Returns the time ranges at which the timeline draws the blocks titled `title`. */
export function listTimeRanges(context: TestContext, title: string, date = getToday(context)) {
  return readTimeline(context, date)
    .views.filter(({ block }) => block.title === title)
    .map(({ interval }) => `${toClockTime(interval.start)}-${toClockTime(interval.end)}`);
}

export function sumPlannedMin(context: TestContext, title: string, date?: string): number {
  return sumBy(
    readBlocks(context, date).filter((block) => block.title === title),
    getDurationMin,
  );
}

/** Returns the reason for each task that was left out, by title. */
export function readUnplacedReasons(context: TestContext, date = getToday(context)) {
  return Object.fromEntries(
    listUnplacedTasks(context, date).map(({ task, reason }) => [task.title, reason]),
  );
}

/** Returns each block that starts before its predecessor ends. */
export function listOverlappingBlocks(blocks: Block[]): Block[] {
  return sortBy(blocks, ['start']).filter(
    (block, index, sorted) => index > 0 && block.start < sorted[index - 1].end,
  );
}
