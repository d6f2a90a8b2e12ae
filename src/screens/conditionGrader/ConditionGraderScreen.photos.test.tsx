import { fireEvent, screen } from '@testing-library/react-native';

import { buildGradeFields } from '@/domain/condition/conditionEdits';
import { StorageFullError } from '@/domain/errors';
import { getFileNames } from '@/domain/photos/photoFiles';
import { createPickedImage } from '@test/fakes/fakePhotoPicker';
import { createPhoto } from '@test/fixtures/records';
import { openGrader } from '@test/graderActions';
import { getStoredRecord } from '@test/recordActions';
import { fillField, flushUpdates, pressButton, pressControl } from '@test/userActions';

const frontPhoto = createPhoto({ role: 'front' });
const untaggedPhoto = createPhoto({ role: 'defect' });
const stainPhoto = createPhoto({
  role: 'defect',
  defectTag: 'stain',
  caption: 'Tide line',
  location: { side: 'front', x: 0.5, y: 0.5 },
});

async function tapSheet(x: number, y: number) {
  const sheet = screen.getByRole('img', { name: 'Front of the sheet' });
  fireEvent(sheet, 'layout', { nativeEvent: { layout: { width: 400, height: 300 } } });
  fireEvent(sheet, 'pressIn', { nativeEvent: { locationX: x * 400, locationY: y * 300 } });
  fireEvent.press(sheet);
  await flushUpdates();
}

async function tagPhoto(defectName: RegExp) {
  await pressButton('Add a tag');
  await pressButton(/^Defect:/);
  await pressControl('radio', defectName);
  await pressButton('Save');
}

describe('damage map', () => {
  it('saves a marker at the tapped position', async () => {
    const device = await openGrader('Photos', { photos: [frontPhoto] });

    await tapSheet(0.25, 0.75);
    await pressButton('Save');

    expect(getStoredRecord(device).photos[1].location).toEqual({ side: 'front', x: 0.25, y: 0.75 });
  });

  it('starts the photo of a marker as a crop around it', async () => {
    const device = await openGrader('Photos', { photos: [frontPhoto] });

    await tapSheet(0.25, 0.5);

    expect(device.imageEncoder.calls[0]).toMatchObject({
      sourceUri: device.photoStorage.getUri(frontPhoto.fileName),
      edits: { crop: { originX: 256, originY: 576, width: 512, height: 384 } },
    });
  });

  it('deletes a crop that a close-up replaced', async () => {
    const device = await openGrader('Photos', { photos: [frontPhoto] });
    await tapSheet(0.25, 0.5);
    const namesWithCrop = await device.photoStorage.listFileNames();

    await pressButton('Camera');
    await pressButton('Save');

    const fileNames = await device.photoStorage.listFileNames();
    expect(fileNames).toEqual(getFileNames(getStoredRecord(device).photos));
    expect(fileNames).not.toEqual(namesWithCrop);
  });

  it('leaves no file when a new marker is closed unsaved', async () => {
    const device = await openGrader('Photos', { photos: [frontPhoto] });
    await tapSheet(0.25, 0.5);

    await pressButton('Close');

    expect(await device.photoStorage.listFileNames()).toEqual(getFileNames([frontPhoto]));
  });

  it('gives an existing photo a location with the arrow buttons', async () => {
    const device = await openGrader('Photos', { photos: [frontPhoto, untaggedPhoto] });
    await pressButton('Add a tag');

    await pressButton('Place a marker');
    await pressButton('Move right');
    await pressButton('Place Here');
    await pressButton('Save');

    expect(getStoredRecord(device).photos[1].location).toEqual({ side: 'front', x: 0.52, y: 0.5 });
  });

  it('lets a screen reader add a marker and move it to a region', async () => {
    await openGrader('Photos', { photos: [frontPhoto] });
    await pressButton('Add a marker');
    await pressButton('Move the marker');

    fireEvent(screen.getByRole('img', { name: /^Marker position/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'lower right' },
    });
    await pressButton('Place Here');
    await pressButton('Save');

    const marker = await screen.findByRole('button', { name: /^Marker 1/ });
    expect(marker).toHaveAccessibleName('Marker 1. Front, lower right');
  });

  it('says what deleting the sheet photo does to its markers', async () => {
    await openGrader('Photos', { photos: [frontPhoto, stainPhoto] });
    await pressButton('View front photo');

    await pressButton('Delete');

    expect(screen.getByText(/1 marker will be removed.*defect photos stay/)).toBeOnTheScreen();
  });
});

describe('adding photos', () => {
  it('offers to caption a new photo', async () => {
    const device = await openGrader('Photos');

    await pressButton('Camera');
    await pressButton('Add a tag and caption');
    await fillField('Caption', 'Tide line');
    await pressButton('Save');

    expect(getStoredRecord(device).photos).toMatchObject([{ caption: 'Tide line' }]);
  });

  it('names an unreadable image and keeps the rest of the batch', async () => {
    const device = await openGrader('Photos');
    device.photoPicker.images = ['a.jpg', 'corrupt.jpg', 'b.jpg'].map(createPickedImage);

    await pressButton('Library');

    expect(await screen.findByText('corrupt.jpg could not be read')).toBeOnTheScreen();
    expect(getStoredRecord(device).photos).toHaveLength(2);
  });

  it('leaves neither a row nor a file when the disk is full', async () => {
    const device = await openGrader('Photos');
    device.photoStorage.failNextWrite(new StorageFullError(), 1);

    await pressButton('Camera');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save — device storage full');
    expect(getStoredRecord(device).photos).toEqual([]);
    expect(await device.photoStorage.listFileNames()).toEqual([]);
  });

  it('states the limit at 30 photos', async () => {
    const photos = Array.from({ length: 30 }, () => createPhoto({ role: 'comparison' }));

    await openGrader('Photos', { photos });

    expect(screen.getByText('This sheet already has 30 photos')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Camera' })).not.toBeOnTheScreen();
  });
});

describe('links between photos and the checklist', () => {
  const condition = buildGradeFields(['stain'], null);

  it('opens the photos of a checklist row', async () => {
    await openGrader('Grade', { condition, photos: [frontPhoto, stainPhoto] });

    await pressButton('Stain: 1 photo');

    expect(screen.getByText('Tide line')).toBeOnTheScreen();
  });

  it('keeps the photos of a defect that is unchecked', async () => {
    const device = await openGrader('Grade', { condition, photos: [frontPhoto, stainPhoto] });

    await pressControl('checkbox', 'Stain');
    await pressButton('Save as Mint');

    expect(getStoredRecord(device).photos).toEqual([frontPhoto, stainPhoto]);
  });

  it.each([
    ['a graded', condition],
    ['an ungraded', { defects: [], finalGrade: null }],
  ])('checks a scored tag on %s sheet without saving a grade', async (_, gradeFields) => {
    const device = await openGrader('Photos', { condition: gradeFields, photos: [untaggedPhoto] });
    await tagPhoto(/^Marginal tear/);

    await pressButton('Tick it');
    await pressButton('The grade has unsaved changes');

    expect(screen.getByRole('checkbox', { name: 'Marginal tear' })).toBeChecked();
    expect(getStoredRecord(device).condition).toMatchObject(gradeFields);
  });

  it('saves an unscored tag without saving the unsaved checklist', async () => {
    const device = await openGrader('Grade', { photos: [untaggedPhoto] });
    await pressControl('checkbox', 'Stain');
    await pressControl('tab', 'Photos');
    await tagPhoto(/^Crease/);

    await pressButton('Tick it');

    expect(getStoredRecord(device).condition).toMatchObject({
      unscoredDefects: ['crease'],
      defects: [],
    });
  });
});
