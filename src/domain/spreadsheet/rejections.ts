import { FileRejectedError } from '@/domain/errors';
import { formatInteger } from '@/domain/text/wording';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ROW_COUNT = 50_000;
/** Columns A to ZZ. */
export const MAX_COLUMN_COUNT = 702;
export const MAX_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * BYTES_PER_MEGABYTE;

const SAVE_AGAIN = 'Open it in your spreadsheet program and save it as “CSV UTF-8” or .xlsx.';
const SPLIT_FILE = 'Split it into smaller files and import them one by one.';

const REJECTION_MESSAGES = {
  notUtf8: `This file’s text encoding isn’t UTF-8, so its accents would be garbled. ${SAVE_AGAIN}`,
  legacyWorkbook:
    'This is an older .xls workbook, or it has a password. Save it as .xlsx without a password, or as “CSV UTF-8”.',
  unreadableWorkbook: `This file is damaged, or isn’t an .xlsx workbook. ${SAVE_AGAIN}`,
  fileTooLarge: `This file is larger than ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB. ${SPLIT_FILE}`,
  unpackedTooLarge: `This workbook unpacks to more than ${MAX_UNPACKED_BYTES / BYTES_PER_MEGABYTE} MB. ${SPLIT_FILE}`,
  tooManyRows: `This file has more than ${formatInteger(MAX_ROW_COUNT)} rows. ${SPLIT_FILE}`,
  tooManyColumns: `This file has more than ${MAX_COLUMN_COUNT} columns. Delete those that you don’t need.`,
  noRows: 'This file has no rows to import. It needs column names, then one row for each item.',
  noTitleColumn: 'No column holds titles. Name the column that does “Title”.',
};

export function createRejection(
  code: keyof typeof REJECTION_MESSAGES,
  cause?: unknown,
): FileRejectedError {
  return new FileRejectedError(code, REJECTION_MESSAGES[code], cause);
}

export function createQuoteRejection(rowNumber: number): FileRejectedError {
  return new FileRejectedError(
    'unbalancedQuotes',
    `Row ${formatInteger(rowNumber)} has a stray quotation mark, so its cells can’t be told apart. Remove or close it and try again.`,
  );
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw createRejection('fileTooLarge');
}
