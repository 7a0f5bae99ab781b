import { GAP, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@Constants/layout';
import { StyleSheet } from 'react-native';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  selfCentered: { alignSelf: 'center' },
  inert: { pointerEvents: 'none' },
  struck: { textDecorationLine: 'line-through' },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scrollContent: { flexGrow: 1, gap: GAP, paddingHorizontal: SCREEN_PADDING, paddingTop: 6 },
  inset: { paddingHorizontal: SCREEN_PADDING },
});
