import { useAppSelector } from '@Store/store';

import { RunningSession } from './Components/RunningSession';
import { SessionSetup } from './Components/SessionSetup';
import { SessionSummary } from './Components/SessionSummary';

export function FocusScreen() {
  const { activeSession, summarySession } = useAppSelector(({ focus }) => focus);
  if (activeSession) return <RunningSession session={activeSession} />;
  return summarySession ? <SessionSummary session={summarySession} /> : <SessionSetup />;
}
