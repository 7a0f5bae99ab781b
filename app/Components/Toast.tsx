import { CATEGORIES, type Category } from '@Constants/categories';
import { GAP, MIN_TOUCH_SIZE, MOTION_MS, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { waitForPaint } from '@Hooks/waitForPaint';
import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Action, Button, IconButton } from './Button';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const ACTION_DURATION_MS = 5000;

export interface Toast {
  message: string;
  description?: string;
  category?: Category;
  action?: Action;
}

export function showToast(toast: Toast): void {
  showMessage({ ...toast, duration: toast.action ? ACTION_DURATION_MS : DURATION_MS });
  AccessibilityInfo.announceForAccessibility(
    [toast.message, toast.description].filter(Boolean).join('. '),
  );
}

function ToastAction({ label, onPress, isIcon }: Action & { isIcon: boolean }) {
  async function runToastAction() {
    hideMessage();
    await waitForPaint();
    onPress();
  }
  return isIcon ? (
    <IconButton icon="arrow-undo" color="link" label={label} onPress={runToastAction} />
  ) : (
    <Button isSmall variant="text" label={label} onPress={runToastAction} />
  );
}

function ToastCard({ message: toast }: { message: Toast }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBackButton = useSyncExternalStore(
    (listener) => navigation.addListener('state', listener),
    () => (navigation.getState()?.index ?? 0) > 0,
  );
  const isNarrow = useIsNarrow();
  const isMotionReduced = useReducedMotion();
  const { message, description, action, category = CATEGORIES.success } = toast;
  return (
    <Animated.View
      role="alert"
      style={[
        styles.card,
        !isMotionReduced && animations.enter,
        {
          marginTop: Math.max(top, 8),
          marginLeft: hasBackButton ? MIN_TOUCH_SIZE + 6 : GAP,
          backgroundColor: colors.raised,
          borderColor: colors.border,
          boxShadow: `0 4px 20px ${colors.shadow}`,
        },
      ]}
    >
      <Touchable onPress={() => hideMessage()} style={styles.content}>
        <Icon name={category.icon} size={22} color={category.tone} />
        <View style={commonStyles.fill}>
          <Text preset="label">{message}</Text>
          {description && <Caption>{description}</Caption>}
        </View>
      </Touchable>
      {action && <ToastAction {...action} isIcon={isNarrow && hasBackButton} />}
    </Animated.View>
  );
}

/** The library's own exit animation would erase a toast that is shown while it runs. */
export function ToastHost() {
  return <FlashMessage position="top" animated={false} MessageComponent={ToastCard} />;
}

const animations = css.create({
  enter: {
    animationName: { from: { opacity: 0.3, transform: [{ translateY: -24 }] } },
    animationDuration: MOTION_MS,
    animationTimingFunction: 'ease-out',
  },
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: GAP,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GAP,
    paddingRight: 6,
    paddingVertical: 7,
  },
});
