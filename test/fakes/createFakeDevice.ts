import type { Device, HapticEffect } from '@Services/Device';
import { noop } from 'es-toolkit';

import { createEmitter } from './createEmitter';

export function createFakeDevice() {
  const foreground = createEmitter<boolean>();
  const state = {
    preferences: {
      languageCodes: ['en'],
      languageTag: 'en-GB',
      uses24HourClock: true,
      firstWeekday: 1,
    },
    playedHaptics: [] as HapticEffect[],
    wakeLockCount: 0,
    settingsOpenCount: 0,
  };
  const device: Device = {
    getRegionalPreferences: () => state.preferences,
    playHaptic: (effect) => void state.playedHaptics.push(effect),
    setColorScheme: noop,
    subscribeToForeground: foreground.subscribe,
    keepScreenAwake() {
      state.wakeLockCount += 1;
      return () => {
        state.wakeLockCount -= 1;
      };
    },
    async openAppSettings() {
      state.settingsOpenCount += 1;
    },
  };
  return { ...device, state, setForeground: foreground.emit };
}
