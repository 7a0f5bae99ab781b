import { useAppContext } from '@Contexts/contexts';
import { isPromise } from 'es-toolkit';
import { useRef, useState } from 'react';

import { showErrorToast, type UserAction } from './useRunAction';
import { waitForPaint } from './waitForPaint';

/** Like `useRunAction`, for an action that takes long enough to need a busy state. */
export function useBusyAction() {
  const context = useAppContext();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function runBusyAction(action: UserAction): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    await waitForPaint();
    try {
      const result = action(context);
      // A synchronous action ends its busy state in the render that shows its result.
      if (isPromise(result)) await result;
    } catch (error) {
      showErrorToast(context, error);
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { isBusy, runBusyAction };
}
