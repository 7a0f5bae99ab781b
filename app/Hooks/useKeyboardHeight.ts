import { type RefObject, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the distance from the bottom of the screen to the top of the keyboard, or 0. A keyboard
 * that opens while `shouldIgnore` holds true counts as 0.
 */
export function useKeyboardHeight(shouldIgnore?: RefObject<boolean>): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        setHeight(shouldIgnore?.current ? 0 : event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isIos, shouldIgnore]);

  // Android reports the height without the navigation bar.
  return height > 0 && !isIos ? height + insets.bottom : height;
}
