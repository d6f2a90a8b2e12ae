import { UnreadableImageError } from '@/domain/errors';
import type { ImageEdits, ImageEncoder } from '@/platform/photos/imageEncoder';

/** Treats every source as a large 4:3 image. A URI that contains "corrupt" is unreadable. */
export class FakeImageEncoder implements ImageEncoder {
  readonly calls: { sourceUri: string; maxEdgePx: number; edits?: ImageEdits }[] = [];

  async encodeJpeg(sourceUri: string, maxEdgePx: number, edits?: ImageEdits) {
    if (sourceUri.includes('corrupt')) throw new UnreadableImageError(sourceUri);
    this.calls.push({ sourceUri, maxEdgePx, edits });
    const temporaryUri = `file:///cache/encoded-${this.calls.length}.jpg`;
    const shortEdgePx = Math.round(maxEdgePx * 0.75);
    return edits?.rotationDegrees
      ? { temporaryUri, width: shortEdgePx, height: maxEdgePx }
      : { temporaryUri, width: maxEdgePx, height: shortEdgePx };
  }
}
