// Every font asset "downloads" to this small file, so documents are composed from real bytes.
jest.mock('expo-asset/build/ExpoAsset', () => ({
  downloadAsync: async () => `file://${__filename}`,
}));

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => Buffer.from('captured view').toString('base64')),
}));
