import { taskRepository } from '@Database/Repositories/taskRepository';
import {
  getDurationMin,
  getMinuteInterval,
  hasEnded,
  isOpen,
  toMinuteInterval,
  usesHighDemandBudget,
} from '@Domain/Plan/block';
import { countNewlyMissed } from '@Domain/Plan/dayPlan';
import { listCollidingBlocks } from '@Domain/Plan/placeBlock';
import { countsAsPlanned } from '@Domain/Scores/integrity';
import { hasOverlap } from '@Domain/Time/interval';
import { getSingleDateRange, type LocalDate } from '@Domain/Time/localDate';
import { getBlockTitle } from '@Locales/blockText';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { keyBy, sumBy } from 'es-toolkit';

import { describeBlocks } from './describeBlocks';
import { listBlocks, readDayPlan, readSchedule } from './readSchedule';
import { listTaskIds } from './writeBlocks';

export function readTimeline(context: AppContext, date: LocalDate) {
  const nowMs = context.clock.getNowMs();
  const schedule = readSchedule(context, date);
  const { frame, blocks, adjacentBlocks, events } = schedule;
  const views = describeBlocks(context, frame, blocks);
  const { summary } = readDayPlan(context, date);
  const countedBlocks = blocks.filter(countsAsPlanned);
  const busyTimes = [
    ...events.map(({ id, title, startMs, endMs }) => ({
      id,
      title,
      ...toMinuteInterval(frame, { start: startMs, end: endMs }),
    })),
    ...adjacentBlocks.map((block) => ({
      id: block.id,
      title: getBlockTitle(context.i18n.t, block),
      ...getMinuteInterval(frame, block),
    })),
  ];
  return {
    schedule,
    views,
    /** Calendar events, and blocks of an adjacent date that reach into this one. */
    busyTimes: busyTimes.filter((busy) =>
      hasOverlap(busy, { start: frame.startMin, end: frame.endMin }),
    ),
    isPast: date < getToday(context),
    summary,
    deepWorkMin: sumBy(
      blocks.filter((block) => usesHighDemandBudget(block, nowMs)),
      getDurationMin,
    ),
    /** The blocks that Integrity counts. */
    blockCount: countedBlocks.length,
    doneCount: countedBlocks.filter(({ done }) => done).length,
    missedCount: countNewlyMissed(blocks, summary, nowMs),
    /** The blocks under a calendar event that a rebuild can move. */
    collidingIds: listCollidingBlocks(blocks, events, nowMs).map(({ id }) => id),
  };
}

export type Timeline = ReturnType<typeof readTimeline>;
export type BusyTime = Timeline['busyTimes'][number];

/** Lists the tasks that the last rebuild left out and that are still open and not postponed. */
export function listUnplacedTasks(context: AppContext, date: LocalDate) {
  const unplacedTasks = readDayPlan(context, date).summary?.unplacedTasks ?? [];
  if (unplacedTasks.length === 0) return [];
  const waitingTasks = taskRepository
    .listOpen(context.database)
    .filter(({ earliestDate }) => earliestDate === null || earliestDate <= date);
  const tasksById = keyBy(waitingTasks, ({ id }) => id);
  const nowMs = context.clock.getNowMs();
  const placedTaskIds = listTaskIds(
    listBlocks(context, getSingleDateRange(date)).filter(
      (block) => isOpen(block) && !hasEnded(block, nowMs),
    ),
  );
  return unplacedTasks
    .filter(({ taskId }) => taskId in tasksById)
    .map(({ taskId, reason }) => ({
      task: tasksById[taskId],
      reason,
      isPartlyPlaced: placedTaskIds.includes(taskId),
    }));
}

export type UnplacedTaskView = ReturnType<typeof listUnplacedTasks>[number];
