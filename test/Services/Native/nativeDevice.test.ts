import { nativeDevice } from '@Services/Native/nativeDevice';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, Weekday } from 'expo-localization';
import { Appearance } from 'react-native';

import { emitAppStates } from './emitAppStates';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: () => [
    { languageCode: 'uk', languageTag: 'uk-UA' },
    { languageCode: null, languageTag: 'und' },
    { languageCode: 'de', languageTag: 'de-DE' },
  ],
}));

it('translates the regional preferences, with Sunday as weekday 0', () => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([
      { calendar: null, timeZone: null, uses24hourClock: false, firstWeekday: Weekday.SUNDAY },
    ]);
  expect(nativeDevice.getRegionalPreferences()).toEqual({
    languageCodes: ['uk', 'de'],
    languageTag: 'uk-UA',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

it('plays a warning as notification feedback', () => {
  nativeDevice.playHaptic('warning');
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Warning);
});

it('releases one wake lock without releasing another', () => {
  const releaseFirstLock = nativeDevice.keepScreenAwake();
  nativeDevice.keepScreenAwake();
  releaseFirstLock();
  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});

it('clears the color scheme override for the system theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  nativeDevice.setColorScheme('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it('reports a move to the background and back', () => {
  const listener = jest.fn();
  nativeDevice.subscribeToForeground(listener);
  emitAppStates('inactive', 'background', 'inactive', 'active');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports nothing for an iOS permission prompt', () => {
  const listener = jest.fn();
  nativeDevice.subscribeToForeground(listener);
  emitAppStates('inactive', 'active');
  expect(listener).not.toHaveBeenCalled();
});
