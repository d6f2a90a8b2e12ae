import type { Condition, Item, ItemNotes, RecordUpdate } from './types';

export function setItemFields(fields: Partial<Item>): RecordUpdate {
  return (record) => ({ ...record, item: { ...record.item, ...fields } });
}

export function setConditionFields(fields: Partial<Condition>): RecordUpdate {
  return (record) => ({ ...record, condition: { ...record.condition, ...fields } });
}

export function setNoteFields(fields: Partial<ItemNotes>): RecordUpdate {
  return (record) => ({ ...record, notes: { ...record.notes, ...fields } });
}
