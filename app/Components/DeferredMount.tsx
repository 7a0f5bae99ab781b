import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/**
 * Mounts `children` after the surrounding content has been drawn, in a render that a tap can
 * interrupt. Later updates are not deferred.
 */
export function DeferredMount({
  isDeferred = true,
  children,
}: PropsWithChildren<{ isDeferred?: boolean }>) {
  const [isMounted, setIsMounted] = useState(!isDeferred);
  useEffect(() => {
    if (!isMounted) startTransition(() => setIsMounted(true));
  }, [isMounted]);
  return isMounted ? children : null;
}
