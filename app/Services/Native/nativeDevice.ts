import type { Device, HapticEffect } from '@Services/Device';
import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Appearance, AppState, Linking } from 'react-native';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

let nextWakeLockId = 0;

export const nativeDevice: Device = {
  getRegionalPreferences() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      languageTag: locales[0].languageTag,
      uses24HourClock: calendar.uses24hourClock ?? true,
      firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },

  playHaptic(effect) {
    HAPTIC_PLAYERS[effect]().catch(noop);
  },

  keepScreenAwake() {
    const tag = `wake-lock-${nextWakeLockId++}`;
    // On Android both calls reject when the activity is destroyed, which also ends the lock.
    activateKeepAwakeAsync(tag).catch(noop);
    return () => void deactivateKeepAwake(tag).catch(noop);
  },

  setColorScheme(scheme) {
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  },

  openAppSettings: () => Linking.openSettings(),

  subscribeToForeground(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' under a permission prompt, a purchase sheet or Control Center.
      if (state !== 'active' && state !== 'background') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
