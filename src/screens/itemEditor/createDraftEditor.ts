import { getRemovedFileNames } from '@/domain/photos/photoFiles';
import { assertPhotoLimit } from '@/domain/records/prepareRecordForSave';
import type { ItemRecord, RecordUpdate } from '@/domain/records/types';
import type { RecordEditor } from '@/hooks/useRecordEditor';
import { deleteUnreferencedFiles } from '@/services/photos/photoCleanup';
import type { ServiceContext } from '@/services/serviceContext';
import type { EditorStore } from '@/stores/editorStore';

const AUTOSAVE_DELAY_MS = 500;

export interface DraftEditor extends Required<RecordEditor> {
  /** Stores the draft within AUTOSAVE_DELAY_MS, so that it survives the process being killed. */
  scheduleAutosave(): void;
  /** Runs a scheduled autosave now. */
  flushAutosave(): void;
  cancelAutosave(): void;
  hasStoredDraft(): boolean;
  waitForPhotoTasks(): Promise<unknown>;
  /** Stops every later write, so that a running photo task cannot store a discarded draft again. */
  markDiscarded(): void;
  isDiscarded(): boolean;
}

export function createDraftEditor(context: ServiceContext, store: EditorStore): DraftEditor {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isStored = false;
  let isDiscarded = false;
  const photoTasks: Promise<unknown>[] = [];

  function cancelAutosave(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  async function persistDraft(): Promise<void> {
    cancelAutosave();
    if (isDiscarded) return;
    isStored = true;
    await context.repositories.drafts.putDraft(store.getState().draft);
  }

  function flushAutosave(): void {
    // A failed autosave loses nothing on screen, and Save reports the same cause.
    if (timeoutId !== undefined) persistDraft().catch(() => undefined);
  }

  function scheduleAutosave(): void {
    timeoutId ??= setTimeout(flushAutosave, AUTOSAVE_DELAY_MS);
  }

  function setRecord(record: ItemRecord): void {
    store.getState().updateDraft((draft) => ({ ...draft, record }));
  }

  async function applyUpdate(update: RecordUpdate): Promise<void> {
    const previous = store.getState().draft.record;
    const record = update(previous);
    // A recovered draft can exceed the limit, and must still allow the deletions that fix it.
    if (record.photos.length > previous.photos.length) assertPhotoLimit(record);
    setRecord(record);
    if (record.photos === previous.photos) return;

    // Only a stored draft protects its files from cleanup, so a photo change is stored or undone.
    try {
      await persistDraft();
    } catch (error) {
      setRecord(previous);
      throw error;
    }
    await deleteUnreferencedFiles(context, getRemovedFileNames(previous.photos, record.photos));
  }

  return {
    isDraft: true,
    applyUpdate,
    persistDraft,
    scheduleAutosave,
    flushAutosave,
    cancelAutosave,
    hasStoredDraft: () => isStored,
    registerPhotoTask: (task) => photoTasks.push(task),
    waitForPhotoTasks: () => Promise.allSettled(photoTasks),
    markDiscarded() {
      isDiscarded = true;
    },
    isDiscarded: () => isDiscarded,
  };
}
