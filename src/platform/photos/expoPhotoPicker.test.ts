import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from '@/domain/errors';

import { createExpoPhotoPicker } from './expoPhotoPicker';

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
  const copy = new File(Paths.cache, 'a.jpg');
  copy.create();

  picker.deleteTemporaryCopy({ uri: copy.uri, name: 'a.jpg' });

  expect(copy.exists).toBe(false);
});

it('never deletes an original outside the cache directory', () => {
  const original = new File(Paths.document, 'a.jpg');
  original.create();

  picker.deleteTemporaryCopy({ uri: original.uri, name: 'a.jpg' });

  expect(original.exists).toBe(true);
});
