import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { FileRejectedError } from '@/domain/errors';
import { formatCellNumber } from '@/domain/spreadsheet/cellText';
import {
  createRejection,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from '@/domain/spreadsheet/rejections';
import { HEADER_SEARCH_ROW_COUNT, type Worksheet } from '@/domain/spreadsheet/table';
import { yieldToEventLoop } from '@/services/timeSlicing';

const XML_ENTRY_NAME = /\.(?:xml|rels)$/;
/** A cell with content from column AAA or from row 10,000 on. Captures its column and row. */
const DISTANT_CELL = /\sr="(?=[A-Z]{3}|[A-Z]+\d{5})([A-Z]+)(\d+)"[^<>/]*>/g;
/** Excel's last row, 1,048,576, has seven digits. */
const INVALID_ROW_NUMBER = /row\s(?:[^<>]*\s)?r="(?!\d{1,7}")/;

/** Reads the sizes from the central directory, without inflating anything. */
function assertUnpackedSize(bytes: Uint8Array): void {
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw createRejection('unpackedTooLarge');
      return false;
    },
  });
}

/** read-excel-file allocates the whole grid up to the last cell, so the limits are checked first. */
function assertGridSize(entries: Unzipped): void {
  for (const [name, bytes] of Object.entries(entries)) {
    if (!name.includes('sheet')) continue;
    const xml = strFromU8(bytes);
    if (INVALID_ROW_NUMBER.test(xml)) throw createRejection('unreadableWorkbook');
    for (const [, columnLetters = '', rowNumber] of xml.matchAll(DISTANT_CELL)) {
      if (columnLetters.length > 2) throw createRejection('tooManyColumns');
      if (Number(rowNumber) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
        throw createRejection('tooManyRows');
      }
    }
  }
}

function formatCell(value: unknown): string {
  if (typeof value === 'number') return formatCellNumber(value);
  // The library returns a date cell as an instant in UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return String(value ?? '');
}

/** Returns the worksheets of an .xlsx file, with their cells not yet cleaned. */
export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    assertUnpackedSize(bytes);
    const entries = unzipSync(bytes, { filter: ({ name }) => XML_ENTRY_NAME.test(name) });
    await yieldToEventLoop();
    assertGridSize(entries);
    await yieldToEventLoop();
    // The library inflates a large entry in a Worker, which Hermes lacks. A stored entry needs none.
    const sheets = await readXlsxFile(zipSync(entries, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells, index) => ({
        rowNumber: index + 1,
        cells: cells.map(formatCell),
        rawCellCount: cells.length,
      })),
    }));
  } catch (error) {
    throw error instanceof FileRejectedError ? error : createRejection('unreadableWorkbook', error);
  }
}
