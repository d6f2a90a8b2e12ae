import isEqual from 'fast-deep-equal';

import type { CalendarDate } from '@/domain/dates/calendar';
import { getTitleError, parsePrintRun } from '@/domain/records/fieldRules';
import { trimTextFields } from '@/domain/records/prepareRecordForSave';
import type { ItemRecord } from '@/domain/records/types';

import { parseDateInput } from './dateInput';
import { parseLengthText } from './draftUpdates';
import { LENGTH_FIELDS, type EditorDraft, type RecordSection } from './editorDraft';

/** Returns the first step that has an error, or null when `draft` can be saved. */
export function findInvalidSection(draft: EditorDraft, today: CalendarDate): RecordSection | null {
  return getTitleError(draft.record.item.title)
    ? 'identification'
    : findUnparsableSection(draft, today);
}

export function hasDraftChanges(draft: EditorDraft, today: CalendarDate): boolean {
  return (
    !isEqual(trimTypedText(draft.record), trimTypedText(draft.baseline)) ||
    draft.languageText.trim() !== '' ||
    findUnparsableSection(draft, today) !== null
  );
}

/** Returns the text of the dialog that asks before `draft` is discarded. */
export function describeDraftLoss(draft: EditorDraft): string {
  return draft.isNewItem
    ? 'This sheet has not been saved. What you entered and any photos you added will be lost.'
    : 'Your edits and any photos you added will be lost. The saved sheet stays as it was.';
}

function findUnparsableSection(draft: EditorDraft, today: CalendarDate): RecordSection | null {
  const areLengthsValid = LENGTH_FIELDS.every(
    (field) => parseLengthText(draft.lengthTexts[field], draft.lengthUnit).ok,
  );
  if (!areLengthsValid || !parseDateInput(draft.dateInput, today).ok) return 'identification';
  return parsePrintRun(draft.printRunText).ok ? null : 'edition';
}

function trimTypedText(record: ItemRecord): ItemRecord {
  return {
    ...record,
    item: trimTextFields(record.item),
    condition: trimTextFields(record.condition),
    notes: trimTextFields(record.notes),
  };
}
