import type { ItemRecord } from './types';

export const REQUIRED_FIELDS = [
  'date',
  'century',
  'cartographer',
  'publisher',
  'grade',
  'provenance',
] as const;
export type RequiredField = (typeof REQUIRED_FIELDS)[number];

export const REQUIRED_FIELD_LABELS: Record<RequiredField, string> = {
  date: 'Date',
  century: 'Era',
  cartographer: 'Cartographer',
  publisher: 'Publisher',
  grade: 'Grade',
  provenance: 'Provenance',
};

/** Returns the fields whose absence makes `record` incomplete. */
export function getMissingFields({
  item,
  condition,
  provenanceEntries,
}: ItemRecord): RequiredField[] {
  const isMissing: Record<RequiredField, boolean> = {
    date: item.dateKind === 'unknown',
    century: item.century === null,
    cartographer: item.cartographer === null && !item.unsigned,
    publisher: item.publisher === null,
    grade: condition.finalGrade === null,
    provenance: provenanceEntries.length === 0,
  };
  return REQUIRED_FIELDS.filter((field) => isMissing[field]);
}
