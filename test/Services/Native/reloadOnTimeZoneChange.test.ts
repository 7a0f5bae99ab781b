import { reloadOnTimeZoneChange } from '@Services/Native/reloadOnTimeZoneChange';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { emitAppStates } from './emitAppStates';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));

function setSystemTimeZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], timeZone }]);
}

beforeEach(() => {
  jest.clearAllMocks();
  reloadOnTimeZoneChange();
});

it('reloads when the app becomes active in another zone', () => {
  setSystemTimeZone('Europe/Kyiv');
  emitAppStates('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload in the initial zone', () => {
  setSystemTimeZone('Europe/Berlin');
  emitAppStates('active');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload in the background', () => {
  setSystemTimeZone('Europe/Kyiv');
  emitAppStates('background');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
