import type { Theme } from '@Constants/theme';
import type { UserAction } from '@Hooks/useRunAction';
import type { Formatter } from '@Locales/createFormatter';
import type { AppContext } from '@UseCases/context';
import type { TFunction } from 'i18next';
import { createContext, type ReactElement, type RefObject, use } from 'react';
import { PixelRatio } from 'react-native';

function createRequiredContext<Value>(name: string) {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [context, useValue] as const;
}

export const [AppContextProvider, useAppContext] = createRequiredContext<AppContext>('AppContext');
export const [FormatterProvider, useFormatter] = createRequiredContext<Formatter>('Formatter');
export const [ThemeProvider, useTheme] = createRequiredContext<Theme>('Theme');
export const [TranslateProvider, useTranslate] = createRequiredContext<TFunction>('Translate');

/** Shows an element that renders a `Sheet`, above the screen and any open sheet. */
export const [OpenSheetProvider, useOpenSheet] =
  createRequiredContext<(sheet: ReactElement, options?: { hasBackdrop: boolean }) => void>(
    'OpenSheet',
  );

/** The sheet that contains the calling component. */
export const [CurrentSheetProvider, useCurrentSheet] = createRequiredContext<{
  closeSheet: () => void;
  /** Runs `action` once the sheet has started to close, and shows a toast if it fails. */
  closeSheetAndRun: (action: UserAction) => Promise<void>;
}>('CurrentSheet');

/** Connects a `Sheet` to its frame, which asks before it discards unsaved changes. */
export const [SheetDismissalProvider, useSheetDismissal] = createRequiredContext<{
  requestClose: () => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}>('SheetDismissal');

/** A ref, so that opening a sheet does not render the screens behind it. */
export const HasOpenSheetContext = createContext<RefObject<boolean>>({ current: false });

/** The system's text size, shared so that each text does not subscribe to it. */
export const FontScaleContext = createContext(PixelRatio.getFontScale());
