/** Tells readers that records, session state or the current minute have changed. */
export function createChangeNotifier() {
  const listeners = new Set<() => void>();
  let revision = 0;
  return {
    getRevision: () => revision,
    /** Listeners run in a microtask, so they see every write and navigation of one action at once. */
    notify() {
      revision += 1;
      void Promise.resolve().then(() => listeners.forEach((listener) => listener()));
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export type ChangeNotifier = ReturnType<typeof createChangeNotifier>;
