import type { z } from 'zod';

import type { citationSchema, itemRecordSchema, settingsSchema } from './schemas';

/** One sheet with everything recorded about it. The order of each array is stored. */
export type ItemRecord = z.infer<typeof itemRecordSchema>;
export type Item = ItemRecord['item'];
export type Valuation = NonNullable<Item['valuation']>;
export type Condition = ItemRecord['condition'];
export type GradeHistoryEntry = Condition['gradeHistory'][number];
export type ItemNotes = ItemRecord['notes'];
export type Photo = ItemRecord['photos'][number];
export type DefectLocation = NonNullable<Photo['location']>;
export type ConservationEntry = ItemRecord['conservationEntries'][number];
export type Comparison = ItemRecord['comparisons'][number];
export type ProvenanceEntry = ItemRecord['provenanceEntries'][number];
export type CitationLink = ItemRecord['citationLinks'][number];

export type Citation = z.infer<typeof citationSchema>;
export type Settings = z.infer<typeof settingsSchema>;

/** The stored image of a photo. */
export type PhotoFile = Pick<Photo, 'fileName' | 'thumbnailName' | 'width' | 'height'>;
/** Everything about a photo that is known before its image exists. */
export type PhotoMetadata = Omit<Photo, keyof PhotoFile>;

/** A pure function from the current record to the next one. */
export type RecordUpdate = (record: ItemRecord) => ItemRecord;

export interface Collection {
  records: ItemRecord[];
  citations: Citation[];
  settings: Settings;
}
