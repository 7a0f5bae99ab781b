import type { AppContext } from '@UseCases/context';
import { useRef, useState } from 'react';

import { useRunAction } from './useRunAction';
import { waitForPaint } from './waitForPaint';

/** Like `useRunAction`, for an action that takes long enough to need a busy state. */
export function useBusyAction() {
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function runBusyAction(action: (context: AppContext) => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    await waitForPaint();
    await runAction(action);
    isRunning.current = false;
    setIsBusy(false);
  }

  return { isBusy, runBusyAction };
}
