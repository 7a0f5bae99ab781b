import { useAppContext } from '@Contexts/contexts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** Keeps the display on while `isEnabled` and the calling screen is visible. */
export function useKeepAwake(isEnabled = true): void {
  const { device } = useAppContext();
  const isFocused = useIsFocused();
  useEffect(
    () => (isEnabled && isFocused ? device.keepScreenAwake() : undefined),
    [device, isEnabled, isFocused],
  );
}
