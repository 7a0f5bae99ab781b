import { blockRepository } from '@Database/Repositories/blockRepository';
import { dayPlanRepository } from '@Database/Repositories/dayPlanRepository';
import { taskRepository } from '@Database/Repositories/taskRepository';
import { listDueHabits } from '@Domain/Habits/habit';
import type { DayPlan, PlanEdit } from '@Domain/Plan/dayPlan';
import { buildDayPlan } from '@Domain/Plan/Rebuild/buildDayPlan';
import { getFirstPlannableDate, type RebuildInput } from '@Domain/Plan/Rebuild/rebuildInput';
import { isLateEvening, resolveClockTime } from '@Domain/Time/dayFrame';
import { type LocalDate, shiftDate } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getDayFrame, getNowMin, getToday } from '@UseCases/Day/currentDay';
import { readEnergyForecast } from '@UseCases/Energy/readEnergyForecast';
import { listEditableHabits } from '@UseCases/Habits/habitAccess';
import { readDayRecords } from '@UseCases/Scores/readDayRecords';
import { readSettings } from '@UseCases/Settings/readSettings';
import { getFirstUnfinishedDate } from '@UseCases/Shutdown/closeDay';
import { intersection } from 'es-toolkit';

import { commitPlanEdit } from './planEdit';
import { readDayPlan, readSchedule } from './readSchedule';
import { listTaskIds, replaceBlocks, trimTaskBlocks } from './writeBlocks';

export type RebuildOptions = Partial<
  Pick<DayPlan, 'includesWorkTasks'> & Pick<RebuildInput, 'keepsUserBlocks'>
>;

export function readFirstPlannableDate(context: AppContext): LocalDate {
  return getFirstPlannableDate(getDayFrame(context), context.clock.getNowMs());
}

/** Returns tomorrow once today is closed, in the late evening or from the Shutdown time. */
export function readFirstOpenDate(context: AppContext): LocalDate {
  const today = getDayFrame(context);
  const nowMin = getNowMin(context);
  const shutdownMin = resolveClockTime(today, readSettings(context).shutdownTime);
  // A night worker's Shutdown time may lie in the first half of the waking day, or before it.
  const isAfterShutdown =
    shutdownMin > (today.wakeMin + today.bedtimeMin) / 2 && nowMin >= shutdownMin;
  const isOver = isAfterShutdown || isLateEvening(today, nowMin);
  return isOver ? shiftDate(today.date, 1) : getFirstUnfinishedDate(context);
}

/** Rebuilds `date` inside the caller's transaction. */
export function writeRebuiltDay(
  context: AppContext,
  date: LocalDate,
  { keepsUserBlocks, ...dayPlanOptions }: RebuildOptions = {},
): void {
  const { database } = context;
  const schedule = readSchedule(context, date);
  const { recovery, habitLogs } = readDayRecords(context, date);
  const settings = readSettings(context);
  const dayPlan = { ...readDayPlan(context, date), ...dayPlanOptions };
  const otherTaskBlocks = blockRepository
    .listByOpenTasks(database)
    .filter((block) => block.date !== date);
  const isLogged = (habitId: string) =>
    habitLogs.some((log) => log.habitId === habitId && (log.done || log.skipped));

  const { blocks, summary } = buildDayPlan({
    ...schedule,
    nowMs: context.clock.getNowMs(),
    firstOpenDate: readFirstOpenDate(context),
    settings,
    dayPlan,
    keepsUserBlocks,
    recovery,
    curve: readEnergyForecast(context, date).curve,
    openTasks: taskRepository.listOpen(database),
    otherTaskBlocks,
    openHabits: listDueHabits(listEditableHabits(context), date).filter(({ id }) => !isLogged(id)),
    translateTitle: (titleKey) =>
      context.i18n.t(`block.titles.${titleKey}`, { lng: settings.locale }),
    generateId: context.generateId,
  });

  replaceBlocks(context, schedule.blocks, blocks);
  dayPlanRepository.save(database, { ...dayPlan, summary });
  // A task placed on this date gives up the generated blocks that it had on later dates.
  intersection(listTaskIds(blocks), listTaskIds(otherTaskBlocks)).forEach((taskId) =>
    trimTaskBlocks(context, taskId),
  );
}

/** Returns the date that was planned, which is tomorrow when today is almost over. */
export function rebuildDay(
  context: AppContext,
  requestedDate = getToday(context),
  options: RebuildOptions = {},
): { date: LocalDate; edit: PlanEdit } {
  const today = getToday(context);
  if (requestedDate < today)
    throw new RangeError(`requestedDate ${requestedDate} is before today, ${today}`);
  const date = requestedDate === today ? readFirstPlannableDate(context) : requestedDate;
  const edit = commitPlanEdit(context, [date], () =>
    writeRebuiltDay(context, date, date === requestedDate ? options : {}),
  );
  return { date, edit };
}
