import { addLegendLanguages, createDraft, rebaseDraft } from '@/domain/editor/draftUpdates';
import { hasDraftChanges } from '@/domain/editor/draftValidation';
import type { EditorDraft } from '@/domain/editor/editorDraft';
import { ItemNotFoundError } from '@/domain/errors';
import { createEmptyRecord } from '@/domain/records/createItemRecord';
import { mergeRecordEdits } from '@/domain/records/mergeRecordEdits';
import { prepareRecordForSave } from '@/domain/records/prepareRecordForSave';
import type { ItemRecord } from '@/domain/records/types';

import { deleteUnreferencedFiles } from './photos/photoCleanup';
import { getToday, type ServiceContext } from './serviceContext';

export interface LoadedDraft {
  draft: EditorDraft;
  isRecovered: boolean;
}

/** Returns the stored draft of `itemId`, else a draft of its record, else that of a new item. */
export async function loadDraft(context: ServiceContext, itemId: string): Promise<LoadedDraft> {
  const { drafts, items, settings } = context.repositories;
  const today = getToday(context);
  const storedDraft = await drafts.getDraft(itemId);
  const storedRecord = await items.getRecord(itemId);
  if (storedDraft && hasDraftChanges(storedDraft, today)) {
    const draft = storedRecord ? rebaseDraft(storedDraft, storedRecord) : storedDraft;
    return { draft, isRecovered: true };
  }

  const record = storedRecord ?? createEmptyRecord(itemId, context.getCurrentTime().toISOString());
  const { lengthUnit } = await settings.getSettings();
  return {
    draft: createDraft(record, { isNewItem: !storedRecord, lengthUnit, today }),
    isRecovered: false,
  };
}

/** Saves what the user changed in `draft` and deletes the draft, in one transaction. */
export async function saveDraft(context: ServiceContext, draft: EditorDraft): Promise<ItemRecord> {
  const itemId = draft.record.item.id;
  const timestamp = context.getCurrentTime().toISOString();
  const edited = addLegendLanguages(draft.languageText)(draft).record;

  const { record, removedFileNames } = await context.repositories.drafts.commitDraft(
    itemId,
    (current) => {
      if (!current && !draft.isNewItem) throw new ItemNotFoundError(itemId);
      const merged = current
        ? mergeRecordEdits({ current, baseline: draft.baseline, edited })
        : edited;
      return prepareRecordForSave(current, merged, timestamp);
    },
  );
  await deleteUnreferencedFiles(context, removedFileNames);
  return record;
}

/** Deletes the draft and the files that only it referenced. */
export async function discardDraft(context: ServiceContext, itemId: string): Promise<void> {
  await deleteUnreferencedFiles(context, await context.repositories.drafts.deleteDraft(itemId));
}

/** A draft without changes is stored when the picker opens, and stays if the process is killed. */
export async function discardUnchangedDrafts(context: ServiceContext): Promise<void> {
  for (const draft of await context.repositories.drafts.listDrafts()) {
    if (!hasDraftChanges(draft, getToday(context)))
      await discardDraft(context, draft.record.item.id);
  }
}
