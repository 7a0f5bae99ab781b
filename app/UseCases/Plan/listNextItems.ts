import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { isOpen, toMinuteInterval } from '@Domain/Plan/block';
import { getFrameIntervalMs } from '@Domain/Time/dayFrame';
import type { Interval } from '@Domain/Time/interval';
import { getSingleDateRange } from '@Domain/Time/localDate';
import type { AppContext } from '@UseCases/context';
import { getDayFrame } from '@UseCases/Day/currentDay';
import { sortBy } from 'es-toolkit';

import { type BlockView, describeBlocks } from './describeBlocks';
import { listBlocks } from './readSchedule';

const NEXT_ITEM_COUNT = 3;

export interface EventView {
  event: CalendarEvent;
  /** Minutes of the day frame. */
  interval: Interval;
}

export type NextItem = BlockView | EventView;

/**
 * Lists today's first open blocks and calendar events that have not ended. The block with
 * `keptBlockId` is listed even when it is done.
 */
export function listNextItems(context: AppContext, keptBlockId: string | null = null): NextItem[] {
  const frame = getDayFrame(context);
  const blocks = listBlocks(context, getSingleDateRange(frame.date));
  const nowMs = context.clock.getNowMs();
  const dayEndMs = getFrameIntervalMs(frame).end;
  const blockViews = describeBlocks(context, frame, blocks).filter(
    ({ block, hasEnded }) => (isOpen(block) || block.id === keptBlockId) && !hasEnded,
  );
  const { calendarEvents } = context.store.getState().device;
  const eventViews = calendarEvents
    .filter(({ startMs, endMs }) => endMs > nowMs && startMs < dayEndMs)
    .map((event) => ({
      event,
      interval: toMinuteInterval(frame, { start: event.startMs, end: event.endMs }),
    }));
  const items = sortBy([...eventViews, ...blockViews], [({ interval }) => interval.start]);
  return items.slice(0, NEXT_ITEM_COUNT);
}
