import type { ServiceContext } from '@/services/serviceContext';

/**
 * Deletes those of `fileNames` that no row or draft references. Never rejects: the write that
 * released the files has succeeded, and `deleteOrphanedPhotos` retries at the next launch.
 */
export async function deleteUnreferencedFiles(
  context: ServiceContext,
  fileNames: string[],
): Promise<void> {
  if (fileNames.length === 0) return;
  const unreferencedNames = await context.repositories.collection
    .filterUnreferencedFiles(fileNames)
    .catch(() => []);
  await deleteFiles(context, unreferencedNames);
}

/** Deletes unreferenced files from before `launchTime`. A newer one can belong to an open form. */
export async function deleteOrphanedPhotos(
  context: ServiceContext,
  launchTime: Date,
): Promise<void> {
  const { photoStorage, repositories } = context;
  const unreferencedNames = await repositories.collection.filterUnreferencedFiles(
    await photoStorage.listFileNames(),
  );
  const orphanedNames = unreferencedNames.filter((fileName) => {
    const modificationTime = photoStorage.getModificationTime(fileName);
    return modificationTime !== null && modificationTime < launchTime.getTime();
  });
  await deleteFiles(context, orphanedNames);
}

async function deleteFiles(context: ServiceContext, fileNames: string[]): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => context.photoStorage.deleteFile(fileName)));
}
