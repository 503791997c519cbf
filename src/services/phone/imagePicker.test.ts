import { phoneImagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const expoImagePicker =
  jest.requireMock<Record<keyof typeof import('expo-image-picker'), jest.Mock>>(
    'expo-image-picker',
  );
const OPTIONS = { allowsMultiple: false };
const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///photo.heic' }] };

it('reports a denied camera permission', async () => {
  expoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await phoneImagePicker.pickImages('camera', OPTIONS)).toEqual({ status: 'denied' });
});

it('opens the library without the camera permission', async () => {
  expoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expoImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await phoneImagePicker.pickImages('library', OPTIONS)).toEqual({
    status: 'picked',
    uris: ['file:///photo.heic'],
  });
});

it('reports a cancelled camera', async () => {
  expoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  expoImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneImagePicker.pickImages('camera', OPTIONS)).toEqual({ status: 'cancelled' });
});

it.each([
  [PICKED_RESULT, ['file:///photo.heic']],
  [{ canceled: true, assets: null }, []],
  [{ code: 'ERR_FAILED', message: 'Failed' }, []],
  [null, []],
])('maps the pending result %j to %j', async (pendingResult, expectedUris) => {
  expoImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await phoneImagePicker.getPendingImageUris()).toEqual(expectedUris);
});
