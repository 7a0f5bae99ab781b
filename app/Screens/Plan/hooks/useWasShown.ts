import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** False while the screen is preloaded and has never been focused. */
export function useWasShown(): boolean {
  const [wasShown, setWasShown] = useState(false);
  useFocusEffect(useCallback(() => setWasShown(true), []));
  return wasShown;
}
