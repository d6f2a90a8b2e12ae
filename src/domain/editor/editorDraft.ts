import type { DateKind } from '@/domain/dates/itemDate';
import type { LengthUnit } from '@/domain/lengths/length';
import type { ItemRecord } from '@/domain/records/types';

/** The sections of Detail, which are also the steps of the editor. */
export const RECORD_SECTIONS = [
  'identification',
  'makers',
  'attribution',
  'edition',
  'condition',
  'provenance',
] as const;
export type RecordSection = (typeof RECORD_SECTIONS)[number];

export const LENGTH_FIELDS = [
  'imageHeightMm',
  'imageWidthMm',
  'sheetHeightMm',
  'sheetWidthMm',
] as const;
export type LengthField = (typeof LENGTH_FIELDS)[number];

/** The text of every date field. Only the fields of the selected `kind` are read. */
export interface DateInput {
  kind: DateKind;
  yearText: string;
  yearFromText: string;
  yearToText: string;
  dayText: string;
  month: number | null;
  exactYearText: string;
}

/**
 * An unsaved edit. `record` holds every value that parses; the remaining fields hold parsed
 * inputs as typed, so that invalid text is kept too.
 */
export interface EditorDraft {
  isNewItem: boolean;
  baseline: ItemRecord;
  record: ItemRecord;
  dateInput: DateInput;
  /** False while the era follows the year. */
  isCenturyManual: boolean;
  lengthUnit: LengthUnit;
  lengthTexts: Record<LengthField, string>;
  printRunText: string;
  /** A legend language that is typed but not yet added to the list. */
  languageText: string;
}

export type DraftUpdate = (draft: EditorDraft) => EditorDraft;
