import { createContext } from 'react';

import type { ItemRecord, RecordUpdate } from '@/domain/records/types';

import { useRequiredContext } from './useRequiredContext';

/**
 * Changes one record. A component that uses this and `useRecord` works unchanged on a saved item
 * (under SavedRecordProvider) and on the draft of the Item Editor.
 */
export interface RecordEditor {
  /** True when changes stay in the draft until the editor's Save, false when each one is saved. */
  isDraft: boolean;
  /** Rejects, with the record unchanged, when the change cannot be stored. */
  applyUpdate(update: RecordUpdate): Promise<void>;
  /** Stores the draft now, before a system picker gives Android the chance to kill the process. */
  persistDraft?(): Promise<void>;
  /** Makes the editor's Save wait for `task`, so that it includes the photos that `task` adds. */
  registerPhotoTask?(task: Promise<unknown>): void;
}

export const RecordContext = createContext<ItemRecord | null>(null);
export const RecordEditorContext = createContext<RecordEditor | null>(null);

export function useRecord(): ItemRecord {
  return useRequiredContext(RecordContext, 'RecordContext');
}

export function useRecordEditor(): RecordEditor {
  return useRequiredContext(RecordEditorContext, 'RecordEditorContext');
}

/** A form over the draft says "Done", because only the editor's own Save stores it. */
export function useSaveLabel(label = 'Save'): string {
  return useRecordEditor().isDraft ? 'Done' : label;
}
