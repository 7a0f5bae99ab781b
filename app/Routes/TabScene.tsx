import { ThemeProvider, useTheme } from '@Contexts/contexts';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/** A hidden tab stays mounted, and takes a new theme after the visible one has been drawn. */
export function TabScene({ children }: PropsWithChildren) {
  const theme = useTheme();
  const [deferredTheme, setDeferredTheme] = useState(theme);
  useEffect(() => startTransition(() => setDeferredTheme(theme)), [theme]);
  return <ThemeProvider value={useIsFocused() ? theme : deferredTheme}>{children}</ThemeProvider>;
}
