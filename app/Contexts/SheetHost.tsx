import { SheetFrame } from '@Components/SheetFrame';
import { MOTION_MS } from '@Constants/layout';
import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { HasOpenSheetContext, OpenSheetProvider } from './contexts';

interface SheetEntry {
  id: number;
  element: ReactElement | null;
  hasBackdrop: boolean;
  isClosing: boolean;
}

function createEmptyEntry(id: number): SheetEntry {
  return { id, element: null, hasBackdrop: false, isClosing: false };
}

/** The last entry is always empty, so that its frame is mounted before the next sheet opens. */
function pushSheet(
  entries: SheetEntry[],
  element: ReactElement,
  hasBackdrop: boolean,
): SheetEntry[] {
  // A double tap opens one sheet.
  if (entries.some((entry) => entry.element?.type === element.type && !entry.isClosing))
    return entries;
  const emptyEntry = entries[entries.length - 1];
  return [
    ...entries.slice(0, -1),
    { ...emptyEntry, element, hasBackdrop },
    createEmptyEntry(emptyEntry.id + 1),
  ];
}

/** Stacks sheets above `children` as ordinary views, so toasts and pickers can cover them. */
export function SheetHost({ children }: PropsWithChildren) {
  const [entries, setEntries] = useState([createEmptyEntry(0)]);
  const topEntry = entries.filter(({ element, isClosing }) => element && !isClosing).at(-1);

  const hasOpenSheet = useRef(false);
  useEffect(() => {
    hasOpenSheet.current = topEntry !== undefined;
  }, [topEntry]);

  function openSheet(element: ReactElement, options?: { hasBackdrop: boolean }) {
    Keyboard.dismiss();
    setEntries((current) => pushSheet(current, element, options?.hasBackdrop ?? true));
  }

  function closeSheet(id: number) {
    Keyboard.dismiss();
    setEntries((current) =>
      current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
    setTimeout(
      () => setEntries((current) => current.filter((entry) => entry.id !== id)),
      MOTION_MS,
    );
  }

  return (
    <OpenSheetProvider value={openSheet}>
      <View
        style={StyleSheet.absoluteFill}
        collapsable={false}
        aria-hidden={topEntry !== undefined}
      >
        <HasOpenSheetContext value={hasOpenSheet}>{children}</HasOpenSheetContext>
      </View>
      {entries.map((entry) => (
        <SheetFrame key={entry.id} {...entry} isTopmost={entry === topEntry} onClose={closeSheet} />
      ))}
    </OpenSheetProvider>
  );
}
