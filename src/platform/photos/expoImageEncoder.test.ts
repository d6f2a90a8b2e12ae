import { ImageManipulator } from 'expo-image-manipulator';

import { UnreadableImageError } from '@/domain/errors';

import { createExpoImageEncoder } from './expoImageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///library/original.heic';
const encoder = createExpoImageEncoder();
const unreleasedObjects = new Set();

function createNativeObject(methods) {
  const nativeObject = { ...methods, release: () => unreleasedObjects.delete(nativeObject) };
  unreleasedObjects.add(nativeObject);
  return nativeObject;
}

/** Makes the native module decode SOURCE_URI at `decodedSize`, or fail when that is null. */
function mockDecodedSize(decodedSize) {
  jest.mocked(ImageManipulator.manipulate).mockImplementation((source) => {
    let size = source === SOURCE_URI ? decodedSize : source;
    const context = createNativeObject({
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
        return context;
      },
      async renderAsync() {
        if (!size) throw new Error('Could not load the image');
        return createNativeObject({
          ...size,
          saveAsync: async ({ format }) => ({ ...size, uri: `file:///cache/copy.${format}` }),
        });
      },
    });
    return context;
  });
}

it.each([
  [
    'a landscape image to 2048 px wide',
    { width: 6000, height: 4500 },
    { width: 2048, height: 1536 },
  ],
  [
    'a portrait image to 2048 px high',
    { width: 3000, height: 4000 },
    { width: 1536, height: 2048 },
  ],
  ['a small image to its own size', { width: 800, height: 600 }, { width: 800, height: 600 }],
])('encodes %s', async (_description, decodedSize, expectedSize) => {
  mockDecodedSize(decodedSize);

  expect(await encoder.encodeJpeg(SOURCE_URI, 2048)).toMatchObject(expectedSize);
});

it('writes a JPEG copy, and not the original, when no resize is needed', async () => {
  mockDecodedSize({ width: 800, height: 600 });

  const image = await encoder.encodeJpeg(SOURCE_URI, 2048);

  expect(image.temporaryUri).toBe('file:///cache/copy.jpeg');
});

it('releases every native image and context', async () => {
  mockDecodedSize({ width: 6000, height: 4500 });

  await encoder.encodeJpeg(SOURCE_URI, 2048);

  expect(unreleasedObjects.size).toBe(0);
});

it('rejects an image that cannot be decoded', async () => {
  mockDecodedSize(null);

  await expect(encoder.encodeJpeg(SOURCE_URI, 2048)).rejects.toThrow(UnreadableImageError);
});
