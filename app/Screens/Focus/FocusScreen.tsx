import { useAppSelector } from '@Store/store';
import { useDeferredValue } from 'react';

import { RunningSession } from './Components/RunningSession';
import { SessionSetup } from './Components/SessionSetup';
import { SessionSummary } from './Components/SessionSummary';

export function FocusScreen() {
  const state = useAppSelector(({ focus }) => focus);
  const deferredState = useDeferredValue(state);
  // The sheet that ends a session starts to close before the summary is drawn.
  const { activeSession, summarySession } = state.summarySession ? deferredState : state;
  if (activeSession) return <RunningSession session={activeSession} />;
  return summarySession ? <SessionSummary session={summarySession} /> : <SessionSetup />;
}
