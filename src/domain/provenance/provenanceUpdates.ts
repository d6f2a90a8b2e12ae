import { removeById, upsertById } from '@/domain/arrays';
import type { ProvenanceEntry, RecordUpdate } from '@/domain/records/types';

/** Adds or replaces `entry`. When it is the acquisition, every other entry loses that mark. */
export function putProvenanceEntry(entry: ProvenanceEntry): RecordUpdate {
  return (record) => {
    const entries = entry.isAcquisition
      ? record.provenanceEntries.map((other) => ({ ...other, isAcquisition: false }))
      : record.provenanceEntries;
    return { ...record, provenanceEntries: upsertById(entries, entry) };
  };
}

export function removeProvenanceEntry(entryId: string): RecordUpdate {
  return (record) => ({
    ...record,
    provenanceEntries: removeById(record.provenanceEntries, entryId),
  });
}

export function moveProvenanceEntry(entryId: string, targetIndex: number): RecordUpdate {
  return (record) => {
    const entry = record.provenanceEntries.find(({ id }) => id === entryId);
    if (!entry) return record;
    const provenanceEntries = removeById(record.provenanceEntries, entryId);
    provenanceEntries.splice(targetIndex, 0, entry);
    return { ...record, provenanceEntries };
  };
}
