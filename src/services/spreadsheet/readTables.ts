import { cleanCellText } from '@/domain/spreadsheet/cellText';
import {
  assertFileSize,
  createRejection,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from '@/domain/spreadsheet/rejections';
import { buildTable, type Row, type Table, type Worksheet } from '@/domain/spreadsheet/table';
import { forEachInTimeSlices, type TaskOptions } from '@/services/timeSlicing';

import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of an .xls workbook and of an encrypted .xlsx workbook. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

async function readWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbook(bytes);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw createRejection('legacyWorkbook');
  return [{ name: '', rows: readDelimitedText(bytes) }];
}

async function cleanRows(rawRows: Row[], options: TaskOptions): Promise<Row[]> {
  const rows: Row[] = [];
  function addRow(rawRow: Row): void {
    const cells = rawRow.cells.map(cleanCellText);
    while (cells.at(-1) === '') cells.pop();
    if (cells.length > MAX_COLUMN_COUNT) throw createRejection('tooManyColumns');
    if (cells.length > 0) rows.push({ ...rawRow, cells });
  }
  await forEachInTimeSlices(rawRows, addRow, options);
  return rows;
}

/**
 * Returns a table for each worksheet that has data, and at least one. The content decides the
 * format, not the file name. Rejects only with FileRejectedError or TaskCancelledError.
 */
export async function readTables(bytes: Uint8Array, options: TaskOptions = {}): Promise<Table[]> {
  assertFileSize(bytes.length);
  const tables: Table[] = [];
  for (const { name, rows } of await readWorksheets(bytes)) {
    const table = buildTable({ name, rows: await cleanRows(rows, options) });
    if (table.rows.length > MAX_ROW_COUNT) throw createRejection('tooManyRows');
    if (table.rows.length > 0) tables.push(table);
  }
  if (tables.length === 0) throw createRejection('noRows');
  return tables;
}
