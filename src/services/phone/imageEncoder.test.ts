import { phoneImageEncoder } from './imageEncoder';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

async function encodeImage(width: number, height: number) {
  jest.clearAllMocks();
  Object.assign(mockImage, { width, height });
  await phoneImageEncoder.encodeJpeg('file:///photo.heic', { maxLongEdge: 2048, quality: 0.85 });
}

it.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('resizes %i×%i by its long edge alone', async (width, height, expectedSize) => {
  await encodeImage(width, height);

  expect(mockContext.resize.mock.calls).toEqual([[expectedSize]]);
});

it('does not enlarge a small image', async () => {
  await encodeImage(800, 600);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

it('re-encodes a small image too, which removes its metadata', async () => {
  await encodeImage(800, 600);

  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it('releases the decoded image', async () => {
  await encodeImage(800, 600);

  expect(mockImage.release).toHaveBeenCalledTimes(1);
});
