import { UnreadableImageError } from '@/domain/errors';
import type { PendingPhotoTarget } from '@/domain/photos/photoFiles';
import { putPhoto } from '@/domain/photos/photoUpdates';
import { assertPhotoLimit } from '@/domain/records/prepareRecordForSave';
import type { Photo, PhotoMetadata } from '@/domain/records/types';
import type { PhotoSource, PickedImage } from '@/platform/photos/photoPicker';
import { updateItem } from '@/services/itemService';
import type { ServiceContext } from '@/services/serviceContext';

import { createPhotoFile } from './photoFileService';

/** Stores `target` while the picker is open, because Android can kill the process meanwhile. */
export async function pickImages(
  context: ServiceContext,
  source: PhotoSource,
  selectionLimit: number,
  target: PendingPhotoTarget,
): Promise<PickedImage[]> {
  await context.repositories.drafts.setPendingPhotoTarget(target);
  try {
    return await context.photoPicker.pickImages(source, selectionLimit);
  } finally {
    await context.repositories.drafts.setPendingPhotoTarget(null);
  }
}

interface ImportOptions {
  /** For the first photo. Each further photo gets a copy with a new ID. */
  metadata: PhotoMetadata;
  onPhoto: (photo: Photo) => Promise<unknown>;
  onProgress?: (completedCount: number) => void;
}

/** Processes one image at a time, to bound memory. Returns the names of the unreadable ones. */
export async function importImages(
  context: ServiceContext,
  images: PickedImage[],
  options: ImportOptions,
): Promise<string[]> {
  const unreadableNames: string[] = [];
  try {
    for (const [index, image] of images.entries()) {
      options.onProgress?.(index);
      try {
        const file = await createPhotoFile(context, image.uri);
        const id = index === 0 ? options.metadata.id : context.generateId();
        await options.onPhoto({ ...options.metadata, ...file, id });
      } catch (error) {
        if (!(error instanceof UnreadableImageError)) throw error;
        unreadableNames.push(image.name ?? `Photo ${index + 1}`);
      }
    }
  } finally {
    for (const image of images) context.photoPicker.deleteTemporaryCopy(image);
  }
  return unreadableNames;
}

/** Attaches the images of a pick during which Android killed the process. */
export async function recoverPendingPhotos(context: ServiceContext): Promise<void> {
  const target = await context.repositories.drafts.getPendingPhotoTarget();
  if (!target) return;
  await context.repositories.drafts.setPendingPhotoTarget(null);

  // The form of a comparison did not survive, so its photo becomes a detail of the sheet.
  const { role } = target.metadata;
  const hasLostForm = role === 'comparison' || role === 'reference';
  await importImages(context, await context.photoPicker.getPendingImages(), {
    metadata: hasLostForm
      ? { ...target.metadata, id: context.generateId(), role: 'detail' }
      : target.metadata,
    onPhoto: (photo) =>
      target.isDraft
        ? addPhotoToDraft(context, target.itemId, photo)
        : updateItem(context, target.itemId, putPhoto(photo)),
  });
}

async function addPhotoToDraft(
  context: ServiceContext,
  itemId: string,
  photo: Photo,
): Promise<void> {
  const draft = await context.repositories.drafts.getDraft(itemId);
  if (!draft) return;
  const record = putPhoto(photo)(draft.record);
  assertPhotoLimit(record);
  await context.repositories.drafts.putDraft({ ...draft, record });
}
