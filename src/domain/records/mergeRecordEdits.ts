import isEqual from 'fast-deep-equal';

import { pickGradeFields } from '@/domain/condition/gradeHistory';
import type { ItemDate } from '@/domain/dates/itemDate';

import type { Item, ItemRecord } from './types';

/** `baseline` is what the user started from, `edited` their result, `current` what is stored now. */
interface Versions<Value> {
  current: Value;
  baseline: Value;
  edited: Value;
}

/**
 * Applies to `current` only what differs between `baseline` and `edited`, so that a draft never
 * reverts a change that another screen saved in the meantime.
 */
export function mergeRecordEdits(records: Versions<ItemRecord>): ItemRecord {
  function selectVersions<Value>(selectValue: (record: ItemRecord) => Value): Versions<Value> {
    return {
      current: selectValue(records.current),
      baseline: selectValue(records.baseline),
      edited: selectValue(records.edited),
    };
  }

  return {
    item: {
      ...mergeFields(selectVersions((record) => record.item)),
      ...mergeValue(selectVersions((record) => pickDateFields(record.item))),
    },
    condition: {
      ...mergeFields(selectVersions((record) => record.condition)),
      ...mergeValue(selectVersions((record) => pickGradeFields(record.condition))),
    },
    notes: mergeFields(selectVersions((record) => record.notes)),
    photos: mergeEntries(selectVersions((record) => record.photos)),
    conservationEntries: mergeEntries(selectVersions((record) => record.conservationEntries)),
    comparisons: mergeEntries(selectVersions((record) => record.comparisons)),
    provenanceEntries: mergeEntries(selectVersions((record) => record.provenanceEntries)),
    citationLinks: mergeEntries(selectVersions((record) => record.citationLinks)),
  };
}

function pickDateFields(item: Item): ItemDate {
  const { dateKind, dateExact, yearFrom, yearTo, dateText, dateQualifier } = item;
  return { dateKind, dateExact, yearFrom, yearTo, dateText, dateQualifier };
}

function mergeValue<Value>({ current, baseline, edited }: Versions<Value>): Value {
  return isEqual(baseline, edited) ? current : edited;
}

function mergeFields<Fields extends object>({
  current,
  baseline,
  edited,
}: Versions<Fields>): Fields {
  const merged = { ...current };
  for (const field in edited) {
    if (!isEqual(baseline[field], edited[field])) merged[field] = edited[field];
  }
  return merged;
}

type KeyedEntry = { id: string } | { citationId: string };

function getEntryKey(entry: KeyedEntry): string {
  return 'id' in entry ? entry.id : entry.citationId;
}

function findSameEntry<Entry extends KeyedEntry>(
  entries: Entry[],
  entry: Entry,
): Entry | undefined {
  return entries.find((other) => getEntryKey(other) === getEntryKey(entry));
}

function mergeEntries<Entry extends KeyedEntry>(lists: Versions<Entry[]>): Entry[] {
  if (isEqual(lists.baseline, lists.edited)) return lists.current;

  const editedEntries = lists.edited.flatMap((edited) => {
    const baseline = findSameEntry(lists.baseline, edited);
    const current = findSameEntry(lists.current, edited);
    if (baseline && current) return [mergeFields({ current, baseline, edited })];
    const isUnchangedAndDeletedElsewhere = isEqual(baseline, edited);
    return isUnchangedAndDeletedElsewhere ? [] : [edited];
  });
  const entriesAddedElsewhere = lists.current.filter(
    (entry) => !findSameEntry(lists.baseline, entry) && !findSameEntry(lists.edited, entry),
  );
  return [...editedEntries, ...entriesAddedElsewhere];
}
