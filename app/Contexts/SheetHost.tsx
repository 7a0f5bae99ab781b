import { commonStyles } from '@Components/commonStyles';
import { MOTION_MS } from '@Constants/layout';
import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  CurrentSheetProvider,
  HasOpenSheetContext,
  IsSheetClosingContext,
  OpenSheetProvider,
} from './contexts';

interface SheetEntry {
  id: number;
  element: ReactElement;
  isClosing: boolean;
}

function SheetScope({
  id,
  element,
  isClosing,
  onClose,
}: SheetEntry & { onClose: (id: number) => void }) {
  return (
    <CurrentSheetProvider value={{ closeSheet: () => onClose(id) }}>
      <IsSheetClosingContext value={isClosing}>{element}</IsSheetClosingContext>
    </CurrentSheetProvider>
  );
}

/** Stacks sheets above `children` as ordinary views, so toasts and pickers can cover them. */
export function SheetHost({ children }: PropsWithChildren) {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const nextId = useRef(0);
  const topEntry = entries.filter(({ isClosing }) => !isClosing).at(-1);

  const hasOpenSheet = useRef(false);
  useEffect(() => {
    hasOpenSheet.current = topEntry !== undefined;
  }, [topEntry]);

  function openSheet(element: ReactElement) {
    Keyboard.dismiss();
    nextId.current += 1;
    const entry = { id: nextId.current, element, isClosing: false };
    // A double tap opens one sheet.
    setEntries((current) =>
      current.some((open) => open.element.type === element.type && !open.isClosing)
        ? current
        : [...current, entry],
    );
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
        <View
          key={entry.id}
          collapsable={false}
          aria-hidden={entry !== topEntry}
          style={[StyleSheet.absoluteFill, entry.isClosing && commonStyles.inert]}
        >
          <SheetScope {...entry} onClose={closeSheet} />
        </View>
      ))}
    </OpenSheetProvider>
  );
}
