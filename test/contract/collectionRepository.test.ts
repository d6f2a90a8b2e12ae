import { getFileNames } from '@/domain/photos/photoFiles';
import { putPhoto } from '@/domain/photos/photoUpdates';
import { DEFAULT_SETTINGS } from '@/domain/records/defaultSettings';
import type { Repositories } from '@/repositories/repositories';
import { createEditDraft } from '@test/fixtures/drafts';
import {
  createCitation,
  createCitationLink,
  createItemRecord,
  createPhoto,
} from '@test/fixtures/records';

import { REPOSITORY_IMPLEMENTATIONS } from './implementations';

const savedPhoto = createPhoto();
const draftPhoto = createPhoto({ role: 'back' });
const record = createItemRecord({}, { photos: [savedPhoto] });
const citation = createCitation();
const replacement = {
  records: [
    createItemRecord({ title: 'Guiana' }, { citationLinks: [createCitationLink(citation)] }),
    createItemRecord(),
  ],
  citations: [citation],
  settings: { ...DEFAULT_SETTINGS, lengthUnit: 'in' },
};

describe.each(REPOSITORY_IMPLEMENTATIONS)(
  'CollectionRepository on $name',
  ({ openRepositories }) => {
    let repositories: Repositories;

    beforeEach(async () => {
      repositories = await openRepositories();
      await repositories.items.insertRecords([record]);
      await repositories.drafts.putDraft(createEditDraft(record, putPhoto(draftPhoto)));
    });

    it('merges changed settings over the defaults', async () => {
      await repositories.settings.updateSettings({ reminderDay: 3 });
      await repositories.settings.updateSettings({ ambientMotion: false });

      expect(await repositories.settings.getSettings()).toEqual({
        ...DEFAULT_SETTINGS,
        reminderDay: 3,
        ambientMotion: false,
      });
    });

    it('reads back the collection that replaced the previous one', async () => {
      await repositories.collection.replaceCollection(replacement);

      expect(await repositories.collection.readCollection()).toEqual(replacement);
    });

    it('drops the drafts on replacement', async () => {
      await repositories.collection.replaceCollection(replacement);

      expect(await repositories.drafts.listDrafts()).toEqual([]);
    });

    it('reports the files of the replaced records and drafts', async () => {
      const fileNames = await repositories.collection.replaceCollection(replacement);

      expect(fileNames).toEqual(getFileNames([savedPhoto, draftPhoto]));
    });

    it('counts a file as referenced by a photo row or by a draft', async () => {
      const fileNames = [...getFileNames([savedPhoto, draftPhoto]), 'orphan.jpg'];

      expect(await repositories.collection.filterUnreferencedFiles(fileNames)).toEqual([
        'orphan.jpg',
      ]);
    });
  },
);
