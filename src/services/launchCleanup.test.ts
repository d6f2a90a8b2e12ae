import { getFileNames } from '@/domain/photos/photoFiles';
import { putPhoto } from '@/domain/photos/photoUpdates';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createEditDraft } from '@test/fixtures/drafts';
import { createItemRecord, createPhoto } from '@test/fixtures/records';

import { runLaunchCleanup } from './launchCleanup';

const photo = createPhoto();

async function createDeviceWithFile() {
  const device = await createFakeDevice();
  await device.photoStorage.writeFile(photo.fileName, Uint8Array.of(1));
  return device;
}

async function listFilesAfterLaunch(device, launch = {}) {
  await runLaunchCleanup(device, {
    launchTime: device.getCurrentTime(),
    isNewDatabase: false,
    ...launch,
  });
  return device.photoStorage.listFileNames();
}

it('deletes a file that nothing references', async () => {
  expect(await listFilesAfterLaunch(await createDeviceWithFile())).toEqual([]);
});

it('keeps the files of a saved record', async () => {
  const device = await createFakeDevice({ records: [createItemRecord({}, { photos: [photo] })] });

  expect(await listFilesAfterLaunch(device)).toEqual(getFileNames([photo]));
});

it('keeps a file that a draft references', async () => {
  const device = await createDeviceWithFile();
  await device.repositories.drafts.putDraft(createEditDraft(createItemRecord(), putPhoto(photo)));

  expect(await listFilesAfterLaunch(device)).toEqual([photo.fileName]);
});

it('keeps a file that was written after the launch', async () => {
  expect(
    await listFilesAfterLaunch(await createDeviceWithFile(), { launchTime: new Date(0) }),
  ).toEqual([photo.fileName]);
});

it('deletes no file beside a new database', async () => {
  expect(await listFilesAfterLaunch(await createDeviceWithFile(), { isNewDatabase: true })).toEqual(
    [photo.fileName],
  );
});

it('drops a draft that has no changes', async () => {
  const device = await createFakeDevice();
  await device.repositories.drafts.putDraft(createEditDraft(createItemRecord()));

  await listFilesAfterLaunch(device);

  expect(await device.repositories.drafts.listDrafts()).toEqual([]);
});
