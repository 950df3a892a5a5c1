import { ImageManipulator } from 'expo-image-manipulator';
import { ExpoImageConverter } from '../../src/adapters/ExpoImageConverter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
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

const convertImage = (mime = 'image/jpeg') => new ExpoImageConverter().convertImage('file:///a.heic', mime, 2048);

test.each([
  ['image/jpeg', 'file:///a.jpeg'],
  ['image/webp', 'file:///a.webp'],
])('saves as %s', async (mime, expectedUri) => {
  mockImage(800, 600);

  expect(await convertImage(mime)).toBe(expectedUri);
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
