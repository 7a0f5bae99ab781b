import { useAppContext } from '@Contexts/contexts';
import { type ActiveSession, getRemainingMs } from '@Domain/Focus/activeSession';
import { MINUTE_MS, SECOND_MS } from '@Domain/Time/units';
import { settleFocusSession } from '@UseCases/Focus/controlSession';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useRunAction } from './useRunAction';

/** Ticks once a second, rendering only the calling component, and completes the session at zero. */
export function useCountdown(session: ActiveSession) {
  const { clock } = useAppContext();
  const runAction = useRunAction();
  const subscribe = useCallback(
    (listener: () => void) => clock.subscribeToTicks(SECOND_MS, listener),
    [clock],
  );
  const remainingSeconds = useSyncExternalStore(subscribe, () =>
    Math.ceil(getRemainingMs(session, clock.getNowMs()) / SECOND_MS),
  );

  const completeSession = useEffectEvent(() => runAction(settleFocusSession));
  const hasRunOut = remainingSeconds === 0;
  useEffect(() => {
    if (hasRunOut) void completeSession();
  }, [hasRunOut]);

  return {
    text: `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`,
    remainingShare: (remainingSeconds * SECOND_MS) / (session.plannedMin * MINUTE_MS),
  };
}
