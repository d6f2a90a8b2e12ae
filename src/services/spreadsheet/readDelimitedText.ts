import Papa from 'papaparse';

import { countKnownHeadings } from '@/domain/spreadsheet/matchHeading';
import {
  createQuoteRejection,
  createRejection,
  MAX_ROW_COUNT,
} from '@/domain/spreadsheet/rejections';
import { HEADER_SEARCH_ROW_COUNT, type Row } from '@/domain/spreadsheet/table';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 16_000;
/** A noncharacter, so that no cell is read as quoted. */
const NO_QUOTE_CHARACTER = '\uffff';

interface ParsedRows {
  rows: Row[];
  /** Set when the parse stopped at a row whose quotes do not pair up. */
  malformedRowNumber: number | null;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createRejection('notUtf8', error);
  }
}

/**
 * Returns the delimiter that yields the most known headings. Papa Parse breaks a tie only, because
 * a caption above the header or a column of decimal commas misleads its own guess.
 */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const options = { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true };
  const knownCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { ...options, delimiter });
    return Math.max(0, ...data.map(countKnownHeadings));
  });
  const maxKnownCount = Math.max(...knownCounts);
  const delimitersToGuess = DELIMITERS.filter((_, index) => knownCounts[index] === maxKnownCount);
  const [bestDelimiter, tiedDelimiter] = delimitersToGuess;
  if (bestDelimiter && !tiedDelimiter) return bestDelimiter;
  return Papa.parse(sample, { ...options, delimitersToGuess }).meta.delimiter;
}

/** Papa Parse reads a cell as quoted only if the quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

function parseRows(text: string, delimiter: string, quoteChar: string): ParsedRows {
  const result: ParsedRows = { rows: [], malformedRowNumber: null };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    // Fast mode splits the whole text before the first step can enforce the row limit.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) {
        result.malformedRowNumber = rowNumber;
        parser.abort();
      }
      if (cells.some((cell) => cell !== ''))
        result.rows.push({ rowNumber, cells, rawCellCount: cells.length });
      if (result.rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
        throw createRejection('tooManyRows');
      }
    },
  });
  return result;
}

/** Returns the rows of a CSV or TSV file, with their cells not yet cleaned. */
export function readDelimitedText(bytes: Uint8Array): Row[] {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  // ASCII saved as UTF-16 without a byte order mark is valid UTF-8 in which every other byte is 0.
  if (text.slice(0, 2).includes('\0')) throw createRejection('notUtf8');

  const delimiter = detectDelimiter(text);
  const parsed = parseRows(removeSpacesBeforeQuotes(text, delimiter), delimiter, '"');
  if (parsed.malformedRowNumber === null) return parsed.rows;
  // Excel quotes the cells of a TSV file. Google Sheets does not, so there a quote is plain text.
  if (delimiter === '\t') return parseRows(text, delimiter, NO_QUOTE_CHARACTER).rows;
  throw createQuoteRejection(parsed.malformedRowNumber);
}
