import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { UnreadableImageError } from '@/domain/errors';
import { classifyWriteError } from '@/platform/fileSystem';

import type { ImageEdits, ImageEncoder } from './imageEncoder';

const JPEG_QUALITY = 0.85;

/** Always re-encodes, which removes location metadata and converts HEIC. */
export function createExpoImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxEdgePx, edits = {}) {
      const image = await shrinkImage(await decodeImage(sourceUri, edits), maxEdgePx);
      try {
        const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        return { temporaryUri: saved.uri, width: saved.width, height: saved.height };
      } catch (error) {
        throw classifyWriteError(error);
      } finally {
        image.release();
      }
    },
  };
}

async function decodeImage(sourceUri: string, edits: ImageEdits): Promise<ImageRef> {
  try {
    const context = ImageManipulator.manipulate(sourceUri);
    if (edits.crop) context.crop(edits.crop);
    if (edits.rotationDegrees) context.rotate(edits.rotationDegrees);
    return await renderContext(context);
  } catch (error) {
    throw new UnreadableImageError(sourceUri, error);
  }
}

/** Releases `image` when it returns another. `resize` would enlarge an image below the limit. */
async function shrinkImage(image: ImageRef, maxEdgePx: number): Promise<ImageRef> {
  if (Math.max(image.width, image.height) <= maxEdgePx) return image;
  const size = image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx };
  try {
    return await renderContext(ImageManipulator.manipulate(image).resize(size));
  } finally {
    image.release();
  }
}

/** A decoded 50 MP image holds about 200 MB, so no reference waits for the garbage collector. */
async function renderContext(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
