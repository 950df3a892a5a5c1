import { ImageManipulator } from 'expo-image-manipulator';
import { ExpoImageConverter } from '../../src/adapters/ExpoImageConverter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `file:///a.${format}` }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: jest.fn(async () => image) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

const convertImage = () => new ExpoImageConverter().convertToJpeg('file:///a.heic', 2048);

test('saves a JPEG', async () => {
  mockImage(800, 600);

  expect(await convertImage()).toBe('file:///a.jpeg');
});

test.each([
  [4032, 3024, [{ width: 2048 }]],
  [3024, 4032, [{ height: 2048 }]],
  [800, 600, []],
])('resizes %d by %d pixels with %j', async (width, height, expectedSizes) => {
  const context = mockImage(width, height);

  await convertImage();

  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
});

test('releases native memory when decoding fails', async () => {
  const context = mockImage(800, 600);
  context.renderAsync.mockRejectedValue(new Error('decoding failed'));

  await expect(convertImage()).rejects.toThrow('decoding failed');

  expect(context.release).toHaveBeenCalled();
});
