import { getFileNames } from '@/domain/photos/photoFiles';
import { putPhoto } from '@/domain/photos/photoUpdates';
import type { Repositories } from '@/repositories/repositories';
import { createEditDraft } from '@test/fixtures/drafts';
import { createItemRecord, createPhoto } from '@test/fixtures/records';

import { REPOSITORY_IMPLEMENTATIONS } from './implementations';

const photo = createPhoto();
const record = createItemRecord();
const itemId = record.item.id;
const draft = createEditDraft(record, putPhoto(photo));

describe.each(REPOSITORY_IMPLEMENTATIONS)('DraftRepository on $name', ({ openRepositories }) => {
  let repositories: Repositories;

  beforeEach(async () => {
    repositories = await openRepositories();
    await repositories.drafts.putDraft(draft);
  });

  it('keeps only the latest draft of an item', async () => {
    const laterDraft = { ...draft, printRunText: 'many' };

    await repositories.drafts.putDraft(laterDraft);

    expect(await repositories.drafts.listDrafts()).toEqual([laterDraft]);
  });

  it('replaces the draft by its record on commit', async () => {
    await repositories.drafts.commitDraft(itemId, () => draft.record);

    expect(await repositories.items.getRecord(itemId)).toEqual(draft.record);
    expect(await repositories.drafts.getDraft(itemId)).toBeNull();
  });

  it('makes one item from two commits of a draft', async () => {
    await Promise.all(
      [1, 2].map(() => repositories.drafts.commitDraft(itemId, () => draft.record)),
    );

    expect(await repositories.search.listItemIds('recent')).toEqual([itemId]);
  });

  it('keeps the draft when its commit fails', async () => {
    const commit = repositories.drafts.commitDraft(itemId, () => {
      throw new Error('buildRecord failed');
    });

    await expect(commit).rejects.toThrow('buildRecord failed');
    expect(await repositories.drafts.getDraft(itemId)).toEqual(draft);
  });

  it('reports the files of a deleted draft', async () => {
    expect(await repositories.drafts.deleteDraft(itemId)).toEqual(getFileNames([photo]));
  });

  it('drops the draft of a deleted item', async () => {
    await repositories.items.insertRecords([record]);

    await repositories.items.deleteRecords([itemId]);

    expect(await repositories.drafts.listDrafts()).toEqual([]);
  });

  it('stores the target of a pending photo', async () => {
    const target = { itemId, isDraft: true, metadata: photo };

    await repositories.drafts.setPendingPhotoTarget(target);

    expect(await repositories.drafts.getPendingPhotoTarget()).toEqual(target);
  });
});
