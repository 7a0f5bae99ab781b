import { ToastHost } from '@Components/Toast';
import { useAppContext, useOpenSheet, useTheme } from '@Contexts/contexts';
import { SheetHost } from '@Contexts/SheetHost';
import type { ReminderKind } from '@Domain/Reminders/planReminders';
import { usePlanActions } from '@Hooks/usePlanActions';
import { useQuery } from '@Hooks/useQuery';
import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigation,
} from '@react-navigation/native';
import { MoodSheet } from '@Screens/CheckIn/MoodSheet';
import type { AppContext } from '@UseCases/context';
import { readSettings } from '@UseCases/Settings/readSettings';
import { useEffect, useEffectEvent, useState } from 'react';

import { RootStack } from './RootStack';
import type { StackParams } from './routeParams';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Opens the screen that a tapped notification is about. */
function NotificationRouter() {
  const { notifications } = useAppContext();
  const openSheet = useOpenSheet();
  const { openTab } = usePlanActions();
  const navigation = useNavigation();

  const handleTap = useEffectEvent((kind: string) => {
    const targets: Partial<Record<string, () => void>> = {
      shutdown: () => navigation.navigate('Shutdown'),
      blockStart: () => openTab('Plan', {}),
      focusEnd: () => openTab('Focus'),
      energyPrompt: () => openSheet(<MoodSheet />),
    } satisfies Record<ReminderKind, () => void>;
    targets[kind]?.();
  });
  useEffect(() => notifications.subscribeToTaps((kind) => handleTap(kind)), [notifications]);
  return null;
}

function readIsOnboarded(context: AppContext): boolean {
  return readSettings(context).onboarded;
}

export function Routes() {
  const { colors, isDark } = useTheme();
  const isOnboarded = useQuery(readIsOnboarded);
  const [isReady, setIsReady] = useState(false);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <RootStack isOnboarded={isOnboarded} />
        {isReady && isOnboarded && <NotificationRouter />}
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
