import { discardUnchangedDrafts } from './draftService';
import { deleteOrphanedPhotos } from './photos/photoCleanup';
import type { ServiceContext } from './serviceContext';

export interface Launch {
  launchTime: Date;
  isNewDatabase: boolean;
}

/** Deletes the empty drafts and the stray files that a previous process left behind. */
export async function runLaunchCleanup(
  context: ServiceContext,
  { launchTime, isNewDatabase }: Launch,
): Promise<void> {
  // Beside a new database every existing photo looks orphaned, so none is deleted.
  if (isNewDatabase) return;
  await discardUnchangedDrafts(context);
  await deleteOrphanedPhotos(context, launchTime);
}
