import { GAP, MOTION_MS, RADIUS, SCREEN_PADDING } from '@Constants/layout';
import type { ColorName } from '@Constants/theme';
import {
  IsSheetClosingContext,
  useCurrentSheet,
  useOpenSheet,
  useTheme,
  useTranslate,
} from '@Contexts/contexts';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useBackButton } from '@Hooks/useBackButton';
import { useKeyboardHeight } from '@Hooks/useKeyboardHeight';
import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useRef,
} from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from './Button';
import { commonStyles } from './commonStyles';
import { FormScrollView } from './FormScrollView';
import { Column, Row } from './Stack';
import { Text } from './Text';

const HANDLE_HEIGHT = 24;
const ANIMATION = { duration: MOTION_MS };

interface SheetProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
  headerActions?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Closing then asks before it discards what was typed. */
  hasUnsavedChanges?: boolean;
}

/** The frame of every sheet. Show a component that renders it with `useOpenSheet`. */
export function Sheet({
  title,
  titleColor,
  headerActions,
  footer,
  hasUnsavedChanges,
  children,
}: SheetProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const openSheet = useOpenSheet();
  const { closeSheet } = useCurrentSheet();
  const isClosing = use(IsSheetClosingContext);
  const sheetRef = useRef<BottomSheet>(null);
  const snapIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: snapIndex.get() + 1 }));

  function requestClose() {
    if (hasUnsavedChanges) openSheet(<DiscardSheet onDiscard={closeSheet} />);
    else closeSheet();
  }

  useAnnouncement(title);
  useBackButton(requestClose, !isClosing);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  const bounds = {
    maxHeight: height - insets.top - HANDLE_HEIGHT - GAP,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + GAP,
  };
  return (
    <>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable tabIndex={-1} onPress={requestClose} style={commonStyles.fill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={snapIndex}
        animationConfigs={ANIMATION}
        enablePanDownToClose={!hasUnsavedChanges}
        enableContentPanningGesture={false}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={isClosing ? undefined : closeSheet}
      >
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
      </BottomSheet>
    </>
  );
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={[commonStyles.centered, styles.handle]}>
      <View style={[styles.handleBar, { backgroundColor: colors.secondary }]} />
    </View>
  );
}

function SheetBackground({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View
      style={[style, commonStyles.inert, styles.background, { backgroundColor: colors.background }]}
    />
  );
}

interface ChoiceSheetProps {
  title: string;
  message: string;
  choices: ComponentProps<typeof Button>[];
  cancelLabel?: string;
}

/** Asks a question. Each choice closes the sheet before it runs. */
export function ChoiceSheet({ title, message, choices, cancelLabel }: ChoiceSheetProps) {
  const t = useTranslate();
  const { closeSheet } = useCurrentSheet();
  return (
    <Sheet title={title}>
      <Text color="secondary">{message}</Text>
      {choices.map((choice) => (
        <Button
          key={choice.label}
          {...choice}
          onPress={() => {
            closeSheet();
            choice.onPress();
          }}
        />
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
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { height: HANDLE_HEIGHT },
  handleBar: { width: 38, height: 4, borderRadius: 2, opacity: 0.5 },
  header: { paddingLeft: SCREEN_PADDING, paddingRight: 6 },
  content: { paddingBottom: GAP },
  footer: { paddingTop: 10, borderTopWidth: StyleSheet.hairlineWidth },
});
