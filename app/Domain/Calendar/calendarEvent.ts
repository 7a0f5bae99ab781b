export interface CalendarEvent {
  /** Unique per occurrence of a recurring event. */
  id: string;
  title: string;
  startMs: number;
  endMs: number;
  isAllDay: boolean;
  isFree: boolean;
  isDeclined: boolean;
  isCancelled: boolean;
}

export function isBlockingEvent(event: CalendarEvent): boolean {
  const { isAllDay, isFree, isDeclined, isCancelled, startMs, endMs } = event;
  return !isAllDay && !isFree && !isDeclined && !isCancelled && endMs > startMs;
}
