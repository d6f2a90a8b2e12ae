import type { ParseResult } from '@/domain/parseResult';
import { formatInteger } from '@/domain/text/wording';

import { MAX_TITLE_LENGTH } from './limits';

/** Up to nine digits, plain or grouped in thousands: 1200, 1,200, 1.200, 1 200. */
const GROUPED_INTEGER = /^(\d{1,9}|\d{1,3}([,.'’\s]\d{3}){1,2})$/;

export function getTitleError(title: string): string | null {
  const { length } = title.trim();
  if (length === 0) return 'Give the sheet a title.';
  if (length <= MAX_TITLE_LENGTH) return null;
  return `This title has ${formatInteger(length)} characters. Shorten it to ${MAX_TITLE_LENGTH}, and keep the whole under “Full title as printed”.`;
}

/** Blank text is a print run of null. */
export function parsePrintRun(text: string): ParseResult<number | null> {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: true, value: null };
  const printRun = Number(trimmedText.replace(/\D/g, ''));
  if (GROUPED_INTEGER.test(trimmedText) && printRun > 0) return { ok: true, value: printRun };
  return { ok: false, code: 'notPositiveInteger', message: 'Enter a whole number above 0.' };
}
