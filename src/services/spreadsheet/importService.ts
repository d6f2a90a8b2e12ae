import type { ItemRecord } from '@/domain/records/types';
import type { ImportPlan } from '@/domain/spreadsheet/importPlan';
import { finishRecord } from '@/domain/spreadsheet/readRecord';
import { assertFileSize } from '@/domain/spreadsheet/rejections';
import type { Table } from '@/domain/spreadsheet/table';
import type { ProgressListener } from '@/repositories/repositories';
import type { ServiceContext } from '@/services/serviceContext';
import { forEachInTimeSlices, yieldWithProgress, type TaskOptions } from '@/services/timeSlicing';

import { readTables } from './readTables';

export interface Spreadsheet {
  fileName: string;
  tables: Table[];
}

/** Lets the user pick a file and reads it. Returns null when they cancel. */
export async function pickSpreadsheet(
  context: ServiceContext,
  options: TaskOptions = {},
): Promise<Spreadsheet | null> {
  const file = await context.fileExchange.pickFile();
  if (!file) return null;
  try {
    assertFileSize(file.size);
    await yieldWithProgress(options, 0);
    const bytes = await file.readBytes(0, file.size);
    return { fileName: file.name, tables: await readTables(bytes, options) };
  } finally {
    file.deleteCopy();
  }
}

/** Stores the records of `plan` in one transaction and returns their item IDs. */
export async function commitImport(
  context: ServiceContext,
  plan: ImportPlan,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const timestamp = context.getCurrentTime().toISOString();
  const records: ItemRecord[] = [];
  await forEachInTimeSlices(plan.records, (record) =>
    records.push(finishRecord(record, context.generateId, timestamp)),
  );
  await context.repositories.items.insertRecords(records, onProgress);
  return records.map((record) => record.item.id);
}
