import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { PermissionDeniedError } from '@/domain/errors';
import { deleteCacheFile } from '@/platform/fileSystem';

import type { PhotoPicker, PickedImage } from './photoPicker';

/** Matches the codes ERR_MISSING_CAMERA_PERMISSION and ERR_USER_REJECTED_PERMISSIONS, among others. */
const PERMISSION_ERROR_CODE = /PERMISSION/;

const IOS_DISMISSAL_DURATION_MS = 500;

export function createExpoPhotoPicker(): PhotoPicker {
  return {
    async pickImages(source, selectionLimit) {
      // The native picker reads a limit of 0 as unlimited.
      if (selectionLimit < 1) throw new RangeError(`selectionLimit ${selectionLimit} is below 1`);
      try {
        const result = await (source === 'camera' ? launchCamera() : launchLibrary(selectionLimit));
        await waitForDismissal();
        return getPickedImages(result);
      } catch (error) {
        throw isPermissionError(error) ? new PermissionDeniedError(source) : error;
      }
    },

    async getPendingImages() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? getPickedImages(result) : [];
    },

    deleteTemporaryCopy: (image) => deleteCacheFile(image.uri),
  };
}

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) throw new PermissionDeniedError('camera');
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'], quality: 1 });
}

/** The system library picker needs no permission. */
function launchLibrary(selectionLimit: number): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: 1,
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
  });
}

/** iOS reports the result as the picker starts to close, and until it has, no modal can open or close. */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

function getPickedImages(result: ImagePicker.ImagePickerResult): PickedImage[] {
  return (result.assets ?? []).map((asset) => ({ uri: asset.uri, name: asset.fileName ?? null }));
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && PERMISSION_ERROR_CODE.test(String(error.code))
  );
}
