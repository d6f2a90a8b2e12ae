import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from '@/domain/errors';
import { fileSystemState, resetFileSystem } from '@test/fakes/fakeExpoFileSystem';

import { createExpoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const nativePicker = jest.mocked(ImagePicker);
const picker = createExpoPhotoPicker();
const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/a.jpg', fileName: 'a.jpg' }],
};
const PICKED_IMAGE = { uri: 'file:///cache/a.jpg', name: 'a.jpg' };

beforeEach(resetFileSystem);

it('returns the photo from the camera once permission is granted', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  nativePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);

  expect(await picker.pickImages('camera', 1)).toEqual([PICKED_IMAGE]);
});

it('rejects when camera permission is refused', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(picker.pickImages('camera', 1)).rejects.toThrow(PermissionDeniedError);
});

it('reports a permission error from the library picker as a denial', async () => {
  nativePicker.launchImageLibraryAsync.mockRejectedValue(
    Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  await expect(picker.pickImages('library', 1)).rejects.toThrow(PermissionDeniedError);
});

it('returns no image when the user cancels', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickImages('library', 5)).toEqual([]);
});

it('rejects a selection limit of 0, which the native picker reads as unlimited', async () => {
  await expect(picker.pickImages('library', 0)).rejects.toThrow(RangeError);
});

it('returns the photo that was taken while the process was killed', async () => {
  nativePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

  expect(await picker.getPendingImages()).toEqual([PICKED_IMAGE]);
});

it('deletes its copy in the cache directory', () => {
  fileSystemState.bytesByUri.set(PICKED_IMAGE.uri, Uint8Array.of(1));

  picker.deleteTemporaryCopy(PICKED_IMAGE);

  expect(fileSystemState.bytesByUri.size).toBe(0);
});

it('never deletes an original outside the cache directory', () => {
  const originalUri = 'file:///storage/DCIM/a.jpg';
  fileSystemState.bytesByUri.set(originalUri, Uint8Array.of(1));

  picker.deleteTemporaryCopy({ uri: originalUri, name: 'a.jpg' });

  expect(fileSystemState.bytesByUri.has(originalUri)).toBe(true);
});
