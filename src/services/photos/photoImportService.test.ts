import { StorageFullError } from '@/domain/errors';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createPickedImage } from '@test/fakes/fakePhotoPicker';
import { createEditDraft } from '@test/fixtures/drafts';
import { createItemRecord, createPhoto } from '@test/fixtures/records';

import { importImages, pickImages, recoverPendingPhotos } from './photoImportService';

const record = createItemRecord();
const itemId = record.item.id;

describe('importImages', () => {
  const images = ['a.jpg', 'corrupt.jpg', 'b.jpg'].map(createPickedImage);
  const metadata = createPhoto({ role: 'detail' });

  it('names an unreadable image and keeps the others', async () => {
    const onPhoto = jest.fn();

    const unreadableNames = await importImages(await createFakeDevice(), images, {
      metadata,
      onPhoto,
    });

    expect(unreadableNames).toEqual(['corrupt.jpg']);
    expect(onPhoto).toHaveBeenCalledTimes(2);
  });

  it('deletes the temporary copy of every image', async () => {
    const device = await createFakeDevice();

    await importImages(device, images, { metadata, onPhoto: jest.fn() });

    expect(device.photoPicker.deletedCopies).toEqual(images);
  });

  it('leaves no file when the disk fills between a photo and its thumbnail', async () => {
    const device = await createFakeDevice();
    device.photoStorage.failNextWrite(new StorageFullError(), 1);

    await expect(importImages(device, images, { metadata, onPhoto: jest.fn() })).rejects.toThrow(
      StorageFullError,
    );

    expect(await device.photoStorage.listFileNames()).toEqual([]);
  });
});

describe('recoverPendingPhotos', () => {
  /** Opens a camera that never returns, as when Android kills the process. */
  async function killProcessInCamera(device, target) {
    device.photoPicker.pickImages = () => new Promise(() => {});
    device.photoPicker.pendingImages = [createPickedImage('taken.jpg')];
    pickImages(device, 'camera', 1, { itemId, isDraft: false, ...target });
  }

  it('adds the photo to the stored draft', async () => {
    const device = await createFakeDevice({ records: [record] });
    await device.repositories.drafts.putDraft(createEditDraft(record));
    await killProcessInCamera(device, { isDraft: true, metadata: createPhoto({ role: 'back' }) });

    await recoverPendingPhotos(device);

    expect(device.database.drafts.get(itemId).record.photos).toMatchObject([{ role: 'back' }]);
  });

  it('adds a defect photo with its tag to the saved item', async () => {
    const device = await createFakeDevice({ records: [record] });
    await killProcessInCamera(device, {
      metadata: createPhoto({ role: 'defect', defectTag: 'stain' }),
    });

    await recoverPendingPhotos(device);

    expect(device.database.records.get(itemId).photos).toMatchObject([
      { role: 'defect', defectTag: 'stain' },
    ]);
  });

  it('keeps the photo of an unsaved comparison as a detail', async () => {
    const device = await createFakeDevice({ records: [record] });
    await killProcessInCamera(device, { metadata: createPhoto({ role: 'comparison' }) });

    await recoverPendingPhotos(device);

    expect(device.database.records.get(itemId).photos).toMatchObject([{ role: 'detail' }]);
  });

  it('has no target to recover after a pick that returned', async () => {
    const device = await createFakeDevice({ records: [record] });

    await pickImages(device, 'camera', 1, { itemId, isDraft: false, metadata: createPhoto() });

    expect(await device.repositories.drafts.getPendingPhotoTarget()).toBeNull();
  });
});
