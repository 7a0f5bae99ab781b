import { CATEGORIES, type Category } from '@Constants/categories';
import { GAP, MIN_TOUCH_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/contexts';
import { useIsNarrow } from '@Hooks/useContentWidth';
import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Action, Button, IconButton } from './Button';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const ACTION_DURATION_MS = 5000;

export interface Toast {
  message: string;
  description?: string;
  category?: Category;
  action?: Action;
  /** Draws the toast in the same frame as the change that it confirms, instead of after it. */
  isUrgent?: boolean;
}

let pendingToastTimeout: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast): void {
  const displayToast = () =>
    showMessage({ ...toast, duration: toast.action ? ACTION_DURATION_MS : DURATION_MS });
  clearTimeout(pendingToastTimeout);
  if (toast.isUrgent) displayToast();
  else pendingToastTimeout = setTimeout(displayToast);
  AccessibilityInfo.announceForAccessibility(
    [toast.message, toast.description].filter(Boolean).join('. '),
  );
}

function ToastAction({ label, onPress, isIcon }: Action & { isIcon: boolean }) {
  function runToastAction() {
    hideMessage();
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
  const { message, description, action, category = CATEGORIES.success } = toast;
  return (
    <Row
      role="alert"
      gap={0}
      style={[
        styles.card,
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
    </Row>
  );
}

export function ToastHost() {
  return (
    <FlashMessage position="top" animated={!useReducedMotion()} MessageComponent={ToastCard} />
  );
}

const styles = StyleSheet.create({
  card: { marginRight: GAP, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.card },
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
