import { MOTION_MS } from '@Constants/layout';
import { useTheme } from '@Contexts/contexts';
import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { commonStyles } from './commonStyles';

/** Dims the screen from the frame after the tap, while the sheet's content is still rendering. */
export function SheetBackdrop({ isClosing, onPress }: { isClosing: boolean; onPress: () => void }) {
  const { colors } = useTheme();
  // The second half of a double tap on the opening control lands here.
  const acceptsPress = useRef(false);
  useEffect(() => {
    const timeout = setTimeout(() => {
      acceptsPress.current = true;
    }, MOTION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.fade,
        { backgroundColor: colors.backdrop, opacity: isClosing ? 0 : 1 },
      ]}
    >
      <Pressable
        testID="sheet-backdrop"
        tabIndex={-1}
        onPress={() => acceptsPress.current && onPress()}
        style={commonStyles.fill}
      />
    </Animated.View>
  );
}

const styles = css.create({
  fade: {
    animationName: { from: { opacity: 0.35 } },
    animationDuration: MOTION_MS,
    transitionProperty: 'opacity',
    transitionDuration: MOTION_MS,
  },
});
