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
