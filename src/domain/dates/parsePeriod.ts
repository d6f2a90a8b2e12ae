import type { DateSpan } from './dateSpan';

/** The first and last year of a part, as offsets from the round year. The key '' is the whole. */
type PartOffsets = Map<string, [first: number, last: number]>;

const CENTURY_PARTS: PartOffsets = new Map([
  ['', [1, 100]],
  ['early', [1, 33]],
  ['mid', [34, 66]],
  ['late', [67, 100]],
  ['early to mid', [1, 66]],
  ['mid to late', [34, 100]],
  ['1 half', [1, 50]],
  ['2 half', [51, 100]],
  ['late half', [51, 100]],
  ['1 quarter', [1, 25]],
  ['2 quarter', [26, 50]],
  ['3 quarter', [51, 75]],
  ['4 quarter', [76, 100]],
  ['late quarter', [76, 100]],
]);

const HUNDREDS_PARTS: PartOffsets = new Map([
  ['', [0, 99]],
  ['early', [0, 33]],
  ['mid', [34, 66]],
  ['late', [67, 99]],
]);

const DECADE_PARTS: PartOffsets = new Map([
  ['', [0, 9]],
  ['early', [0, 3]],
  ['mid', [4, 6]],
  ['late', [7, 9]],
]);

interface PeriodFormat {
  /** Captures the optional part name and the number. */
  pattern: RegExp;
  parts: PartOffsets;
  getRoundYear: (value: number) => number;
  namesCentury: boolean;
}

const PERIOD_FORMATS: PeriodFormat[] = [
  {
    pattern: /^(?:(.+) )?(\d\d) century$/, // "17th century"
    parts: CENTURY_PARTS,
    getRoundYear: (century) => (century - 1) * 100,
    namesCentury: true,
  },
  {
    pattern: /^(?:(.+) )?(\d\d)(?:00 s| - -)$/, // "1600s", "16--"
    parts: HUNDREDS_PARTS,
    getRoundYear: (leadingDigits) => leadingDigits * 100,
    namesCentury: true,
  },
  {
    pattern: /^(?:(.+) )?(\d{3})(?:0 s|0 er| -)$/, // "1650s", "1650er", "165-"
    parts: DECADE_PARTS,
    getRoundYear: (leadingDigits) => leadingDigits * 10,
    namesCentury: false,
  },
];

/** Parses a century, a decade or a part of one. A period still running ends at `currentYear`. */
export function parsePeriod(expression: string, currentYear: number): DateSpan | null {
  for (const { pattern, parts, getRoundYear, namesCentury } of PERIOD_FORMATS) {
    const match = pattern.exec(expression);
    const offsets = match && parts.get(match[1] ?? '');
    if (!offsets) continue;

    const roundYear = getRoundYear(Number(match[2]));
    const yearFrom = roundYear + offsets[0];
    const lastYear = roundYear + offsets[1];
    return {
      yearFrom,
      yearTo: yearFrom <= currentYear ? Math.min(lastYear, currentYear) : lastYear,
      century: namesCentury ? roundYear / 100 + 1 : undefined,
    };
  }
  return null;
}
