import { screen } from '@testing-library/react-native';

import { getFileNames } from '@/domain/photos/photoFiles';
import { renderWorkspace } from '@test/attributionActions';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import {
  createCitation,
  createComparison,
  createItemRecord,
  createPhoto,
} from '@test/fixtures/records';
import { pressButton, pressControl } from '@test/userActions';

const citation = createCitation();
const frontPhoto = createPhoto();
const photo = createPhoto({ role: 'comparison' });
const referencePhoto = createPhoto({ role: 'reference' });
const comparison = createComparison({
  citationId: citation.id,
  photoId: photo.id,
  referencePhotoId: referencePhoto.id,
});

describe('a comparison with two photos and a citation', () => {
  let device: FakeDevice;

  async function deleteItem() {
    await pressButton('Back');
    await pressButton('Delete this sheet');
    await pressButton('Delete');
    await screen.findByText('0 items');
  }

  beforeEach(async () => {
    const sections = { photos: [frontPhoto, photo, referencePhoto], comparisons: [comparison] };
    device = await renderWorkspace(createItemRecord({}, sections), { citations: [citation] });
  });

  it('takes the result that is selected in the compare view', async () => {
    await pressButton('Compare photos: Cartouche');

    await pressControl('radio', 'Inconsistent');
    await pressButton('Close');

    expect(await screen.findByLabelText('No maker named, 1 inconsistent')).toBeOnTheScreen();
  });

  it('leaves only the other photo files when it is deleted', async () => {
    await pressButton('Edit comparison: Cartouche');

    await pressButton('Delete this comparison');
    await pressButton('Delete');

    await screen.findByText('Who made this sheet?');
    expect(await device.photoStorage.listFileNames()).toEqual(getFileNames([frontPhoto]));
  });

  it('leaves no photo file when its item is deleted', async () => {
    await deleteItem();

    expect(await device.photoStorage.listFileNames()).toEqual([]);
  });

  it('leaves its citation in the library, unused, when its item is deleted', async () => {
    await deleteItem();

    expect(await device.repositories.citations.getCitationUsage(citation.id)).toMatchObject({
      citation,
      itemCount: 0,
    });
  });
});
