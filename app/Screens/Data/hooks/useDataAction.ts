import { useTranslate } from '@Contexts/contexts';
import { useBusyAction } from '@Hooks/useBusyAction';
import { describeError } from '@Locales/describeError';
import type { AppContext } from '@UseCases/context';
import { useState } from 'react';

/** Like `useBusyAction`, but keeps a failure for the screen to show instead of a passing toast. */
export function useDataAction() {
  const t = useTranslate();
  const { isBusy, runBusyAction } = useBusyAction();
  const [failure, setFailure] = useState<string | null>(null);

  function runDataAction(action: (context: AppContext) => Promise<unknown>) {
    setFailure(null);
    return runBusyAction((context) =>
      action(context).catch((error) => setFailure(describeError(t, error))),
    );
  }

  return { isBusy, failure, runDataAction };
}
