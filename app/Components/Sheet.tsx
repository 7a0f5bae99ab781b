import { GAP, SCREEN_PADDING, SHEET_HANDLE_HEIGHT } from '@Constants/layout';
import type { ColorName } from '@Constants/theme';
import { useCurrentSheet, useSheetDismissal, useTheme, useTranslate } from '@Contexts/contexts';
import { BottomSheetView } from '@gorhom/bottom-sheet';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useKeyboardHeight } from '@Hooks/useKeyboardHeight';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ActionButtonProps, Button, IconButton } from './Button';
import { commonStyles } from './commonStyles';
import { FormScrollView } from './FormScrollView';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
  headerActions?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Closing then asks before it discards what was typed. */
  hasUnsavedChanges?: boolean;
}

/** The header, content and footer of every sheet. Show a component that renders it with `useOpenSheet`. */
export function Sheet({
  title,
  titleColor,
  headerActions,
  footer,
  hasUnsavedChanges = false,
  children,
}: SheetProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const { requestClose, setHasUnsavedChanges } = useSheetDismissal();

  useAnnouncement(title);
  useEffect(
    () => setHasUnsavedChanges(hasUnsavedChanges),
    [hasUnsavedChanges, setHasUnsavedChanges],
  );

  const bounds = {
    maxHeight: height - insets.top - SHEET_HANDLE_HEIGHT - GAP,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + GAP,
  };
  return (
    <BottomSheetView>
      <View
        role="dialog"
        collapsable={false}
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={bounds}
      >
        <Row gap={0} style={styles.header}>
          <Text role="heading" preset="heading" color={titleColor} style={commonStyles.fill}>
            {title}
          </Text>
          {headerActions}
          <IconButton
            icon="close"
            color="secondary"
            label={t('common.close')}
            onPress={requestClose}
          />
        </Row>
        <FormScrollView
          isKeyboardOpen={keyboardHeight > 0}
          alwaysBounceVertical={false}
          contentContainerStyle={[commonStyles.scrollContent, styles.content]}
        >
          {children}
        </FormScrollView>
        {footer && (
          <Column
            gap={8}
            style={[commonStyles.inset, styles.footer, { borderColor: colors.border }]}
          >
            {footer}
          </Column>
        )}
      </View>
    </BottomSheetView>
  );
}

interface ChoiceSheetProps {
  title: string;
  message: string;
  choices: ActionButtonProps[];
  cancelLabel?: string;
}

/** Asks a question. Each choice closes the sheet before it runs. */
export function ChoiceSheet({ title, message, choices, cancelLabel }: ChoiceSheetProps) {
  const t = useTranslate();
  const { closeSheet, closeSheetAndRun } = useCurrentSheet();
  return (
    <Sheet title={title}>
      <Text color="secondary">{message}</Text>
      {choices.map((choice) => (
        <Button key={choice.label} {...choice} onPress={() => closeSheetAndRun(choice.onPress)} />
      ))}
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}

export function DiscardSheet({ onDiscard }: { onDiscard: () => void }) {
  const t = useTranslate();
  return (
    <ChoiceSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      choices={[{ label: t('common.discard'), variant: 'danger', onPress: onDiscard }]}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_PADDING, paddingRight: 6 },
  content: { paddingBottom: GAP },
  footer: { paddingTop: 10, borderTopWidth: StyleSheet.hairlineWidth },
});
