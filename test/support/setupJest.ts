import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no native scroll view to observe.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return { __esModule: true, ...reanimated, useScrollOffset: () => reanimated.useSharedValue(0) };
});

// React Native has idle callbacks, but its Jest environment does not.
globalThis.requestIdleCallback = (callback) =>
  Number(setTimeout(() => callback({ didTimeout: false, timeRemaining: () => 0 })));
globalThis.cancelIdleCallback = (handle) => clearTimeout(handle);
