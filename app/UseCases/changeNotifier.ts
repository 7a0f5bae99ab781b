/** Tells readers that records, session state or the current minute have changed. */
export function createChangeNotifier() {
  const listeners = new Set<() => void>();
  let revision = 0;
  return {
    getRevision: () => revision,
    notify() {
      revision += 1;
      listeners.forEach((listener) => listener());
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
