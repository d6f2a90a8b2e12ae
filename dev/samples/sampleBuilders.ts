import type { ScoredDefectKey } from '@/domain/condition/defects';
import type { Grade } from '@/domain/condition/grades';
import { suggestGrade } from '@/domain/condition/grading';
import { getCentury } from '@/domain/dates/century';
import { formatItemDate } from '@/domain/dates/itemDate';
import { isSheetSide } from '@/domain/photos/photoRoles';
import { createEmptyRecord } from '@/domain/records/createItemRecord';
import type {
  Comparison,
  Condition,
  ConservationEntry,
  GradeHistoryEntry,
  Item,
  ItemRecord,
  Photo,
  ProvenanceEntry,
} from '@/domain/records/types';

/** The fields that a sample states. `createSampleRecord` derives or empties the others. */
interface SampleDefinition {
  item: Pick<Item, 'id' | 'title' | 'createdAt'> & Partial<Item>;
  condition?: Partial<Pick<Condition, 'paperNotes' | 'watermark' | 'unscoredDefects'>>;
  /** Oldest first. The last entry is the current grade. */
  gradeHistory?: GradeHistoryEntry[];
  attributionNotes?: string;
  remarks?: string;
  photos?: Omit<Photo, 'addedAt'>[];
  conservationEntries?: Omit<ConservationEntry, 'id'>[];
  comparisons?: (Pick<Comparison, 'featureType' | 'candidateMaker' | 'observation' | 'result'> &
    Partial<Comparison>)[];
  provenanceEntries?: Omit<ProvenanceEntry, 'id'>[];
  citationLinks?: ItemRecord['citationLinks'];
}

const SHEET_IMAGE_SIZE = { width: 1400, height: 1080 };
const CROP_IMAGE_SIZE = { width: 600, height: 450 };
const MINOR_UNITS_PER_MAJOR = 100;
const RECORD_REMARK = 'An invented record.';
const IMAGE_REMARK = 'The picture is a drawing made for the sample collection.';

/** Converts `amount`, in whole euros or pounds, to minor units. */
export function createMoney(
  amount: number,
  currency: 'EUR' | 'GBP',
): NonNullable<ProvenanceEntry['price']> {
  return { amountMinor: amount * MINOR_UNITS_PER_MAJOR, currency };
}

export function createAcquisition(
  source: string,
  date: string,
  price: ProvenanceEntry['price'],
): Omit<ProvenanceEntry, 'id'> {
  return { source, date, price, notes: null, isAcquisition: true };
}

export function createFormerOwner(
  source: string,
  date: string,
  notes: string,
): Omit<ProvenanceEntry, 'id'> {
  return { source, date, price: null, notes, isAcquisition: false };
}

export function getPhotoId(imageName: string): string {
  return `sample-photo-${imageName}`;
}

export function createPhoto(
  imageName: string,
  role: Photo['role'],
  fields: Partial<Pick<Photo, 'caption' | 'defectTag' | 'location'>> = {},
): Omit<Photo, 'addedAt'> {
  return {
    id: getPhotoId(imageName),
    role,
    fileName: `${imageName}.jpg`,
    thumbnailName: `${imageName}.thumb.jpg`,
    ...(isSheetSide(role) ? SHEET_IMAGE_SIZE : CROP_IMAGE_SIZE),
    caption: null,
    defectTag: null,
    location: null,
    ...fields,
  };
}

export function createGradeEntry(
  gradedAt: string,
  defects: ScoredDefectKey[],
  override?: { grade: Grade; reason: string },
): GradeHistoryEntry {
  const suggestedGrade = suggestGrade(defects);
  return {
    gradedAt,
    defects,
    suggestedGrade,
    finalGrade: override?.grade ?? suggestedGrade,
    overrideReason: override?.reason ?? null,
  };
}

export function createSampleRecord({
  item,
  condition,
  gradeHistory = [],
  attributionNotes,
  remarks,
  photos = [],
  conservationEntries = [],
  comparisons = [],
  provenanceEntries = [],
  citationLinks = [],
}: SampleDefinition): ItemRecord {
  const emptyRecord = createEmptyRecord(item.id, item.createdAt);
  const mergedItem = { ...emptyRecord.item, ...item };
  const currentGrade = gradeHistory.at(-1);
  const remarkSentences = [remarks, RECORD_REMARK, photos.length > 0 ? IMAGE_REMARK : null];
  return {
    item: {
      ...mergedItem,
      dateText: formatItemDate(mergedItem),
      century: mergedItem.yearFrom === null ? mergedItem.century : getCentury(mergedItem.yearFrom),
      updatedAt: currentGrade?.gradedAt ?? item.createdAt,
    },
    condition: { ...emptyRecord.condition, ...condition, ...currentGrade, gradeHistory },
    notes: {
      attributionNotes: attributionNotes ?? null,
      remarks: remarkSentences.filter(Boolean).join(' '),
    },
    photos: photos.map((photo) => ({ ...photo, addedAt: item.createdAt })),
    conservationEntries: conservationEntries.map((entry, index) => ({
      id: `${item.id}-conservation-${index}`,
      ...entry,
    })),
    comparisons: comparisons.map((comparison, index) => ({
      id: `${item.id}-comparison-${index}`,
      referenceText: null,
      citationId: null,
      photoId: null,
      referencePhotoId: null,
      ...comparison,
    })),
    provenanceEntries: provenanceEntries.map((entry, index) => ({
      id: `${item.id}-provenance-${index}`,
      ...entry,
    })),
    citationLinks,
  };
}
