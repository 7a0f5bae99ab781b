import { MOTION_MS, RADIUS, SHEET_HANDLE_HEIGHT } from '@Constants/layout';
import { useTheme } from '@Contexts/contexts';
import BottomSheet from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { commonStyles } from './commonStyles';

const ANIMATION = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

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

interface SheetPanelProps extends PropsWithChildren {
  isClosing: boolean;
  canDragToClose: boolean;
  onDragToClose: () => void;
}

/** Stays below the screen until `children` render a `Sheet` to measure, and then slides in. */
export function SheetPanel({
  isClosing,
  canDragToClose,
  onDragToClose,
  children,
}: SheetPanelProps) {
  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);
  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      enablePanDownToClose={canDragToClose}
      enableContentPanningGesture={false}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      onAnimate={(_, toIndex) => toIndex === -1 && onDragToClose()}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { height: SHEET_HANDLE_HEIGHT },
  handleBar: { width: 38, height: 4, borderRadius: 2, opacity: 0.5 },
});
