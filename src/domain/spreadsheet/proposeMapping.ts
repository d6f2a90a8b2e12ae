import { EXPORT_ONLY_FIELDS, FIELDS, type ColumnMapping, type ColumnTarget } from './fields';
import { matchHeading, type HeadingMatch } from './matchHeading';
import type { Column } from './table';

/** Ranks an empty column after every column that has values. */
const EMPTY_COLUMN_RANK = 10_000;
/** Ranks a column of recent days after every other column that has values. */
const RECENT_DAYS_RANK = 5000;
const BARE_DATE_HEADING = /^(?:date|datum|data|fecha):?$/i;
/** A day since 1970: "12/03/2015", "25-May-19", "2015-03-12". */
const RECENT_DAY = /^\d\d?\W+\w+\W+(?:19[7-9]|20\d|\d)\d$|^(?:19[7-9]|20\d)\d-\d\d-\d\d$/;
/** Words, as opposed to a number, a code or a URL. */
const TITLE_LIKE_TEXT = /^(?!http)(?:\D{4,}$|.*[^\d\s]{3} )/;

function matchesMostCells({ samples }: Column, cellPattern: RegExp): boolean {
  return samples.filter((sample) => cellPattern.test(sample)).length > samples.length / 2;
}

function canHoldTitles(column: Column): boolean {
  const isMostlyDistinct = new Set(column.samples).size > column.samples.length / 2;
  return isMostlyDistinct && matchesMostCells(column, TITLE_LIKE_TEXT);
}

function matchColumn(column: Column): HeadingMatch[] {
  // In a list of purchases, "Date" is that of the purchase if another column dates the item.
  if (BARE_DATE_HEADING.test(column.heading) && matchesMostCells(column, RECENT_DAY)) {
    return [
      { field: 'date', rank: RECENT_DAYS_RANK },
      { field: 'purchaseDate', rank: RECENT_DAYS_RANK + 1 },
    ];
  }
  return matchHeading(column.heading).filter(
    ({ cellPattern }) => !cellPattern || matchesMostCells(column, cellPattern),
  );
}

function mapByHeadings(columns: Column[]): ColumnMapping {
  const candidates = columns.flatMap((column, columnIndex) =>
    matchColumn(column).map(({ field, rank }) => ({
      field,
      columnIndex,
      rank: column.samples.length === 0 ? rank + EMPTY_COLUMN_RANK : rank,
    })),
  );
  candidates.sort((a, b) => a.rank - b.rank || a.columnIndex - b.columnIndex);

  const mapping: ColumnMapping = columns.map(() => 'unmapped');
  for (const { field, columnIndex } of candidates) {
    if (mapping[columnIndex] === 'unmapped' && !mapping.includes(field)) {
      mapping[columnIndex] = field;
    }
  }
  return mapping;
}

/** Gives each field its best column. Without a title heading, the first column of text stands in. */
export function proposeMapping(columns: Column[]): ColumnMapping {
  const mapping = mapByHeadings(columns);
  if (mapping.includes('title')) return mapping;

  const titleIndex = mapping.includes('fullTitle')
    ? mapping.indexOf('fullTitle')
    : columns.findIndex((column, index) => mapping[index] === 'unmapped' && canHoldTitles(column));
  return mapping.map((target, index) => (index === titleIndex ? 'title' : target));
}

/** Returns the targets that the user can choose for `column`. */
export function listTargets(column: Column): ColumnTarget[] {
  const namedFields = matchHeading(column.heading).map(({ field }) => field);
  const fields = FIELDS.filter(
    (field) => !EXPORT_ONLY_FIELDS.includes(field) || namedFields.includes(field),
  );
  return ['unmapped', 'omitted', ...fields];
}
