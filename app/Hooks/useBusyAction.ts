import type { AppContext } from '@UseCases/context';
import { delay } from 'es-toolkit';
import { useRef, useState } from 'react';

import { useRunAction } from './useRunAction';

/** Lets a busy indicator paint before synchronous work blocks the thread. */
const PAINT_DELAY_MS = 30;

/** Like `useRunAction`, for an action that takes long enough to need a busy state. */
export function useBusyAction() {
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function runBusyAction(action: (context: AppContext) => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    await delay(PAINT_DELAY_MS);
    await runAction(action);
    isRunning.current = false;
    setIsBusy(false);
  }

  return { isBusy, runBusyAction };
}
