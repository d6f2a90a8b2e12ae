import { createEmptyRecord } from '@/domain/records/createItemRecord';
import { parsePrintRun } from '@/domain/records/fieldRules';
import { ITEM_TEXT_LABELS, type ItemTextField } from '@/domain/records/itemLabels';
import { MAX_TITLE_LENGTH } from '@/domain/records/limits';
import { prepareRecordForSave } from '@/domain/records/prepareRecordForSave';
import type { Item, ItemRecord, ProvenanceEntry, Valuation } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';

import { normalizeNumberText, truncateText } from './cellText';
import { readEntryDate, readItemDate } from './readDates';
import { readMoney } from './readMoney';
import { readSizes } from './readSizes';
import { readConfidence, readFlag, readGrade, readLanguages } from './readTerms';
import type { RowReader } from './rowReader';
import { createLongTitleWarning } from './warnings';

/** Stands for an ID or a timestamp until `finishRecord` generates it. */
const UNASSIGNED = '';
const IMPORTED_GRADE_REASON = 'Imported';
const UNKNOWN_SOURCE = 'Not recorded';

const PLAIN_TEXT_FIELDS = (Object.keys(ITEM_TEXT_LABELS) as ItemTextField[]).filter(
  (field) => field !== 'title' && field !== 'fullTitle',
);

function readTitles(reader: RowReader): Pick<Item, 'title' | 'fullTitle'> {
  const title = reader.readText('title') ?? reader.readText('fullTitle') ?? '';
  if (title.length <= MAX_TITLE_LENGTH) return { title, fullTitle: reader.readText('fullTitle') };
  reader.warnings.push(createLongTitleWarning({ rowNumber: reader.row.rowNumber, text: title }));
  return { title: truncateText(title, MAX_TITLE_LENGTH), fullTitle: title };
}

function readValuation(reader: RowReader): Valuation | null {
  const money = readMoney(reader, 'valuation');
  return money && { ...money, date: readEntryDate(reader, 'valuationDate') };
}

function readItem(reader: RowReader, emptyItem: Item): Item {
  const item = {
    ...emptyItem,
    ...readTitles(reader),
    ...readItemDate(reader),
    ...readSizes(reader),
    unsigned: readFlag(reader, 'unsigned'),
    attributionConfidence: readConfidence(reader),
    printRun: reader.readValue('printRun', 'a print run', (text) =>
      parsePrintRun(normalizeNumberText(text)),
    ),
    legendLanguages: readLanguages(reader),
    valuation: readValuation(reader),
    favorite: readFlag(reader, 'favorite'),
  };
  for (const field of PLAIN_TEXT_FIELDS) item[field] = reader.readText(field);
  return item;
}

function readEarlierProvenance(reader: RowReader): ProvenanceEntry[] {
  const source = reader.readText('earlierProvenance');
  if (!source) return [];
  return [{ id: UNASSIGNED, source, date: null, price: null, notes: null, isAcquisition: false }];
}

function readAcquisition(reader: RowReader): ProvenanceEntry[] {
  const seller = reader.readText('seller');
  const date = readEntryDate(reader, 'purchaseDate');
  const price = readMoney(reader, 'price');
  const notes = reader.readText('purchaseNotes');
  if (!seller && !date && !price && !notes) return [];
  const source = seller ?? UNKNOWN_SOURCE;
  return [{ id: UNASSIGNED, source, date, price, notes, isAcquisition: true }];
}

/** Reads a row that has a title. The result needs `finishRecord` before it is stored. */
export function readRecord(
  reader: RowReader,
  itemId: string | null,
  importRowHash: string,
): ItemRecord {
  const emptyRecord = createEmptyRecord(itemId ?? UNASSIGNED, UNASSIGNED);
  const item = readItem(reader, { ...emptyRecord.item, importRowHash });
  const finalGrade = readGrade(reader);
  const condition = {
    ...emptyRecord.condition,
    finalGrade,
    overrideReason: finalGrade && IMPORTED_GRADE_REASON,
    paperNotes: reader.readText('paperNotes'),
    watermark: reader.readText('watermark'),
  };
  const provenanceEntries = [...readEarlierProvenance(reader), ...readAcquisition(reader)];
  const attributionNotes = reader.readText('attributionNotes');
  // Read last, when every other field has taken its cell.
  const remarks = joinParts([reader.readText('remarks'), ...reader.formatUnreadCells()], '\n');
  const notes = { attributionNotes, remarks: remarks || null };
  return { ...emptyRecord, item, condition, notes, provenanceEntries };
}

/** Generates the IDs that a result of `readRecord` lacks, and prepares it as a new record. */
export function finishRecord(
  record: ItemRecord,
  generateId: () => string,
  timestamp: string,
): ItemRecord {
  const item = { ...record.item, id: record.item.id || generateId() };
  const provenanceEntries = record.provenanceEntries.map((entry) => ({
    ...entry,
    id: generateId(),
  }));
  return prepareRecordForSave(null, { ...record, item, provenanceEntries }, timestamp);
}
