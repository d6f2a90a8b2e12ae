import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { createPickedImage } from '@test/fakes/fakePhotoPicker';
import { createCompleteRecord } from '@test/fixtures/records';
import { renderApp, restartApp } from '@test/renderApp';
import { fillField, flushUpdates, pressButton, pressControl } from '@test/userActions';

const STORAGE_FULL_MESSAGE = 'Could not save — device storage full';
let device;

function findCreatedRecords() {
  return [...device.database.records.values()].slice(1);
}

async function addFrontPhoto() {
  await pressButton('Add front photo');
  await pressButton('Camera');
}

async function saveItem() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
  return findCreatedRecords()[0].item;
}

beforeEach(async () => {
  device = await renderApp({ records: [createCompleteRecord({ title: 'Islandia' })] });
  await pressButton('Add a sheet');
  await fillField('Title', 'Guiana');
});

describe('fields', () => {
  it('stores a title with a line break on one line', async () => {
    await fillField('Title', 'Guiana sive\nAmazonum Regio');

    expect(await saveItem()).toMatchObject({ title: 'Guiana sive Amazonum Regio' });
  });

  it('shows how a typed date is read', async () => {
    await fillField('Year', 'ca. MDXC');

    expect(screen.getByText('Read as about 1590')).toBeOnTheScreen();
  });

  it('hints when the picked era disagrees with the year', async () => {
    await fillField('Year', '1595');

    await pressControl('radio', '18th');

    expect(screen.getByText('The date falls in the 16th century.')).toBeOnTheScreen();
  });

  it('clears the era on a tap of the selected one', async () => {
    await fillField('Year', '1595');

    await pressControl('radio', '16th');

    expect(await saveItem()).toMatchObject({ yearFrom: 1595, century: null });
  });

  it('stores a fraction of an inch as millimeters', async () => {
    await pressControl('radio', 'Inches');

    await fillField('Image height', '13 1/2');

    expect(await saveItem()).toMatchObject({ imageHeightMm: 343 });
  });

  it('suggests a maker from the collection', async () => {
    await pressButton('Next: Makers');
    await fillField('Engraver', 'ortel');

    await pressButton('Abraham Ortelius');

    expect(await saveItem()).toMatchObject({ engraver: 'Abraham Ortelius' });
  });

  it('hints at a similar title without blocking Save', async () => {
    await fillField('Title', 'ISLANDIA');
    await screen.findByText('You may already have this');

    expect(await saveItem()).toMatchObject({ title: 'ISLANDIA' });
  });

  it('previews the similar item without leaving the editor', async () => {
    await fillField('Title', 'ISLANDIA');

    await pressButton(/^You may already have this/);

    expect(await screen.findByText('Plantin')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'New Sheet' })).toBeOnTheScreen();
  });

  it('does not render another field on a keystroke', async () => {
    const propsBefore = screen.getByLabelText('Inventory number').props;

    await fillField('Title', 'Guiana sive');

    expect(screen.getByLabelText('Inventory number').props).toBe(propsBefore);
  });
});

describe('Save', () => {
  it('returns to the step that has an error', async () => {
    await fillField('Title', '  ');
    await pressControl('tab', 'Edition & Printing');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the sheet a title.');
  });

  it('keeps the form open on a full disk', async () => {
    device.database.writeError = new StorageFullError();

    await pressButton('Save');

    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Guiana');
  });

  it('makes one item from a double tap', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByRole('button', { name: 'Edit' });
    expect(findCreatedRecords()).toHaveLength(1);
  });
});

describe('Cancel', () => {
  it('keeps the text after Keep editing', async () => {
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Guiana');
  });

  it.each(['', '  '])(
    'closes without a question when the title is reverted to "%s"',
    async (title) => {
      await fillField('Title', title);

      await pressButton('Cancel');

      expect(await screen.findByText('1 item')).toBeOnTheScreen();
    },
  );

  it('deletes the draft and its photo files on Discard', async () => {
    await addFrontPhoto();
    await pressButton('Cancel');

    await pressButton('Discard');

    await waitFor(() => expect(device.photoStorage.files.size).toBe(0));
    expect(device.database.drafts.size).toBe(0);
  });
});

describe('while a photo is being imported', () => {
  let resumeEncoding: () => void;

  beforeEach(() => {
    const encodeJpeg = device.imageEncoder.encodeJpeg.bind(device.imageEncoder);
    const resumption = new Promise<void>((resolve) => (resumeEncoding = resolve));
    device.imageEncoder.encodeJpeg = (...parameters) =>
      resumption.then(() => encodeJpeg(...parameters));
  });

  async function startDefectPhotoImport() {
    await pressControl('tab', 'Condition');
    await pressButton('Camera');
  }

  async function finishImport() {
    resumeEncoding();
    await flushUpdates();
  }

  it('delays Save until the photo is in the item', async () => {
    await startDefectPhotoImport();

    await pressButton('Save');
    await finishImport();

    expect(findCreatedRecords()).toMatchObject([{ photos: [{ role: 'defect' }] }]);
  });

  it('leaves no draft and no file after Discard', async () => {
    await startDefectPhotoImport();

    await pressButton('Cancel');
    await pressButton('Discard');
    await finishImport();

    expect(device.database.drafts.size).toBe(0);
    expect(await device.photoStorage.listFileNames()).toEqual([]);
  });

  it('keeps the photo sheet open, so that it can show a failure', async () => {
    device.photoPicker.images = [createPickedImage('corrupt.jpg')];
    await addFrontPhoto();

    await pressButton('Close');
    await finishImport();

    expect(screen.getByText('corrupt.jpg could not be read')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('is offered back with its text and photo after the process is killed', async () => {
    await addFrontPhoto();
    await fillField('Year', 'an VII');
    await waitFor(() =>
      expect([...device.database.drafts.values()][0].dateInput.yearText).toBe('an VII'),
    );

    await restartApp(device);
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'View front photo' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('an VII')).toBeOnTheScreen();
  });

  it('receives the photo that was taken while the process was killed', async () => {
    device.photoPicker.pickImages = () => new Promise(() => {});
    await addFrontPhoto();
    device.photoPicker.pendingImages = [createPickedImage('taken.jpg')];

    await restartApp(device);
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'View front photo' })).toBeOnTheScreen();
  });

  it('keeps no file of a photo that it could not store', async () => {
    device.photoPicker.pickImages = async () => {
      device.database.writeError = new StorageFullError();
      return [createPickedImage('taken.jpg')];
    };

    await addFrontPhoto();

    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(await device.photoStorage.listFileNames()).toEqual([]);
  });
});
