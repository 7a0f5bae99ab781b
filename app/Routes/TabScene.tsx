import {
  FormatterProvider,
  ThemeProvider,
  TranslateProvider,
  useFormatter,
  useTheme,
  useTranslate,
} from '@Contexts/contexts';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

function useDeferredWhileHidden<Value>(value: Value): Value {
  const [deferred, setDeferred] = useState({ value });
  useEffect(() => {
    if (deferred.value !== value) startTransition(() => setDeferred({ value }));
  }, [deferred, value]);
  return useIsFocused() ? value : deferred.value;
}

/** A hidden tab stays mounted, and takes a new theme or language after the visible screen. */
export function TabScene({ children }: PropsWithChildren) {
  const theme = useDeferredWhileHidden(useTheme());
  const t = useDeferredWhileHidden(useTranslate());
  const formatter = useDeferredWhileHidden(useFormatter());
  return (
    <ThemeProvider value={theme}>
      <TranslateProvider value={t}>
        <FormatterProvider value={formatter}>{children}</FormatterProvider>
      </TranslateProvider>
    </ThemeProvider>
  );
}
