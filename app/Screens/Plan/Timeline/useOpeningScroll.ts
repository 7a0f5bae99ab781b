import type { LocalDate } from '@Domain/Time/localDate';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { useWasShown } from '../hooks/useWasShown';

/**
 * Scrolls to `openingMin` for each new `date`, and when a preloaded screen is first shown.
 * `scrolledMin` is the minute of the last such scroll.
 */
export function useOpeningScroll(
  date: LocalDate,
  openingMin: number,
  scrollToMinute: (minute: number) => void,
) {
  const [isLaidOut, setIsLaidOut] = useState(false);
  const wasShown = useWasShown();
  const [opening, setOpening] = useState({ date, wasShown, minute: openingMin });
  if (opening.date !== date || opening.wasShown !== wasShown)
    setOpening({ date, wasShown, minute: openingMin });

  const scrollToOpening = useEffectEvent(scrollToMinute);
  useLayoutEffect(() => {
    if (isLaidOut) scrollToOpening(opening.minute);
  }, [isLaidOut, opening]);

  return {
    wasShown,
    scrolledMin: opening.minute,
    /** Pass to the scroll view's `onContentSizeChange`. */
    handleContentLayout: () => setIsLaidOut(true),
  };
}
