import type { i18n as I18n } from 'i18next';
import type { PropsWithChildren } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { TranslateProvider } from './contexts';

/** Subscribes to the language once, since `useTranslation` is slow to mount in every component. */
export function TranslationProvider({ i18n, children }: PropsWithChildren<{ i18n: I18n }>) {
  const { t } = useTranslation(undefined, { i18n });
  return (
    <I18nextProvider i18n={i18n}>
      <TranslateProvider value={t}>{children}</TranslateProvider>
    </I18nextProvider>
  );
}
