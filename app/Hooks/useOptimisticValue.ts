import { startTransition, useOptimistic } from 'react';

import { waitForPaint } from './waitForPaint';

/**
 * Returns the value to show, and a function that draws `nextValue` before it runs `writeValue`.
 * `storedValue` is shown again when the write has ended, so a failed write is taken back.
 */
export function useOptimisticValue<Value>(storedValue: Value) {
  const [value, setValue] = useOptimistic(storedValue);

  function changeValue(nextValue: Value, writeValue: () => unknown) {
    startTransition(async () => {
      setValue(nextValue);
      await waitForPaint();
      await writeValue();
    });
  }

  return [value, changeValue] as const;
}
