import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual<typeof import('node:crypto')>('node:crypto').randomUUID(),
}));

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('./bottomSheet'));

// expo-router's test library replaces Reanimated with this module, which lacks `useReducedMotion`
// and returns a new shared value on every render.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual<typeof import('react')>('react');
  const reanimated = jest.requireActual<typeof import('react-native-reanimated')>(
    'react-native-reanimated/mock',
  );
  const createSharedValue = reanimated.useSharedValue;
  return {
    __esModule: true,
    ...reanimated,
    useReducedMotion: jest.fn(() => false),
    useSharedValue: (initialValue: unknown) => useState(() => createSharedValue(initialValue))[0],
  };
});

// Every font asset resolves to this small file, so that reading a font succeeds.
jest.mock('expo-asset', () => {
  const expoAsset = jest.requireActual<typeof import('expo-asset')>('expo-asset');
  expoAsset.Asset.prototype.downloadAsync = async function () {
    this.localUri = `file://${__filename}`;
    this.downloaded = true;
    return this;
  };
  return expoAsset;
});
