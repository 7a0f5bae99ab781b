import { ThemeProvider, useTheme } from '@Contexts/contexts';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useDeferredValue } from 'react';

/** A hidden tab stays mounted, and takes a new theme after the visible screen has been drawn. */
export function TabScene({ children }: PropsWithChildren) {
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);
  return <ThemeProvider value={useIsFocused() ? theme : deferredTheme}>{children}</ThemeProvider>;
}
