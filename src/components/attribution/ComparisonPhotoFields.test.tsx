import { screen, waitFor } from '@testing-library/react-native';

import { getFileNames } from '@/domain/photos/photoFiles';
import { renderWorkspace, saveComparison, startComparison } from '@test/attributionActions';
import { createComparison, createItemRecord, createPhoto } from '@test/fixtures/records';
import { getStoredRecord } from '@test/recordActions';
import { pressButton } from '@test/userActions';

const photo = createPhoto({ role: 'comparison' });
const comparisons = [createComparison({ photoId: photo.id })];

function createDetailPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, () => createPhoto({ role: 'detail' }));
}

async function takePhoto(tileName: string) {
  await pressButton(tileName);
  await pressButton('Camera');
}

describe('staged photos', () => {
  it('stores both photos with the comparison', async () => {
    const record = createItemRecord();
    const device = await renderWorkspace(record);
    await startComparison('Scrolls');

    await takePhoto('Add photo of this sheet');
    await takePhoto('Add reference photo');
    await saveComparison();

    const { photos } = getStoredRecord(device);
    expect(photos).toMatchObject([{ role: 'comparison' }, { role: 'reference' }]);
    expect(await device.photoStorage.listFileNames()).toEqual(getFileNames(photos));
  });

  it('keeps only the original files when a replacement is discarded', async () => {
    const device = await renderWorkspace(createItemRecord({}, { photos: [photo], comparisons }));
    await pressButton(/^Edit comparison/);
    await takePhoto('Change photo of this sheet');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(async () =>
      expect(await device.photoStorage.listFileNames()).toEqual(getFileNames([photo])),
    );
  });

  it('deletes the files of a removed photo on Save', async () => {
    const device = await renderWorkspace(createItemRecord({}, { photos: [photo], comparisons }));
    await pressButton(/^Edit comparison/);

    await pressButton('Change photo of this sheet');
    await pressButton('Remove this photo');
    await saveComparison();

    expect(await device.photoStorage.listFileNames()).toEqual([]);
  });

  it('explains a denied camera permission', async () => {
    const device = await renderWorkspace(createItemRecord());
    device.photoPicker.deniedSources = ['camera'];
    await pressButton('Add a comparison');

    await takePhoto('Add reference photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });
});

describe('photo limit', () => {
  it('counts a staged photo', async () => {
    await renderWorkspace(createItemRecord({}, { photos: createDetailPhotos(29) }));
    await pressButton('Add a comparison');

    await takePhoto('Add photo of this sheet');

    expect(await screen.findByText(/^This sheet already has 30 photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add reference photo' })).not.toBeOnTheScreen();
  });

  it('does not count a photo whose removal is staged', async () => {
    await renderWorkspace(
      createItemRecord({}, { photos: [photo, ...createDetailPhotos(29)], comparisons }),
    );
    await pressButton(/^Edit comparison/);
    await pressButton('Change photo of this sheet');
    await pressButton('Remove this photo');

    await takePhoto('Add reference photo');

    expect(await screen.findByRole('button', { name: 'Change reference photo' })).toBeOnTheScreen();
  });

  it('allows a replacement at 30 photos', async () => {
    const device = await renderWorkspace(
      createItemRecord({}, { photos: [photo, ...createDetailPhotos(29)], comparisons }),
    );
    await pressButton(/^Edit comparison/);

    await takePhoto('Change photo of this sheet');
    await saveComparison();

    expect(await device.photoStorage.listFileNames()).not.toContain(photo.fileName);
  });
});
