import { routineRepository } from '@Database/Repositories/routineRepository';
import { type Block, BLOCK_TYPE_DEFAULTS, getMinuteInterval } from '@Domain/Plan/block';
import type { BlockInput } from '@Domain/Plan/blockInput';
import { findFreeInterval, SNAP_MIN } from '@Domain/Plan/findFreeInterval';
import { listOccupiedIntervals } from '@Domain/Plan/Rebuild/planningDay';
import { SLOT_MIN } from '@Domain/Plan/Solver/planProblem';
import { toClockTime } from '@Domain/Time/clockTime';
import type { Interval } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';
import { ceilToStep } from '@Domain/Time/rounding';
import { HOUR_MIN } from '@Domain/Time/units';
import { getBlockTitle } from '@Locales/blockText';
import type { AppContext } from '@UseCases/context';
import { getNowMin, getToday } from '@UseCases/Day/currentDay';
import { pick } from 'es-toolkit';

import { readSchedule } from './readSchedule';

function toInputTimes({ start, end }: Interval) {
  return { startTime: toClockTime(start), endTime: toClockTime(end) };
}

export function toBlockInput(context: AppContext, block: Block): BlockInput {
  const routine =
    block.routineId === null ? null : routineRepository.findById(context.database, block.routineId);
  return {
    ...pick(block, ['date', 'type', 'demand', 'locked']),
    ...toInputTimes(
      getMinuteInterval({ date: block.date, timeZone: context.clock.getTimeZone() }, block),
    ),
    title: getBlockTitle(context.i18n.t, block),
    weekdays: routine?.weekdays ?? [],
  };
}

/** Suggests up to an hour from `tappedMin`, or else the next free hour of `date`. */
export function suggestBlockInput(
  context: AppContext,
  date: LocalDate,
  tappedMin?: number,
): BlockInput {
  const schedule = readSchedule(context, date);
  const { frame } = schedule;
  const nextMin =
    date === getToday(context)
      ? Math.max(frame.wakeMin, getNowMin(context))
      : frame.wakeMin + 2 * HOUR_MIN;
  const fromMin = Math.min(tappedMin ?? ceilToStep(nextMin, SLOT_MIN), frame.endMin - SNAP_MIN);
  const start =
    findFreeInterval(schedule, tappedMin === undefined ? HOUR_MIN : SNAP_MIN, fromMin, fromMin)
      ?.start ?? fromMin;
  const laterStarts = listOccupiedIntervals(schedule)
    .map((interval) => interval.start)
    .filter((minute) => minute >= start + SNAP_MIN);
  return {
    ...BLOCK_TYPE_DEFAULTS.custom,
    ...toInputTimes({ start, end: Math.min(start + HOUR_MIN, ...laterStarts) }),
    date,
    title: '',
    type: 'custom',
    weekdays: [],
  };
}
