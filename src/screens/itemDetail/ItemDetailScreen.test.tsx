import { screen, waitFor } from '@testing-library/react-native';

import { getFileNames } from '@/domain/photos/photoFiles';
import { createCompleteRecord, createPhoto } from '@test/fixtures/records';
import { getStoredRecord } from '@test/recordActions';
import { renderApp } from '@test/renderApp';
import { fillField, openItem, pressButton } from '@test/userActions';

const frontPhoto = createPhoto();

async function openDetail(itemFields = {}, photos = [frontPhoto]) {
  const record = createCompleteRecord(itemFields, { photos });
  const device = await renderApp({ records: [record], settings: { lengthUnit: 'in' } });
  await openItem('Islandia');
  return { device, getStoredPhotos: () => getStoredRecord(device).photos };
}

it('lists exactly the missing fields', async () => {
  await openDetail({ publisher: null, century: null });

  const chips = screen.getAllByRole('button', { name: /^Add missing/ });

  expect(chips.map((chip) => chip.props.accessibilityLabel)).toEqual([
    'Add missing era',
    'Add missing publisher',
  ]);
});

it('fills a missing field from its chip', async () => {
  await openDetail({ publisher: null });

  await pressButton('Add missing publisher');
  await fillField('Publisher', '');
  await pressButton('Not stated');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit' });
  expect(screen.queryByText('Missing')).not.toBeOnTheScreen();
});

it('shows sizes in the unit of the settings', async () => {
  await openDetail({ imageHeightMm: 343, imageWidthMm: 489 });

  expect(screen.getByText('13 ½ × 19 ¼ in')).toBeOnTheScreen();
});

it('expands a collapsed section', async () => {
  await openDetail();

  await pressButton('Makers');

  expect(screen.getByText('Plantin')).toBeOnTheScreen();
});

it('names what a deletion removes', async () => {
  await openDetail();

  await pressButton('Delete this sheet');

  expect(screen.getByText(/for good, along with 1 photo and 1 source\.$/)).toBeOnTheScreen();
});

it('keeps the item when its deletion is cancelled', async () => {
  const { device } = await openDetail();

  await pressButton('Delete this sheet');
  await pressButton('Cancel');

  expect(device.database.records.size).toBe(1);
});

describe('photo viewer', () => {
  it('stores a rotated photo under new names and deletes the old files', async () => {
    const { device, getStoredPhotos } = await openDetail();
    await pressButton('View front photo');

    await pressButton('Rotate');

    await waitFor(() =>
      expect(getStoredPhotos()).toMatchObject([{ id: frontPhoto.id, width: 1536, height: 2048 }]),
    );
    expect(await device.photoStorage.listFileNames()).toEqual(getFileNames(getStoredPhotos()));
  });

  it('replaces a photo of a sheet that has 30', async () => {
    const detailPhotos = Array.from({ length: 29 }, () => createPhoto({ role: 'detail' }));
    const { getStoredPhotos } = await openDetail({}, [frontPhoto, ...detailPhotos]);
    await pressButton('View front photo');

    await pressButton('Replace');
    await pressButton('Camera');

    await waitFor(() => expect(getStoredPhotos()[0].fileName).not.toBe(frontPhoto.fileName));
    expect(getStoredPhotos()).toHaveLength(30);
  });

  it('closes and removes the files when the only photo is deleted', async () => {
    const { device } = await openDetail();
    await pressButton('View front photo');

    await pressButton('Delete');
    await screen.findByText('Delete this photo?');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Photograph this sheet' })).toBeOnTheScreen();
    expect(await device.photoStorage.listFileNames()).toEqual([]);
  });
});
