import { registerBackgroundRefresh } from '@Services/Native/backgroundRefresh';
import { createNativeServices } from '@Services/Native/createNativeServices';
import { reloadOnTimeZoneChange } from '@Services/Native/reloadOnTimeZoneChange';
import { refreshInBackground } from '@UseCases/Day/refreshDay';
import { openAppContext } from '@UseCases/openAppContext';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';

const services = createNativeServices();

void preventAutoHideAsync();
reloadOnTimeZoneChange();
registerBackgroundRefresh(async () => refreshInBackground(await openAppContext(services)));
registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services, onReady: hide }),
  ),
);
