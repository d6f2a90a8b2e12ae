import * as fc from 'fast-check';

import {
  COMPARISON_RESULTS,
  CONFIDENCE_LEVELS,
  FEATURE_TYPES,
} from '@/domain/attribution/attributionTerms';
import { DEFECT_KEYS, SCORED_DEFECT_KEYS, UNSCORED_DEFECT_KEYS } from '@/domain/condition/defects';
import { GRADES } from '@/domain/condition/grades';
import { UNKNOWN_DATE, type ItemDate } from '@/domain/dates/itemDate';
import { LENGTH_UNITS } from '@/domain/lengths/length';
import { PHOTO_ROLES, SHEET_SIDES } from '@/domain/photos/photoRoles';
import { ITEM_SORTS } from '@/domain/search/itemQuery';
import {
  createCitation,
  createCitationLink,
  createComparison,
  createConservationEntry,
  createItemRecord,
  createPhoto,
  createProvenanceEntry,
} from '@test/fixtures/records';

const text = fc.string({ unit: 'grapheme', minLength: 1 });
const optionalText = fc.option(text);
const optionalCount = fc.option(fc.integer({ min: 1 }));
const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const timestamp = fc.nat().map((seconds) => new Date(seconds * 1000).toISOString());
const currency = fc.constantFrom('USD', 'EUR', 'JPY');
const moneyFields = { amountMinor: fc.maxSafeNat(), currency };

function createListArbitrary<Value>(element: fc.Arbitrary<Value>) {
  return fc.array(element, { maxLength: 3 });
}

const itemDate = fc.constantFrom<ItemDate>(
  UNKNOWN_DATE,
  {
    ...UNKNOWN_DATE,
    dateKind: 'year',
    yearFrom: 1500,
    dateQualifier: 'circa',
    dateText: 'c. 1500',
  },
  { ...UNKNOWN_DATE, dateKind: 'range', yearFrom: 1621, yearTo: 1665 },
  { ...UNKNOWN_DATE, dateKind: 'exact', yearFrom: 1700, dateExact: '1700-02-29' },
);

const itemFields = fc.record({
  title: text,
  fullTitle: optionalText,
  cartographer: optionalText,
  physicalLocation: optionalText,
  imageHeightMm: optionalCount,
  printRun: optionalCount,
  unsigned: fc.boolean(),
  favorite: fc.boolean(),
  attributionConfidence: fc.constantFrom(...CONFIDENCE_LEVELS),
  legendLanguages: createListArbitrary(text),
  valuation: fc.option(fc.record({ ...moneyFields, date: optionalText })),
  importRowHash: optionalText,
  createdAt: timestamp,
  updatedAt: timestamp,
});

const gradeFields = {
  defects: fc.shuffledSubarray([...SCORED_DEFECT_KEYS]),
  suggestedGrade: fc.option(fc.constantFrom(...GRADES)),
  finalGrade: fc.constantFrom(...GRADES),
  overrideReason: optionalText,
  gradedAt: timestamp,
};

const condition = fc.record({
  ...gradeFields,
  unscoredDefects: fc.shuffledSubarray([...UNSCORED_DEFECT_KEYS]),
  paperNotes: optionalText,
  watermark: optionalText,
  gradeHistory: createListArbitrary(fc.record(gradeFields)),
});

const photoFields = fc.record({
  role: fc.constantFrom(...PHOTO_ROLES),
  caption: optionalText,
  defectTag: fc.option(fc.constantFrom(...DEFECT_KEYS)),
  location: fc.option(
    fc.record({ side: fc.constantFrom(...SHEET_SIDES), x: fraction, y: fraction }),
  ),
  addedAt: timestamp,
});

const comparisonFields = fc.record({
  featureType: fc.constantFrom(...FEATURE_TYPES),
  result: fc.constantFrom(...COMPARISON_RESULTS),
  candidateMaker: optionalText,
  observation: text,
});

const provenanceFields = fc.record({
  source: text,
  date: optionalText,
  price: fc.option(fc.record(moneyFields)),
  notes: optionalText,
  isAcquisition: fc.boolean(),
});

const conservationFields = fc.record({ work: text, date: optionalText, conservator: optionalText });

const sections = fc.record({
  condition,
  notes: fc.record({ attributionNotes: optionalText, remarks: optionalText }),
  photos: createListArbitrary(photoFields.map(createPhoto)),
  comparisons: createListArbitrary(comparisonFields.map(createComparison)),
  provenanceEntries: createListArbitrary(provenanceFields.map(createProvenanceEntry)),
  conservationEntries: createListArbitrary(conservationFields.map(createConservationEntry)),
});

const itemRecord = fc
  .tuple(itemFields, itemDate, sections)
  .map(([fields, date, recordSections]) =>
    createItemRecord({ ...fields, ...date }, recordSections),
  );

const citation = fc
  .record({ work: text, author: optionalText, year: optionalCount })
  .map(createCitation);

const settings = fc.record({
  remindersOn: fc.boolean(),
  reminderDay: fc.nat(6),
  lengthUnit: fc.constantFrom(...LENGTH_UNITS),
  defaultCurrency: currency,
  dashboardSort: fc.constantFrom(...ITEM_SORTS),
});

/** Every record links every citation, and its comparisons reference its photos. */
export const collectionArbitrary = fc
  .record({
    records: createListArbitrary(itemRecord),
    citations: createListArbitrary(citation),
    settings,
  })
  .map((collection) => ({
    ...collection,
    records: collection.records.map((record) => ({
      ...record,
      citationLinks: collection.citations.map((linked) => createCitationLink(linked)),
      comparisons: record.comparisons.map((comparison, index) => ({
        ...comparison,
        citationId: collection.citations[index]?.id ?? null,
        photoId: record.photos[index]?.id ?? null,
        referencePhotoId: record.photos[index + 1]?.id ?? null,
      })),
    })),
  }));
