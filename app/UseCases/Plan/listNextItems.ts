import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { type Block, isOpen, toMinuteInterval } from '@Domain/Plan/block';
import { type DayFrame, getFrameIntervalMs } from '@Domain/Time/dayFrame';
import type { Interval } from '@Domain/Time/interval';
import type { AppContext } from '@UseCases/context';
import { sortBy } from 'es-toolkit';

import { type BlockView, describeBlocks } from './describeBlocks';

const NEXT_ITEM_COUNT = 3;

export interface EventView {
  event: CalendarEvent;
  /** Minutes of the day frame. */
  interval: Interval;
}

export type NextItem = BlockView | EventView;

/** Lists the first open blocks and calendar events of `frame` that have not ended. */
export function listNextItems(context: AppContext, frame: DayFrame, blocks: Block[]): NextItem[] {
  const nowMs = context.clock.getNowMs();
  const dayEndMs = getFrameIntervalMs(frame).end;
  const blockViews = describeBlocks(context, frame, blocks).filter(
    ({ block, hasEnded }) => isOpen(block) && !hasEnded,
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
