import { getFileNames } from '@/domain/photos/photoFiles';
import { putPhoto, removePhoto } from '@/domain/photos/photoUpdates';
import { setItemFields } from '@/domain/records/recordUpdates';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createEditDraft } from '@test/fixtures/drafts';
import { createItemRecord, createPhoto } from '@test/fixtures/records';

import { discardDraft, loadDraft, saveDraft } from './draftService';
import { updateItem } from './itemService';
import { createPhotoFile } from './photos/photoFileService';

const frontPhoto = createPhoto();
const record = createItemRecord({}, { photos: [frontPhoto] });
const itemId = record.item.id;
let device;

beforeEach(async () => {
  device = await createFakeDevice({ records: [record] });
});

it('keeps a change that another screen saved while the draft was open', async () => {
  const draft = createEditDraft(record, setItemFields({ title: 'Guiana' }));
  await updateItem(device, itemId, setItemFields({ favorite: true }));

  const saved = await saveDraft(device, draft);

  expect(saved.item).toMatchObject({ title: 'Guiana', favorite: true });
});

it('saves a language that was typed but not added', async () => {
  const saved = await saveDraft(device, { ...createEditDraft(record), languageText: 'catalan' });

  expect(saved.item.legendLanguages).toEqual(['Catalan']);
});

it('loads a stored draft with the changes that other screens saved since', async () => {
  await device.repositories.drafts.putDraft(
    createEditDraft(record, setItemFields({ title: 'Guiana' })),
  );
  await updateItem(device, itemId, setItemFields({ unsigned: true }));

  const { draft } = await loadDraft(device, itemId);

  expect(draft.record.item).toMatchObject({ title: 'Guiana', unsigned: true });
});

it('deletes the files of a removed photo on save', async () => {
  await saveDraft(device, createEditDraft(record, removePhoto(frontPhoto)));

  expect(await device.photoStorage.listFileNames()).toEqual([]);
});

it('deletes the files that a discarded draft added, and no others', async () => {
  const backPhoto = createPhoto({
    role: 'back',
    ...(await createPhotoFile(device, 'file:///cache/back.jpg')),
  });
  await device.repositories.drafts.putDraft(createEditDraft(record, putPhoto(backPhoto)));

  await discardDraft(device, itemId);

  expect(await device.photoStorage.listFileNames()).toEqual(getFileNames([frontPhoto]));
});
