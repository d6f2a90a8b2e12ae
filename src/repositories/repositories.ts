import type { EditorDraft } from '@/domain/editor/editorDraft';
import type { PendingPhotoTarget } from '@/domain/photos/photoFiles';
import type {
  Citation,
  Collection,
  ItemRecord,
  RecordUpdate,
  Settings,
} from '@/domain/records/types';
import type { FilterCounts, ItemQuery, ItemSort, Page } from '@/domain/search/itemQuery';
import type { ItemSummary } from '@/domain/search/itemSummary';
import type { SuggestionField } from '@/domain/suggestions/suggestionTerms';

import type { OverviewRepository } from './overviewRepository';

/** Every write is one transaction. It rejects with StorageFullError when the device is full. */
export interface Repositories {
  items: ItemRepository;
  search: SearchRepository;
  drafts: DraftRepository;
  citations: CitationRepository;
  settings: SettingsRepository;
  collection: CollectionRepository;
  overview: OverviewRepository;
}

export interface OpenedDatabase {
  repositories: Repositories;
  isNewDatabase: boolean;
}

export interface WriteResult {
  record: ItemRecord;
  /** The files that the record or its draft referenced before the write, and no longer does. */
  removedFileNames: string[];
}

export type ProgressListener = (completedCount: number) => void;

export interface ItemRepository {
  getRecord(itemId: string): Promise<ItemRecord | null>;
  /** Returns the records in the order of `itemIds`, without the IDs that do not exist. */
  getRecords(itemIds: string[]): Promise<ItemRecord[]>;
  listImportRowHashes(): Promise<string[]>;
  insertRecords(records: ItemRecord[], onProgress?: ProgressListener): Promise<void>;
  /** Runs `update` on the stored record inside the transaction and writes the changed sections. */
  updateRecord(itemId: string, update: RecordUpdate): Promise<WriteResult>;
  /** Deletes the records and their drafts. Returns the names of the files that they referenced. */
  deleteRecords(itemIds: string[]): Promise<string[]>;
}

/** Reads over the summaries that every write derives from its record. */
export interface SearchRepository {
  /** Items with equal sort keys keep their insertion order. */
  listSummaries(query: ItemQuery, page: Page): Promise<ItemSummary[]>;
  listItemIds(sort: ItemSort): Promise<string[]>;
  countMatches(query: ItemQuery): Promise<number>;
  getFilterCounts(): Promise<FilterCounts>;
  findSimilarItem(title: string, excludedItemId: string): Promise<ItemSummary | null>;
  /** Returns the values used in `fields` that match `searchText`, most used first. */
  listSuggestions(fields: SuggestionField[], searchText: string, limit: number): Promise<string[]>;
}

/** An item has at most one draft. The draft of a new item already has its item ID. */
export interface DraftRepository {
  listDrafts(): Promise<EditorDraft[]>;
  getDraft(itemId: string): Promise<EditorDraft | null>;
  putDraft(draft: EditorDraft): Promise<void>;
  /** Returns the names of the files that the draft referenced. */
  deleteDraft(itemId: string): Promise<string[]>;
  /** Stores the result of `buildRecord` and deletes the draft. `stored` is null for a new item. */
  commitDraft(
    itemId: string,
    buildRecord: (stored: ItemRecord | null) => ItemRecord,
  ): Promise<WriteResult>;
  getPendingPhotoTarget(): Promise<PendingPhotoTarget | null>;
  setPendingPhotoTarget(target: PendingPhotoTarget | null): Promise<void>;
}

export const CITATION_PREVIEW_ITEM_COUNT = 3;

export interface CitationUsage {
  citation: Citation;
  /** The number of distinct items that use the citation, by link or by comparison. */
  itemCount: number;
  /** The first CITATION_PREVIEW_ITEM_COUNT of those items, by title. */
  previewItems: ItemSummary[];
}

export interface CitationRepository {
  getCitations(citationIds: string[]): Promise<Citation[]>;
  /** Returns the citations that match `searchText`, ordered by work. */
  listCitationUsages(searchText: string, page: Page): Promise<CitationUsage[]>;
  getCitationUsage(citationId: string): Promise<CitationUsage | null>;
  /** Returns the items that use the citation, by title. */
  listCitingItems(citationId: string, page: Page): Promise<ItemSummary[]>;
  putCitation(citation: Citation): Promise<void>;
  /** Applies `detachCitation` to every record and draft, then deletes the citation. */
  deleteCitation(citationId: string): Promise<void>;
}

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export interface CollectionRepository {
  /** Returns a consistent snapshot, with records and citations in insertion order. */
  readCollection(): Promise<Collection>;
  /** Replaces all data and drops every draft. Returns the previously referenced file names. */
  replaceCollection(collection: Collection, onProgress?: ProgressListener): Promise<string[]>;
  /** Returns those of `fileNames` that no photo row and no draft references. */
  filterUnreferencedFiles(fileNames: string[]): Promise<string[]>;
}
