import { discardUnchangedDrafts } from './draftService';
import { deleteOrphanedPhotos } from './photos/photoCleanup';
import { recoverPendingPhotos } from './photos/photoImportService';
import type { ServiceContext } from './serviceContext';

export interface Launch {
  launchTime: Date;
  isNewDatabase: boolean;
}

/** Completes or cleans up what the previous process left unfinished. Runs after the first paint. */
export async function runLaunchRecovery(
  context: ServiceContext,
  { launchTime, isNewDatabase }: Launch,
): Promise<void> {
  // Beside a new database every existing photo looks orphaned, so none is deleted.
  if (isNewDatabase) return;
  try {
    await recoverPendingPhotos(context);
    await discardUnchangedDrafts(context);
  } finally {
    await deleteOrphanedPhotos(context, launchTime);
  }
}
