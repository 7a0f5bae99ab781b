import { ADD_BUTTON_RISE, GAP, SCREEN_PADDING, TAB_BAR_HEIGHT } from '@Constants/layout';
import { HasOpenSheetContext, useTheme, useTranslate } from '@Contexts/contexts';
import { useKeyboardHeight } from '@Hooks/useKeyboardHeight';
import { useLeaveScreen } from '@Hooks/useLeaveScreen';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { commonStyles } from './commonStyles';
import { DeferredMount } from './DeferredMount';
import { FormScrollView } from './FormScrollView';
import { Glow } from './Glow';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ScreenFrameProps extends PropsWithChildren {
  /** Shows a back button and this title, which are drawn before the content. */
  title?: string;
  headerAction?: ReactNode;
  /** Stays above the scrolling content, in place of `title`. */
  header?: ReactNode;
  /** Draws the content together with `title`. Set when one route swaps several screens. */
  isImmediate?: boolean;
}

interface ScreenBodyProps extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Set when the children bring their own scroll view. */
  hasOwnScroll?: boolean;
}

/** Returns the space that scrolling content leaves for the tab bar or the home indicator. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return bottom + (isTab ? TAB_BAR_HEIGHT + ADD_BUTTON_RISE + 2 * GAP : GAP);
}

function BackHeader({ title, action }: { title: string; action: ReactNode }) {
  const t = useTranslate();
  const leaveScreen = useLeaveScreen();
  return (
    <Row gap={0} style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={leaveScreen} />
      <Text role="heading" preset="headline" isCentered isCompact style={commonStyles.fill}>
        {title}
      </Text>
      <View style={commonStyles.touchTarget}>{action}</View>
    </Row>
  );
}

/** The scrolling content and the footer of a `Screen`. */
export function ScreenBody({ footer, hasOwnScroll, refreshControl, children }: ScreenBodyProps) {
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardHeight(use(HasOpenSheetContext));
  const bottomClearance = useBottomClearance();
  const paddingBottom = keyboardHeight > 0 ? GAP : bottomClearance;
  return (
    <>
      {hasOwnScroll ? (
        children
      ) : (
        <FormScrollView
          isKeyboardOpen={keyboardHeight > 0}
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
          contentContainerStyle={[
            commonStyles.scrollContent,
            { paddingBottom: footer ? GAP : paddingBottom },
          ]}
        >
          {children}
        </FormScrollView>
      )}
      {footer && (
        <Column gap={8} style={[styles.footer, { paddingBottom, borderColor: colors.border }]}>
          {footer}
        </Column>
      )}
      {keyboardHeight > 0 && <View style={{ height: keyboardHeight }} />}
    </>
  );
}

/**
 * The background and the header of a `Screen`. A screen with a slow query uses it directly, and
 * runs the query in the component that renders its `ScreenBody`.
 */
export function ScreenFrame({
  title,
  headerAction,
  header,
  isImmediate,
  children,
}: ScreenFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        commonStyles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: Math.max(insets.top, 8) + 4,
        },
      ]}
    >
      <Glow />
      {title === undefined ? header : <BackHeader title={title} action={headerAction} />}
      <DeferredMount isDeferred={title !== undefined && !isImmediate}>{children}</DeferredMount>
    </View>
  );
}

/** Handles the background, the safe areas, scrolling and the keyboard. */
export function Screen({
  title,
  headerAction,
  header,
  isImmediate,
  ...bodyProps
}: ScreenFrameProps & ScreenBodyProps) {
  return (
    <ScreenFrame
      title={title}
      headerAction={headerAction}
      header={header}
      isImmediate={isImmediate}
    >
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4, paddingBottom: 2 },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
