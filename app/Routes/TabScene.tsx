import { ThemeProvider, useTheme } from '@Contexts/contexts';
import { scheduleIdleTask } from '@Hooks/scheduleIdleTask';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/** A hidden tab stays mounted, and takes a new theme in an idle period. */
export function TabScene({ children }: PropsWithChildren) {
  const theme = useTheme();
  const [idleTheme, setIdleTheme] = useState(theme);
  useEffect(() => scheduleIdleTask(() => startTransition(() => setIdleTheme(theme))), [theme]);
  return <ThemeProvider value={useIsFocused() ? theme : idleTheme}>{children}</ThemeProvider>;
}
