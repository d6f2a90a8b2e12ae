import { z } from 'zod';

import {
  COMPARISON_RESULTS,
  CONFIDENCE_LEVELS,
  FEATURE_TYPES,
} from '@/domain/attribution/attributionTerms';
import { DEFECT_KEYS, SCORED_DEFECT_KEYS, UNSCORED_DEFECT_KEYS } from '@/domain/condition/defects';
import { GRADES } from '@/domain/condition/grades';
import { MAX_CENTURY, MIN_CENTURY } from '@/domain/dates/century';
import { DATE_KINDS, DATE_QUALIFIERS } from '@/domain/dates/itemDate';
import { LENGTH_UNITS } from '@/domain/lengths/length';
import { PHOTO_ROLES, SHEET_SIDES } from '@/domain/photos/photoRoles';
import { ITEM_SORTS } from '@/domain/search/itemQuery';

import { MAX_PHOTOS_PER_ITEM, MAX_TITLE_LENGTH } from './limits';

const requiredText = z.string().min(1);
const optionalText = z.string().nullable();
const optionalPositiveInteger = z.int().positive().nullable();
const timestamp = z.iso.datetime();
const currencyCode = z.string().regex(/^[A-Z]{3}$/);
const fraction = z.number().min(0).max(1);
const grade = z.enum(GRADES);
const money = z.object({ amountMinor: z.int().nonnegative(), currency: currencyCode });

const itemSchema = z.object({
  id: requiredText,
  title: requiredText.max(MAX_TITLE_LENGTH),
  fullTitle: optionalText,
  dateKind: z.enum(DATE_KINDS),
  dateExact: optionalText,
  yearFrom: z.int().nullable(),
  yearTo: z.int().nullable(),
  dateText: optionalText,
  dateQualifier: z.enum(DATE_QUALIFIERS).nullable(),
  century: z.int().min(MIN_CENTURY).max(MAX_CENTURY).nullable(),
  sheetInfo: optionalText,
  itemType: optionalText,
  depictedRegion: optionalText,
  imageHeightMm: optionalPositiveInteger,
  imageWidthMm: optionalPositiveInteger,
  sheetHeightMm: optionalPositiveInteger,
  sheetWidthMm: optionalPositiveInteger,
  inventoryNumber: optionalText,
  physicalLocation: optionalText,
  cartographer: optionalText,
  engraver: optionalText,
  publisher: optionalText,
  printingHouse: optionalText,
  unsigned: z.boolean(),
  attributionConfidence: z.enum(CONFIDENCE_LEVELS),
  printRun: optionalPositiveInteger,
  editionStatement: optionalText,
  legendLanguages: z.array(requiredText),
  projection: optionalText,
  printingTechnique: optionalText,
  coloring: optionalText,
  publicationPlace: optionalText,
  sourceAtlas: optionalText,
  valuation: money.extend({ date: optionalText }).nullable(),
  favorite: z.boolean(),
  /** Identifies the spreadsheet row that created the item, so that a second import skips it. */
  importRowHash: optionalText,
  createdAt: timestamp,
  updatedAt: timestamp,
});

const gradeFields = {
  defects: z.array(z.enum(SCORED_DEFECT_KEYS)),
  suggestedGrade: grade.nullable(),
  /** Non-null exactly when `finalGrade` is an override. */
  overrideReason: optionalText,
};

const conditionSchema = z.object({
  ...gradeFields,
  finalGrade: grade.nullable(),
  gradedAt: timestamp.nullable(),
  unscoredDefects: z.array(z.enum(UNSCORED_DEFECT_KEYS)),
  paperNotes: optionalText,
  watermark: optionalText,
  /** Every saved grade, oldest first. */
  gradeHistory: z.array(z.object({ ...gradeFields, finalGrade: grade, gradedAt: timestamp })),
});

const photoSchema = z.object({
  id: requiredText,
  role: z.enum(PHOTO_ROLES),
  /** Relative to the photo directory, like `thumbnailName`. No two photos share a file. */
  fileName: requiredText,
  thumbnailName: requiredText,
  width: z.int().positive(),
  height: z.int().positive(),
  caption: optionalText,
  defectTag: z.enum(DEFECT_KEYS).nullable(),
  /** The marker of a defect photo, as fractions of the width and height of the sheet photo. */
  location: z.object({ side: z.enum(SHEET_SIDES), x: fraction, y: fraction }).nullable(),
  addedAt: timestamp,
});

const conservationEntrySchema = z.object({
  id: requiredText,
  date: optionalText,
  work: requiredText,
  conservator: optionalText,
});

const comparisonSchema = z.object({
  id: requiredText,
  featureType: z.enum(FEATURE_TYPES),
  candidateMaker: optionalText,
  observation: requiredText,
  referenceText: optionalText,
  citationId: optionalText,
  result: z.enum(COMPARISON_RESULTS),
  /** IDs in the `photos` of the same record. */
  photoId: optionalText,
  referencePhotoId: optionalText,
});

const provenanceEntrySchema = z.object({
  id: requiredText,
  source: requiredText,
  date: optionalText,
  price: money.nullable(),
  notes: optionalText,
  /** Marks the collector's own purchase. True for at most one entry of a record. */
  isAcquisition: z.boolean(),
});

const citationLinkSchema = z.object({
  citationId: requiredText,
  pagePlate: optionalText,
  catalogueNo: optionalText,
});

export const itemRecordSchema = z.object({
  item: itemSchema,
  condition: conditionSchema,
  notes: z.object({ attributionNotes: optionalText, remarks: optionalText }),
  photos: z.array(photoSchema).max(MAX_PHOTOS_PER_ITEM),
  conservationEntries: z.array(conservationEntrySchema),
  comparisons: z.array(comparisonSchema),
  provenanceEntries: z.array(provenanceEntrySchema),
  citationLinks: z.array(citationLinkSchema),
});

export const citationSchema = z.object({
  id: requiredText,
  author: optionalText,
  work: requiredText,
  year: z.int().nullable(),
  pagePlate: optionalText,
  catalogueNo: optionalText,
});

export const settingsSchema = z.object({
  remindersOn: z.boolean(),
  /** 0 is Sunday. */
  reminderDay: z.int().min(0).max(6),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  ambientMotion: z.boolean(),
  lengthUnit: z.enum(LENGTH_UNITS),
  defaultCurrency: currencyCode,
  dashboardLayout: z.enum(['list', 'gallery']),
  dashboardSort: z.enum(ITEM_SORTS),
  lastBackupAt: timestamp.nullable(),
});
