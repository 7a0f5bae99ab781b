import { DARK_THEME, LIGHT_THEME } from '@Constants/theme';
import { useIsDarkSelected } from '@Hooks/useIsDarkSelected';
import { useQuery } from '@Hooks/useQuery';
import { createFormatter } from '@Locales/createFormatter';
import type { AppContext } from '@UseCases/context';
import { readSettings } from '@UseCases/Settings/readSettings';
import { StatusBar } from 'expo-status-bar';
import {
  type PropsWithChildren,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { FontScaleContext, FormatterProvider, ThemeProvider, useAppContext } from './contexts';
import { TranslationProvider } from './TranslationProvider';

function readPreferences(context: AppContext) {
  const { locale, theme } = readSettings(context);
  return { locale, theme, regional: context.device.getRegionalPreferences() };
}

/** Applies the language and the theme from the settings. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { i18n, device, clock } = useAppContext();
  const { locale: selectedLocale, theme, regional } = useQuery(readPreferences);
  // A new language or theme renders every component, so the control that selects it changes first.
  const locale = useDeferredValue(selectedLocale);
  const isDark = useDeferredValue(useIsDarkSelected());
  const formatter = useMemo(
    () => createFormatter(i18n.getFixedT(locale), locale, regional, clock),
    [i18n, locale, regional, clock],
  );

  useLayoutEffect(() => {
    if (i18n.language !== selectedLocale) void i18n.changeLanguage(selectedLocale);
  }, [i18n, selectedLocale]);
  useEffect(() => device.setColorScheme(theme), [device, theme]);

  return (
    <TranslationProvider i18n={i18n} language={locale}>
      <ThemeProvider value={isDark ? DARK_THEME : LIGHT_THEME}>
        <FormatterProvider value={formatter}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>
        </FormatterProvider>
      </ThemeProvider>
    </TranslationProvider>
  );
}
