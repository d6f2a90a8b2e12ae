import { countKnownHeadings, matchHeading } from './matchHeading';

export interface Row {
  /** Counted from 1 with the empty rows, as a spreadsheet program shows it. */
  rowNumber: number;
  /** Cleaned text. The last cell is not empty. */
  cells: string[];
  /** The number of cells in the file, including trailing empty ones. */
  rawCellCount: number;
}

export interface Worksheet {
  name: string;
  /** The rows that are not empty. */
  rows: Row[];
}

export interface Column {
  cellIndex: number;
  /** "Column C" when the header has no name for it. */
  heading: string;
  /** The first cells that are not empty. */
  samples: string[];
}

/** A worksheet divided into its header and the rows below it. */
export interface Table {
  worksheet: Worksheet;
  headerRow: Row | null;
  columns: Column[];
  rows: Row[];
}

export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_SAMPLE_COUNT = 100;
const LETTER_COUNT = 26;

export function countFilledCells(row: Row): number {
  return row.cells.filter((cell) => cell !== '').length;
}

export function listHeaderCandidates(worksheet: Worksheet): Row[] {
  return worksheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
}

/** A cell that starts with a year marks a row of data, even if "Map" or "Print" stands beside it. */
function containsYear(row: Row): boolean {
  return row.cells.some((cell) => /^\W?(?:c[a-z]{0,4}\.? ?)?1[5-9]\d\d\b/.test(cell));
}

/**
 * Returns the first row with the most known headings. Without two known headings, returns the
 * first row of the table's width, or null if that row holds data.
 */
function findHeaderRow(worksheet: Worksheet): Row | null {
  const candidates = listHeaderCandidates(worksheet);
  const knownCounts = candidates.map((row) =>
    containsYear(row) ? 0 : countKnownHeadings(row.cells),
  );
  const maxKnownCount = Math.max(...knownCounts);
  if (maxKnownCount >= 2) return candidates[knownCounts.indexOf(maxKnownCount)] ?? null;

  const tableWidth = Math.max(...candidates.map(countFilledCells));
  const firstRow = candidates.find(
    (row, index) => knownCounts[index] === 1 || countFilledCells(row) > tableWidth / 2,
  );
  return firstRow && !containsYear(firstRow) ? firstRow : null;
}

/** Formats 0 as "A" and 26 as "AA". */
function formatColumnLetters(cellIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (cellIndex % LETTER_COUNT));
  if (cellIndex < LETTER_COUNT) return letter;
  return formatColumnLetters(Math.floor(cellIndex / LETTER_COUNT) - 1) + letter;
}

function listSamples(rows: Row[], cellIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[cellIndex];
    if (cell) samples.push(cell);
    if (samples.length === MAX_SAMPLE_COUNT) break;
  }
  return samples;
}

/**
 * Joins a header of two rows, in which a merged cell such as "Sheet" spans "Height" and "Width".
 * Returns `headerRow` unless `nextRow` completes such a cell and gives only known headings.
 */
function joinSubheadings(headerRow: Row, nextRow: Row | undefined): Row {
  const spansMergedCell = nextRow?.cells.some(
    (cell, index) => cell && nextRow.cells[index - 1] && !headerRow.cells[index],
  );
  if (!nextRow || !spansMergedCell) return headerRow;

  const cells = [...headerRow.cells];
  let groupHeading = '';
  for (const [index, subheading] of nextRow.cells.entries()) {
    groupHeading = headerRow.cells[index] || groupHeading;
    if (subheading === '') continue;
    const heading = `${subheading} ${groupHeading}`;
    if (/\d/.test(subheading) || matchHeading(heading).length === 0) return headerRow;
    cells[index] = heading;
  }
  return { ...nextRow, cells };
}

/** Leaves out the columns that have neither a heading nor a value. */
export function buildTable(worksheet: Worksheet, headerRow = findHeaderRow(worksheet)): Table {
  const header =
    headerRow && joinSubheadings(headerRow, worksheet.rows[worksheet.rows.indexOf(headerRow) + 1]);
  const rows = worksheet.rows.filter((row) => row.rowNumber > (header?.rowNumber ?? 0));
  const width = worksheet.rows.reduce((maxWidth, row) => Math.max(maxWidth, row.cells.length), 0);
  const columns: Column[] = [];
  for (let cellIndex = 0; cellIndex < width; cellIndex += 1) {
    const name = header?.cells[cellIndex]?.replace(/\s+/g, ' ');
    const samples = listSamples(rows, cellIndex);
    if (!name && samples.length === 0) continue;
    const heading = name || `Column ${formatColumnLetters(cellIndex)}`;
    columns.push({ cellIndex, heading, samples });
  }
  return { worksheet, headerRow, columns, rows };
}
