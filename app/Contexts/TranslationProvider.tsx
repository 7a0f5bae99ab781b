import { memoize } from 'es-toolkit';
import type { i18n as I18n, TFunction } from 'i18next';
import { type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { TranslateProvider } from './contexts';

/** Lists repeat the same labels, and i18next resolves a key anew on every call. */
function cacheConstantTexts(t: TFunction): TFunction {
  const translate = t as (key: string, options?: object) => string;
  const translateOnce = memoize((key: string) => translate(key));
  return ((key: string, options?: object) =>
    options ? translate(key, options) : translateOnce(key)) as TFunction;
}

/** Shares one `t`, since `useTranslation` is slow to mount in every component. */
export function TranslationProvider({
  i18n,
  language,
  children,
}: PropsWithChildren<{ i18n: I18n; language: string }>) {
  const { t } = useTranslation(undefined, { i18n, lng: language, bindI18n: false });
  const cachedTranslate = useMemo(() => cacheConstantTexts(t), [t]);
  return (
    <I18nextProvider i18n={i18n}>
      <TranslateProvider value={cachedTranslate}>{children}</TranslateProvider>
    </I18nextProvider>
  );
}
