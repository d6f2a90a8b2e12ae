import { splitIntoBatches } from '@/domain/arrays';
import { formatIsoDate } from '@/domain/dates/calendar';
import { formatCsvHeader, formatCsvRow } from '@/domain/spreadsheet/exportCsv';
import type { ExportFile } from '@/platform/files/fileExchange';
import { getToday, type ServiceContext } from '@/services/serviceContext';
import { yieldWithProgress, type TaskOptions } from '@/services/timeSlicing';

const RECORDS_PER_BATCH = 250;

/** Writes every item, by title, to a CSV file in the cache directory. */
export async function exportSpreadsheet(
  context: ServiceContext,
  options: TaskOptions = {},
): Promise<ExportFile> {
  const { items, search } = context.repositories;
  const batches = splitIntoBatches(await search.listItemIds('title'), RECORDS_PER_BATCH);
  const fileName = `Platemark-items-${formatIsoDate(getToday(context))}.csv`;
  const writer = await context.fileExchange.createExportFile(fileName, 'text/csv');
  const encoder = new TextEncoder();
  try {
    await writer.appendBytes(encoder.encode(formatCsvHeader()));
    for (const [batchIndex, itemIds] of batches.entries()) {
      const records = await items.getRecords(itemIds);
      await writer.appendBytes(encoder.encode(records.map(formatCsvRow).join('')));
      await yieldWithProgress(options, (batchIndex + 1) / batches.length);
    }
    return await writer.finishFile();
  } catch (error) {
    await writer.discardFile();
    throw error;
  }
}
