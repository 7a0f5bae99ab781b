import { CurrentSheetProvider, SheetDismissalProvider, useOpenSheet } from '@Contexts/contexts';
import { scheduleIdleTask } from '@Hooks/scheduleIdleTask';
import { useBackButton } from '@Hooks/useBackButton';
import type { UserAction } from '@Hooks/useRunAction';
import { useRunAction } from '@Hooks/useRunAction';
import { waitForPaint } from '@Hooks/waitForPaint';
import { type ReactElement, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from './commonStyles';
import { DiscardSheet } from './Sheet';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetPanel } from './SheetPanel';

interface SheetFrameProps {
  id: number;
  /** Null while the frame waits for the next sheet. */
  element: ReactElement | null;
  hasBackdrop: boolean;
  isClosing: boolean;
  isTopmost: boolean;
  onClose: (id: number) => void;
}

/** The backdrop and the panel of one sheet, and every way of dismissing it. */
export function SheetFrame({
  id,
  element,
  hasBackdrop,
  isClosing,
  isTopmost,
  onClose,
}: SheetFrameProps) {
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isPanelPreloaded, setIsPanelPreloaded] = useState(false);
  const [content, setContent] = useState<ReactElement | null>(null);
  const isOpen = element !== null && !isClosing;

  const closeSheet = () => onClose(id);
  const requestClose = () =>
    hasUnsavedChanges ? openSheet(<DiscardSheet onDiscard={closeSheet} />) : closeSheet();

  async function closeSheetAndRun(action: UserAction) {
    closeSheet();
    await waitForPaint();
    await runAction(action);
  }

  useBackButton(requestClose, isOpen);
  // The content follows the backdrop in one task. A transition would yield to every animation frame.
  useEffect(() => {
    const timeout = setTimeout(() => setContent(element));
    return () => clearTimeout(timeout);
  }, [element]);
  useEffect(() => scheduleIdleTask(() => startTransition(() => setIsPanelPreloaded(true))), []);

  return (
    <View
      collapsable={false}
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, !isOpen && commonStyles.inert]}
    >
      {hasBackdrop && <SheetBackdrop isClosing={isClosing} onPress={requestClose} />}
      <CurrentSheetProvider value={{ closeSheet, closeSheetAndRun }}>
        <SheetDismissalProvider value={{ requestClose, setHasUnsavedChanges }}>
          {(content || isPanelPreloaded) && (
            <SheetPanel
              isClosing={isClosing}
              canDragToClose={!hasUnsavedChanges}
              onDragToClose={closeSheet}
            >
              {content}
            </SheetPanel>
          )}
        </SheetDismissalProvider>
      </CurrentSheetProvider>
    </View>
  );
}
