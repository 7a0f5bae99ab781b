import { AppState, type AppStateStatus } from 'react-native';

/** Sends each state to the listener that subscribed last. */
export function emitAppStates(...states: AppStateStatus[]): void {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  if (!listener) throw new Error('AppState has no listener');
  for (const state of states) listener(state);
}
