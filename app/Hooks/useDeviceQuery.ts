import { useAppContext } from '@Contexts/contexts';
import type { AppContext } from '@UseCases/context';
import { useEffect, useReducer, useState } from 'react';

type DeviceQueryState<Data> =
  { status: 'loading' | 'failed'; data?: undefined } | { status: 'loaded'; data: Data };

/**
 * Runs a module-level asynchronous `query` on mount and on each return to the foreground, where the
 * user may have changed a permission.
 */
export function useDeviceQuery<Data>(query: (context: AppContext) => Promise<Data>) {
  const context = useAppContext();
  const [state, setState] = useState<DeviceQueryState<Data>>({ status: 'loading' });
  const [requestCount, requestAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () => context.device.subscribeToForeground((isForeground) => isForeground && requestAgain()),
    [context],
  );
  useEffect(() => {
    let isCurrent = true;
    query(context).then(
      (data) => isCurrent && setState({ status: 'loaded', data }),
      () => isCurrent && setState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, query, requestCount]);

  function reloadQuery() {
    if (state.status === 'failed') setState({ status: 'loading' });
    requestAgain();
  }

  return { ...state, reloadQuery };
}
