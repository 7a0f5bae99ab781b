import { useAppContext } from '@Contexts/contexts';
import type { LocalDate } from '@Domain/Time/localDate';
import { NavigationContext } from '@react-navigation/native';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { AppContext } from '@UseCases/context';
import { getToday } from '@UseCases/Day/currentDay';
import { noop } from 'es-toolkit';
import { use, useCallback, useMemo, useState, useSyncExternalStore } from 'react';

import { scheduleIdleTask } from './scheduleIdleTask';

type QueryArguments = (string | number | boolean | null | undefined)[];
type Query<Args extends QueryArguments, Result> = (context: AppContext, ...args: Args) => Result;

/** Unchanged parts of a result keep their identity, so components that show them skip rendering. */
function createResultSharer<Result>(): (result: Result) => Result {
  let previous: Result | undefined;
  return (result) => {
    const shared = copyWithStructuralSharing(previous, result);
    previous = shared;
    return shared;
  };
}

function createSnapshotReader<Result>(context: AppContext, read: () => Result): () => Result {
  let snapshot: { revision: number; result: Result } | undefined;
  return () => {
    const revision = context.changes.getRevision();
    if (snapshot?.revision !== revision) snapshot = { revision, result: read() };
    return snapshot.result;
  };
}

/**
 * Returns the result of a module-level `query`, read again after every write and every minute.
 * A hidden screen catches up in an idle period, or at the latest when it is focused.
 */
export function useQuery<Args extends QueryArguments, Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result {
  const context = useAppContext();
  const navigation = use(NavigationContext);
  const argsJson = JSON.stringify(args);

  const [shareResult] = useState(createResultSharer<Result>);
  const getSnapshot = useMemo(
    () =>
      createSnapshotReader(context, () =>
        shareResult(query(context, ...(JSON.parse(argsJson) as Args))),
      ),
    [context, query, argsJson, shareResult],
  );
  const subscribe = useCallback(
    (listener: () => void) => {
      let cancelCatchUp = noop;
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      const unsubscribeFromChanges = context.changes.subscribe(() => {
        cancelCatchUp();
        if (navigation?.isFocused() ?? true) listener();
        else cancelCatchUp = scheduleIdleTask(listener);
      });
      return () => {
        cancelCatchUp();
        unsubscribeFromFocus?.();
        unsubscribeFromChanges();
      };
    },
    [context, navigation],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useToday(): LocalDate {
  return useQuery(getToday);
}
