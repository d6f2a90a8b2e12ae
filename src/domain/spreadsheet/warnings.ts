import { MAX_TITLE_LENGTH } from '@/domain/records/limits';
import { formatInteger, joinParts } from '@/domain/text/wording';

import { truncateText } from './cellText';
import type { Row } from './table';

export interface ImportWarning {
  rowNumber: number;
  code: string;
  /** Names the row, the value and the cause. */
  message: string;
  /** Says what the import does with the value. */
  outcome: string;
}

/** A cell, or the joined cells of a row. */
export interface CellReference {
  rowNumber: number;
  text: string;
}

const MAX_QUOTED_LENGTH = 60;
const NOT_IMPORTED = 'This row is not imported.';

/** By the error code of a parser. Any other code means that the value is unreadable. */
const PARSE_ERROR_CAUSES: Record<string, string> = {
  ambiguousDayMonth: 'could have the day or the month first',
  ambiguousRangeOrMonth: 'could be a range of years or a month',
  reversedRange: 'ends before it begins',
  noSuchDate: 'isn’t a day in the calendar',
  yearOutOfRange: 'has a year that is too early or too late',
  futureDate: 'is in the future',
  serialDate: 'looks like a date that was saved as a serial number',
  conflictingDate: 'disagrees with the date',
  missingUnit: 'has no unit',
  multipleSizes: 'lists several sizes',
  tooSmall: 'is less than 1 mm',
  tooLarge: 'is too large for a sheet',
  ambiguousSeparator: 'could be thousands or have three decimal places',
  negativeAmount: 'is a negative amount',
  unknownCurrency: 'has no clear currency',
  tooManyDecimals: 'has too many decimal places for its currency',
};

const ROW_WARNINGS = {
  missingTitle: { cause: 'has no title', outcome: NOT_IMPORTED },
  totalRow: { cause: 'looks like a row of totals', outcome: NOT_IMPORTED },
  repeatedHeader: { cause: 'repeats the column names', outcome: NOT_IMPORTED },
  aboveHeader: { cause: 'is above the column names', outcome: NOT_IMPORTED },
  extraCells: {
    cause: 'has more cells than there are column names',
    outcome: 'The item is imported. Check that its values are in the right fields.',
  },
};
export type RowWarningCode = keyof typeof ROW_WARNINGS;

/** Formats `Row 41: “an VII”`. */
export function formatCellReference({ rowNumber, text }: CellReference): string {
  const quotedText = truncateText(text, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return `Row ${formatInteger(rowNumber)}: “${quotedText}”`;
}

export function createWarning(
  cell: CellReference,
  { code, cause, outcome }: { code: string; cause: string; outcome: string },
): ImportWarning {
  const message = `${formatCellReference(cell)} ${cause}`;
  return { rowNumber: cell.rowNumber, code, message, outcome };
}

/** `valueName` names what was expected, with its article: "a date". */
export function createParseWarning(
  cell: CellReference,
  code: string,
  valueName: string,
): ImportWarning {
  return createWarning(cell, {
    code,
    cause: PARSE_ERROR_CAUSES[code] ?? `isn’t ${valueName} we can read`,
    outcome: 'The item is imported, with that text in its remarks.',
  });
}

export function createLongTitleWarning(cell: CellReference): ImportWarning {
  return createWarning(cell, {
    code: 'longTitle',
    cause: `is longer than ${MAX_TITLE_LENGTH} characters`,
    outcome: 'The title is shortened, and kept whole as the full title.',
  });
}

export function createRowWarning({ rowNumber, cells }: Row, code: RowWarningCode): ImportWarning {
  return createWarning({ rowNumber, text: joinParts(cells) }, { code, ...ROW_WARNINGS[code] });
}
