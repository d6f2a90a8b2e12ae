import type { CalendarDate } from '@/domain/dates/calendar';
import { formatLengthValue, parseLength, type LengthUnit } from '@/domain/lengths/length';
import type { ParseResult } from '@/domain/parseResult';
import { parsePrintRun } from '@/domain/records/fieldRules';
import { mergeRecordEdits } from '@/domain/records/mergeRecordEdits';
import { setItemFields } from '@/domain/records/recordUpdates';
import type { Item, ItemRecord } from '@/domain/records/types';
import { getSortKey } from '@/domain/text/sortKey';
import { capitalizeFirst } from '@/domain/text/wording';

import { createDateInput, getInputCentury, parseDateInput } from './dateInput';
import {
  LENGTH_FIELDS,
  type DateInput,
  type DraftUpdate,
  type EditorDraft,
  type LengthField,
} from './editorDraft';

interface DraftOptions {
  isNewItem: boolean;
  lengthUnit: LengthUnit;
  today: CalendarDate;
}

export function createDraft(
  record: ItemRecord,
  { isNewItem, lengthUnit, today }: DraftOptions,
): EditorDraft {
  const dateInput = createDateInput(record.item, today);
  return setLengthUnit(lengthUnit)({
    isNewItem,
    baseline: record,
    record,
    dateInput,
    isCenturyManual: record.item.century !== getInputCentury(dateInput, today),
    lengthUnit,
    lengthTexts: { imageHeightMm: '', imageWidthMm: '', sheetHeightMm: '', sheetWidthMm: '' },
    printRunText: record.item.printRun?.toString() ?? '',
    languageText: '',
  });
}

/** Moves the edits of `draft` onto `current`, which other screens may have saved since. */
export function rebaseDraft(draft: EditorDraft, current: ItemRecord): EditorDraft {
  const record = mergeRecordEdits({ current, baseline: draft.baseline, edited: draft.record });
  return { ...draft, baseline: current, record };
}

export function setDraftItemFields(fields: Partial<Item>): DraftUpdate {
  return (draft) => ({ ...draft, record: setItemFields(fields)(draft.record) });
}

export function setDateInput(dateInput: DateInput, today: CalendarDate): DraftUpdate {
  return (draft) => {
    const result = parseDateInput(dateInput, today);
    const century = draft.isCenturyManual
      ? draft.record.item.century
      : getInputCentury(dateInput, today);
    const dateFields = result.ok ? result.value.date : {};
    return setDraftItemFields({ ...dateFields, century })({ ...draft, dateInput });
  };
}

/** From here on the era no longer follows the year. */
export function setManualCentury(century: number | null): DraftUpdate {
  return (draft) => setDraftItemFields({ century })({ ...draft, isCenturyManual: true });
}

/** Blank text is a length of null. */
export function parseLengthText(text: string, unit: LengthUnit): ParseResult<number | null> {
  return text.trim() === '' ? { ok: true, value: null } : parseLength(text, unit);
}

export function setLengthText(field: LengthField, text: string): DraftUpdate {
  return (draft) => {
    const result = parseLengthText(text, draft.lengthUnit);
    const nextDraft = { ...draft, lengthTexts: { ...draft.lengthTexts, [field]: text } };
    return result.ok ? setDraftItemFields({ [field]: result.value })(nextDraft) : nextDraft;
  };
}

/**
 * Reformats each valid text from its stored millimeters, which do not change. An invalid text is
 * parsed again, because 900 is too large in inches and valid in centimeters.
 */
export function setLengthUnit(lengthUnit: LengthUnit): DraftUpdate {
  return (draft) => {
    let nextDraft = { ...draft, lengthUnit, lengthTexts: { ...draft.lengthTexts } };
    for (const field of LENGTH_FIELDS) {
      const text = draft.lengthTexts[field];
      const lengthMm = draft.record.item[field];
      if (!parseLengthText(text, draft.lengthUnit).ok) {
        nextDraft = setLengthText(field, text)(nextDraft);
      } else if (lengthMm !== null) {
        nextDraft.lengthTexts[field] = formatLengthValue(lengthMm, lengthUnit);
      }
    }
    return nextDraft;
  };
}

export function setPrintRunText(printRunText: string): DraftUpdate {
  return (draft) => {
    const result = parsePrintRun(printRunText);
    const nextDraft = { ...draft, printRunText };
    return result.ok ? setDraftItemFields({ printRun: result.value })(nextDraft) : nextDraft;
  };
}

/** Adds each language in the comma-separated `text` once, and clears the language field. */
export function addLegendLanguages(text: string): DraftUpdate {
  return (draft) => {
    const legendLanguages = [...draft.record.item.legendLanguages];
    for (const name of text.split(/[,;]/).map((part) => capitalizeFirst(part.trim()))) {
      const isListed = legendLanguages.some(
        (language) => getSortKey(language) === getSortKey(name),
      );
      if (name !== '' && !isListed) legendLanguages.push(name);
    }
    return setDraftItemFields({ legendLanguages })({ ...draft, languageText: '' });
  };
}
