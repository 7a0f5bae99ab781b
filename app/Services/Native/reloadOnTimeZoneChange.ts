import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const initialTimeZoneId = getCalendars()[0].timeZone;

/** True when `Date` still calculates local time in a zone that the system has left. */
export function hasTimeZoneChanged(): boolean {
  return getCalendars()[0].timeZone !== initialTimeZoneId;
}

/**
 * Hermes caches the time zone for the lifetime of its runtime, and React Native never resets that
 * cache. Reloading creates a new runtime, which corrects every use of `Date` at once.
 */
export function reloadOnTimeZoneChange(): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && hasTimeZoneChanged()) void reloadAppAsync('Time zone changed');
  });
}
