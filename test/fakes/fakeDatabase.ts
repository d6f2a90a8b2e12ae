import type { EditorDraft } from '@/domain/editor/editorDraft';
import type { PendingPhotoTarget } from '@/domain/photos/photoFiles';
import { DEFAULT_SETTINGS } from '@/domain/records/defaultSettings';
import type { Citation, ItemRecord } from '@/domain/records/types';
import { buildItemSummary } from '@/domain/search/itemSummary';

/** The in-memory state behind the fake repositories. */
export class FakeDatabase {
  records = new Map<string, ItemRecord>();
  citations = new Map<string, Citation>();
  drafts = new Map<string, EditorDraft>();
  settings = DEFAULT_SETTINGS;
  pendingPhotoTarget: PendingPhotoTarget | null = null;
  /** While set, every write rejects with this error. */
  writeError: Error | null = null;
  private nextWriteError: Error | null = null;

  failNextWrite(error: Error) {
    this.nextWriteError = error;
  }

  /** Each write calls this before it changes any state. */
  beginWrite() {
    const error = this.nextWriteError ?? this.writeError;
    this.nextWriteError = null;
    if (error) throw error;
  }

  buildSummaries() {
    const citations = [...this.citations.values()];
    return [...this.records.values()].map((record) => buildItemSummary(record, citations));
  }
}
