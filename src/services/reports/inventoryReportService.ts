import { splitIntoBatches } from '@/domain/arrays';
import { buildInventoryEntry, type InventoryEntry } from '@/domain/reports/inventoryEntries';
import { buildInventoryReport } from '@/domain/reports/inventoryReport';
import { redactRecord } from '@/domain/reports/privateFields';
import { getToday, type ServiceContext } from '@/services/serviceContext';
import { reportProgress } from '@/services/timeSlicing';

import { printReport } from './printReport';
import type { ReportRequest, ReportResult } from './reportRequest';

const RECORDS_PER_READ = 200;

/** Holds one batch of whole records at a time, to bound memory. */
export async function createInventoryReport(
  context: ServiceContext,
  request: ReportRequest,
): Promise<ReportResult> {
  const { items, search, settings } = context.repositories;
  const { lengthUnit } = await settings.getSettings();
  const entries: InventoryEntry[] = [];
  for (const itemIds of splitIntoBatches(await search.listItemIds('title'), RECORDS_PER_READ)) {
    reportProgress(request, 0);
    for (const record of await items.getRecords(itemIds)) {
      entries.push(buildInventoryEntry(redactRecord(record, request.includedFields), lengthUnit));
    }
  }
  return printReport(context, buildInventoryReport(entries, getToday(context)), request);
}
