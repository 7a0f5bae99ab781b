import { ICON_FONT_ASSETS } from '@Components/Icon';
import { FONT_ASSETS } from '@Constants/typography';
import { AppContextProvider } from '@Contexts/contexts';
import { PreferencesProvider } from '@Contexts/PreferencesProvider';
import { NewerDatabaseError } from '@Database/migrateDatabase';
import { showErrorToast } from '@Hooks/useRunAction';
import { Routes } from '@Routes/Routes';
import { ErrorBoundary } from '@Screens/Recovery/ErrorBoundary';
import { type RecoveryProblem, RecoveryScreen } from '@Screens/Recovery/RecoveryScreen';
import type { Services } from '@Services/Services';
import type { AppContext } from '@UseCases/context';
import { startDayUpdates } from '@UseCases/Day/startDayUpdates';
import { openAppContext } from '@UseCases/openAppContext';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

interface AppProps {
  services: Services;
  /** Called once there is something to show in place of the splash screen. */
  onReady?: () => void;
}

function RunningApp({ context }: { context: AppContext }) {
  useEffect(() => startDayUpdates(context, (error) => showErrorToast(context, error)), [context]);
  return (
    <AppContextProvider value={context}>
      <StoreProvider store={context.store}>
        <PreferencesProvider>
          <Routes />
        </PreferencesProvider>
      </StoreProvider>
    </AppContextProvider>
  );
}

/** Needs a `SafeAreaProvider` above it. */
export function App({ services, onReady }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const [context, setContext] = useState<AppContext | 'opening' | RecoveryProblem>('opening');
  const isLoading = context === 'opening' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (context === 'opening')
      openAppContext(services).then(setContext, (error) =>
        setContext(error instanceof NewerDatabaseError ? 'newerDatabase' : 'database'),
      );
  }, [context, services]);
  useEffect(() => {
    if (!isLoading) onReady?.();
  }, [isLoading, onReady]);

  if (isLoading) return null;
  if (typeof context === 'string')
    return (
      <RecoveryScreen services={services} problem={context} onRetry={() => setContext('opening')} />
    );
  return (
    <GestureHandlerRootView>
      <ErrorBoundary
        renderFallback={(retry) => (
          <RecoveryScreen
            services={services}
            problem="crash"
            language={context.i18n.language}
            onRetry={retry}
          />
        )}
      >
        <RunningApp context={context} />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}
