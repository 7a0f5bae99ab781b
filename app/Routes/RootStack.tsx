import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ImportScreen } from '@Screens/Data/ImportScreen';
import { OnboardingScreen } from '@Screens/Onboarding/OnboardingScreen';
import type { ComponentType } from 'react';

import type { StackParams } from './routeParams';
import { SCREEN_LOADERS } from './screenLoaders';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

/** With `getComponent` and inline requires, start-up loads only the first screen's code. */
export function RootStack({ isOnboarded }: { isOnboarded: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
          {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackParams}
              getComponent={loadScreen as () => ComponentType}
            />
          ))}
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
    </Stack.Navigator>
  );
}
