import { prepareRecordForSave } from '@/domain/records/prepareRecordForSave';
import type { ItemRecord, RecordUpdate } from '@/domain/records/types';

import { deleteUnreferencedFiles } from './photos/photoCleanup';
import type { ServiceContext } from './serviceContext';

/** Applies `update` to the stored record, then deletes the files of the photos that it removed. */
export async function updateItem(
  context: ServiceContext,
  itemId: string,
  update: RecordUpdate,
): Promise<ItemRecord> {
  const timestamp = context.getCurrentTime().toISOString();
  const { record, removedFileNames } = await context.repositories.items.updateRecord(
    itemId,
    (stored) => prepareRecordForSave(stored, update(stored), timestamp),
  );
  await deleteUnreferencedFiles(context, removedFileNames);
  return record;
}

/** Commits the deletion of the rows first, so that no row ever points to a deleted file. */
export async function deleteItems(context: ServiceContext, itemIds: string[]): Promise<void> {
  const fileNames = await context.repositories.items.deleteRecords(itemIds);
  await deleteUnreferencedFiles(context, fileNames);
}
