import { useEffect, useRef, useState } from 'react';

import { getErrorMessage, PermissionDeniedError, PhotoLimitError } from '@/domain/errors';
import { getFileNames } from '@/domain/photos/photoFiles';
import type { PhotoRole } from '@/domain/photos/photoRoles';
import { putPhoto } from '@/domain/photos/photoUpdates';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/records/limits';
import type { Photo, PhotoFile, PhotoMetadata } from '@/domain/records/types';
import type { ImageEdits } from '@/platform/photos/imageEncoder';
import type { PhotoSource } from '@/platform/photos/photoPicker';
import { deleteUnreferencedFiles } from '@/services/photos/photoCleanup';
import { createPhotoFile } from '@/services/photos/photoFileService';
import { importImages, pickImages } from '@/services/photos/photoImportService';

import { useRecord, useRecordEditor } from './useRecordEditor';
import { useServiceContext } from './useServiceContext';

export type PhotoImportStatus =
  | { kind: 'idle' }
  | { kind: 'working'; completedCount: number; totalCount: number }
  | { kind: 'denied'; source: PhotoSource }
  | { kind: 'unreadable'; names: string[]; keptCount: number }
  | { kind: 'failed'; message: string };

export interface PickOptions {
  source: PhotoSource;
  /** From `createMetadata`, or an existing photo whose image is to be replaced. */
  metadata: PhotoMetadata;
  allowsMultiple?: boolean;
  /** Receives each photo in place of the record, for a form that adds it on Save. */
  onPhoto?: (photo: Photo) => unknown;
}

export interface PhotoImport {
  status: PhotoImportStatus;
  createMetadata(role: PhotoRole): PhotoMetadata;
  /** Resolves with true when at least one image was picked and every one was added. */
  pickPhotos(options: PickOptions): Promise<boolean>;
  /** Passes `onFile` a copy of a stored photo, under new names and with `edits` applied. */
  copyPhoto(
    source: PhotoFile,
    edits: ImageEdits,
    onFile: (file: PhotoFile) => unknown,
  ): Promise<boolean>;
}

const IDLE: PhotoImportStatus = { kind: 'idle' };

/**
 * Creates photo files for the current record. When the component unmounts, it deletes each file
 * that it created and that no saved record or draft references.
 */
export function usePhotoImport(): PhotoImport {
  const context = useServiceContext();
  const { item, photos } = useRecord();
  const editor = useRecordEditor();
  const [status, setStatus] = useState(IDLE);
  const createdFilesRef = useRef<PhotoFile[]>([]);
  const runningTaskRef = useRef<Promise<boolean> | null>(null);

  useEffect(() => {
    const createdFiles = createdFilesRef.current;
    return () => {
      Promise.allSettled([runningTaskRef.current]).then(() =>
        deleteUnreferencedFiles(context, getFileNames(createdFiles)),
      );
    };
  }, [context]);

  async function runExclusiveTask(
    task: () => Promise<boolean>,
    source: PhotoSource = 'library',
  ): Promise<boolean> {
    if (runningTaskRef.current) return false;
    runningTaskRef.current = task();
    editor.registerPhotoTask?.(runningTaskRef.current);
    try {
      return await runningTaskRef.current;
    } catch (error) {
      if (error instanceof PermissionDeniedError) setStatus({ kind: 'denied', source });
      else
        setStatus({
          kind: 'failed',
          message: getErrorMessage(error, 'Could not add the photo — please try again'),
        });
      return false;
    } finally {
      runningTaskRef.current = null;
    }
  }

  async function deliverFile<File extends PhotoFile>(
    file: File,
    onFile: (file: File) => unknown,
  ): Promise<void> {
    createdFilesRef.current.push(file);
    try {
      await onFile(file);
    } catch (error) {
      await deleteUnreferencedFiles(context, getFileNames([file]));
      throw error;
    }
  }

  async function pickPhotos({
    source,
    metadata,
    allowsMultiple,
    onPhoto,
  }: PickOptions): Promise<boolean> {
    const otherPhotoCount = photos.filter((photo) => photo.id !== metadata.id).length;
    if (otherPhotoCount >= MAX_PHOTOS_PER_ITEM) throw new PhotoLimitError(otherPhotoCount + 1);
    setStatus(IDLE);

    await editor.persistDraft?.();
    const selectionLimit = allowsMultiple ? MAX_PHOTOS_PER_ITEM - otherPhotoCount : 1;
    const target = { itemId: item.id, isDraft: editor.isDraft, metadata };
    const images = await pickImages(context, source, selectionLimit, target);

    const addPhoto =
      onPhoto ?? ((photo: Photo): Promise<void> => editor.applyUpdate(putPhoto(photo)));
    const names = await importImages(context, images, {
      metadata,
      onPhoto: (photo) => deliverFile(photo, addPhoto),
      onProgress: (completedCount) =>
        setStatus({ kind: 'working', completedCount, totalCount: images.length }),
    });
    setStatus(
      names.length > 0
        ? { kind: 'unreadable', names, keptCount: images.length - names.length }
        : IDLE,
    );
    return images.length > 0 && names.length === 0;
  }

  return {
    status,
    createMetadata: (role) => ({
      id: context.generateId(),
      role,
      caption: null,
      defectTag: null,
      location: null,
      addedAt: context.getCurrentTime().toISOString(),
    }),
    pickPhotos: (options) => runExclusiveTask(() => pickPhotos(options), options.source),
    copyPhoto: (source, edits, onFile) =>
      runExclusiveTask(async () => {
        setStatus({ kind: 'working', completedCount: 0, totalCount: 1 });
        const sourceUri = context.photoStorage.getUri(source.fileName);
        await deliverFile(await createPhotoFile(context, sourceUri, edits), onFile);
        setStatus(IDLE);
        return true;
      }),
  };
}
