import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { FieldError } from '@Components/Fields/Field';
import { Screen } from '@Components/Screen';
import { CATEGORIES } from '@Constants/categories';
import { DARK_THEME, LIGHT_THEME } from '@Constants/theme';
import { ThemeProvider } from '@Contexts/contexts';
import { TranslationProvider } from '@Contexts/TranslationProvider';
import { selectLocale } from '@Domain/Settings/settings';
import { createI18n } from '@Locales/createI18n';
import { describeError } from '@Locales/describeError';
import type { Services } from '@Services/Services';
import { shareDatabaseFile } from '@UseCases/Data/shareFiles';
import { useState } from 'react';
import { useColorScheme } from 'react-native';

export type RecoveryProblem = 'database' | 'newerDatabase' | 'crash';

interface RecoveryScreenProps {
  services: Services;
  problem: RecoveryProblem;
  /** Defaults to the device's language. */
  language?: string;
  onRetry: () => void;
}

/** Brings its own language and theme, since the settings may be unreadable. */
export function RecoveryScreen({ services, problem, language, onRetry }: RecoveryScreenProps) {
  const [i18n] = useState(() =>
    createI18n(
      selectLocale(language ? [language] : services.device.getRegionalPreferences().languageCodes),
    ),
  );
  const [shareError, setShareError] = useState<string>();
  const isDark = useColorScheme() === 'dark';
  const { t } = i18n;
  const shareFile = () =>
    shareDatabaseFile(services).catch((error) => setShareError(describeError(t, error)));
  return (
    <TranslationProvider i18n={i18n} language={i18n.language}>
      <ThemeProvider value={isDark ? DARK_THEME : LIGHT_THEME}>
        <Screen>
          <EmptyState
            category={CATEGORIES.warning}
            title={t(`recovery.${problem}.title`)}
            message={t(`recovery.${problem}.message`)}
            action={{ label: t('common.tryAgain'), onPress: onRetry }}
          >
            <Button
              variant="text"
              icon="share-outline"
              label={t('recovery.share')}
              onPress={shareFile}
            />
            <FieldError message={shareError} />
          </EmptyState>
        </Screen>
      </ThemeProvider>
    </TranslationProvider>
  );
}
